import fc from 'fast-check';

import type { FlowStage } from '../../../src/protocol/generated';
import { computeFlowLayout } from '../../../src/ui/widgets/flow/flowLayout';

const MIN_TOUCH_TARGET = 48;

function createStages(symbolCounts: readonly number[]): FlowStage[] {
  return symbolCounts.map((length) => ({
    symbols: Array.from({ length }, () => ({ shape: 'pump', tagId: 'tag', label: 'P' })),
  }));
}

describe('computeFlowLayout', () => {
  test('fits five stages in one row on a 390-point screen', () => {
    const layout = computeFlowLayout(createStages([1, 2, 1, 1, 1]), 340, 1);

    expect(layout.stages.map(({ direction }) => direction)).toEqual([1, 1, 1, 1, 1]);
  });

  test('wraps the same stages into a reversed second row on a 320-point screen', () => {
    const layout = computeFlowLayout(createStages([1, 2, 1, 1, 1]), 270, 1);

    expect(layout.stages.map(({ direction }) => direction)).toEqual([1, 1, 1, -1, -1]);
  });

  test('keeps every stage inside the diagram and wide enough to tap', () => {
    const symbolCounts = fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 1, maxLength: 20 });

    fc.assert(
      fc.property(
        symbolCounts,
        fc.integer({ min: 260, max: 400 }),
        fc.constantFrom(1, 1.3),
        (counts, width, fontScale) => {
          const layout = computeFlowLayout(createStages(counts), width, fontScale);

          expect(layout.stages).toHaveLength(counts.length);
          for (const stage of layout.stages) {
            expect(stage.width).toBeGreaterThanOrEqual(MIN_TOUCH_TARGET);
            expect(Math.abs(stage.centerX - width / 2) + stage.width / 2).toBeLessThan(width / 2 + 0.001);
            expect(Math.max(...stage.laneYs)).toBeLessThan(layout.height);
          }
        },
      ),
      { seed: 1 },
    );
  });
});
