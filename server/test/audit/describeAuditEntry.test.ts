import fc from 'fast-check';
import { expect, test } from 'vitest';
import { auditActionSchema } from '../../src/audit/auditActions.js';
import type { StoredAuditEntry } from '../../src/audit/auditSchemas.js';
import { describeAuditEntry } from '../../src/audit/describeAuditEntry.js';

function describeEntry(overrides: Partial<StoredAuditEntry>) {
  const entry: StoredAuditEntry = {
    id: 'entry',
    ts: '2026-03-02T09:00:00.000Z',
    userId: 'user',
    userName: 'Elena',
    siteId: 'site',
    sectionId: 'section',
    sectionName: 'Pump hall',
    action: 'tag.updated',
    target: 'tag',
    targetName: 'Pressure',
    before: null,
    after: null,
    ...overrides,
  };
  return describeAuditEntry(entry, { getTagName: () => undefined, formatTime: (isoTime) => isoTime });
}

test('a refused command states its value, unit and reason, and no id', () => {
  const after = { value: 95, unit: 'bar', commandId: 'command', reason: 'Must be between 10 and 80 bar' };

  const { summary, changes } = describeEntry({ action: 'command.refused', before: { value: 35 }, after });

  expect(summary).toBe('Elena’s command to set Pressure to 95 bar was refused');
  expect(changes).toEqual([
    { label: 'Value', before: '35 bar', after: '95 bar' },
    { label: 'Reason', before: null, after: 'Must be between 10 and 80 bar' },
  ]);
});

test.each([
  [false, 'Off'],
  [0, '0'],
])('a command for %s is stated as %s', (value, expectedText) => {
  expect(describeEntry({ action: 'command.sent', after: { value, unit: '' } }).summary).toBe(
    `Elena asked to set Pressure to ${expectedText}`,
  );
});

test('an on/off command is stated with the tag’s state labels', () => {
  const after = { value: true, unit: '', trueLabel: 'Open', falseLabel: 'Closed' };

  const { changes } = describeEntry({ action: 'command.sent', before: { value: false }, after });

  expect(changes).toEqual([{ label: 'Value', before: 'Closed', after: 'Open' }]);
});

test.each([
  [true, 'Elena asked to start Pump P-101'],
  [false, 'Elena asked to stop Pump P-101'],
])('a run command for %s is stated as “%s”', (value, expectedSummary) => {
  const after = { value, isRunCommand: true };

  const { summary } = describeEntry({ action: 'command.sent', targetName: 'Pump P-101', after });

  expect(summary).toBe(expectedSummary);
});

test('an edit lists only the fields that changed, in words', () => {
  const { changes } = describeEntry({
    before: { name: 'Pressure', kind: 'measure', writable: false },
    after: { name: 'Pressure', kind: 'runCommand', writable: true },
  });

  expect(changes).toEqual([
    { label: 'Kind', before: 'Measure', after: 'Run command' },
    { label: 'Writable', before: 'No', after: 'Yes' },
  ]);
});

test('a threshold edit is compared level by level', () => {
  const high = { level: 'H', limit: 6, deadband: 0.2, severity: 'warning', delaySeconds: 0 };
  const low = { ...high, level: 'L', limit: 0, deadband: 0 };

  const { changes } = describeEntry({
    action: 'thresholds.updated',
    before: { thresholds: [high] },
    after: { thresholds: [low, { ...high, limit: 6.5 }] },
  });

  expect(changes).toEqual([
    { label: 'Low limit', before: null, after: '0' },
    { label: 'Low severity', before: null, after: 'Warning' },
    { label: 'High limit', before: '6', after: '6.5' },
  ]);
});

test('a tag that the reader cannot see is not named', () => {
  expect(describeEntry({ after: { feedbackTagId: 'hidden' } }).changes).toEqual([
    { label: 'Feedback tag', before: null, after: 'Another tag' },
  ]);
});

test('every action has a sentence, whatever values were stored', () => {
  const values = fc.option(
    fc.dictionary(fc.constantFrom('value', 'unit', 'thresholds', 'roles', 'other'), fc.jsonValue()),
  );

  fc.assert(
    fc.property(fc.constantFrom(...auditActionSchema.options), values, values, (action, before, after) => {
      expect(describeEntry({ action, before, after }).summary).toMatch(/Elena|Pressure/);
    }),
  );
});
