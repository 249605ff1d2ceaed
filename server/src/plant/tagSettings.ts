import type { CatalogTag } from './catalogTypes.js';
import type { TagInput } from './plantInputSchemas.js';

/** The fields of a tag that an engineer edits. */
export type TagSettings = Pick<
  CatalogTag,
  'name' | 'unit' | 'dataType' | 'kind' | 'writable' | 'minWrite' | 'maxWrite' | 'address' | 'options'
>;

export interface TagEdit {
  /** Undefined for a new tag. */
  readonly storedTag: CatalogTag | undefined;
  readonly settings: TagSettings;
}

export function getTagSettings(tag: TagSettings): TagSettings {
  const { name, unit, dataType, kind, writable, minWrite, maxWrite, address, options } = tag;
  return { name, unit, dataType, kind, writable, minWrite, maxWrite, address, options };
}

export function convertTagInput(input: TagInput): TagSettings {
  return getTagSettings({
    ...input,
    kind: input.kind ?? 'measure',
    address: input.address || null,
    options: input.options ?? {},
  });
}

/** The flat form that the audit log stores. */
export function flattenTagSettings(tag: TagSettings): object {
  const { options, ...fields } = getTagSettings(tag);
  return { ...fields, ...options };
}
