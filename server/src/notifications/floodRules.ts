import type { Announcement } from './deliveryRules.js';

export const FLOOD_ALARM_COUNT = 10;
export const FLOOD_WINDOW_MINUTES = 10;
const FLOOD_WINDOW_MS = FLOOD_WINDOW_MINUTES * 60_000;

export interface FloodState {
  /** The times of the user's latest alarms, at most `FLOOD_ALARM_COUNT`. */
  readonly recentTimesMs: readonly number[];
  readonly lastSummaryTimeMs: number;
}

export const NO_FLOOD: FloodState = { recentTimesMs: [], lastSummaryTimeMs: -Infinity };

interface FloodResult {
  state: FloodState;
  passed: Announcement[];
  /** The first withheld announcement, if a summary is due. */
  summaryCause: Announcement | undefined;
}

/** Above the flood rate, one summary per window replaces a user's non-critical notifications. Critical ones all pass. */
export function applyFloodRule(
  state: FloodState,
  announcements: readonly Announcement[],
  nowMs: number,
): FloodResult {
  const recentTimesMs = state.recentTimesMs.filter((timeMs) => nowMs - timeMs < FLOOD_WINDOW_MS);
  const passed: Announcement[] = [];
  let firstWithheld: Announcement | undefined;
  for (const announcement of announcements) {
    const isReminder = announcement.trigger === 'repeated' || announcement.trigger === 'escalated';
    if (!isReminder) recentTimesMs.push(nowMs);
    if (announcement.notification.isCritical || recentTimesMs.length <= FLOOD_ALARM_COUNT)
      passed.push(announcement);
    else firstWithheld ??= announcement;
  }
  const summaryCause = nowMs - state.lastSummaryTimeMs >= FLOOD_WINDOW_MS ? firstWithheld : undefined;
  const lastSummaryTimeMs = summaryCause ? nowMs : state.lastSummaryTimeMs;
  return {
    state: { recentTimesMs: recentTimesMs.slice(-FLOOD_ALARM_COUNT), lastSummaryTimeMs },
    passed,
    summaryCause,
  };
}
