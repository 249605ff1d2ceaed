import type { Reading } from '../telemetry/reading.js';

const MIN_SEND_INTERVAL_MS = 200;

/** Passes a tag's first reading at once, and further ones at most five times a second: always the latest. */
export class ReadingThrottle {
  private readonly lastSendTimesMs = new Map<number, number>();
  private readonly heldReadings = new Map<number, Reading>();

  /** True if the reading is to be sent now. Otherwise it is held for `takeDueReadings`. */
  admitReading(reading: Reading, nowMs: number): boolean {
    const { key } = reading.tag;
    if (nowMs - (this.lastSendTimesMs.get(key) ?? -Infinity) < MIN_SEND_INTERVAL_MS) {
      this.heldReadings.set(key, reading);
      return false;
    }
    this.lastSendTimesMs.set(key, nowMs);
    this.heldReadings.delete(key);
    return true;
  }

  takeDueReadings(nowMs: number): Reading[] {
    return [...this.heldReadings.values()].filter((reading) => this.admitReading(reading, nowMs));
  }
}
