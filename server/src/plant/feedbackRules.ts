import { canViewScope, type Principal, resolvePermissions } from '../access/permissions.js';
import { ApiError, type FieldErrors } from '../http/ApiError.js';
import type { CatalogDevice, CatalogTag } from './catalogTypes.js';
import type { PlantCatalog } from './PlantCatalog.js';
import type { TagSettings } from './tagSettings.js';

export interface TagEdit {
  readonly device: CatalogDevice;
  /** Undefined for a new tag. */
  readonly storedTag: CatalogTag | undefined;
  readonly settings: TagSettings;
}

function findFeedbackProblem(catalog: PlantCatalog, principal: Principal, edit: TagEdit): string | undefined {
  const { feedbackTagId } = edit.settings.options;
  if (feedbackTagId === undefined) return undefined;
  const feedbackTag = catalog.getTag(feedbackTagId);
  const isUnchanged = feedbackTagId === edit.storedTag?.options.feedbackTagId;
  // A command's outcome discloses the feedback tag's value, so choosing one needs rights in its section.
  if (
    feedbackTag?.siteId !== edit.device.siteId ||
    !(isUnchanged || resolvePermissions(principal, feedbackTag).canConfigure)
  ) {
    return 'Choose a tag in a section of this site where you are an engineer.';
  }
  if (feedbackTag.id === edit.storedTag?.id) return 'Choose another tag. A tag can’t be its own feedback.';
  if (feedbackTag.dataType === edit.settings.dataType) return undefined;
  return edit.settings.dataType === 'bool' ? 'Choose an on/off tag.' : 'Choose a tag that is a number.';
}

export function validateFeedbackTag(catalog: PlantCatalog, principal: Principal, edit: TagEdit): FieldErrors {
  const problem = findFeedbackProblem(catalog, principal, edit);
  return problem ? { 'options.feedbackTagId': problem } : {};
}

/** The site's tags whose commands are confirmed by a feedback tag. */
export function listTagsWithFeedback(catalog: PlantCatalog, siteId: string): CatalogTag[] {
  return (catalog.getSite(siteId)?.sections ?? [])
    .flatMap((section) => section.devices)
    .flatMap((device) => device.tags.filter((tag) => tag.options.feedbackTagId !== undefined));
}

/** Refuses a deletion that would leave another tag's commands without their confirmation. */
export function assertNotUsedAsFeedback(
  catalog: PlantCatalog,
  principal: Principal,
  deletedTags: readonly CatalogTag[],
): void {
  const [firstTag] = deletedTags;
  if (!firstTag) return;
  const namesById = new Map(deletedTags.map((tag) => [tag.id, tag.name]));
  for (const tag of listTagsWithFeedback(catalog, firstTag.siteId)) {
    const feedbackName = namesById.get(tag.options.feedbackTagId ?? '');
    if (feedbackName === undefined || namesById.has(tag.id)) continue;
    const dependentName = canViewScope(principal, tag) ? `“${tag.name}”` : 'a tag in another section';
    throw new ApiError(
      409,
      'usedAsFeedback',
      `“${feedbackName}” is the feedback tag of ${dependentName}. Change that tag first.`,
    );
  }
}
