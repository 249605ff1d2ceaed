import { expect, test } from 'vitest';
import { listBucketBoundaries } from '../../src/history/bucketBoundaries.js';
import { createZonedTimeFormatter } from '../../src/runtime/zonedTime.js';

test.each([
  ['Europe/Berlin', '2026-03-29T00:00Z', ['01:00:00+01:00', '03:00:00+02:00', '04:00:00+02:00']],
  ['Europe/Berlin', '2026-10-25T00:00Z', ['02:00:00+02:00', '02:00:00+01:00', '03:00:00+01:00']],
  ['Asia/Kolkata', '2026-06-01T00:00Z', ['06:00:00+05:30', '07:00:00+05:30', '08:00:00+05:30']],
  ['Pacific/Chatham', '2026-06-01T00:00Z', ['13:00:00+12:45', '14:00:00+12:45', '15:00:00+12:45']],
  ['America/St_Johns', '2026-01-01T00:00Z', ['21:00:00-03:30', '22:00:00-03:30', '23:00:00-03:30']],
  ['Australia/Lord_Howe', '2026-10-03T14:30Z', ['01:00:00+10:30', '03:00:00+11:00', '04:00:00+11:00']],
])('hours in %s from %s begin at %j', (timeZone, from, expectedTimes) => {
  const fromMs = Date.parse(from);

  const boundariesMs = listBucketBoundaries({ fromMs, toMs: fromMs + 7_200_000 }, 3_600_000, timeZone);

  const formatTime = createZonedTimeFormatter(timeZone);
  expect(boundariesMs.map((timeMs) => formatTime(timeMs).slice(11))).toEqual(expectedTimes);
});
