import type { TagSettings } from '../tagSettings.js';
import { EXPORTED_FIELDS, type ExportedField } from './columns.js';

export type TagCells = Partial<Record<ExportedField, string | number | null>>;

/** A change to any other field alters what a command to the tag would do. */
const DISPLAY_FIELDS: readonly ExportedField[] = ['name', 'decimals', 'rangeMin', 'rangeMax'];

/** A tag as a row of a tag list. */
export function convertToCells({ options, ...tag }: TagSettings): TagCells {
  return {
    ...tag,
    ...options,
    type: tag.dataType === 'bool' ? 'bool' : (options.rawType ?? 'number'),
    invalidRawValues: options.invalidRawValues?.join(' '),
  };
}

export function listChangedFields(previous: TagSettings, current: TagSettings): ExportedField[] {
  const previousCells = convertToCells(previous);
  const currentCells = convertToCells(current);
  return EXPORTED_FIELDS.filter((field) => (previousCells[field] ?? '') !== (currentCells[field] ?? ''));
}

export function affectsCommands(changedFields: readonly ExportedField[]): boolean {
  return changedFields.some((field) => !DISPLAY_FIELDS.includes(field));
}
