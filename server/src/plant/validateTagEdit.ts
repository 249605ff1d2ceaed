import type { Principal } from '../access/permissions.js';
import type { FieldErrors } from '../http/ApiError.js';
import type { Services } from '../services.js';
import type { CatalogTag } from './catalogTypes.js';
import { listTagsWithFeedback, type TagEdit, validateFeedbackTag } from './feedbackRules.js';
import { validateTagSettings } from './tagRules.js';

async function validateDataTypeChange(services: Services, tag: CatalogTag): Promise<FieldErrors> {
  const isFeedback = listTagsWithFeedback(services.catalog, tag.siteId).some(
    ({ options }) => options.feedbackTagId === tag.id,
  );
  if (isFeedback) return { dataType: 'The type can’t change while this is another tag’s feedback.' };
  if (tag.thresholds.length > 0)
    return { dataType: 'Remove this tag’s thresholds before changing its type.' };
  return {};
}

/** Every rule for a new or edited tag, whether it comes from the editor or from an import. */
export async function validateTagEdit(
  services: Services,
  principal: Principal,
  edit: TagEdit,
): Promise<FieldErrors> {
  const { device, storedTag, settings } = edit;
  const hasNewDataType = storedTag !== undefined && storedTag.dataType !== settings.dataType;
  return {
    ...(hasNewDataType && (await validateDataTypeChange(services, storedTag))),
    ...validateFeedbackTag(services.catalog, principal, edit),
    ...validateTagSettings(settings, device),
  };
}
