import {
  formatAge,
  formatDateTime,
  formatDuration,
  formatTime,
  getTimeZoneNote,
  getUtcOffsetMinutes,
} from '../../../src/app/formatting';

describe('formatDuration', () => {
  test.each([
    [-500, '0 s'],
    [59_999, '59 s'],
    [60_000, '1 min'],
    [24 * 3_600_000, '24 h'],
    [7 * 24 * 3_600_000, '7 d'],
  ])('formats %d ms as %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });
});

describe('formatAge', () => {
  test('formats an age below one second as one second', () => {
    expect(formatAge(200)).toBe('1 s ago');
  });
});

describe('formatTime', () => {
  test('uses the given time zone', () => {
    expect(formatTime('2026-07-01T07:37:00Z', 'Asia/Kolkata')).toBe('13:07');
  });

  test('formats midnight as 00:00', () => {
    expect(formatTime('2026-01-01T23:00:00Z', 'Europe/Berlin')).toBe('00:00');
  });
});

describe('formatDateTime', () => {
  const now = '2026-10-25T22:30:00Z';

  test.each([
    ['2026-10-24T22:10:00Z', 'Today 00:10'],
    ['2026-10-24T20:04:00Z', 'Yesterday 22:04'],
    ['2026-03-02T17:25:00Z', '2 Mar 18:25'],
    ['2025-12-31T11:00:00Z', '31 Dec 2025 12:00'],
  ])('formats %s as %s at the end of a 25-hour day', (instant, expected) => {
    expect(formatDateTime(instant, 'Europe/Berlin', now)).toBe(expected);
  });
});

describe('getUtcOffsetMinutes', () => {
  test.each([
    ['2026-10-25T00:59:59.900Z', 120],
    ['2026-10-25T01:00:00.000Z', 60],
  ])('follows the daylight-saving change at %s', (instant, expected) => {
    expect(getUtcOffsetMinutes(instant, 'Europe/Berlin')).toBe(expected);
  });
});

describe('getTimeZoneNote', () => {
  test('names a time zone whose clock differs from the phone’s', () => {
    expect(getTimeZoneNote(0, 'America/New_York', 'Europe/Berlin')).toBe('New York time');
  });

  test('returns null for another time zone with the same clock', () => {
    expect(getTimeZoneNote(0, 'Europe/Paris', 'Europe/Berlin')).toBeNull();
  });
});

describe('a time zone that the phone does not know', () => {
  test('formats times in UTC', () => {
    expect(formatTime('2026-10-25T09:37:00Z', 'America/Unknown_City')).toBe('09:37');
  });

  test('is noted as UTC', () => {
    expect(getTimeZoneNote(0, 'America/Unknown_City', 'UTC')).toBe('UTC');
  });
});
