import { describe, expect, test } from 'vitest';
import { summarizeLimit } from '../../src/alarms/alarmSummaries.js';

describe('summarizeLimit', () => {
  test.each([
    { value: 6.283741, limit: 6, decimals: undefined, expected: 'High · 6.28 bar, limit 6' },
    { value: 6.283741, limit: 6, decimals: 1, expected: 'High · 6.3 bar, limit 6.0' },
    { value: 6.004, limit: 6, decimals: 1, expected: 'High · 6.004 bar, limit 6.0' },
    { value: 6.4, limit: 6.25, decimals: 0, expected: 'High · 6.4 bar, limit 6.25' },
  ])('gives "$expected" for $value with $decimals decimals', ({ value, limit, decimals, expected }) => {
    expect(summarizeLimit({ unit: 'bar', options: { decimals } }, 'High', value, limit)).toBe(expected);
  });
});
