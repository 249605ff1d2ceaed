import { computeStageStates, type SymbolState } from '../../../src/app/dashboard/flowState';

const tank: SymbolState = { shape: 'tank', value: 50 };
const gauge: SymbolState = { shape: 'gauge', value: 6 };
const runningPump: SymbolState = { shape: 'pump', value: true };
const stoppedPump: SymbolState = { shape: 'pump', value: false };

function listOutflows(stages: SymbolState[][]): boolean[] {
  return computeStageStates(stages)
    .slice(0, -1)
    .map(({ hasOutflow }) => hasOutflow);
}

describe('computeStageStates', () => {
  test('carries flow while one of two parallel pumps runs', () => {
    expect(listOutflows([[tank], [runningPump, stoppedPump], [gauge], [tank]])).toEqual([true, true, true]);
  });

  test('blocks the whole segment at a closed valve', () => {
    expect(listOutflows([[runningPump], [{ shape: 'valve', value: 0 }], [tank]])).toEqual([false, false]);
  });

  test('evaluates the two sides of a tank independently', () => {
    expect(listOutflows([[runningPump], [tank], [stoppedPump]])).toEqual([true, false]);
  });

  test('shows no flow through a pump whose state is unknown', () => {
    expect(listOutflows([[tank], [{ shape: 'pump', value: null }], [tank]])).toEqual([false, false]);
  });

  test('shows no flow in a segment without a pump, a valve or a motor', () => {
    expect(listOutflows([[tank], [gauge], [tank]])).toEqual([false, false]);
  });
});
