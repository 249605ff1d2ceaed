import { ApiError, type FieldErrors } from '../http/ApiError.js';
import type { CatalogDevice, CatalogTag } from './catalogTypes.js';
import type { PlantCatalog } from './PlantCatalog.js';
import type { TagEdit } from './tagSettings.js';

function findFeedbackProblem(
  catalog: PlantCatalog,
  device: CatalogDevice,
  edit: TagEdit,
): string | undefined {
  const { feedbackTagId } = edit.settings.options;
  if (feedbackTagId === undefined) return undefined;
  const feedbackTag = catalog.getTag(feedbackTagId);
  // A command's outcome discloses the feedback tag's value, so both must be under the same permissions.
  if (feedbackTag?.sectionId !== device.sectionId) return 'Choose a tag in the same section.';
  if (feedbackTag.id === edit.storedTag?.id) return 'Choose another tag. A tag can’t be its own feedback.';
  if (feedbackTag.address === edit.settings.options.commandTopic) {
    return 'This tag reads the command topic, so the command would confirm itself. Choose another.';
  }
  if (feedbackTag.dataType === edit.settings.dataType) return undefined;
  return edit.settings.dataType === 'bool' ? 'Choose an on/off tag.' : 'Choose a tag that is a number.';
}

export function validateFeedbackTag(
  catalog: PlantCatalog,
  device: CatalogDevice,
  edit: TagEdit,
): FieldErrors {
  const problem = findFeedbackProblem(catalog, device, edit);
  return problem ? { 'options.feedbackTagId': problem } : {};
}

export function listTagsWithFeedback(catalog: PlantCatalog, sectionId: string): CatalogTag[] {
  return (catalog.getSection(sectionId)?.devices ?? []).flatMap((device) =>
    device.tags.filter((tag) => tag.options.feedbackTagId !== undefined),
  );
}

/** Refuses a deletion that would leave another tag's commands without their confirmation. */
export function assertNotUsedAsFeedback(
  catalog: PlantCatalog,
  sectionId: string,
  deletedTags: readonly CatalogTag[],
): void {
  const namesById = new Map(deletedTags.map((tag) => [tag.id, tag.name]));
  for (const tag of listTagsWithFeedback(catalog, sectionId)) {
    const feedbackName = namesById.get(tag.options.feedbackTagId ?? '');
    if (feedbackName === undefined || namesById.has(tag.id)) continue;
    const reason = `“${feedbackName}” is the feedback tag of “${tag.name}”. Change that tag first.`;
    throw new ApiError(409, 'usedAsFeedback', reason);
  }
}
