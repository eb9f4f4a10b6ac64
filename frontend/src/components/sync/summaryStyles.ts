import type { SyncSummary } from '../../domain/syncStatusText';
import type { Tone } from '../../theme/palettes';
import type { IconName } from '../Icon';

export const SUMMARY_STYLES: Record<SyncSummary['kind'], { icon: IconName; tone: Tone }> = {
  synced: { icon: 'cloud-done-outline', tone: 'success' },
  active: { icon: 'cloud-upload-outline', tone: 'primary' },
  pending: { icon: 'time-outline', tone: 'warning' },
  error: { icon: 'alert-circle-outline', tone: 'error' },
};
