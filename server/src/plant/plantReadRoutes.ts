import { z } from 'zod';
import { createListSchema } from '../http/commonSchemas.js';
import { defineRoute } from '../http/defineRoute.js';
import {
  deviceParamsSchema,
  deviceSchema,
  sectionSchema,
  siteParamsSchema,
  siteSchema,
  siteTreeSchema,
  tagParamsSchema,
  tagSchema,
  treeChangesSchema,
  treeVersionSchema,
} from './plantSchemas.js';
import { describeDevice, describeSection, describeSite, describeTag } from './plantViews.js';
import { describeTree, describeTreeChanges } from './treeViews.js';

export const plantReadRoutes = [
  defineRoute({
    method: 'get',
    path: '/sites',
    operationId: 'listSites',
    summary: 'List the sites that the user may access',
    result: createListSchema(siteSchema),
    handle: ({ actor, services }) => ({
      items: services.authorizer.listVisibleSites(actor).map((site) => describeSite(services, actor, site)),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/sites/:siteId',
    operationId: 'getSite',
    summary: 'Get a site',
    params: siteParamsSchema,
    result: siteSchema,
    handle: ({ actor, params, services }) =>
      describeSite(services, actor, services.authorizer.requireSite(actor, params.siteId)),
  }),
  defineRoute({
    method: 'get',
    path: '/sites/:siteId/tree',
    operationId: 'getSiteTree',
    summary: 'Get every visible section, device and tag of a site',
    params: siteParamsSchema,
    result: siteTreeSchema,
    handle: ({ actor, params, services }) =>
      describeTree(services, actor, services.authorizer.requireSite(actor, params.siteId)),
  }),
  defineRoute({
    method: 'get',
    path: '/sites/:siteId/tree/changes',
    operationId: 'getTreeChanges',
    summary: 'Get the tags that changed since a version of the tree',
    params: siteParamsSchema,
    query: z.object({ since: treeVersionSchema }),
    result: z.object({
      changes: treeChangesSchema.or(z.null()).describe('Null if the whole tree must be read again'),
    }),
    handle({ actor, params, query, services }) {
      const site = services.authorizer.requireSite(actor, params.siteId);
      return { changes: describeTreeChanges(services, actor, site, query.since) };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/sites/:siteId/sections',
    operationId: 'listSections',
    summary: 'List a site’s visible sections',
    params: siteParamsSchema,
    result: createListSchema(sectionSchema),
    handle({ actor, params, services: { authorizer } }) {
      const sections = authorizer.listSections(actor, authorizer.requireSite(actor, params.siteId));
      return { items: sections.map((section) => describeSection(actor, section)), nextCursor: null };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/devices/:deviceId',
    operationId: 'getDevice',
    summary: 'Get a device and its status',
    params: deviceParamsSchema,
    result: deviceSchema,
    handle: ({ actor, params, services }) =>
      describeDevice(services, actor, services.authorizer.requireDevice(actor, params.deviceId)),
  }),
  defineRoute({
    method: 'get',
    path: '/devices/:deviceId/tags',
    operationId: 'listTags',
    summary: 'List a device’s tags',
    params: deviceParamsSchema,
    result: createListSchema(tagSchema),
    handle({ actor, params, services }) {
      const { tags } = services.authorizer.requireDevice(actor, params.deviceId);
      return { items: tags.map((tag) => describeTag(services, actor, tag)), nextCursor: null };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/tags/:tagId',
    operationId: 'getTag',
    summary: 'Get a tag and its latest reading',
    params: tagParamsSchema,
    result: tagSchema,
    handle: ({ actor, params, services }) =>
      describeTag(services, actor, services.authorizer.requireTag(actor, params.tagId)),
  }),
];
