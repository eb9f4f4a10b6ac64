import type { ReminderServices } from '@fendertag/frontend/src/services/groups/reminderServices';

import { browserAppLinks } from '../browserAppLinks';
import { createBrowserNotifier } from '../browserNotifier';

export function createBrowserReminderServices(_storageName: string): ReminderServices {
  return { notifier: createBrowserNotifier(), appLinks: browserAppLinks };
}
