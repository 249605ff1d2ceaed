import { z } from 'zod';

import type { FlowStage, FlowSymbol, Tag, Widget, WidgetInput, WidgetType } from '../../protocol/generated';

export const MAX_STAGE_COUNT = 20;
export const MAX_PARALLEL_SYMBOL_COUNT = 3;
export const MAX_SYMBOL_LABEL_LENGTH = 24;
export const MAX_TITLE_LENGTH = 80;

export const WIDGET_TYPE_LABELS: Readonly<Record<WidgetType, string>> = {
  kpi: 'KPI number',
  lamp: 'Status lamp',
  sparkline: 'Trend sparkline',
  flow: 'Process flow',
};

export const SHAPE_LABELS: Readonly<Record<FlowSymbol['shape'], string>> = {
  tank: 'Tank',
  pump: 'Pump',
  valve: 'Valve',
  gauge: 'Gauge',
  motor: 'Motor',
  filter: 'Filter',
};

/** The tags that the picker offers. A widget type or shape that is not listed accepts both data types. */
export const SELECTABLE_DATA_TYPES: Partial<Record<WidgetType | FlowSymbol['shape'], Tag['dataType']>> = {
  kpi: 'number',
  lamp: 'bool',
  tank: 'number',
  gauge: 'number',
};

export const symbolFormSchema = z.object({
  shape: z.custom<FlowSymbol['shape']>(),
  tagId: z.string().min(1, 'Choose a tag'),
  label: z.string().trim().min(1, 'Enter a label'),
});

export const widgetFormSchema = z
  .object({
    type: z.custom<WidgetType>(),
    title: z.string().trim().min(1, 'Enter a title'),
    tagId: z.string(),
    stages: z.custom<FlowStage[]>(),
  })
  .refine(({ type, tagId }) => type === 'flow' || tagId !== '', { path: ['tagId'], message: 'Choose a tag' })
  .refine(({ type, stages }) => type !== 'flow' || stages.length > 0, {
    path: ['stages'],
    message: 'Add at least one stage',
  });

export type WidgetFormValues = z.infer<typeof widgetFormSchema>;

export function createWidgetFormValues(type: WidgetType, widget: Widget | undefined): WidgetFormValues {
  return {
    type: widget?.type ?? type,
    title: widget?.title ?? '',
    tagId: widget?.tagIds[0] ?? '',
    stages: widget?.stages ?? [],
  };
}

export function createWidgetInput({ type, title, tagId, stages }: WidgetFormValues): WidgetInput {
  return type === 'flow' ? { type, title, stages } : { type, title, tagIds: [tagId] };
}

/** Maps the API's field paths to the form's, which has one field for the tag and one for all stages. */
export function mapWidgetFieldErrors(fieldErrors: Readonly<Record<string, string>>): Record<string, string> {
  const entries = Object.entries(fieldErrors).map(([path, message]): [string, string] => {
    const [fieldName = '', index] = path.split('.');
    if (fieldName === 'stages' && index !== undefined)
      return [fieldName, `Stage ${Number(index) + 1}: ${message}`];
    return [fieldName === 'tagIds' ? 'tagId' : fieldName, message];
  });
  return Object.fromEntries(entries);
}

/** An index one past the end addresses a new stage or a new parallel symbol. */
export interface SymbolPosition {
  readonly stageIndex: number;
  readonly symbolIndex: number;
}

/** Replaces, adds or (with null) removes the symbol at `position`. A stage without symbols is removed. */
export function setStageSymbol(
  stages: readonly FlowStage[],
  { stageIndex, symbolIndex }: SymbolPosition,
  symbol: FlowSymbol | null,
): FlowStage[] {
  const symbols = [...(stages[stageIndex]?.symbols ?? [])];
  symbols.splice(symbolIndex, 1, ...(symbol ? [symbol] : []));
  const updatedStages = [...stages];
  updatedStages.splice(stageIndex, 1, ...(symbols.length > 0 ? [{ symbols }] : []));
  return updatedStages;
}
