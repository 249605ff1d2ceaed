import { scaleLinear, type ScaleLinear } from 'd3-scale';
import {
  formatDate,
  formatDayAndMonth,
  formatNumber,
  formatTime,
  getUtcOffsetMinutes,
  MINUTE_MS,
} from '../../app/formatting';
import type { TimeRange } from '../../app/history/trendPoints';

const DAY_MINUTES = 1440;
const TIME_STEPS_MINUTES = [1, 2, 5, 10, 15, 30, 60, 120, 180, 360, 720].concat(
  [1, 2, 3, 7, 14, 30, 60, 180, 365].map((dayCount) => dayCount * DAY_MINUTES),
);
/** From this step on, labels name the year. */
const YEAR_LABEL_STEP_MINUTES = 180 * DAY_MINUTES;

/** A smaller span is rounding noise, and cannot be divided into ticks. */
const MIN_RELATIVE_SPAN = 1e-12;
/** A float that is decoded in the wrong byte order can have 38 digits. */
const MAX_PLAIN_VALUE = 1e12;

export interface Tick {
  readonly value: number;
  readonly label: string;
}

export interface ValueAxis {
  readonly domain: readonly [number, number];
  readonly ticks: readonly Tick[];
}

function createRoundScale(min: number, max: number, tickCount: number): ScaleLinear<number, number> {
  return scaleLinear().domain([min, max]).nice(tickCount);
}

/** The tightest domain with round ends that holds every value. A constant value lies in its middle. */
export function createValueAxis(values: readonly number[], maxTickCount: number): ValueAxis {
  const [lowest, highest] = values.length > 0 ? [Math.min(...values), Math.max(...values)] : [0, 1];
  const isConstant = highest - lowest <= Math.max(Math.abs(highest), 1) * MIN_RELATIVE_SPAN;
  const margin = isConstant ? Math.max(Math.abs(highest) / 10, lowest === 0 ? 1 : MIN_RELATIVE_SPAN) : 0;
  const [min, max] = [lowest - margin, highest + margin];
  // d3 takes the count as a hint, and can return twice as many ticks.
  let tickCount = maxTickCount;
  while (tickCount > 2 && createRoundScale(min, max, tickCount).ticks(tickCount).length > maxTickCount)
    tickCount -= 1;
  const scale = createRoundScale(min, max, tickCount);
  const [domainMin = 0, domainMax = 1] = scale.domain();
  const tickValues = scale.ticks(tickCount);
  const step = (tickValues[1] ?? domainMax) - (tickValues[0] ?? domainMin);
  // The factor absorbs the rounding error of `step`, which is 1, 2 or 5 times a power of ten.
  const decimals = Math.max(0, -Math.floor(Math.log10(step * 1.01)));
  const ticks = tickValues.map((value) => ({
    value,
    label: Math.abs(value) < MAX_PLAIN_VALUE ? formatNumber(value, decimals) : value.toExponential(1),
  }));
  return { domain: [domainMin, domainMax], ticks };
}

function formatTimeTick(timeMs: number, timeZone: string, stepMinutes: number): string {
  if (stepMinutes >= YEAR_LABEL_STEP_MINUTES) return formatDate(timeMs, timeZone);
  const time = formatTime(timeMs, timeZone);
  return stepMinutes >= DAY_MINUTES || time === '00:00' ? formatDayAndMonth(timeMs, timeZone) : time;
}

/** At most `maxCount` ticks, at round times of the site's clock. Midnight is labelled with its date. */
export function listTimeTicks({ fromMs, toMs }: TimeRange, timeZone: string, maxCount: number): Tick[] {
  const minStepMinutes = (toMs - fromMs) / MINUTE_MS / maxCount;
  const stepMinutes =
    TIME_STEPS_MINUTES.find((step) => step >= minStepMinutes) ??
    Math.ceil(minStepMinutes / DAY_MINUTES) * DAY_MINUTES;
  const stepMs = stepMinutes * MINUTE_MS;
  const getOffsetMs = (timeMs: number): number => getUtcOffsetMinutes(timeMs, timeZone) * MINUTE_MS;
  const startOffsetMs = getOffsetMs(fromMs);

  const ticks: Tick[] = [];
  for (let wallMs = Math.ceil((fromMs + startOffsetMs) / stepMs) * stepMs; ; wallMs += stepMs) {
    // Steps of an hour or less stay round across a change of offset, and must not skip the repeated hour.
    const value = wallMs - (stepMinutes > 60 ? getOffsetMs(wallMs - startOffsetMs) : startOffsetMs);
    if (value > toMs) return ticks;
    ticks.push({ value, label: formatTimeTick(value, timeZone, stepMinutes) });
  }
}
