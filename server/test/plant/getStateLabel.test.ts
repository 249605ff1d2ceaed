import { expect, test } from 'vitest';
import { getStateLabel } from '../../src/plant/getStateLabel.js';

test.each([
  ['runCommand', {}, ['Running', 'Stopped']],
  ['measure', {}, ['On', 'Off']],
  ['runCommand', { trueLabel: 'Open', falseLabel: 'Closed' }, ['Open', 'Closed']],
] as const)('the states of a %s with the options %j are %j', (kind, options, expectedLabels) => {
  expect([true, false].map((isOn) => getStateLabel({ kind, options }, isOn))).toEqual(expectedLabels);
});
