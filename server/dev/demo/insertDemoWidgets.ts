import type { FlowStage, Widget } from '../../src/dashboards/dashboardSchemas.js';
import type { Database } from '../../src/database/database.js';
import type { Signal } from '../plant/stationPhysics.js';

type DemoSymbol = [shape: FlowStage['symbols'][number]['shape'], label: string, signal: Signal];

const FLOW_STAGES: DemoSymbol[][] = [
  [['tank', 'Wet well', 'wetWellLevel']],
  [
    ['pump', 'P-101', 'p101RunCommand'],
    ['pump', 'P-102', 'p102RunCommand'],
  ],
  [['valve', 'Valve', 'valveOpenCommand']],
  [['gauge', 'Outlet', 'outletPressure']],
  [['tank', 'Reservoir', 'reservoirLevel']],
];

const TILES: [type: Widget['type'], title: string, signal: Signal][] = [
  ['kpi', 'Outlet pressure', 'outletPressure'],
  ['kpi', 'Chlorine residual', 'chlorineResidual'],
  ['sparkline', 'Outlet flow', 'outletFlow'],
  ['lamp', 'Pump P-101', 'p101RunCommand'],
  ['lamp', 'Pump P-102', 'p102RunCommand'],
  ['kpi', 'Pressure setpoint', 'pressureSetpoint'],
  ['kpi', 'Turbidity', 'turbidity'],
  ['sparkline', 'P-101 bearing', 'p101BearingTemperature'],
  ['kpi', 'Hypochlorite tank', 'hypochloriteLevel'],
  ['lamp', 'Dosing pump', 'dosingRunCommand'],
  ['sparkline', 'Dosing flow', 'dosingFlow'],
];

export async function insertDemoWidgets(
  database: Database,
  siteId: string,
  tagIds: ReadonlyMap<Signal, string>,
): Promise<void> {
  const getTagId = (signal: Signal): string => {
    const tagId = tagIds.get(signal);
    if (!tagId) throw new Error(`No simulated device has a tag for the signal ${signal}`);
    return tagId;
  };
  const stages = FLOW_STAGES.map((symbols) => ({
    symbols: symbols.map(([shape, label, signal]) => ({ shape, label, tagId: getTagId(signal) })),
  }));
  const flowTagIds = stages.flatMap(({ symbols }) => symbols.map(({ tagId }) => tagId));
  const widgets = [
    { type: 'flow' as const, title: 'Transfer line', tagIds: flowTagIds, stages: JSON.stringify(stages) },
    ...TILES.map(([type, title, signal]) => ({ type, title, tagIds: [getTagId(signal)] })),
  ];
  await database
    .insertInto('widgets')
    .values(widgets.map((widget, position) => ({ ...widget, siteId, position })))
    .execute();
}
