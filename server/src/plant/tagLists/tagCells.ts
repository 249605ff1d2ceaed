import type { TagSettings } from '../tagSettings.js';
import { EXPORTED_FIELDS, type ExportedField } from './columns.js';

export type TagCells = Partial<Record<ExportedField, string | number | null>>;

/** A change to any other field alters what a command to the tag would do. */
const DISPLAY_FIELDS: readonly ExportedField[] = ['name', 'decimals', 'rangeMin', 'rangeMax'];

/** Spelling out a default is no change. */
const DEFAULT_CELLS: TagCells = { scale: 1, offset: 0, byteOrder: 'ABCD' };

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
  return EXPORTED_FIELDS.filter((field) => {
    const defaultCell = DEFAULT_CELLS[field] ?? '';
    return (previousCells[field] ?? defaultCell) !== (currentCells[field] ?? defaultCell);
  });
}

export function affectsCommands(changedFields: readonly ExportedField[]): boolean {
  return changedFields.some((field) => !DISPLAY_FIELDS.includes(field));
}
