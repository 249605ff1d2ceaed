import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type {
  Alarm,
  AlarmCounts,
  Command,
  Device,
  Section,
  Site,
  SiteTree,
  Tag,
  Widget,
} from '../../protocol/generated';
import { useServices } from '../useServices';
import type { SiteState } from './siteState';

type OptionalId = string | null | undefined;

interface SiteTreeResult {
  /** Null until it has loaded, from the network or the cache. Always set on a stack screen with a `siteId`. */
  readonly tree: SiteTree | null;
  readonly error: unknown;
}

const EMPTY_LIST: readonly never[] = [];

export function useSiteState<Selection>(select: (state: SiteState) => Selection): Selection {
  return useStore(useServices().siteCache.store, select);
}

/** The open site. Only for screens whose route has a `siteId`: they mount after the site has loaded. */
export function useSite(): Site {
  const site = useSiteState((state) => state.dashboard?.site);
  if (!site) throw new Error('useSite was called outside a route with a siteId parameter');
  return site;
}

export function useSiteTree(): SiteTreeResult {
  return useSiteState(useShallow((state) => ({ tree: state.tree, error: state.treeError })));
}

export function useWidgets(): readonly Widget[] {
  return useSiteState((state) => state.dashboard?.widgets ?? EMPTY_LIST);
}

export function useWatchlistTagIds(): readonly string[] {
  return useSiteState((state) => state.dashboard?.watchlistTagIds ?? EMPTY_LIST);
}

export function useSection(sectionId: OptionalId): Section | undefined {
  return useSiteState((state) => state.tree?.sections.find(({ id }) => id === sectionId));
}

export function useDevice(deviceId: OptionalId): Device | undefined {
  return useSiteState((state) => (deviceId ? state.devicesById.get(deviceId) : undefined));
}

/** The tag's configuration. Its `latestReading` is not kept current: use `useLiveReading`. */
export function useTag(tagId: OptionalId): Tag | undefined {
  return useSiteState((state) => (tagId ? state.tagsById.get(tagId) : undefined));
}

/** Alarms that are uncleared or unacknowledged, shelved ones included, newest first. */
export function useOpenAlarms(): readonly Alarm[] {
  return useSiteState((state) => state.alarms ?? EMPTY_LIST);
}

/** False while an empty `useOpenAlarms` result means "not known yet" and not "no alarms". */
export function useAreAlarmsLoaded(): boolean {
  return useSiteState((state) => state.alarms !== null);
}

/** Uncleared alarms by severity, and open ones that are unacknowledged. Shelved alarms are not counted. */
export function useAlarmCounts(): AlarmCounts {
  const site = useSite();
  return useSiteState((state) => state.alarmCounts) ?? site.alarmCounts;
}

export function useDeviceCounts(): Pick<Site, 'deviceCount' | 'onlineDeviceCount'> {
  const statuses = useSiteState((state) => state.deviceStatuses);
  const site = useSite();
  if (!statuses) return site;
  return {
    deviceCount: statuses.size,
    onlineDeviceCount: [...statuses.values()].filter(({ online }) => online).length,
  };
}

/** The tag's pending or acknowledged command, by any user. */
export function useOpenCommand(tagId: OptionalId): Command | undefined {
  return useSiteState((state) => (tagId ? state.commandsByTagId.get(tagId) : undefined));
}
