import { area, curveStepAfter, line } from 'd3-shape';
import { getMidpointMs, type TrendPoint } from '../../app/history/trendPoints';

const PATH_DIGITS = 1;

export interface ChartScales {
  readonly scaleTime: (timeMs: number) => number;
  readonly scaleValue: (value: number) => number;
}

interface SeriesPaths {
  readonly linePath: string;
  /** Between each point's minimum and maximum. */
  readonly bandPath: string;
  /** Between the line and `baselineY`. */
  readonly fillPath: string;
}

/** A step covers its whole bucket, at the state that lasted longer. The band shows a change within the bucket. */
function convertToSteps(points: readonly TrendPoint[]): TrendPoint[] {
  return points.flatMap((point) => {
    const value = point.value === null ? null : Math.round(point.value);
    return [point.fromMs, point.toMs].map((timeMs) => ({ ...point, value, fromMs: timeMs, toMs: timeMs }));
  });
}

/** Each path breaks at a gap. */
export function createSeriesPaths(
  points: readonly TrendPoint[],
  { scaleTime, scaleValue }: ChartScales,
  { isStepped, baselineY = 0 }: { readonly isStepped: boolean; readonly baselineY?: number },
): SeriesPaths {
  const vertices = isStepped ? convertToSteps(points) : points;
  const getX = (point: TrendPoint): number => scaleTime(getMidpointMs(point));
  // A span that overflows a double scales to NaN, which the native path parser rejects.
  const scaleToY = (value: number | null): number => scaleValue(value ?? 0) || 0;
  const getY = (point: TrendPoint): number => scaleToY(point.value);
  const hasValue = (point: TrendPoint): boolean => point.value !== null;
  const lineShape = line(getX, getY).defined(hasValue).digits(PATH_DIGITS);
  const areaShape = area(getX, baselineY, getY).defined(hasValue).digits(PATH_DIGITS);
  if (isStepped) {
    lineShape.curve(curveStepAfter);
    areaShape.curve(curveStepAfter);
  }
  const fillPath = areaShape(vertices) ?? '';
  areaShape.y0((point) => scaleToY(point.min)).y1((point) => scaleToY(point.max));
  return { linePath: lineShape(vertices) ?? '', bandPath: areaShape(vertices) ?? '', fillPath };
}
