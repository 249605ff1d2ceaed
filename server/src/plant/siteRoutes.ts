import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { listSiteCreatorRoles } from '../access/permissions.js';
import { createForbiddenError } from '../http/ApiError.js';
import { defineRoute } from '../http/defineRoute.js';
import { assertCurrentVersion, commitPlantChange } from './commitPlantChange.js';
import { siteInputSchema, versionShape } from './plantInputSchemas.js';
import { archiveDevices, selectSiteGrants, updateVersionedRow } from './plantQueries.js';
import { siteParamsSchema, siteSchema } from './plantSchemas.js';
import { describeSite } from './plantViews.js';

export const siteRoutes = [
  defineRoute({
    method: 'post',
    path: '/sites',
    operationId: 'createSite',
    summary: 'Create a site, on which its creator receives a role',
    body: siteInputSchema,
    result: siteSchema,
    successStatus: 201,
    async handle({ actor, body, services }) {
      const roles = listSiteCreatorRoles(actor);
      if (roles.length === 0) throw createForbiddenError('Only engineers and managers can create a site.');
      const siteId = randomUUID();
      const grants = roles.map((role) => ({ siteId, sectionId: null, role }));

      await commitPlantChange(services, {
        siteId,
        async applyChange(transaction) {
          await transaction
            .insertInto('sites')
            .values({ id: siteId, ...body })
            .execute();
          await transaction
            .insertInto('roleGrants')
            .values(grants.map((grant) => ({ ...grant, userId: actor.userId })))
            .execute();
          const scope = { siteId, sectionId: null };
          const target = { id: siteId, name: body.name };
          return [{ actor, scope, action: 'site.created', target, after: { ...body, creatorRoles: roles } }];
        },
      });
      services.events.emit('accessChanged', { userId: actor.userId });

      const creator = { ...actor, grants };
      return describeSite(services, creator, services.authorizer.requireSite(creator, siteId));
    },
  }),
  defineRoute({
    method: 'put',
    path: '/sites/:siteId',
    operationId: 'updateSite',
    summary: 'Edit a site',
    params: siteParamsSchema,
    body: z.object({ ...siteInputSchema.shape, ...versionShape }),
    result: siteSchema,
    async handle({ actor, params: { siteId }, body: { version, ...after }, services }) {
      const site = services.authorizer.requireSite(actor, siteId, 'canConfigure');
      assertCurrentVersion(site, version, 'site');
      await commitPlantChange(services, {
        siteId,
        async applyChange(transaction) {
          await updateVersionedRow(transaction, 'sites', site, after);
          const scope = { siteId, sectionId: null };
          const before = { name: site.name, timezone: site.timezone };
          const target = { id: siteId, name: after.name };
          return [{ actor, scope, action: 'site.updated', target, before, after }];
        },
      });
      return describeSite(services, actor, services.authorizer.requireSite(actor, siteId));
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/sites/:siteId',
    operationId: 'deleteSite',
    summary: 'Archive a site and everything in it',
    params: siteParamsSchema,
    async handle({ actor, params: { siteId }, services }) {
      const site = services.authorizer.requireSite(actor, siteId, 'canConfigure');
      for (const section of site.sections)
        services.authorizer.requireSection(actor, section.id, 'canConfigure');
      const grants = await selectSiteGrants(services.database, siteId);
      const devices = site.sections.flatMap((section) => section.devices);
      services.commands.assertNoRunningPulse(devices.flatMap((device) => device.tags));

      await commitPlantChange(services, {
        siteId,
        async applyChange(transaction) {
          const archivedAt = new Date(services.clock.getTimeMs());
          await updateVersionedRow(transaction, 'sites', site, { archivedAt });
          await archiveDevices(transaction, devices, archivedAt);
          const scope = { siteId, sectionId: null };
          const before = { name: site.name, timezone: site.timezone };
          return [{ actor, scope, action: 'site.deleted', target: site, before }];
        },
      });
      for (const userId of new Set(grants.map((grant) => grant.userId))) {
        services.events.emit('accessChanged', { userId });
      }
    },
  }),
];
