import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../dev/postgres.js';
import { createPool } from '../../src/database/database.js';
import { PlantLock } from '../../src/instance/PlantLock.js';
import { createLogger } from '../../src/runtime/logger.js';

test('keeps its session active while the services are starting', async () => {
  const database = await createTemporaryDatabase(process.env.TEST_TEMPLATE_DATABASE);
  const logger = createLogger('silent');
  const pool = createPool(database.url, logger);
  const plantLock = new PlantLock(database.url, logger);
  onTestFinished(async () => {
    await Promise.all([plantLock.stop(), pool.end()]);
    await database.drop();
  });
  const renewals = `select from pg_stat_activity where datname = current_database() and query = 'select 1'`;
  const countRenewingSessions = async () => (await pool.query(renewals)).rowCount;

  await plantLock.start({
    onAcquired: async () => await expect.poll(countRenewingSessions).toBe(1),
    onHeldElsewhere: async () => {},
  });

  expect(plantLock.isHeld()).toBe(true);
});
