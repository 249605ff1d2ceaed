import { hashPassword } from '../../src/auth/passwords.js';
import type { Database } from '../../src/database/database.js';
import { selectCatalogSite } from '../../src/plant/catalogQueries.js';
import type { CatalogSite, CatalogTag } from '../../src/plant/catalogTypes.js';
import { insertSite, insertUser } from '../insertPlant.js';
import { type InsertedPlant, insertSimulatedPlant } from '../plant/insertSimulatedPlant.js';
import type { SimulatedPlant } from '../plant/startSimulatedPlant.js';
import type { Signal } from '../plant/stationPhysics.js';
import { DEMO_ACCOUNTS, DEMO_OPERATOR_EMAIL, DEMO_PASSWORD } from './demoAccounts.js';
import { simulateTimeline } from './demoTimeline.js';
import { insertDemoActivity } from './insertDemoActivity.js';
import { insertDemoHistory } from './insertDemoHistory.js';
import { insertDemoWidgets } from './insertDemoWidgets.js';

const STARRED_SIGNALS: readonly Signal[] = [
  'outletPressure',
  'p102RunCommand',
  'hypochloriteLevel',
  'doseSetpoint',
];

async function insertDemoAccounts(
  database: Database,
  siteId: string,
  { sectionIds, tagIds }: InsertedPlant,
): Promise<void> {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const starredTagIds = STARRED_SIGNALS.flatMap((signal) => tagIds.get(signal) ?? []);
  for (const { email, displayName, organizationRole, role, sectionName } of DEMO_ACCOUNTS) {
    const sectionId = (sectionName && sectionIds.get(sectionName)) ?? null;
    const grants = role ? [{ siteId, sectionId, role }] : [];
    const userId = await insertUser(database, { email, displayName, passwordHash, organizationRole, grants });
    const watchlistEntries = starredTagIds.map((tagId) => ({ userId, tagId }));
    await database.insertInto('watchlistEntries').values(watchlistEntries).execute();
  }
}

function getTagsBySignal(site: CatalogSite, { tagIds }: InsertedPlant): Map<Signal, CatalogTag> {
  const tags = site.sections.flatMap(({ devices }) => devices).flatMap((device) => device.tags);
  return new Map(
    [...tagIds].flatMap(([signal, tagId]) =>
      tags.filter(({ id }) => id === tagId).map((tag) => [signal, tag] as const),
    ),
  );
}

/** The simulated plant with its dashboard, an account for every role, and seven days of history and activity. */
export async function insertDemoSite(database: Database, plant: SimulatedPlant): Promise<void> {
  const samples = simulateTimeline(Date.now());
  const tags = await database.transaction().execute(async (transaction) => {
    const siteId = await insertSite(transaction, { name: 'North Pump House', timezone: 'Europe/London' });
    const insertedPlant = await insertSimulatedPlant(transaction, siteId, plant);
    await insertDemoWidgets(transaction, siteId, insertedPlant.tagIds);
    await insertDemoAccounts(transaction, siteId, insertedPlant);

    const site = await selectCatalogSite(transaction, siteId, () => undefined);
    if (!site) throw new Error(`The inserted site ${siteId} is not in the catalog`);
    const operator = await transaction
      .selectFrom('users')
      .select(['id', 'displayName'])
      .where('email', '=', DEMO_OPERATOR_EMAIL)
      .executeTakeFirstOrThrow();
    const tags = getTagsBySignal(site, insertedPlant);
    await insertDemoActivity(transaction, { site, tags, samples, operator });
    return tags;
  });
  // Outside the transaction, because creating partitions opens its own.
  await insertDemoHistory(database, tags, samples);

  // The live values continue from the end of the history.
  const lastSample = samples.at(-1);
  if (lastSample)
    for (const signal of tags.keys()) plant.station.writeValue(signal, lastSample.state[signal]);
}
