import { describe, expect, test } from 'vitest';
import { validateThresholds } from '../../src/alarms/thresholdRules.js';
import { levelSchema } from '../../src/alarms/thresholdSchemas.js';
import thresholdCases from './thresholdCases.json' with { type: 'json' };

describe('validateThresholds', () => {
  test.each(thresholdCases)('$title', ({ thresholds, expectedErrors }) => {
    const input = thresholds.map((threshold) => ({
      ...threshold,
      level: levelSchema.parse(threshold.level),
    }));

    const errors = Object.entries(validateThresholds(input, 'bar')).map(([path, message]) => {
      const [, index, field] = path.split('.');
      return [`${input[Number(index)].level}.${field}`, message];
    });

    expect(Object.fromEntries(errors)).toEqual(expectedErrors);
  });

  test('rejects a level that is given twice', () => {
    const high = { level: 'H', limit: 6, deadband: 0 } as const;

    expect(validateThresholds([high, { ...high, limit: 7 }], '')).toEqual({
      'thresholds.1.level': 'Set each level once.',
    });
  });
});
