import Big from 'big.js';
import type { Scaling } from '../../drivers/values/scaling.js';
import { createKeywordParser } from './cellValues.js';
import type { RowReader } from './RowReader.js';

const RANGE_FIELDS = ['rawLow', 'rawHigh', 'scaledLow', 'scaledHigh'] as const;

const parseModeCell = createKeywordParser({ linear: [], none: [] });
const parseFlagCell = createKeywordParser({ yes: ['1', 'true'], no: ['0', 'false'] });

/** The scale and offset that map the row's raw range to its scaled range. Undefined if it gives no such ranges. */
export function readLinearScaling(row: RowReader): Scaling | undefined {
  const isLinear = row.hasColumn('scalingMode')
    ? row.readValue('scalingMode', parseModeCell) === 'linear'
    : RANGE_FIELDS.some((field) => row.readText(field) !== undefined);
  if (!isLinear) return undefined;

  const [rawLow, rawHigh, scaledLow, scaledHigh] = RANGE_FIELDS.map((field) => {
    const number = row.readNumber(field);
    if (number === undefined)
      row.reportProblem(field, 'Linear scaling needs both ends of the raw and the scaled range.');
    return number;
  });
  if (rawLow === undefined || rawHigh === undefined || scaledLow === undefined || scaledHigh === undefined) {
    return undefined;
  }
  if (rawLow === rawHigh) {
    row.reportProblem('rawHigh', 'The two ends of the raw range must differ.');
    return undefined;
  }

  const rawSpan = Big(rawHigh).minus(rawLow);
  const sign = row.readValue('negate', parseFlagCell) === 'yes' ? -1 : 1;
  const scaledSpan = Big(scaledHigh).minus(scaledLow);
  const offset = Big(scaledLow).minus(scaledSpan.times(rawLow).div(rawSpan));
  return {
    scale: scaledSpan.div(rawSpan).times(sign).toNumber(),
    offset: offset.eq(0) ? undefined : offset.times(sign).toNumber(),
  };
}
