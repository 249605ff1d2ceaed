import type { NotificationsAdapter } from '../../src/platform/PlatformAdapters';

/** Set this `localStorage` item to simulate a user who declined notifications. */
const DECLINED_KEY = 'notifications.declined';
const TOKEN_KEY = 'notifications.token';
/** Events on `window` that stand in for the system's notification tray. Their `detail` is the notification. */
const PRESENTED_EVENT = 'notificationpresented';
const TAPPED_EVENT = 'notificationtapped';

export const browserNotifications: NotificationsAdapter = {
  isPermitted: () => Promise.resolve(localStorage.getItem(DECLINED_KEY) === null),
  requestPermission: () => Promise.resolve(),

  getPushToken() {
    const token = localStorage.getItem(TOKEN_KEY) ?? `browser-${Math.random().toString(36).slice(2)}`;
    localStorage.setItem(TOKEN_KEY, token);
    return Promise.resolve({ platform: 'android', token });
  },

  presentNotification(notification) {
    console.info(`Notification: ${notification.title}. ${notification.body}`);
    window.dispatchEvent(new CustomEvent(PRESENTED_EVENT, { detail: notification }));
    return Promise.resolve();
  },

  dismissNotifications: () => undefined,
  filterForegroundPushes: () => () => undefined,

  subscribeToTaps(listener) {
    const reportTap = (event: Event): void => listener((event as CustomEvent<{ data: unknown }>).detail.data);
    window.addEventListener(TAPPED_EVENT, reportTap);
    return () => window.removeEventListener(TAPPED_EVENT, reportTap);
  },

  openSystemSettings() {
    localStorage.removeItem(DECLINED_KEY);
    // Returning from the system settings brings the app to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
