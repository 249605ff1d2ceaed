import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { type Announcement, isInQuietHours } from '../../src/notifications/deliveryRules.js';
import { applyFloodRule, NO_FLOOD } from '../../src/notifications/floodRules.js';

const MINUTE_MS = 60_000;

function createAnnouncements(count: number, isCritical = false): Announcement[] {
  const notification = { id: 'id', title: 'Title', body: 'Body', isCritical };
  return Array(count).fill({
    notification,
    scope: { siteId: 'site', sectionId: 'section' },
    trigger: 'raised',
  });
}

describe('isInQuietHours', () => {
  test.each([
    { time: '2026-07-01T19:59:59Z', expected: false },
    { time: '2026-07-01T20:00:00Z', expected: true },
    { time: '2026-07-01T22:30:00Z', expected: true },
    { time: '2026-07-02T04:00:00Z', expected: false },
    { time: '2026-12-02T04:00:00Z', expected: true },
  ])('gives $expected at $time for 22:00–06:00 in Berlin', ({ time, expected }) => {
    expect(
      isInQuietHours({ quietStart: '22:00', quietEnd: '06:00', timezone: 'Europe/Berlin' }, Date.parse(time)),
    ).toBe(expected);
  });

  test('puts every instant in exactly one of a range and its complement', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 4e12 }), (timeMs) => {
        const isInDay = isInQuietHours(
          { quietStart: '08:15', quietEnd: '17:00', timezone: 'Asia/Kolkata' },
          timeMs,
        );

        expect(
          isInQuietHours({ quietStart: '17:00', quietEnd: '08:15', timezone: 'Asia/Kolkata' }, timeMs),
        ).toBe(!isInDay);
      }),
    );
  });
});

describe('applyFloodRule', () => {
  test('passes ten alarms without a summary', () => {
    expect(applyFloodRule(NO_FLOOD, createAnnouncements(10), 0)).toMatchObject({
      passed: { length: 10 },
      summaryCause: undefined,
    });
  });

  test('counts critical alarms towards the flood', () => {
    const { state } = applyFloodRule(NO_FLOOD, createAnnouncements(10, true), 0);

    expect(applyFloodRule(state, createAnnouncements(1), MINUTE_MS)).toMatchObject({
      passed: [],
      summaryCause: {},
    });
  });

  test('sends no second summary within ten minutes', () => {
    const { state } = applyFloodRule(NO_FLOOD, createAnnouncements(11), 0);

    expect(applyFloodRule(state, createAnnouncements(5), 9 * MINUTE_MS)).toMatchObject({
      passed: [],
      summaryCause: undefined,
    });
  });

  test('passes alarms again once the flood is ten minutes old', () => {
    const { state } = applyFloodRule(NO_FLOOD, createAnnouncements(500), 0);

    expect(applyFloodRule(state, createAnnouncements(1), 10 * MINUTE_MS).passed).toHaveLength(1);
  });
});
