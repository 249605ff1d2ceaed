import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/database.js';
import type { Recipient } from './deliveryRules.js';

type RecipientRow = Omit<Recipient, 'mutedTagIds'> & { mutedTagIds: string[] };

async function selectRecipients(database: Database, condition: RawBuilder<unknown>): Promise<Recipient[]> {
  const { rows } = await sql<RecipientRow>`
    select id as user_id, email, organization_role,
      (select coalesce(json_agg(json_build_object('siteId', site_id, 'sectionId', section_id, 'role', role)), '[]')
        from role_grants where user_id = users.id) as grants,
      (select json_build_object('quietStart', start_time, 'quietEnd', end_time, 'timezone', time_zone)
        from quiet_hours where user_id = users.id) as quiet_hours,
      array(select tag_id::text from tag_preferences where user_id = users.id and not is_enabled) as muted_tag_ids
    from users where ${condition}
  `.execute(database);
  return rows.map((row) => ({ ...row, mutedTagIds: new Set(row.mutedTagIds) }));
}

/** Everyone with any access to one of the sites. */
export function selectSiteRecipients(database: Database, siteIds: readonly string[]): Promise<Recipient[]> {
  return selectRecipients(
    database,
    sql`organization_role = 'administrator' or id in (select user_id from role_grants where site_id = any(${siteIds}))`,
  );
}

export async function selectRecipient(database: Database, userId: string): Promise<Recipient | undefined> {
  const [recipient] = await selectRecipients(database, sql`id = ${userId}`);
  return recipient;
}
