import type { NotificationsAdapter, PushToken } from '../../src/platform/PlatformAdapters';

/** The operating system's side of notifications. */
export class FakeNotifications implements NotificationsAdapter {
  isGranted = true;
  pushToken: PushToken | null = { platform: 'ios', token: 'phone-token' };
  readonly requestPermission = jest.fn(() => Promise.resolve());
  readonly presentNotification = jest.fn<
    Promise<void>,
    Parameters<NotificationsAdapter['presentNotification']>
  >(() => Promise.resolve());
  readonly dismissNotifications = jest.fn();
  readonly openSystemSettings = jest.fn();
  private shouldPresentPush?: (data: unknown) => boolean;
  private tapListener?: (data: unknown) => void;
  private launchTapData: unknown;

  isPermitted = () => Promise.resolve(this.isGranted);

  getPushToken = () => Promise.resolve(this.pushToken);

  filterForegroundPushes = (shouldPresent: (data: unknown) => boolean) => {
    this.shouldPresentPush = shouldPresent;
    return () => (this.shouldPresentPush = undefined);
  };

  subscribeToTaps = (listener: (data: unknown) => void) => {
    this.tapListener = listener;
    if (this.launchTapData) listener(this.launchTapData);
    return () => (this.tapListener = undefined);
  };

  /** Returns whether the system would show the push. */
  receivePush(data: object): boolean {
    return this.shouldPresentPush?.(data) ?? true;
  }

  /** Before the app has started, this is the tap that launches it. */
  tapNotification(data: object): void {
    if (this.tapListener) this.tapListener(data);
    else this.launchTapData = data;
  }
}
