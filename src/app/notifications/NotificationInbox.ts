import { z } from 'zod';
import { createStore } from 'zustand';
import type { PlatformAdapters, Unsubscribe } from '../../platform/PlatformAdapters';
import type { AlarmNotification } from '../../protocol/generated';
import type { ServerMessageBus } from '../events/ServerMessageBus';

const MAX_REMEMBERED_ID_COUNT = 500;

/** The fields of a push, which a local notification repeats so that both kinds of tap are read alike. */
const notificationDataSchema = z
  .object({ notificationId: z.string(), siteId: z.string(), deviceId: z.string(), tagId: z.string() })
  .partial();

export interface NotificationTarget {
  readonly siteId: string;
  readonly deviceId?: string;
  readonly tagId?: string;
}

export interface InboxState {
  /** What the user tapped. It waits here until they are signed in and navigation is ready. */
  readonly tappedTarget: NotificationTarget | null;
  /** A notification that the system may not show, so the app must. */
  readonly inAppNotice: { readonly text: string } | null;
}

interface NotificationInboxDependencies {
  readonly adapters: PlatformAdapters;
  readonly serverMessages: ServerMessageBus;
}

/** Presents each notification once, whether its socket message or its push arrives first, and receives taps. */
export class NotificationInbox {
  readonly store = createStore<InboxState>(() => ({ tappedTarget: null, inAppNotice: null }));
  private presentedIds: readonly string[] = [];

  constructor(private readonly dependencies: NotificationInboxDependencies) {}

  start(): Unsubscribe {
    const { adapters, serverMessages } = this.dependencies;
    const unsubscribers = [
      serverMessages.subscribe(
        'notification',
        ({ notification }) => void this.presentNotification(notification),
      ),
      adapters.notifications.filterForegroundPushes((data) =>
        this.claimId(notificationDataSchema.safeParse(data).data?.notificationId),
      ),
      adapters.notifications.subscribeToTaps((data) => {
        const { siteId, deviceId, tagId } = notificationDataSchema.safeParse(data).data ?? {};
        if (siteId) this.store.setState({ tappedTarget: { siteId, deviceId, tagId } });
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  showInApp(text: string): void {
    this.dependencies.adapters.haptics.signalFailure();
    this.store.setState({ inAppNotice: { text } });
  }

  private async presentNotification({
    id,
    title,
    body,
    isCritical,
    siteId,
    deviceId,
    tagId,
  }: AlarmNotification): Promise<void> {
    const { notifications } = this.dependencies.adapters;
    if (!this.claimId(id)) return;
    const data = { notificationId: id, siteId, deviceId, tagId };
    const presentInSystem = async (): Promise<boolean> => {
      if (!(await notifications.isPermitted())) return false;
      await notifications.presentNotification({ title, body, isCritical, data });
      return true;
    };
    if (!(await presentInSystem().catch(() => false))) this.showInApp(`${title}\n${body}`);
  }

  /** False if the notification has been presented already. */
  private claimId(notificationId: string | undefined): boolean {
    if (notificationId === undefined) return true;
    if (this.presentedIds.includes(notificationId)) return false;
    this.presentedIds = [...this.presentedIds, notificationId].slice(-MAX_REMEMBERED_ID_COUNT);
    return true;
  }
}
