import type { ReminderServices } from '../../groups/reminderServices';
import { deviceAppLinks } from '../deviceAppLinks';
import { createDeviceNotifier } from '../deviceNotifier';

export function createDeviceReminderServices(_storageName: string): ReminderServices {
  return { notifier: createDeviceNotifier(), appLinks: deviceAppLinks };
}
