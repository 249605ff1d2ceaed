import type { Alarm, ClientMessage, ServerMessage, SnapshotMessage } from '../../protocol/generated';
import { DelayedTask } from '../DelayedTask';
import type { SiteCache } from './SiteCache';
import {
  applyCommand,
  applyDeviceStatus,
  replaceAlarms,
  replaceCommands,
  replaceDeviceStatuses,
} from './siteState';

/** Collects the tags of one render, or one scroll step, into one `subscribe`. */
const SUBSCRIBE_DELAY_MS = 50;
/** Collects a flood of alarms into one render. */
const ALARM_DELAY_MS = 50;
const RELOAD_DELAY_MS = 100;
const RETRY_DELAY_MS = 15_000;
/** The cache is also written on every disconnection, which includes leaving the app. */
const PERSIST_DELAY_MS = 30_000;

/** Keeps `SiteCache` current from the socket, and the socket's subscription equal to the tags on screen. */
export class SiteSubscription {
  private sendMessage: ((message: ClientMessage) => void) | null = null;
  private pendingAlarms: Alarm[] = [];
  private readonly subscribeTask = new DelayedTask(SUBSCRIBE_DELAY_MS, () => this.sendSubscribe());
  private readonly alarmTask = new DelayedTask(ALARM_DELAY_MS, () => this.applyPendingAlarms());
  private readonly reloadTask = new DelayedTask(RELOAD_DELAY_MS, () => void this.siteCache.reload());
  private readonly treeReloadTask = new DelayedTask(RELOAD_DELAY_MS, () => void this.siteCache.reloadTree());
  private readonly retryTask = new DelayedTask(RETRY_DELAY_MS, () => this.retryIfIncomplete());
  private readonly persistTask = new DelayedTask(PERSIST_DELAY_MS, () => this.siteCache.persistSite());

  constructor(private readonly siteCache: SiteCache) {
    siteCache.readings.setWatchedTagsListener(() => {
      if (this.sendMessage) this.subscribeTask.schedule();
    });
  }

  openSite(siteId: string): void {
    if (!this.siteCache.openSite(siteId)) return;
    this.pendingAlarms = [];
    // Before the socket opens, only the small response is worth loading: the snapshot causes a reload.
    if (this.sendMessage) this.resynchronizeSite();
    else void this.siteCache.reloadDashboard();
  }

  /** Called for every new connection, since events may have been missed before it. */
  attachSocket(sendMessage: (message: ClientMessage) => void): void {
    this.sendMessage = sendMessage;
    this.resynchronizeSite();
  }

  detachSocket(): void {
    if (!this.sendMessage) return;
    this.sendMessage = null;
    this.subscribeTask.cancel();
    this.reloadTask.cancel();
    this.treeReloadTask.cancel();
    this.retryTask.cancel();
    this.alarmTask.runNow();
    this.persistTask.runNow();
    this.siteCache.store.setState({ isSynchronized: false });
  }

  handleMessage(message: ServerMessage): void {
    const { store, readings } = this.siteCache;
    const { siteId, isSynchronized } = store.getState();
    if (message.type === 'snapshot' && message.siteId === siteId) this.applySnapshot(message);
    if (message.type === 'refusal' && message.code === 'notFound') this.handleSubscriptionEnd();
    if (message.type === 'heartbeat' && this.isIncomplete()) this.retryTask.schedule();
    // Until the snapshot arrives, an event can still belong to the previous site.
    if (!isSynchronized) return;

    switch (message.type) {
      case 'reading':
        return readings.applyStreamedReadings(message.readings);
      case 'alarm.raised':
      case 'alarm.updated':
      case 'alarm.cleared':
        this.pendingAlarms.push(message.alarm);
        return this.alarmTask.schedule();
      case 'command.state':
        return store.setState((state) => applyCommand(state, message.command));
      case 'device.online': {
        const { type, ...entry } = message;
        return store.setState((state) => applyDeviceStatus(state, entry));
      }
      case 'configuration.changed':
        return this.scheduleReload(message.tagId);
      case 'heartbeat':
        return this.handleHeartbeat(message.serverTime);
    }
  }

  private scheduleReload(changedTagId: string | undefined): void {
    if (changedTagId === undefined || this.siteCache.canAffectDashboard(changedTagId))
      this.reloadTask.schedule();
    else this.treeReloadTask.schedule();
  }

  /** The refusal names no site, so the reload decides whether the open one is gone. */
  private handleSubscriptionEnd(): void {
    this.siteCache.store.setState({ isSynchronized: false });
    this.reloadTask.runNow();
  }

  private isIncomplete(): boolean {
    const { siteId, isNotFound, isSynchronized, dashboardError, treeError } = this.siteCache.store.getState();
    return (
      siteId !== null && !isNotFound && (!isSynchronized || dashboardError !== null || treeError !== null)
    );
  }

  /** A failed reload would otherwise leave an old configuration under a live connection. */
  private retryIfIncomplete(): void {
    if (this.isIncomplete()) this.resynchronizeSite();
  }

  private resynchronizeSite(): void {
    // The server sends only readings when the subscribed site stays the same.
    this.sendMessage?.({ type: 'unsubscribe' });
    this.subscribeTask.runNow();
  }

  private sendSubscribe(): void {
    const { siteId, isNotFound } = this.siteCache.store.getState();
    if (siteId === null || isNotFound) return;
    this.sendMessage?.({ type: 'subscribe', siteId, tagIds: this.siteCache.readings.listWatchedTagIds() });
  }

  private applySnapshot({ readings, devices, alarms, commands, serverTime }: SnapshotMessage): void {
    this.siteCache.readings.applyStreamedReadings(readings);
    if (!devices || !alarms || !commands) return;
    this.pendingAlarms = [];
    this.siteCache.store.setState((state) => ({
      ...replaceDeviceStatuses(state, devices),
      ...replaceAlarms(alarms),
      ...replaceCommands(commands),
      isSynchronized: true,
      updatedAtMs: Date.parse(serverTime),
    }));
    this.persistTask.runNow();
    // Not earlier: a change between the responses and the subscription would be in neither.
    this.reloadTask.runNow();
  }

  private applyPendingAlarms(): void {
    const changedAlarms = this.pendingAlarms.splice(0);
    if (changedAlarms.length === 0) return;
    this.siteCache.store.setState((state) => replaceAlarms([...(state.alarms ?? []), ...changedAlarms]));
  }

  private handleHeartbeat(serverTime: string): void {
    this.siteCache.store.setState({ updatedAtMs: Date.parse(serverTime) });
    this.persistTask.schedule();
  }
}
