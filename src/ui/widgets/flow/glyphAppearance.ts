import { isValueOn } from '../../../app/dashboard/flowState';
import type { TagDisplay } from '../../../app/dashboard/tagDisplay';
import type { FlowSymbol } from '../../../protocol/generated';
import { getRangeScale, getScaleFraction } from '../../components';
import { severityColors, type ColorName } from '../../theme';
import type { GlyphAppearance } from './FlowGlyph';

function getFraction({ tag, reading }: TagDisplay): number | null {
  const [defaultMin, defaultMax] = tag.unit === '%' ? [0, 100] : [];
  const scale = getRangeScale({
    min: tag.options.rangeMin ?? defaultMin,
    max: tag.options.rangeMax ?? defaultMax,
    limits: tag.thresholds,
  });
  return scale && typeof reading?.value === 'number' ? getScaleFraction(scale, reading.value) : null;
}

function getColor({ isCurrent, alarm }: TagDisplay, isOn: boolean): ColorName {
  if (!isCurrent) return 'outline';
  if (alarm) return severityColors[alarm.severity].text;
  return isOn ? 'running' : 'label';
}

export function getGlyphAppearance(shape: FlowSymbol['shape'], display: TagDisplay): GlyphAppearance {
  const value = display.reading?.value ?? null;
  // The number of a tank, a gauge or a filter is a measurement and not a running state.
  const isMeasurement =
    typeof value === 'number' && (shape === 'tank' || shape === 'gauge' || shape === 'filter');
  const isOn = !isMeasurement && isValueOn(value);
  return {
    isOn,
    fraction: getFraction(display),
    color: getColor(display, isOn),
    liquidColor: display.isCurrent ? 'actionFill' : 'surfaceSelected',
  };
}
