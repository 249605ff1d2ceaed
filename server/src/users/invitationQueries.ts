import type { Grant } from '../access/accessSchemas.js';
import type { Database } from '../database/database.js';
import type { Invitation } from './userSchemas.js';

export type StoredInvitation = Invitation & { invitedBy: string };

type InvitationKey = 'id' | 'siteId' | 'codeHash';

/** Newest first. Expired invitations are included, so that they can be sent again. */
export async function selectInvitations(
  database: Database,
  key: InvitationKey,
  value: string,
): Promise<StoredInvitation[]> {
  const rows = await database
    .selectFrom('invitations')
    .innerJoin('users', 'users.id', 'invitations.invitedBy')
    .select([
      'invitations.id',
      'siteId',
      'invitations.email',
      'grants',
      'invitedBy',
      'displayName as invitedByName',
      'sentAt',
      'expiresAt',
    ])
    .where(`invitations.${key}`, '=', value)
    .orderBy('sentAt', 'desc')
    .execute();
  return rows.map((row) => ({
    ...row,
    grants: row.grants as Grant[],
    sentAt: row.sentAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
  }));
}

/** Gives false when a concurrent request has already accepted, revoked or replaced the invitation. */
export async function deleteInvitation(
  transaction: Database,
  key: 'id' | 'codeHash',
  value: string,
): Promise<boolean> {
  const { numDeletedRows } = await transaction
    .deleteFrom('invitations')
    .where(key, '=', value)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}
