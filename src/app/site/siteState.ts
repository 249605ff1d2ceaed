import type {
  Alarm,
  AlarmCounts,
  Command,
  Dashboard,
  Device,
  SiteTree,
  SnapshotMessage,
  Tag,
} from '../../protocol/generated';

type DeviceStatusEntry = NonNullable<SnapshotMessage['devices']>[number];

export interface SiteState {
  readonly siteId: string | null;
  /** True when the site was deleted or the user lost access to it. */
  readonly isNotFound: boolean;
  /** True once the current connection has delivered the site's alarms, commands and device statuses. */
  readonly isSynchronized: boolean;
  /** The server's time when the data was last known to be current. */
  readonly updatedAtMs: number | null;
  readonly dashboard: Dashboard | null;
  readonly dashboardError: unknown;
  /** A status change leaves it unchanged, so read a device's status from `devicesById`. */
  readonly tree: SiteTree | null;
  readonly treeError: unknown;
  readonly tagsById: ReadonlyMap<string, Tag>;
  /** The tree's devices, with the current status applied. */
  readonly devicesById: ReadonlyMap<string, Device>;
  /** Null until the first snapshot. */
  readonly deviceStatuses: ReadonlyMap<string, DeviceStatusEntry> | null;
  /** Open alarms, newest first. Null until the first snapshot. */
  readonly alarms: readonly Alarm[] | null;
  /** Of `alarms`. */
  readonly alarmCounts: AlarmCounts | null;
  readonly alarmsByTagId: ReadonlyMap<string, readonly Alarm[]>;
  readonly commandsByTagId: ReadonlyMap<string, Command>;
}

type SiteUpdate = Partial<SiteState>;

export function createSiteState(siteId: string | null): SiteState {
  return {
    siteId,
    isNotFound: false,
    isSynchronized: false,
    updatedAtMs: null,
    dashboard: null,
    dashboardError: null,
    tree: null,
    treeError: null,
    tagsById: new Map(),
    devicesById: new Map(),
    deviceStatuses: null,
    alarms: null,
    alarmCounts: null,
    alarmsByTagId: new Map(),
    commandsByTagId: new Map(),
  };
}

function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function applyDashboard(state: SiteState, dashboard: Dashboard): SiteUpdate {
  const tagsById = indexById([...(state.tree?.tags ?? []), ...dashboard.tags]);
  return { dashboard, dashboardError: null, isNotFound: false, tagsById };
}

export function applyTree(state: SiteState, tree: SiteTree): SiteUpdate {
  const tagsById = indexById([...(state.dashboard?.tags ?? []), ...tree.tags]);
  // The tree decides which devices exist; the socket's status of each is at least as recent as the tree's.
  const statuses =
    state.deviceStatuses &&
    new Map(
      tree.devices.map((device) => [
        device.id,
        state.deviceStatuses?.get(device.id) ?? extractStatus(device),
      ]),
    );
  return { tree, treeError: null, tagsById, ...mergeDeviceStatuses(tree, statuses) };
}

/** Unlike a fetched tree, a cached one may be older than the dashboard and the device statuses. */
export function applyCachedTree(state: SiteState, tree: SiteTree): SiteUpdate {
  const tagsById = indexById([...tree.tags, ...(state.dashboard?.tags ?? [])]);
  return { tree, tagsById, ...mergeDeviceStatuses(tree, state.deviceStatuses) };
}

function extractStatus({
  id,
  online,
  lastSeen,
  offlineSince,
  offlineCause,
  untrustedFingerprint,
}: Device): DeviceStatusEntry {
  return { deviceId: id, online, lastSeen, offlineSince, offlineCause, untrustedFingerprint };
}

function mergeDeviceStatuses(tree: SiteTree | null, deviceStatuses: SiteState['deviceStatuses']): SiteUpdate {
  if (!tree) return { deviceStatuses };
  const devices = tree.devices.map((device) => {
    const entry = deviceStatuses?.get(device.id);
    if (!entry) return device;
    const { deviceId, ...status } = entry;
    const isUnchanged = Object.entries(status).every(([key, value]) => device[key as keyof Device] === value);
    return isUnchanged ? device : { ...device, ...status };
  });
  return { deviceStatuses, devicesById: indexById(devices) };
}

export function replaceDeviceStatuses(state: SiteState, entries: readonly DeviceStatusEntry[]): SiteUpdate {
  return mergeDeviceStatuses(state.tree, new Map(entries.map((entry) => [entry.deviceId, entry])));
}

export function applyDeviceStatus(state: SiteState, entry: DeviceStatusEntry): SiteUpdate {
  return replaceDeviceStatuses(state, [...(state.deviceStatuses?.values() ?? []), entry]);
}

/** Later entries of `candidates` replace earlier ones with the same id. */
export function replaceAlarms(candidates: readonly Alarm[]): SiteUpdate {
  // The server formats every time in UTC with the same precision, so the text sorts chronologically.
  const alarms = [...indexById(candidates).values()]
    .filter((alarm) => alarm.isOpen)
    .sort(
      (first, second) => Number(first.raisedAt < second.raisedAt) - Number(first.raisedAt > second.raisedAt),
    );
  const alarmsByTagId = new Map<string, Alarm[]>();
  const alarmCounts = { critical: 0, warning: 0, info: 0, unacknowledged: 0 };
  for (const alarm of alarms) {
    for (const name of alarm.countedAs) alarmCounts[name] += 1;
    if (alarm.tagId !== null)
      alarmsByTagId.set(alarm.tagId, [...(alarmsByTagId.get(alarm.tagId) ?? []), alarm]);
  }
  return { alarms, alarmCounts, alarmsByTagId };
}

export function applyCommand(state: SiteState, command: Command): SiteUpdate {
  const commandsByTagId = new Map(state.commandsByTagId);
  if (command.state === 'pending' || command.state === 'acknowledged') {
    commandsByTagId.set(command.tagId, command);
  } else if (commandsByTagId.get(command.tagId)?.id === command.id) {
    // The id is compared because a late confirmation can arrive while a newer command is open.
    commandsByTagId.delete(command.tagId);
  }
  return { commandsByTagId };
}

export function replaceCommands(openCommands: readonly Command[]): SiteUpdate {
  return { commandsByTagId: new Map(openCommands.map((command) => [command.tagId, command])) };
}
