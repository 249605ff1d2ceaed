import { createValueAxis, listTimeTicks } from '../../../src/ui/charts/axisTicks';
import { createSeriesPaths } from '../../../src/ui/charts/chartPaths';

describe('createValueAxis', () => {
  test.each([
    { values: [3.8, 6.1], expectedLabels: ['3', '4', '5', '6', '7'] },
    { values: [0.21, 0.48], expectedLabels: ['0.2', '0.3', '0.4', '0.5'] },
    { values: [0, 0], expectedLabels: ['−1.0', '−0.5', '0.0', '0.5', '1.0'] },
  ])('$values get the ticks $expectedLabels', ({ values, expectedLabels }) => {
    expect(createValueAxis(values, 5).ticks.map(({ label }) => label)).toEqual(expectedLabels);
  });

  test.each([[[-Number.MAX_VALUE, Number.MAX_VALUE]], [[0, Number.MIN_VALUE]], [[1, 1 + Number.EPSILON]]])(
    'the extreme values %j do not throw',
    (values) => {
      expect(() => createValueAxis(values, 5)).not.toThrow();
    },
  );
});

describe('listTimeTicks', () => {
  test.each([
    ['Asia/Kathmandu', '2026-06-01T09:41Z', ['18:00', '2 Jun', '06:00', '12:00']],
    ['Europe/Berlin', '2026-10-24T15:00Z', ['18:00', '25 Oct', '06:00', '12:00']],
  ])('a day in %s from %s has round times on the site’s clock', (timeZone, from, expectedLabels) => {
    const fromMs = Date.parse(from);

    const ticks = listTimeTicks({ fromMs, toMs: fromMs + 86_400_000 }, timeZone, 5);

    expect(ticks.map(({ label }) => label)).toEqual(expectedLabels);
  });
});

describe('createSeriesPaths', () => {
  const scales = { scaleTime: (timeMs: number) => timeMs, scaleValue: (value: number) => value };
  const createPoints = (values: (number | null)[]) =>
    values.map((value, index) => ({ fromMs: index * 2, toMs: index * 2 + 2, value, min: value, max: value }));

  test('the line breaks at a gap', () => {
    const { linePath } = createSeriesPaths(createPoints([1, 2, null, 4, 5]), scales, { isStepped: false });

    expect(linePath).toBe('M1,1L3,2M7,4L9,5');
  });

  test('a bool changes state in a vertical step at the bucket boundary', () => {
    const { linePath } = createSeriesPaths(createPoints([0.1, 0.9]), scales, { isStepped: true });

    expect([...new Set(linePath.split(/[ML]/))]).toEqual(['', '0,0', '2,0', '2,1', '4,1']);
  });
});
