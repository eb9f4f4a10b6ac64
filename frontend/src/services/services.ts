import type { ComponentType } from 'react';

import type { DeviceLocale } from '../domain/settings';
import type { Clock } from './clock';
import type { DatePickerProps } from './datePicker';
import type { ImportServices } from './groups/importServices';
import type { PhotoServices } from './groups/photoServices';
import type { PrintServices } from './groups/printServices';
import type { ProServices } from './groups/proServices';
import type { ReminderServices } from './groups/reminderServices';
import type { SyncServices } from './groups/syncServices';
import type { SystemServices } from './groups/systemServices';
import type { Haptics } from './haptics';
import type { SqlConnection } from './sqlConnection';

/** Every device capability that the app uses. The entry point passes one of these to `App`. */
export interface Services
  extends PhotoServices, ProServices, PrintServices, ReminderServices, ImportServices, SyncServices, SystemServices {
  openConnection: () => Promise<SqlConnection>;
  clock: Clock;
  /** Returns a random UUID. */
  generateId: () => string;
  locale: DeviceLocale;
  haptics: Haptics;
  /** Opens this app's page in the system settings, where a denied permission can be granted. */
  openSystemSettings: () => Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
}
