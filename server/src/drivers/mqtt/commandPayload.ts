import type { TagValue } from '../../telemetry/readingSchemas.js';
import { DeviceError } from '../driver.js';
import type { TagOptions } from '../driverOptions.js';
import { encodeValue } from '../values/encodeValue.js';

export const VALUE_PLACEHOLDER = '{{value}}';

function formatValue(value: TagValue, options: TagOptions): string {
  if (typeof value === 'boolean') return (value ? options.trueValue : options.falseValue) || String(value);
  const { rawValue, problem } = encodeValue(value, options, 'float64');
  if (problem !== undefined) throw new DeviceError(problem);
  return String(rawValue);
}

export function formatCommandPayload(value: TagValue, options: TagOptions): string {
  return (options.commandTemplate || VALUE_PLACEHOLDER)
    .split(VALUE_PLACEHOLDER)
    .join(formatValue(value, options));
}
