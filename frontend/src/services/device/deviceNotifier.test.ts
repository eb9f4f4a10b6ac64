import { sendIntent } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifier } from './deviceNotifier';

jest.mock('expo-linking', () => ({ sendIntent: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER_URL = 'fendertag://reminder/r1';
const FIRE_AT = '2027-01-08T09:00:00.000Z';
const REQUEST = { identifier: 'r1', content: { data: { url: REMINDER_URL, fireAt: FIRE_AT } } };
const RESPONSE = { notification: { request: REQUEST } };

function scheduleReminder() {
  return createDeviceNotifier().schedule('r1', 'Call the shop', new Date(FIRE_AT), {
    url: REMINDER_URL,
    body: 'Red Rambler',
  });
}

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'requestable'],
  ['denied', true, 'requestable'],
  ['denied', false, 'denied'],
])('getPermission maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

  expect(await createDeviceNotifier().getPermission()).toBe(expectedPermission);
});

test('requestPermission returns the answer to the system prompt', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true });
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
  });

  expect(await createDeviceNotifier().requestPermission()).toBe('granted');
});

test('schedule uses the id as the identifier and a date trigger on the reminders channel', async () => {
  await scheduleReminder();

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'r1',
    content: { title: 'Call the shop', body: 'Red Rambler', sound: true, data: { url: REMINDER_URL, fireAt: FIRE_AT } },
    trigger: { type: 'date', date: new Date(FIRE_AT), channelId: 'reminders' },
  });
});

test('schedule rejects when the system refuses the notification', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('Failed to schedule the notification'));

  await expect(scheduleReminder()).rejects.toThrow('Failed to schedule the notification');
});

test('listPending reads fireAt from the data of each request', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { ...REQUEST, trigger: { type: 'timeInterval', seconds: 60 } },
  ]);

  expect(await createDeviceNotifier().listPending()).toEqual([{ id: 'r1', fireAt: FIRE_AT }]);
});

test('getInitialUrl returns the URL of the tap that launched the app only once', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const notifier = createDeviceNotifier();

  expect(await notifier.getInitialUrl()).toBe(REMINDER_URL);
  expect(await notifier.getInitialUrl()).toBeNull();
});

test('subscribe reports only the taps that carry a URL', () => {
  const listener = jest.fn();
  createDeviceNotifier().subscribe(listener);

  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse({ notification: { request: { content: { data: null } } } });
  emitResponse(RESPONSE);

  expect(listener.mock.calls).toEqual([[REMINDER_URL]]);
});

test('a notification that fires in the foreground shows a banner', async () => {
  createDeviceNotifier();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

describe('on Android', () => {
  function setApiLevel(apiLevel) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    setApiLevel(34);
  });

  test('the channel is created before the permission prompt', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

    await createDeviceNotifier().requestPermission();

    const [channelCallOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    expect(channelCallOrder).toBeLessThan(Notifications.requestPermissionsAsync.mock.invocationCallOrder[0]);
  });

  test('a blocked channel counts as a denied permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
    Notifications.setNotificationChannelAsync.mockResolvedValue({ importance: Notifications.AndroidImportance.NONE });

    expect(await createDeviceNotifier().getPermission()).toBe('denied');
  });

  test('openExactAlarmSettings opens "Alarms & reminders"', async () => {
    await createDeviceNotifier().openExactAlarmSettings();

    expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  });

  test('openExactAlarmSettings is null below API level 31', () => {
    setApiLevel(30);

    expect(createDeviceNotifier().openExactAlarmSettings).toBeNull();
  });
});
