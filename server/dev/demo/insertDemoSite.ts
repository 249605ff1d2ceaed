import { hashPassword } from '../../src/auth/passwords.js';
import type { Database } from '../../src/database/database.js';
import { insertSite, insertUser } from '../insertPlant.js';
import { type InsertedPlant, insertSimulatedPlant } from '../plant/insertSimulatedPlant.js';
import type { SimulatedPlant } from '../plant/startSimulatedPlant.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './demoAccounts.js';
import { insertDemoHistory } from './insertDemoHistory.js';
import { insertDemoWidgets } from './insertDemoWidgets.js';

const DEMO_SITE_NAME = 'North Pump House';

async function insertDemoAccounts(
  database: Database,
  siteId: string,
  { sectionIds }: InsertedPlant,
): Promise<void> {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  for (const { email, displayName, organizationRole, role, sectionName } of DEMO_ACCOUNTS) {
    const sectionId = (sectionName && sectionIds.get(sectionName)) ?? null;
    const grants = role ? [{ siteId, sectionId, role }] : [];
    await insertUser(database, { email, displayName, passwordHash, organizationRole, grants });
  }
}

/** The simulated plant with its dashboard, seven days of history and an account for every role. Gives the site's id. */
export async function insertDemoSite(database: Database, plant: SimulatedPlant): Promise<string> {
  const { siteId, tagIds } = await database.transaction().execute(async (transaction) => {
    const siteId = await insertSite(transaction, { name: DEMO_SITE_NAME, timezone: 'Europe/London' });
    const insertedPlant = await insertSimulatedPlant(transaction, siteId, plant);
    await insertDemoWidgets(transaction, siteId, insertedPlant.tagIds);
    await insertDemoAccounts(transaction, siteId, insertedPlant);
    return { siteId, tagIds: insertedPlant.tagIds };
  });
  // Outside the transaction, because creating partitions opens its own.
  await insertDemoHistory(database, tagIds);
  return siteId;
}
