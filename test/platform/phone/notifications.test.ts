import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications } from '../../../src/platform/phone/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6, MAX: 7 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(() => Promise.resolve({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);

function buildNotification(trigger: object | null, data: object | null): Notifications.Notification {
  return { request: { trigger, content: { data } } } as Notifications.Notification;
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('creates both Android channels before reading the permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await notifications.isPermitted();

  expect(library.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual([
    'critical-alarms',
    'alarms',
  ]);
});

test('presents a critical alarm on the critical Android channel', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await notifications.presentNotification({ title: 'Pump', body: 'High-high', isCritical: true, data: {} });

  expect(library.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toEqual({
    channelId: 'critical-alarms',
  });
});

test('has no push token where the library throws', async () => {
  library.getDevicePushTokenAsync.mockRejectedValue(new Error('Default FirebaseApp is not initialized'));

  expect(await notifications.getPushToken()).toBeNull();
});

test.each([
  ['an iOS payload', buildNotification({ type: 'push', payload: { tagId: 'tag-1' } }, null)],
  ['Android data', buildNotification({ type: 'push' }, { tagId: 'tag-1' })],
])('reports the launching tap from %s, and clears it', (_source, notification) => {
  library.getLastNotificationResponse.mockReturnValue({ notification, actionIdentifier: 'default' });
  library.clearLastNotificationResponse.mockClear();
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ tagId: 'tag-1' }]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test.each([
  ['a push', { type: 'push' }, false],
  ['a local notification', null, true],
])('applies a refusing filter to %s', async (_kind, trigger, isShown) => {
  notifications.filterForegroundPushes(() => false);

  const handler = library.setNotificationHandler.mock.lastCall?.[0];

  expect(await handler?.handleNotification(buildNotification(trigger, {}))).toMatchObject({
    shouldShowBanner: isShown,
  });
});

test('has no push token when the system does not respond within the timeout', async () => {
  jest.useFakeTimers();
  library.getDevicePushTokenAsync.mockReturnValue(new Promise(() => undefined));

  const pushToken = notifications.getPushToken();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await pushToken).toBeNull();
});

test('dismisses every delivered notification', () => {
  library.dismissAllNotificationsAsync.mockResolvedValue();

  notifications.dismissNotifications();

  expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});
