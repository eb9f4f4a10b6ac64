import type { ReminderServices } from '@fendertag/frontend/src/services/groups/reminderServices';

export function createBrowserReminderServices(_storageName: string): ReminderServices {
  return {};
}
