import { z } from 'zod';
import type { Grant } from '../access/accessSchemas.js';
import type { Actor } from '../access/permissions.js';
import { writeAuditEntries } from '../audit/writeAuditEntries.js';
import type { Database } from '../database/database.js';
import { createForbiddenError, createNotFoundError, createVersionConflictError } from '../http/ApiError.js';
import { createListSchema, idSchema } from '../http/commonSchemas.js';
import { defineRoute } from '../http/defineRoute.js';
import { siteParamsSchema } from '../plant/plantSchemas.js';
import type { Services } from '../services.js';
import {
  lockAccount,
  replaceMemberGrants,
  selectMemberGrants,
  selectSiteMembers,
  type SiteMember,
} from './accountQueries.js';
import {
  isAdministrator,
  rejectSelfChange,
  requireAssignableGrants,
  requireManagedSite,
} from './authorizeManager.js';
import { commitAccessChange } from './commitAccessChange.js';
import { createGrantAuditEntries } from './grantAudit.js';
import {
  canManageAllGrants,
  canManageGrant,
  canViewGrant,
  compareGrants,
  deduplicateGrants,
} from './grantRules.js';
import { deleteInvitation, selectInvitations } from './invitationQueries.js';
import { grantListSchema, type SiteUser, siteUserSchema } from './userSchemas.js';

const siteUserParamsSchema = z.object({ ...siteParamsSchema.shape, userId: idSchema });

interface GrantUpdate {
  siteId: string;
  userId: string;
  action: 'grants.updated' | 'user.removed';
  /** Replaces the grants on the scopes that the actor manages. The others are kept. */
  grants: readonly Grant[];
  previousGrants?: readonly Grant[];
}

function describeSiteUser(actor: Actor, siteId: string, member: SiteMember): SiteUser {
  return {
    ...member,
    grants: member.grants
      .filter((grant) => canViewGrant(actor, siteId, grant))
      .map((grant) => ({ userId: member.id, siteId, ...grant })),
    canEditGrants: member.id !== actor.userId || isAdministrator(actor),
  };
}

function hasVisibleAccess({ grants, organizationRole }: SiteUser): boolean {
  return grants.length > 0 || organizationRole === 'administrator';
}

/** An unused invitation would let a removed user straight back in. */
async function deletePendingInvitations(
  transaction: Database,
  actor: Actor,
  siteId: string,
  email: string,
): Promise<void> {
  for (const invitation of await selectInvitations(transaction, 'siteId', siteId)) {
    if (invitation.email === email && canManageAllGrants(actor, siteId, invitation.grants)) {
      await deleteInvitation(transaction, 'id', invitation.id);
    }
  }
}

async function storeGrants(transaction: Database, actor: Actor, update: GrantUpdate): Promise<SiteUser> {
  const { siteId, userId, action } = update;
  const account = await lockAccount(transaction, userId);
  const storedGrants = await selectMemberGrants(transaction, siteId, userId);
  const isVisible = hasVisibleAccess(describeSiteUser(actor, siteId, { ...account, grants: storedGrants }));
  if (!isVisible && !isAdministrator(actor)) throw createNotFoundError('user');

  const managedGrants = storedGrants.filter((grant) => canManageGrant(actor, siteId, grant));
  if (action === 'user.removed' && managedGrants.length === 0) {
    throw createForbiddenError('This person has no role here that you can remove.');
  }
  if (update.previousGrants && compareGrants(update.previousGrants, managedGrants).length > 0) {
    throw createVersionConflictError('person’s roles');
  }

  const keptGrants = storedGrants.filter((grant) => !managedGrants.includes(grant));
  const grants = deduplicateGrants([...keptGrants, ...update.grants]);
  await replaceMemberGrants(transaction, { siteId, userId }, grants);
  if (update.grants.length === 0) await deletePendingInvitations(transaction, actor, siteId, account.email);
  const entry = { actor, action, target: { id: userId, name: account.displayName } };
  await writeAuditEntries(
    transaction,
    createGrantAuditEntries(entry, siteId, compareGrants(storedGrants, grants)),
  );
  return describeSiteUser(actor, siteId, { ...account, grants });
}

function updateGrants(services: Services, actor: Actor, update: GrantUpdate): Promise<SiteUser> {
  const site = requireManagedSite(services, actor, update.siteId);
  const { userId } = update;
  rejectSelfChange(actor, userId === actor.userId);
  requireAssignableGrants(actor, site, update.grants);
  return commitAccessChange(services, userId, (transaction) => storeGrants(transaction, actor, update));
}

export const siteUserRoutes = [
  defineRoute({
    method: 'get',
    path: '/sites/:siteId/users',
    operationId: 'listSiteUsers',
    summary: 'List the users with access to what the caller manages',
    params: siteParamsSchema,
    result: createListSchema(siteUserSchema),
    async handle({ actor, params: { siteId }, services }) {
      requireManagedSite(services, actor, siteId);
      const members = await selectSiteMembers(services.database, siteId);
      return {
        items: members.map((member) => describeSiteUser(actor, siteId, member)).filter(hasVisibleAccess),
        nextCursor: null,
      };
    },
  }),
  defineRoute({
    method: 'put',
    path: '/sites/:siteId/users/:userId/grants',
    operationId: 'updateUserGrants',
    summary: 'Replace a user’s roles on the scopes that the caller manages',
    params: siteUserParamsSchema,
    body: z.object({
      grants: grantListSchema,
      previousGrants: grantListSchema
        .optional()
        .describe('If given, 409 unless these are the grants being replaced'),
    }),
    result: siteUserSchema,
    handle: ({ actor, params, body, services }) =>
      updateGrants(services, actor, { ...params, ...body, action: 'grants.updated' }),
  }),
  defineRoute({
    method: 'delete',
    path: '/sites/:siteId/users/:userId',
    operationId: 'removeSiteUser',
    summary: 'Remove a user’s roles on the scopes that the caller manages',
    params: siteUserParamsSchema,
    async handle({ actor, params, services }) {
      await updateGrants(services, actor, { ...params, grants: [], action: 'user.removed' });
    },
  }),
];
