import type { Database } from '../database/database.js';
import type { RoleGrant } from './accessSchemas.js';

/** A user's grants, without those on archived sites. */
export function selectUserGrants(database: Database, userId: string): Promise<RoleGrant[]> {
  return database
    .selectFrom('roleGrants')
    .innerJoin('sites', 'sites.id', 'roleGrants.siteId')
    .select(['userId', 'siteId', 'sectionId', 'role'])
    .where('userId', '=', userId)
    .where('sites.archivedAt', 'is', null)
    .execute();
}
