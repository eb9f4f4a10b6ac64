import type { LinkSource } from '../linkSource';
import type { Notifier } from '../notifier';

export interface ReminderServices {
  notifier: Notifier;
  /** The `fendertag://` URLs that widgets and other apps open. */
  appLinks: LinkSource;
}
