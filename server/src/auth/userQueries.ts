import { selectUserGrants } from '../access/grantQueries.js';
import { listSiteCreatorRoles } from '../access/permissions.js';
import type { Database } from '../database/database.js';
import type { User } from './authSchemas.js';

export async function selectUser(database: Database, userId: string): Promise<User> {
  const user = await database
    .selectFrom('users')
    .leftJoin('quietHours', 'quietHours.userId', 'users.id')
    .select(['id', 'email', 'displayName', 'organizationRole'])
    .select(['startTime as quietStart', 'endTime as quietEnd'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const grants = await selectUserGrants(database, userId);
  return { ...user, grants, canCreateSite: listSiteCreatorRoles({ ...user, grants }).length > 0 };
}
