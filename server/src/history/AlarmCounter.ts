import { type CompiledLimit, compileLimit, isLimitViolated } from '../alarms/limitRules.js';
import type { PreviewLimit } from './historySchemas.js';
import type { StoredReading } from './readingRecords.js';

/** Counts the alarms that one limit would have raised on past readings. */
export class AlarmCounter {
  private readonly limit: CompiledLimit;
  private readonly delayMs: number;
  private alarmCount = 0;
  private isRaised = false;
  private violationStartMs: number | undefined;
  private previousReading: StoredReading | undefined;

  constructor(threshold: PreviewLimit) {
    this.limit = compileLimit(threshold);
    this.delayMs = threshold.delaySeconds * 1000;
  }

  /** Call in time order. */
  addReading(reading: StoredReading): void {
    this.advanceTime(reading.timeMs);
    this.previousReading = reading;
    if (!reading.isGood) return;
    if (!isLimitViolated(this.limit, reading.value, this.isRaised)) {
      this.isRaised = false;
      this.violationStartMs = undefined;
    } else if (!this.isRaised) {
      this.violationStartMs ??= reading.timeMs;
    }
  }

  countAlarms(nowMs: number): number {
    this.advanceTime(nowMs);
    return this.alarmCount;
  }

  /** As in the alarm monitor, a bad or stale value raises nothing, and does not restart the delay. */
  private advanceTime(timeMs: number): void {
    if (this.violationStartMs === undefined || !this.previousReading?.isGood) return;
    const staleTimeMs = this.previousReading.timeMs + this.previousReading.staleTimeoutMs;
    if (this.violationStartMs + this.delayMs > Math.min(timeMs, staleTimeMs)) return;
    this.alarmCount++;
    this.isRaised = true;
    this.violationStartMs = undefined;
  }
}
