import {
  convertToTimeRange,
  createCustomRangeForm,
  customRangeSchema,
} from '../../../src/app/reports/customRangeForm';
import { formatRange, resolveRange } from '../../../src/app/reports/reportRange';

function createRange(from: string, to: string) {
  return { fromMs: Date.parse(from), toMs: Date.parse(to) };
}

describe('resolveRange', () => {
  const nowMs = Date.parse('2026-10-26T09:41:07Z');

  test.each([
    ['15m', 'UTC', '09:30:00'],
    ['1h', 'UTC', '09:00:00'],
    ['1h', 'Asia/Kolkata', '09:30:00'],
    ['1h', 'Asia/Kathmandu', '09:15:00'],
    ['raw', 'UTC', '09:41:07'],
  ] as const)('the last 24 h at %s in %s end at %s UTC', (interval, timeZone, time) => {
    expect(resolveRange('lastDay', interval, nowMs, timeZone)).toEqual(
      createRange(`2026-10-25T${time}Z`, `2026-10-26T${time}Z`),
    );
  });

  test('yesterday has 25 hours when the clocks went back', () => {
    expect(resolveRange('yesterday', '15m', nowMs, 'Europe/Berlin')).toEqual(
      createRange('2026-10-25T00:00+02:00', '2026-10-26T00:00+01:00'),
    );
  });
});

describe('a custom range', () => {
  const form = { firstDate: '2026-10-25', lastDate: null, startMinute: 150, endMinute: 1440 };

  test('starts at the first of two equal clock times', () => {
    expect(convertToTimeRange(form, 'Europe/Berlin')).toEqual(
      createRange('2026-10-25T02:30+02:00', '2026-10-26T00:00+01:00'),
    );
  });

  test('reopens as it was entered', () => {
    const range = convertToTimeRange(form, 'America/St_Johns');

    expect(createCustomRangeForm(range, 'America/St_Johns')).toEqual({ ...form, lastDate: form.firstDate });
  });

  test('must end after its start', () => {
    expect(customRangeSchema.safeParse({ ...form, endMinute: 150 }).error?.issues).toMatchObject([
      { path: ['endMinute'] },
    ]);
  });

  test.each([
    ['2026-10-25T00:00Z', '2026-10-26T00:00Z', '25 Oct 2026'],
    ['2026-10-24T00:00Z', '2026-10-26T00:00Z', '24 Oct – 25 Oct 2026'],
    ['2026-12-31T00:00Z', '2027-01-02T00:00Z', '31 Dec 2026 – 1 Jan 2027'],
    ['2026-10-25T06:00Z', '2026-10-25T14:00Z', '25 Oct 06:00 – 25 Oct 14:00'],
  ])('from %s to %s is named %s', (from, to, expectedText) => {
    expect(formatRange(createRange(from, to), 'UTC')).toBe(expectedText);
  });
});
