import type { Clock } from '../../src/services/clock';
import type { NotificationPayload, NotificationPermission, Notifier } from '../../src/services/notifier';
import { FakeLinkSource } from './FakeLinkSource';

interface FakeNotification extends NotificationPayload {
  id: string;
  title: string;
  fireAt: Date;
}

/** Holds notifications in memory. Simulate a tap by passing a notification's `url` to `openUrl`. */
export class FakeNotifier extends FakeLinkSource implements Notifier {
  permission: NotificationPermission = 'requestable';
  /** The builder's answer to the system prompt. */
  promptResult: NotificationPermission = 'granted';
  pendingNotifications: FakeNotification[] = [];
  openExactAlarmSettings: Notifier['openExactAlarmSettings'] = null;
  private readonly deliveryListeners = new Set<() => void>();
  private readonly clock: Clock;

  constructor(clock: Clock) {
    super();
    this.clock = clock;
  }

  getPermission = async () => this.permission;

  requestPermission = jest.fn(async () => {
    if (this.permission === 'requestable') this.permission = this.promptResult;
    return this.permission;
  });

  schedule = jest.fn(async (id: string, title: string, fireAt: Date, payload: NotificationPayload) => {
    this.removePending(id);
    this.pendingNotifications.push({ id, title, fireAt, ...payload });
  });

  cancel = jest.fn(async (id: string) => this.removePending(id));

  listPending = async () => this.pendingNotifications.map(({ id, fireAt }) => ({ id, fireAt: fireAt.toISOString() }));

  subscribeToDeliveries = (listener: () => void) => {
    this.deliveryListeners.add(listener);
    return () => {
      this.deliveryListeners.delete(listener);
    };
  };

  /** Fires and returns the pending notifications whose time has come. */
  deliverDueNotifications(): FakeNotification[] {
    const dueNotifications = this.pendingNotifications.filter(({ fireAt }) => fireAt <= this.clock.getNow());
    for (const { id } of dueNotifications) {
      this.removePending(id);
      this.deliveryListeners.forEach((listener) => listener());
    }
    return dueNotifications;
  }

  private removePending(id: string): void {
    this.pendingNotifications = this.pendingNotifications.filter((notification) => notification.id !== id);
  }
}
