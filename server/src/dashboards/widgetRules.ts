import type { FieldErrors } from '../http/ApiError.js';
import type { CatalogTag } from '../plant/catalogTypes.js';
import type { FlowStage, Widget, WidgetInput } from './dashboardSchemas.js';

export type WidgetContent = Pick<Widget, 'type' | 'title' | 'tagIds' | 'stages'>;

/** Returns undefined for a tag that is archived or belongs to another site. */
export type TagLookup = (tagId: string) => Pick<CatalogTag, 'name' | 'dataType'> | undefined;

type Presentation = Exclude<Widget['type'], 'flow'> | FlowStage['symbols'][number]['shape'];

/** A presentation that is not listed accepts both data types. */
const REQUIRED_DATA_TYPES: Partial<Record<Presentation, CatalogTag['dataType']>> = {
  kpi: 'number',
  lamp: 'bool',
  tank: 'number',
  gauge: 'number',
};

function getTagError(tag: ReturnType<TagLookup>, presentation: Presentation): string | undefined {
  if (!tag) return 'Choose a tag of this site.';
  const requiredDataType = REQUIRED_DATA_TYPES[presentation] ?? tag.dataType;
  if (tag.dataType === requiredDataType) return undefined;
  return requiredDataType === 'number' ? 'Choose a tag that holds a number.' : 'Choose an on/off tag.';
}

function validateStages(stages: readonly FlowStage[], getTag: TagLookup): FieldErrors {
  if (stages.length === 0) return { stages: 'Add at least one stage.' };
  const fieldErrors: FieldErrors = {};
  for (const [stageIndex, { symbols }] of stages.entries()) {
    for (const [symbolIndex, { tagId, shape }] of symbols.entries()) {
      const error = getTagError(getTag(tagId), shape);
      if (error) fieldErrors[`stages.${stageIndex}.symbols.${symbolIndex}.tagId`] = error;
    }
  }
  return fieldErrors;
}

export function validateWidget({ type, tagIds, stages }: WidgetInput, getTag: TagLookup): FieldErrors {
  if (type === 'flow') return validateStages(stages ?? [], getTag);
  if (stages !== null) return { stages: 'Only a process flow has stages.' };
  const [tagId] = tagIds;
  if (tagId === undefined || tagIds.length > 1) return { tagIds: 'Choose one tag.' };
  const error = getTagError(getTag(tagId), type);
  return error ? { tagIds: error } : {};
}

function listStageTagIds(stages: readonly FlowStage[]): string[] {
  return [...new Set(stages.flatMap(({ symbols }) => symbols.map(({ tagId }) => tagId)))];
}

/** A flow's `tagIds` are derived from its stages, so that section filtering cannot miss one. */
export function createWidgetContent({ type, title, tagIds, stages }: WidgetInput): WidgetContent {
  return { type, title, stages, tagIds: stages ? listStageTagIds(stages) : tagIds };
}

/** A flow loses the symbols of archived tags. A widget with no tag left is omitted. */
export function omitArchivedTags(widgets: readonly Widget[], getTag: TagLookup): Widget[] {
  const isLive = (tagId: string): boolean => getTag(tagId) !== undefined;
  const filterStages = (stages: readonly FlowStage[]): FlowStage[] =>
    stages
      .map(({ symbols }) => ({ symbols: symbols.filter(({ tagId }) => isLive(tagId)) }))
      .filter(({ symbols }) => symbols.length > 0);
  return widgets
    .map((widget) => ({
      ...widget,
      tagIds: widget.tagIds.filter(isLive),
      stages: widget.stages && filterStages(widget.stages),
    }))
    .filter(({ tagIds }) => tagIds.length > 0);
}
