import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { assertNoFieldErrors } from '../http/ApiError.js';
import { defineRoute } from '../http/defineRoute.js';
import type { Services } from '../services.js';
import type { CatalogDevice } from './catalogTypes.js';
import { assertCurrentVersion, commitTagChange } from './commitPlantChange.js';
import { assertNotUsedAsFeedback } from './feedbackRules.js';
import { tagInputSchema, versionShape } from './plantInputSchemas.js';
import { selectNextSortOrder, updateVersionedRow } from './plantQueries.js';
import { deviceParamsSchema, tagParamsSchema, tagSchema } from './plantSchemas.js';
import { describeTag } from './plantViews.js';
import { convertTagInput, flattenTagSettings, type TagEdit } from './tagSettings.js';
import { createTagValidator } from './createTagValidator.js';

async function assertValidEdit(services: Services, device: CatalogDevice, edit: TagEdit): Promise<void> {
  const validateEdit = await createTagValidator(services, device, [edit]);
  assertNoFieldErrors(validateEdit(edit));
}

export const tagRoutes = [
  defineRoute({
    method: 'post',
    path: '/devices/:deviceId/tags',
    operationId: 'createTag',
    summary: 'Add a tag to a device',
    params: deviceParamsSchema,
    body: tagInputSchema,
    result: tagSchema,
    successStatus: 201,
    async handle({ actor, params: { deviceId }, body, services }) {
      const device = services.authorizer.requireDevice(actor, deviceId, 'canConfigure');
      const settings = convertTagInput(body);
      await assertValidEdit(services, device, { storedTag: undefined, settings });
      const tagId = randomUUID();

      await commitTagChange(services, { id: tagId, deviceId }, async (transaction) => {
        await transaction
          .insertInto('tags')
          .values({ ...settings, id: tagId, deviceId, sortOrder: selectNextSortOrder('tags', deviceId) })
          .execute();
        const target = { id: tagId, name: settings.name };
        return [{ actor, scope: device, action: 'tag.created', target, after: flattenTagSettings(settings) }];
      });
      return describeTag(services, actor, services.authorizer.requireTag(actor, tagId));
    },
  }),
  defineRoute({
    method: 'put',
    path: '/tags/:tagId',
    operationId: 'updateTag',
    summary: 'Edit a tag',
    params: tagParamsSchema,
    body: z.object({ ...tagInputSchema.shape, ...versionShape }),
    result: tagSchema,
    async handle({ actor, params: { tagId }, body, services }) {
      const tag = services.authorizer.requireTag(actor, tagId, 'canConfigure');
      assertCurrentVersion(tag, body.version, 'tag');
      const device = services.authorizer.requireDevice(actor, tag.deviceId);
      const settings = convertTagInput(body);
      await assertValidEdit(services, device, { storedTag: tag, settings });

      await commitTagChange(services, tag, async (transaction) => {
        await updateVersionedRow(transaction, 'tags', tag, settings);
        const target = { id: tagId, name: settings.name };
        const [before, after] = [tag, settings].map(flattenTagSettings);
        return [{ actor, scope: tag, action: 'tag.updated', target, before, after }];
      });
      return describeTag(services, actor, services.authorizer.requireTag(actor, tagId));
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/tags/:tagId',
    operationId: 'deleteTag',
    summary: 'Archive a tag. Its history, alarms and audit entries remain',
    params: tagParamsSchema,
    async handle({ actor, params: { tagId }, services }) {
      const tag = services.authorizer.requireTag(actor, tagId, 'canConfigure');
      assertNotUsedAsFeedback(services.catalog, tag.sectionId, [tag]);
      services.commands.assertNoRunningPulse([tag]);
      await commitTagChange(services, tag, async (transaction) => {
        const archivedAt = new Date(services.clock.getTimeMs());
        await updateVersionedRow(transaction, 'tags', tag, { archivedAt });
        return [{ actor, scope: tag, action: 'tag.deleted', target: tag, before: flattenTagSettings(tag) }];
      });
    },
  }),
];
