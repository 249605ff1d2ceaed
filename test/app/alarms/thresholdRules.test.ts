import thresholdCases from '../../../server/test/alarms/thresholdCases.json';
import { findThresholdErrors } from '../../../src/app/alarms/thresholdRules';
import type { Level } from '../../../src/protocol/generated';

describe('findThresholdErrors', () => {
  test.each(thresholdCases)('$title', ({ thresholds, expectedErrors }) => {
    const input = thresholds.map((threshold) => ({ ...threshold, level: threshold.level as Level }));

    expect(findThresholdErrors(input, 'bar')).toEqual(expectedErrors);
  });
});
