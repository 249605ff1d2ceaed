import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Actor } from '../access/permissions.js';
import type { Database } from '../database/database.js';
import { defineRoute } from '../http/defineRoute.js';
import type { Services } from '../services.js';
import type { CatalogSection } from './catalogTypes.js';
import { assertCurrentVersion, commitPlantChange } from './commitPlantChange.js';
import { sectionInputSchema, versionShape } from './plantInputSchemas.js';
import {
  archiveDevices,
  selectNextSortOrder,
  selectSiteGrants,
  updateVersionedRow,
  type UserGrant,
} from './plantQueries.js';
import { sectionParamsSchema, sectionSchema, siteParamsSchema } from './plantSchemas.js';
import { describeSection } from './plantViews.js';

/** A section is a site-wide object: editing it needs the engineer role on the whole site and in the section. */
function requireEditableSection({ authorizer }: Services, actor: Actor, sectionId: string): CatalogSection {
  const section = authorizer.requireSection(actor, sectionId, 'canConfigure');
  authorizer.requireSite(actor, section.siteId, 'canConfigure');
  return section;
}

/** A grant that outlived its section would keep the site listed for a user who can see nothing in it. */
async function deleteSectionGrants(transaction: Database, section: CatalogSection): Promise<UserGrant[]> {
  const siteGrants = await selectSiteGrants(transaction, section.siteId);
  await transaction.deleteFrom('roleGrants').where('sectionId', '=', section.id).execute();
  return siteGrants.filter((grant) => grant.sectionId === section.id);
}

export const sectionRoutes = [
  defineRoute({
    method: 'post',
    path: '/sites/:siteId/sections',
    operationId: 'createSection',
    summary: 'Add a section to a site',
    params: siteParamsSchema,
    body: sectionInputSchema,
    result: sectionSchema,
    successStatus: 201,
    async handle({ actor, params: { siteId }, body, services }) {
      services.authorizer.requireSite(actor, siteId, 'canConfigure');
      const sectionId = randomUUID();
      await commitPlantChange(services, {
        siteId,
        async applyChange(transaction) {
          await transaction
            .insertInto('sections')
            .values({ id: sectionId, siteId, ...body, sortOrder: selectNextSortOrder('sections', siteId) })
            .execute();
          const target = { id: sectionId, name: body.name };
          return [{ actor, scope: { siteId, sectionId }, action: 'section.created', target, after: body }];
        },
      });
      return describeSection(actor, services.authorizer.requireSection(actor, sectionId));
    },
  }),
  defineRoute({
    method: 'put',
    path: '/sections/:sectionId',
    operationId: 'updateSection',
    summary: 'Rename a section',
    params: sectionParamsSchema,
    body: z.object({ ...sectionInputSchema.shape, ...versionShape }),
    result: sectionSchema,
    async handle({ actor, params: { sectionId }, body: { version, ...after }, services }) {
      const section = requireEditableSection(services, actor, sectionId);
      assertCurrentVersion(section, version, 'section');
      await commitPlantChange(services, {
        siteId: section.siteId,
        async applyChange(transaction) {
          await updateVersionedRow(transaction, 'sections', section, after);
          const scope = { siteId: section.siteId, sectionId };
          const target = { id: sectionId, name: after.name };
          return [{ actor, scope, action: 'section.updated', target, before: { name: section.name }, after }];
        },
      });
      return describeSection(actor, services.authorizer.requireSection(actor, sectionId));
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/sections/:sectionId',
    operationId: 'deleteSection',
    summary: 'Archive a section with its devices and tags, and remove the roles granted on it',
    params: sectionParamsSchema,
    async handle({ actor, params: { sectionId }, services }) {
      const section = requireEditableSection(services, actor, sectionId);
      const tags = section.devices.flatMap((device) => device.tags);
      services.commands.assertNoRunningPulse(tags);
      let removedGrants: UserGrant[] = [];
      await commitPlantChange(services, {
        siteId: section.siteId,
        async applyChange(transaction) {
          const archivedAt = new Date(services.clock.getTimeMs());
          await updateVersionedRow(transaction, 'sections', section, { archivedAt });
          await archiveDevices(transaction, section.devices, archivedAt);
          removedGrants = await deleteSectionGrants(transaction, section);
          const before = {
            name: section.name,
            deviceCount: section.devices.length,
            tagCount: tags.length,
            roles: removedGrants.map(({ displayName, role }) => `${displayName} (${role})`),
          };
          const scope = { siteId: section.siteId, sectionId };
          return [{ actor, scope, action: 'section.deleted', target: section, before }];
        },
      });
      for (const userId of new Set(removedGrants.map((grant) => grant.userId))) {
        services.events.emit('accessChanged', { userId });
      }
    },
  }),
];
