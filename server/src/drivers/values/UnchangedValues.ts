import type { DriverReading } from '../../telemetry/reading.js';

/** Within a command’s timeout, so that a feedback tag that already matches confirms the command. */
const CONFIRMATION_INTERVAL_MS = 5000;
const SCAN_INTERVAL_MS = 1000;

/** For protocols that report changes only: repeats a tag's last reading once the peer proves it still current. */
export class UnchangedValues {
  private readonly entriesByTagId = new Map<string, { reading: DriverReading; repeatTimeMs: number }>();
  private nextScanMs = 0;

  recordReading(reading: DriverReading, nowMs: number): void {
    this.entriesByTagId.set(reading.tagId, { reading, repeatTimeMs: nowMs + CONFIRMATION_INTERVAL_MS });
  }

  /** The tag's last reading is not repeated before `timeMs`. */
  postponeRepeat(tagId: string, timeMs: number): void {
    const entry = this.entriesByTagId.get(tagId);
    if (entry) entry.repeatTimeMs = Math.max(entry.repeatTimeMs, timeMs);
  }

  /** Call only when the peer has just shown that no change was missed. */
  confirmReadings(nowMs: number): DriverReading[] {
    if (nowMs < this.nextScanMs) return [];
    this.nextScanMs = nowMs + SCAN_INTERVAL_MS;
    const readings: DriverReading[] = [];
    for (const entry of this.entriesByTagId.values()) {
      if (nowMs < entry.repeatTimeMs) continue;
      entry.repeatTimeMs = nowMs + CONFIRMATION_INTERVAL_MS;
      readings.push({ ...entry.reading, deviceTimeMs: undefined });
    }
    return readings;
  }

  clearReadings(): void {
    this.entriesByTagId.clear();
  }
}
