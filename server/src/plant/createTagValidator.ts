import type { FieldErrors } from '../http/ApiError.js';
import type { Services } from '../services.js';
import type { CatalogDevice, CatalogTag } from './catalogTypes.js';
import { listTagsWithFeedback, validateFeedbackTag } from './feedbackRules.js';
import { validateTagSettings } from './tagRules.js';
import type { TagEdit } from './tagSettings.js';

/** Why each of `tags` must keep its data type, by tag id. */
async function findDataTypeLocks(
  { catalog, history }: Services,
  device: CatalogDevice,
  tags: readonly CatalogTag[],
): Promise<Map<string, string>> {
  const feedbackTagIds = new Set(
    listTagsWithFeedback(catalog, device.sectionId).map(({ options }) => options.feedbackTagId),
  );
  const reasons = new Map<string, string>();
  for (const { id, thresholds } of tags) {
    if (thresholds.length > 0) reasons.set(id, 'Remove this tag’s thresholds before changing its type.');
    if (feedbackTagIds.has(id))
      reasons.set(id, 'The type can’t change while this is another tag’s feedback.');
  }
  for (const { id } of await history.filterTagsWithReadings(tags)) {
    reasons.set(id, 'The type can’t change, because this tag has history. Add a new tag instead.');
  }
  return reasons;
}

/** Loads what the rules need for all of `edits` at once, and gives the function that validates one of them. */
export async function createTagValidator(
  services: Services,
  device: CatalogDevice,
  edits: readonly TagEdit[],
): Promise<(edit: TagEdit) => FieldErrors> {
  const retypedTags = edits.flatMap(({ storedTag, settings }) =>
    storedTag && storedTag.dataType !== settings.dataType ? [storedTag] : [],
  );
  const dataTypeLocks = await findDataTypeLocks(services, device, retypedTags);

  return (edit): FieldErrors => {
    const lockReason = edit.storedTag && dataTypeLocks.get(edit.storedTag.id);
    if (lockReason) return { dataType: lockReason };
    return {
      ...validateTagSettings(edit.settings, device),
      ...validateFeedbackTag(services.catalog, device, edit),
    };
  };
}
