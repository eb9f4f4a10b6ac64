import { useEntitlementRefresh } from '../hooks/useEntitlementRefresh';
import { useGarageKeepAwake } from '../hooks/useGarageKeepAwake';
import { usePhotoMaintenance } from '../hooks/usePhotoMaintenance';
import { useReminderScheduling } from '../hooks/useReminderScheduling';
import { useSyncScheduling } from '../hooks/useSyncScheduling';
import { useSystemIntegration } from '../hooks/useSystemIntegration';

/** Runs the work that belongs to no screen, for as long as the app is open. */
export function BackgroundTasks() {
  usePhotoMaintenance();
  useEntitlementRefresh();
  useGarageKeepAwake();
  useReminderScheduling();
  useSyncScheduling();
  useSystemIntegration();
  return null;
}
