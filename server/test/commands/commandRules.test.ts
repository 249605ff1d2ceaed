import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findRangeProblem, isMatchingValue } from '../../src/commands/commandRules.js';
import type { Command } from '../../src/commands/commandSchemas.js';
import {
  type CommandSignal,
  isOpenCommand,
  transitionCommand,
} from '../../src/commands/commandTransitions.js';

interface RangeCase {
  minWrite: number | null;
  maxWrite: number | null;
  unit: string;
  value: number;
  expected: string | null;
}

const rangeCases: RangeCase[] = JSON.parse(
  readFileSync(new URL('setpointRangeCases.json', import.meta.url), 'utf8'),
);

test.each(rangeCases)('checks $value against $minWrite to $maxWrite', ({ value, expected, ...limits }) => {
  expect(findRangeProblem(value, limits) ?? null).toBe(expected);
});

test.each([
  [40.2, 40, true],
  [39.8, 40, true],
  [40.21, 40, false],
  [-40.2, -40, true],
  [0, 0, true],
  [0.001, 0, false],
  [false, false, true],
  [0, false, false],
])('a reading of %s matches a request for %s: %s', (value, requested, expected) => {
  expect(isMatchingValue(value, requested)).toBe(expected);
});

test('never changes a final state, whatever signals follow', () => {
  const signalArbitrary = fc.constantFrom<CommandSignal>(
    { type: 'accepted' },
    { type: 'confirmed' },
    { type: 'refused', reason: 'Refused' },
    { type: 'timeout', reason: 'Silent' },
  );
  fc.assert(
    fc.property(fc.array(signalArbitrary), (signals) => {
      let command = { state: 'pending', acknowledgedAt: null, confirmedLateAt: null } as Command;
      const finalStates = new Set<string>();

      for (const signal of signals) {
        command = transitionCommand(command, signal, 0) ?? command;
        if (finalStates.size > 0 || !isOpenCommand(command)) finalStates.add(command.state);
      }

      expect(finalStates.size).toBeLessThanOrEqual(1);
    }),
  );
});
