import type { NotificationPermission, Notifier } from '@fendertag/frontend/src/services/notifier';
import { showMessage } from '@fendertag/frontend/src/store/messageStore';

import { previewParams } from './previewUrl';

const POLL_INTERVAL_MS = 1000;

/** Shows a due notification in the message bar while the page is open. `notifications=denied` refuses permission. */
export function createBrowserNotifier(): Notifier {
  const permission: NotificationPermission = previewParams.get('notifications') === 'denied' ? 'denied' : 'granted';
  const pendingById = new Map<string, { title: string; fireAt: Date; url: string }>();
  let tapListener: ((url: string) => void) | null = null;
  let deliveryListener: (() => void) | null = null;

  setInterval(() => {
    for (const [id, { title, fireAt, url }] of pendingById) {
      if (fireAt > new Date()) continue;
      pendingById.delete(id);
      showMessage(`Reminder: ${title}`, { label: 'Open', onPress: () => tapListener?.(url) });
      deliveryListener?.();
    }
  }, POLL_INTERVAL_MS);

  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    schedule: async (id, title, fireAt, { url }) => void pendingById.set(id, { title, fireAt, url }),
    cancel: async (id) => void pendingById.delete(id),
    listPending: async () => [...pendingById].map(([id, { fireAt }]) => ({ id, fireAt: fireAt.toISOString() })),
    subscribeToDeliveries(listener) {
      deliveryListener = listener;
      return () => (deliveryListener = null);
    },
    getInitialUrl: async () => null,
    subscribe(listener) {
      tapListener = listener;
      return () => (tapListener = null);
    },
    openExactAlarmSettings: null,
  };
}
