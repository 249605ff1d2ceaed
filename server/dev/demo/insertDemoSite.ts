import { hashPassword } from '../../src/auth/passwords.js';
import type { Database } from '../../src/database/database.js';
import { insertSite, insertUser } from '../insertPlant.js';
import { insertSimulatedPlant } from '../plant/insertSimulatedPlant.js';
import type { SimulatedPlant } from '../plant/startSimulatedPlant.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './demoAccounts.js';
import { insertDemoHistory } from './insertDemoHistory.js';
import { insertDemoWidgets } from './insertDemoWidgets.js';

export const DEMO_SITE_NAME = 'North Pump House';

/** The simulated plant with its dashboard, seven days of history and an account for every role. Gives the site's id. */
export async function insertDemoSite(database: Database, plant: SimulatedPlant): Promise<string> {
  const siteId = await insertSite(database, { name: DEMO_SITE_NAME, timezone: 'Europe/London' });
  const { sectionIds, tagIds } = await insertSimulatedPlant(database, siteId, plant);
  await insertDemoWidgets(database, siteId, tagIds);
  await insertDemoHistory(database, tagIds);

  const passwordHash = await hashPassword(DEMO_PASSWORD);
  for (const { email, displayName, organizationRole, role, sectionName } of DEMO_ACCOUNTS) {
    const sectionId = (sectionName && sectionIds.get(sectionName)) ?? null;
    const grants = role ? [{ siteId, sectionId, role }] : [];
    await insertUser(database, { email, displayName, passwordHash, organizationRole, grants });
  }
  return siteId;
}
