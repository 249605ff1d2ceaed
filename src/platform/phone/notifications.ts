import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { NotificationsAdapter } from '../PlatformAdapters';

const PUSH_TOKEN_TIMEOUT_MS = 10_000;
/** The server's push requests name the same channels. */
const CHANNEL_IDS = { critical: 'critical-alarms', standard: 'alarms' };

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.critical, {
    name: 'Critical alarms',
    description: 'High-high, low-low and critical alarms',
    importance: Notifications.AndroidImportance.MAX,
    vibrationPattern: [0, 600, 200, 600, 200, 600],
    enableVibrate: true,
    bypassDnd: true,
  });
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.standard, {
    name: 'Other alarms',
    description: 'Warnings, information and your personal limits',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

/** iOS never responds on a network without a route to Apple's push service, such as an isolated plant network. */
function requestPushToken(): Promise<Notifications.DevicePushToken> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No push token within PUSH_TOKEN_TIMEOUT_MS=${PUSH_TOKEN_TIMEOUT_MS}`)),
      PUSH_TOKEN_TIMEOUT_MS,
    );
    void Notifications.getDevicePushTokenAsync()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

function isPush({ trigger }: Notifications.NotificationRequest): boolean {
  return trigger !== null && 'type' in trigger && trigger.type === 'push';
}

/** On iOS, `content.data` is filled only for Expo's own push service. The relay's fields are in the payload. */
function readData({ content, trigger }: Notifications.NotificationRequest): unknown {
  return { ...(trigger && 'payload' in trigger && trigger.payload), ...content.data };
}

export const notifications: NotificationsAdapter = {
  async isPermitted() {
    // Android 13 shows the permission dialog only once a channel exists.
    await createChannels();
    return (await Notifications.getPermissionsAsync()).granted;
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },

  async getPushToken() {
    try {
      const pushToken = await requestPushToken();
      return { platform: pushToken.type === 'ios' ? 'ios' : 'android', token: String(pushToken.data) };
    } catch {
      // Expo Go, and an Android build without the organisation's Firebase file, have no push service.
      return null;
    }
  },

  async presentNotification({ title, body, isCritical, data }) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data, sound: true, interruptionLevel: isCritical ? 'timeSensitive' : 'active' },
      trigger:
        Platform.OS === 'android' ? { channelId: CHANNEL_IDS[isCritical ? 'critical' : 'standard'] } : null,
    });
  },

  dismissNotifications: () => void Notifications.dismissAllNotificationsAsync().catch(() => undefined),

  filterForegroundPushes(shouldPresent) {
    Notifications.setNotificationHandler({
      handleNotification({ request }) {
        const isShown = !isPush(request) || shouldPresent(readData(request));
        return Promise.resolve({
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        });
      },
    });
    return () => Notifications.setNotificationHandler(null);
  },

  subscribeToTaps(listener) {
    const reportTap = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      // The library would otherwise report the same tap to the next subscriber.
      Notifications.clearLastNotificationResponse();
      listener(readData(response.notification.request));
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    reportTap(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  openSystemSettings: () => void Linking.openSettings(),
};
