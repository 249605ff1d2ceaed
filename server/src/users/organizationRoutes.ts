import { z } from 'zod';
import { organizationRoleSchema } from '../access/accessSchemas.js';
import { selectUserGrants } from '../access/grantQueries.js';
import { writeAuditEntries, writeAuditEntry } from '../audit/writeAuditEntries.js';
import type { Database } from '../database/database.js';
import { ApiError } from '../http/ApiError.js';
import { createListSchema, idSchema } from '../http/commonSchemas.js';
import { defineRoute } from '../http/defineRoute.js';
import { groupBy } from '../runtime/collections.js';
import { lockAccount, lockAdministratorIds, selectAccounts } from './accountQueries.js';
import { requireAdministrator } from './authorizeManager.js';
import { commitAccessChange } from './commitAccessChange.js';
import { createGrantAuditEntries } from './grantAudit.js';
import { compareGrants } from './grantRules.js';
import { type Account, accountSchema } from './userSchemas.js';

const userParamsSchema = z.object({ userId: idSchema });

/** Locks an account that will not be an administrator after the transaction, unless it is the last one. */
async function lockDemotableAccount(transaction: Database, userId: string): Promise<Account> {
  const administratorIds = await lockAdministratorIds(transaction);
  const account = await lockAccount(transaction, userId);
  if (account.organizationRole === 'administrator' && administratorIds.every((id) => id === account.id)) {
    throw new ApiError(
      409,
      'lastAdministrator',
      'This is the only administrator. Make someone else an administrator first.',
    );
  }
  return account;
}

export const organizationRoutes = [
  defineRoute({
    method: 'get',
    path: '/users',
    operationId: 'listAccounts',
    summary: 'List every account of the organisation',
    result: createListSchema(accountSchema),
    async handle({ actor, services }) {
      requireAdministrator(actor);
      return { items: await selectAccounts(services.database), nextCursor: null };
    },
  }),
  defineRoute({
    method: 'put',
    path: '/users/:userId/organization-role',
    operationId: 'updateOrganizationRole',
    summary: 'Set or clear a user’s organisation role',
    params: userParamsSchema,
    body: z.object({ organizationRole: organizationRoleSchema.or(z.null()) }),
    result: accountSchema,
    handle({ actor, params, body: { organizationRole }, services }) {
      requireAdministrator(actor);
      return commitAccessChange(services, params.userId, async (transaction) => {
        const lock = organizationRole === 'administrator' ? lockAccount : lockDemotableAccount;
        const stored = await lock(transaction, params.userId);
        if (stored.organizationRole === organizationRole) return stored;
        await transaction
          .updateTable('users')
          .set({ organizationRole })
          .where('id', '=', stored.id)
          .execute();
        await writeAuditEntry(transaction, {
          actor,
          scope: null,
          action: 'user.organizationRoleChanged',
          target: { id: stored.id, name: stored.displayName },
          before: { organizationRole: stored.organizationRole },
          after: { organizationRole },
        });
        return { ...stored, organizationRole };
      });
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/users/:userId',
    operationId: 'deleteAccount',
    summary: 'Delete an account with its roles and sessions. Its name stays in the audit log',
    params: userParamsSchema,
    async handle({ actor, params, services }) {
      requireAdministrator(actor);
      // The sessions are deleted with the account, so each of its sockets closes when it reloads.
      await commitAccessChange(services, params.userId, async (transaction) => {
        const { id, displayName, email, organizationRole } = await lockDemotableAccount(
          transaction,
          params.userId,
        );
        const entry = { actor, action: 'user.removed', target: { id, name: displayName } } as const;
        const grantsBySiteId = groupBy(await selectUserGrants(transaction, id), ({ siteId }) => siteId);
        await writeAuditEntries(transaction, [
          ...[...grantsBySiteId].flatMap(([siteId, grants]) =>
            createGrantAuditEntries(entry, siteId, compareGrants(grants, [])),
          ),
          { ...entry, scope: null, before: { email, organizationRole } },
        ]);
        await transaction.deleteFrom('users').where('id', '=', id).execute();
      });
    },
  }),
];
