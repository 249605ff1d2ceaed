import type { Grant } from '../access/accessSchemas.js';
import type { Database } from '../database/database.js';
import { createNotFoundError } from '../http/ApiError.js';
import { groupBy } from '../runtime/collections.js';
import type { Account } from './userSchemas.js';

const ACCOUNT_COLUMNS = ['id', 'email', 'displayName', 'organizationRole'] as const;

export type SiteMember = Account & { grants: Grant[] };

export function selectAccounts(database: Database): Promise<Account[]> {
  return database
    .selectFrom('users')
    .select(ACCOUNT_COLUMNS)
    .orderBy('displayName')
    .orderBy('email')
    .execute();
}

export function selectAccountByEmail(database: Database, email: string): Promise<Account | undefined> {
  return database.selectFrom('users').select(ACCOUNT_COLUMNS).where('email', '=', email).executeTakeFirst();
}

/** Serialises changes to one user's access until `transaction` ends. */
export async function lockAccount(transaction: Database, userId: string): Promise<Account> {
  const account = await transaction
    .selectFrom('users')
    .select(ACCOUNT_COLUMNS)
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!account) throw createNotFoundError('user');
  return account;
}

/** The locks stop two administrators from demoting each other at the same time. */
export async function lockAdministratorIds(transaction: Database): Promise<string[]> {
  const rows = await transaction
    .selectFrom('users')
    .select('id')
    .where('organizationRole', '=', 'administrator')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return rows.map(({ id }) => id);
}

/** Everyone with access to the site: the holders of a grant on it, and the administrators. */
export async function selectSiteMembers(database: Database, siteId: string): Promise<SiteMember[]> {
  const grants = await database
    .selectFrom('roleGrants')
    .select(['userId', 'sectionId', 'role'])
    .where('siteId', '=', siteId)
    .execute();
  const grantsByUserId = groupBy(grants, ({ userId }) => userId);
  const accounts = await database
    .selectFrom('users')
    .select(ACCOUNT_COLUMNS)
    .where((where) =>
      where('organizationRole', '=', 'administrator').or(
        'id',
        'in',
        where.selectFrom('roleGrants').select('userId').where('siteId', '=', siteId),
      ),
    )
    .orderBy('displayName')
    .orderBy('email')
    .execute();
  return accounts.map((account) => ({
    ...account,
    grants: (grantsByUserId.get(account.id) ?? []).map(({ sectionId, role }) => ({ sectionId, role })),
  }));
}

export function selectMemberGrants(database: Database, siteId: string, userId: string): Promise<Grant[]> {
  return database
    .selectFrom('roleGrants')
    .select(['sectionId', 'role'])
    .where('siteId', '=', siteId)
    .where('userId', '=', userId)
    .execute();
}

export async function replaceMemberGrants(
  transaction: Database,
  member: { siteId: string; userId: string },
  grants: readonly Grant[],
): Promise<void> {
  await transaction
    .deleteFrom('roleGrants')
    .where('siteId', '=', member.siteId)
    .where('userId', '=', member.userId)
    .execute();
  if (grants.length === 0) return;
  await transaction
    .insertInto('roleGrants')
    .values(grants.map((grant) => ({ ...member, ...grant })))
    .execute();
}
