import type { CatalogTag } from '../plant/catalogTypes.js';
import type { PlantCatalog } from '../plant/PlantCatalog.js';
import type { Clock } from '../runtime/clock.js';
import type { ServerEvents } from '../serverEvents.js';
import { classifyLateReadings } from './clockReset.js';
import type { DriverReading, Reading } from './reading.js';

interface LiveValue {
  reading: Reading;
  /** Device times are compared only with each other, because a device's clock may lag the server's. */
  latestDeviceTimeMs: number;
  /** Begins the run of late readings that have arrived since `reading`. */
  firstLateReading: Reading | undefined;
}

/** Records a late reading. True once it shows that the device's clock was set back, which must not silence alarms. */
function detectClockReset(liveValue: LiveValue, lateReading: Reading): boolean {
  const cause = classifyLateReadings((liveValue.firstLateReading ??= lateReading), lateReading);
  if (cause === 'backlog') liveValue.firstLateReading = lateReading;
  return cause === 'clockReset';
}

/** Where every reading enters the server. Keeps each tag's latest one. */
export class Telemetry {
  private readonly liveValuesByTagKey = new Map<number, LiveValue>();
  private readingCount = 0;

  constructor(private readonly dependencies: { catalog: PlantCatalog; clock: Clock; events: ServerEvents }) {}

  start(): void {
    this.dependencies.events.on('tagSourcesChanged', (tags) => {
      for (const tag of tags) this.liveValuesByTagKey.delete(tag.key);
    });
  }

  ingestReadings(driverReadings: readonly DriverReading[]): void {
    const readings = this.stampReadings(driverReadings);
    this.publishReadings(readings);
    this.dependencies.events.emit('readingsReceived', readings);
  }

  /** Dates the readings, and drops those of tags that have been archived. */
  stampReadings(driverReadings: readonly DriverReading[]): Reading[] {
    const { catalog, clock } = this.dependencies;
    const receivedAtMs = clock.getTimeMs();
    const readings: Reading[] = [];
    for (const { tagId, value, quality, deviceTimeMs, requestedAtMs, cause } of driverReadings) {
      const tag = catalog.getTag(tagId);
      if (!tag) continue;
      const hasDeviceTime = deviceTimeMs !== undefined && deviceTimeMs >= 0;
      const timeMs = hasDeviceTime ? Math.min(Math.floor(deviceTimeMs), receivedAtMs) : receivedAtMs;
      readings.push({ tag, value, quality, timeMs, hasDeviceTime, receivedAtMs, requestedAtMs, cause });
    }
    return readings;
  }

  /** Updates the live values only. For a caller that has stored the readings itself. */
  publishReadings(readings: readonly Reading[]): void {
    this.readingCount += readings.length;
    const liveReadings = readings.filter((reading) => this.updateLiveValue(reading));
    if (liveReadings.length > 0) this.dependencies.events.emit('liveReadings', liveReadings);
  }

  getLatestReading(tag: CatalogTag): Reading | undefined {
    const reading = this.liveValuesByTagKey.get(tag.key)?.reading;
    // The tag may have been edited since, and its stale timeout with it.
    return reading && reading.tag !== tag ? { ...reading, tag } : reading;
  }

  getReadingCount(): number {
    return this.readingCount;
  }

  /** False for a reading that is older than the latest, which belongs in history only. */
  private updateLiveValue(reading: Reading): boolean {
    let liveValue = this.liveValuesByTagKey.get(reading.tag.key);
    if (!liveValue) {
      liveValue = { reading, latestDeviceTimeMs: 0, firstLateReading: undefined };
      this.liveValuesByTagKey.set(reading.tag.key, liveValue);
    }
    if (reading.hasDeviceTime) {
      if (reading.timeMs < liveValue.latestDeviceTimeMs && !detectClockReset(liveValue, reading))
        return false;
      liveValue.latestDeviceTimeMs = reading.timeMs;
    }
    liveValue.reading = reading;
    liveValue.firstLateReading = undefined;
    return true;
  }
}
