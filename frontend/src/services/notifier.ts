import type { LinkSource } from './linkSource';

/** `requestable` means not granted, but the system still shows its prompt. `denied` needs the system settings. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface NotificationPayload {
  /** The `fendertag://` URL that a tap opens. */
  url: string;
  /** The line under the title. */
  body: string;
}

interface PendingNotification {
  id: string;
  /** An ISO timestamp. */
  fireAt: string;
}

/** Local notifications. As a `LinkSource`, it reports the URL of each one that is tapped. */
export interface Notifier extends LinkSource {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is requestable. */
  requestPermission: () => Promise<NotificationPermission>;
  /** Replaces any pending notification that has the same `id`. */
  schedule: (id: string, title: string, fireAt: Date, payload: NotificationPayload) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  listPending: () => Promise<PendingNotification[]>;
  /** Reports each notification that fires while the app is in the foreground. Returns a function that unsubscribes. */
  subscribeToDeliveries: (listener: () => void) => () => void;
  /** Null where notifications are exact without a system setting. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
