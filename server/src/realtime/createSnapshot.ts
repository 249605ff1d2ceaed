import type { Alarm } from '../alarms/alarmSchemas.js';
import type { Command } from '../commands/commandSchemas.js';
import type { PlantCatalog } from '../plant/PlantCatalog.js';
import { type Clock, formatIsoTime } from '../runtime/clock.js';
import type { DeviceStatuses } from '../telemetry/DeviceStatuses.js';
import { describeReading } from '../telemetry/reading.js';
import type { Telemetry } from '../telemetry/Telemetry.js';
import type { ServerMessage } from './messageSchemas.js';
import type { Subscription } from './SocketClient.js';

/** All in memory, so that no event can fall between reading a snapshot and sending it. */
export interface SnapshotSources {
  catalog: PlantCatalog;
  telemetry: Telemetry;
  deviceStatuses: DeviceStatuses;
  clock: Clock;
  alarms: { listOpenAlarms(siteId: string): readonly Alarm[] };
  commands: { listOpenCommands(siteId: string): readonly Command[] };
}

interface SnapshotRequest {
  subscription: Subscription;
  visibleSectionIds: ReadonlySet<string>;
  isReadingsOnly: boolean;
}

export function createSnapshot(sources: SnapshotSources, request: SnapshotRequest): ServerMessage {
  const { catalog, telemetry, deviceStatuses, clock, alarms, commands } = sources;
  const { siteId, tagIds } = request.subscription;
  const isVisible = ({ sectionId }: { sectionId: string }): boolean =>
    request.visibleSectionIds.has(sectionId);
  const nowMs = clock.getTimeMs();

  const devices = [...request.visibleSectionIds].flatMap(
    (sectionId) => catalog.getSection(sectionId)?.devices ?? [],
  );
  const tags = tagIds
    ? tagIds.flatMap((tagId) => catalog.getTag(tagId) ?? []).filter(isVisible)
    : devices.flatMap((device) => device.tags);
  const readings = tags
    .flatMap((tag) => telemetry.getLatestReading(tag) ?? [])
    .map((reading) => describeReading(reading, nowMs));

  const snapshot = { type: 'snapshot', siteId, serverTime: formatIsoTime(nowMs), readings } as const;
  if (request.isReadingsOnly) return snapshot;
  return {
    ...snapshot,
    devices: devices.map((device) => ({ deviceId: device.id, ...deviceStatuses.describeStatus(device) })),
    alarms: alarms.listOpenAlarms(siteId).filter(isVisible),
    commands: commands.listOpenCommands(siteId).filter(isVisible),
  };
}
