import { mapWidgetFieldErrors, setStageSymbol } from '../../../src/app/dashboard/widgetForm';
import { groupIntoRows } from '../../../src/app/dashboard/widgetLayout';
import type { FlowSymbol } from '../../../src/protocol/generated';
import { buildWidget } from '../../fakes/builders';

const tank: FlowSymbol = { shape: 'tank', tagId: 'tag-1', label: 'Well' };
const pump: FlowSymbol = { shape: 'pump', tagId: 'tag-2', label: 'P-101' };

describe('groupIntoRows', () => {
  test('pairs adjacent half-width widgets and keeps the order', () => {
    const widgets = (['kpi', 'lamp', 'kpi', 'flow', 'lamp'] as const).map((type) => buildWidget({ type }));

    const rows = groupIntoRows(widgets, false);

    expect(rows.map((row) => row.map(({ type }) => type))).toEqual([
      ['kpi', 'lamp'],
      ['kpi'],
      ['flow'],
      ['lamp'],
    ]);
  });

  test('gives each widget its own row in a single column', () => {
    const [first, second] = [buildWidget({ type: 'kpi' }), buildWidget({ type: 'lamp' })];

    expect(groupIntoRows([first, second], true)).toEqual([[first], [second]]);
  });
});

describe('setStageSymbol', () => {
  test('appends a stage', () => {
    expect(setStageSymbol([{ symbols: [tank] }], { stageIndex: 1, symbolIndex: 0 }, pump)).toEqual([
      { symbols: [tank] },
      { symbols: [pump] },
    ]);
  });

  test('appends a parallel symbol', () => {
    expect(setStageSymbol([{ symbols: [tank] }], { stageIndex: 0, symbolIndex: 1 }, pump)).toEqual([
      { symbols: [tank, pump] },
    ]);
  });

  test('removes a stage with its last symbol', () => {
    expect(
      setStageSymbol([{ symbols: [tank] }, { symbols: [pump] }], { stageIndex: 0, symbolIndex: 0 }, null),
    ).toEqual([{ symbols: [pump] }]);
  });
});

describe('mapWidgetFieldErrors', () => {
  test('names the stage of a symbol’s error', () => {
    expect(mapWidgetFieldErrors({ 'stages.1.symbols.0.tagId': 'Choose a tag.' })).toEqual({
      stages: 'Stage 2: Choose a tag.',
    });
  });
});
