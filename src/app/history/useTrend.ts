import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { Trend, TrendRange } from '../../protocol/generated';
import { useConnection } from '../connection/useConnection';
import { useLiveReading } from '../live/useLiveReading';
import { useServerTime } from '../live/useServerTime';
import { useServices } from '../useServices';
import { loadTrend } from './trendLoader';
import {
  extendTail,
  getTrendTimeRange,
  listTrendPoints,
  type TimeRange,
  type TrendPoint,
} from './trendPoints';

const REFRESH_INTERVAL_MS = 60_000;

export interface LiveTrend {
  readonly points: readonly TrendPoint[];
  /** Ends at the present, so that the time since the last data shows as a gap. Offline, it ends with the data. */
  readonly timeRange: TimeRange;
  readonly summary: Trend['summary'];
}

interface LiveTrendResult {
  /** Null until it has loaded. */
  readonly trend: LiveTrend | null;
  readonly error: unknown;
  readonly retry: () => void;
}

interface TailState {
  readonly trend: Trend | null;
  readonly readingKey: string | null;
  readonly point: TrendPoint | null;
}

/** The last hour is also saved, so that a cold start offline still has its sparklines. */
function useStoredTrend(
  tagId: string,
  range: TrendRange,
): Omit<LiveTrendResult, 'trend'> & { storedTrend: Trend | null } {
  const { apiClient, offlineCache } = useServices();
  const { isOnline, isOffline } = useConnection();
  const isSavedRange = range === '1h';
  const { data, error, refetch } = useQuery({
    queryKey: ['trend', tagId, range],
    async queryFn({ signal }) {
      const trend = await loadTrend(apiClient, tagId, range);
      if (trend && isSavedRange && !signal.aborted) void offlineCache.getTrendRecord(tagId).write(trend);
      return trend;
    },
    enabled: isOnline,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const needsSavedTrend = isSavedRange && isOffline && data === undefined;
  const { data: savedTrend } = useQuery({
    queryKey: ['savedTrend', tagId],
    queryFn: () => offlineCache.getTrendRecord(tagId).read(),
    enabled: needsSavedTrend,
  });
  return { storedTrend: (needsSavedTrend ? savedTrend : data) ?? null, error, retry: () => void refetch() };
}

/** The live readings since `trend` was loaded, as one point. */
function useLiveTail(tagId: string, trend: Trend | null): TrendPoint | null {
  const reading = useLiveReading(tagId);
  const [state, setState] = useState<TailState>({ trend: null, readingKey: null, point: null });
  const newReading = trend && reading && Date.parse(reading.ts) >= Date.parse(trend.to) ? reading : null;
  const readingKey = newReading && `${newReading.ts} ${newReading.value}`;
  if (state.trend === trend && state.readingKey === readingKey) return state.point;

  const previousPoint = state.trend === trend ? state.point : null;
  const point = newReading ? extendTail(previousPoint, newReading) : previousPoint;
  setState({ trend, readingKey, point });
  return point;
}

function addTail(
  trend: Trend,
  storedPoints: readonly TrendPoint[],
  tail: TrendPoint | null,
  minEndMs: number,
): LiveTrend {
  const stored = getTrendTimeRange(trend);
  const toMs = Math.max(stored.toMs, tail?.toMs ?? 0, minEndMs);
  const fromMs = stored.fromMs + (toMs - stored.toMs);
  const points = storedPoints.filter((point) => point.toMs > fromMs);
  if (!tail) return { points, timeRange: { fromMs, toMs }, summary: trend.summary };

  // After a time offline, nothing is known between the stored trend and the tail.
  if (tail.fromMs - stored.toMs > 2 * REFRESH_INTERVAL_MS) {
    points.push({ fromMs: stored.toMs, toMs: tail.fromMs, value: null, min: null, max: null });
  }
  const { min, max, mean } = trend.summary;
  const summary =
    tail.min === null || tail.max === null
      ? trend.summary
      : {
          ...trend.summary,
          min: Math.min(min ?? Infinity, tail.min),
          max: Math.max(max ?? -Infinity, tail.max),
          mean: mean ?? tail.value,
        };
  return { points: [...points, tail], timeRange: { fromMs, toMs }, summary };
}

/** The tag's stored trend, refreshed every minute and continued by its live readings. */
export function useTrend(tagId: string, range: TrendRange): LiveTrendResult {
  const { storedTrend, error, retry } = useStoredTrend(tagId, range);
  const tail = useLiveTail(tagId, storedTrend);
  const serverTimeMs = useServerTime(REFRESH_INTERVAL_MS);
  const minEndMs = useConnection().isOffline ? 0 : serverTimeMs;
  const storedPoints = useMemo(() => (storedTrend ? listTrendPoints(storedTrend) : []), [storedTrend]);
  const trend = useMemo(
    () => storedTrend && addTail(storedTrend, storedPoints, tail, minEndMs),
    [storedTrend, storedPoints, tail, minEndMs],
  );
  return { trend, error, retry };
}
