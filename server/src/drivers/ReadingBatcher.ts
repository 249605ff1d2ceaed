import type { DriverReading } from '../telemetry/reading.js';

/** Joins the readings decoded from one socket read. A microtask delivers them, so batching adds no delay. */
export class ReadingBatcher {
  private readings: DriverReading[] = [];

  constructor(private readonly deliverReadings: (readings: readonly DriverReading[]) => void) {}

  addReading(reading: DriverReading): void {
    if (this.readings.push(reading) === 1) queueMicrotask(() => this.flushReadings());
  }

  addReadings(readings: readonly DriverReading[]): void {
    for (const reading of readings) this.addReading(reading);
  }

  flushReadings(): void {
    const { readings } = this;
    if (readings.length === 0) return;
    this.readings = [];
    this.deliverReadings(readings);
  }
}
