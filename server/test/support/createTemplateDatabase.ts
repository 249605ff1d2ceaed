import { createTemporaryDatabase } from '../../dev/postgres.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { createLogger } from '../../src/runtime/logger.js';

/** Global set-up: migrates once, so that each test only copies a database. Returns the teardown. */
export default async function createTemplateDatabase() {
  const template = await createTemporaryDatabase();
  await migrateDatabase(template.url, createLogger('warn'));
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
