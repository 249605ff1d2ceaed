import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createZonedTimeFormatter } from '../../src/runtime/zonedTime.js';

test.each(['Europe/Berlin', 'America/St_Johns', 'Australia/Lord_Howe', 'Asia/Kathmandu'])(
  'consecutive times in %s are formatted as the time zone library formats each',
  (timeZone) => {
    const formatTime = createZonedTimeFormatter(timeZone, 'milliseconds');
    const startArbitrary = fc.oneof(
      fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2040, 0) }),
      fc.constantFrom(Date.UTC(2026, 9, 25), Date.UTC(2026, 10, 1, 3), Date.UTC(2026, 3, 4, 14)),
    );

    fc.assert(
      fc.property(startArbitrary, fc.integer({ min: 1, max: 1_800_000 }), (startMs, stepMs) => {
        const timesMs = Array.from({ length: 10 }, (_, index) => startMs + index * stepMs);
        expect(timesMs.map(formatTime)).toEqual(
          timesMs.map((timeMs) => new TZDate(timeMs, timeZone).toISOString()),
        );
      }),
    );
  },
);
