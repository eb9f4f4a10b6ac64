import type { ReminderServices } from '../../groups/reminderServices';

export function createDeviceReminderServices(_storageName: string): ReminderServices {
  return {};
}
