import type { DriverTag } from '../../driver.js';
import type { TestRead } from '../../inspectionSchemas.js';
import { convertToTestRead } from '../../values/decodeValue.js';
import { MAX_TEST_READ_FIELD_COUNT } from '../limits.js';
import type { MetricTable } from './MetricTable.js';
import { createMetricDecoder, isSupportedDatatype } from './metricValues.js';

export const UNKNOWN_METRIC = 'The device has no metric with this name.';

/** Lists the device's metrics as fields whose path is the name to use as a tag's address. */
export function describeMetrics(tag: DriverTag, { entriesByName }: MetricTable): TestRead {
  const unscaledTag = { ...tag, dataType: 'number', options: {} } as const;
  const fields = [...entriesByName]
    .filter(([name, { declaration }]) => isSupportedDatatype(declaration.datatype) && !isProtocolMetric(name))
    .slice(0, MAX_TEST_READ_FIELD_COUNT)
    .map(([name, { declaration, latest }]) => {
      const { value } = createMetricDecoder(unscaledTag, declaration.datatype)(latest, undefined);
      return { path: name, text: String(latest.booleanValue ?? value ?? '') };
    });
  const lastMessage = {
    text: fields.map(({ path, text }) => `${path}: ${text}`).join('\n'),
    isRetained: false,
    fields,
  };

  const entry = entriesByName.get(tag.address);
  if (!entry) return { value: null, cause: UNKNOWN_METRIC, lastMessage };
  const reading = createMetricDecoder(tag, entry.declaration.datatype)(entry.latest, undefined);
  return { ...convertToTestRead(reading), lastMessage };
}

function isProtocolMetric(name: string): boolean {
  return name === 'bdSeq' || name.startsWith('Node Control/');
}
