import { z } from 'zod';
import { createStore } from 'zustand';
import type { PlatformAdapters, Unsubscribe } from '../../platform/PlatformAdapters';
import { filterNotifiedAlarms, type Alarm, type AlarmNotification } from '../../protocol/generated';
import type { ServerMessageBus } from '../events/ServerMessageBus';
import { formatCount } from '../formatting';
import type { SessionManager } from '../session/SessionManager';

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

interface InboxState {
  /** What the user tapped. It waits here until they are signed in and navigation is ready. */
  readonly tappedTarget: NotificationTarget | null;
  /** A notification that the system may not show, so the app must. */
  readonly inAppNotice: { readonly text: string } | null;
}

interface NotificationInboxDependencies {
  readonly adapters: PlatformAdapters;
  readonly session: SessionManager;
  readonly serverMessages: ServerMessageBus;
}

/** Presents each notification once, whether its socket message or its push arrives first, and receives taps. */
export class NotificationInbox {
  readonly store = createStore<InboxState>(() => ({ tappedTarget: null, inAppNotice: null }));
  private presentedIds: readonly string[] = [];
  /** The open site's alarms that this phone has received since the app last came to the foreground. */
  private knownAlarms: { readonly siteId: string; readonly ids: Set<string> } | null = null;

  constructor(private readonly dependencies: NotificationInboxDependencies) {}

  start(): Unsubscribe {
    const { adapters, session, serverMessages } = this.dependencies;
    const unsubscribers = [
      serverMessages.subscribe(
        'notification',
        ({ notification }) => void this.presentNotification(notification),
      ),
      serverMessages.subscribe('alarm.raised', ({ alarm }) => this.knownAlarms?.ids.add(alarm.id)),
      serverMessages.subscribe(
        'snapshot',
        ({ siteId, alarms }) => alarms && this.announceMissedAlarms(siteId, alarms),
      ),
      adapters.appState.subscribeToForeground((isForeground) => {
        if (!isForeground) this.knownAlarms = null;
      }),
      session.store.subscribe(({ user, expiredUser }, previous) => {
        if (user || !previous.user) return;
        this.knownAlarms = null;
        // The phone may go to the next shift. After an expiry the same user still gets their alarms here.
        if (!expiredUser) adapters.notifications.dismissNotifications();
      }),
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

  /** For alarms whose notification the socket did not deliver. */
  async announceAlarms(alarms: readonly Alarm[]): Promise<void> {
    const { store: sessionStore } = this.dependencies.session;
    const userId = sessionStore.getState().user?.id;
    const newAlarms = alarms.filter(({ id }) => !this.knownAlarms?.ids.has(id));
    if (newAlarms.length === 0) return;
    for (const { id } of newAlarms) this.knownAlarms?.ids.add(id);
    const notifiedAlarms = await this.applyDeliveryRule(newAlarms);
    if (sessionStore.getState().user?.id !== userId) return;
    const [first, second] = notifiedAlarms;
    if (second) this.showInApp(formatCount(notifiedAlarms.length, 'new alarm'));
    else if (first) this.showInApp(`${first.sourceName}\n${first.summary}`);
  }

  /** The server applies quiet hours and the per-tag switch. If the request fails, no alarm is withheld. */
  private async applyDeliveryRule(alarms: readonly Alarm[]): Promise<readonly Alarm[]> {
    const client = this.dependencies.session.apiClient;
    try {
      const { data } = await filterNotifiedAlarms({ client, body: { alarmIds: alarms.map(({ id }) => id) } });
      const notifiedIds = new Set(data.alarmIds);
      return alarms.filter(({ id }) => notifiedIds.has(id));
    } catch {
      return alarms;
    }
  }

  /** The server does not repeat a notification that it sent while the socket was down. */
  private announceMissedAlarms(siteId: string, alarms: readonly Alarm[]): void {
    if (this.knownAlarms?.siteId === siteId) {
      void this.announceAlarms(
        alarms.filter(({ ackAt, shelvedUntil }) => ackAt === null && shelvedUntil === null),
      );
    }
    this.knownAlarms = { siteId, ids: new Set(alarms.map(({ id }) => id)) };
  }

  private showInApp(text: string): void {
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
