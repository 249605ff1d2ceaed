import type { TagValue } from '../../src/telemetry/readingSchemas.js';
import { advanceStation, INITIAL_STATE, type Signal, type StationState } from '../plant/stationPhysics.js';

export const SAMPLE_INTERVAL_MS = 30_000;
const MINUTE_MS = 60_000;
const HOUR_MINUTES = 60;
/** Seven days, and an hour for the rounding of the history's start. */
const DURATION_MS = (7 * 24 + 1) * HOUR_MINUTES * MINUTE_MS;

interface DemoEvent {
  readonly minutesAgo: number;
  readonly signal: Signal;
  readonly value: TagValue;
}

export interface DemoSample {
  readonly timeMs: number;
  readonly state: StationState;
  /** The event that was applied at `timeMs`, and the value that it replaced. */
  readonly change?: DemoEvent & { readonly previous: TagValue };
}

/** Inverts a bool signal, and restores it after `durationMinutes`. */
function createInversion(signal: Signal, minutesAgo: number, durationMinutes: number): DemoEvent[] {
  const value = INITIAL_STATE[signal];
  return [
    { minutesAgo, signal, value: !value },
    { minutesAgo: minutesAgo - durationMinutes, signal, value },
  ];
}

const EVENTS: readonly DemoEvent[] = [
  ...createInversion('valveOpenCommand', 125 * HOUR_MINUTES, 4),
  // A delivery that leaves the tank just below its low limit at the end of the timeline.
  { minutesAgo: 89 * HOUR_MINUTES, signal: 'hypochloriteLevel', value: 65 },
  ...createInversion('dosingRunCommand', 52 * HOUR_MINUTES, 12),
  ...createInversion('p102RunCommand', 30 * HOUR_MINUTES, 25),
  { minutesAgo: 9 * HOUR_MINUTES, signal: 'pressureSetpoint', value: 42 },
  { minutesAgo: 6 * HOUR_MINUTES, signal: 'pressureSetpoint', value: INITIAL_STATE.pressureSetpoint },
  ...createInversion('p102RunCommand', 38, 9),
];

/** The station's last seven days. History, alarms and the audit log all derive from it, so that they agree. */
export function simulateTimeline(nowMs: number): DemoSample[] {
  const endMs = nowMs - (nowMs % MINUTE_MS);
  const samples: DemoSample[] = [];
  let state: StationState = INITIAL_STATE;
  for (let timeMs = endMs - DURATION_MS; timeMs <= endMs; timeMs += SAMPLE_INTERVAL_MS) {
    const event = EVENTS.find(({ minutesAgo }) => timeMs === endMs - minutesAgo * MINUTE_MS);
    const change = event && { ...event, previous: state[event.signal] };
    state = advanceStation(state, timeMs, SAMPLE_INTERVAL_MS / 1000);
    if (event) state = { ...state, [event.signal]: event.value };
    samples.push({ timeMs, state, change });
  }
  return samples;
}

/** To a sensor's resolution. */
export function getSampleValue({ state }: DemoSample, signal: Signal): TagValue {
  const value = state[signal];
  return typeof value === 'number' ? Math.round(value * 100) / 100 : value;
}
