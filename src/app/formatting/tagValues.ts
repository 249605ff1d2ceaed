import type { Tag } from '../../protocol/generated';
import { appendUnit, formatExactNumber, formatNumber, MISSING_VALUE_TEXT } from './numbers';

type FormattedTag = Pick<Tag, 'kind' | 'unit' | 'options'>;
type TagValue = number | boolean | null | undefined;

function getStateLabel({ kind, options }: FormattedTag, isOn: boolean): string {
  const [trueLabel, falseLabel] = kind === 'runCommand' ? ['Running', 'Stopped'] : ['On', 'Off'];
  return isOn ? options.trueLabel || trueLabel : options.falseLabel || falseLabel;
}

/** `6.3`, `Running`, or a dash without a value. */
export function formatTagValue(tag: FormattedTag, value: TagValue): string {
  if (value === null || value === undefined) return MISSING_VALUE_TEXT;
  return typeof value === 'boolean' ? getStateLabel(tag, value) : formatNumber(value, tag.options.decimals);
}

/** `6.3 bar`, `Running`, or a dash without a value. */
export function formatTagValueWithUnit(tag: FormattedTag, value: TagValue): string {
  return appendUnit(formatTagValue(tag, value), typeof value === 'number' ? tag.unit : '');
}

/** With the tag's decimals, or more if the limit has them: it is never rounded. */
export function formatTagLimit(tag: FormattedTag, limit: number): string {
  const exactDecimals = formatExactNumber(limit).split('.')[1]?.length ?? 0;
  return formatNumber(limit, Math.max(exactDecimals, tag.options.decimals ?? 0));
}
