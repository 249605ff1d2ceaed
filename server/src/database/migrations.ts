import { readdir, readFile } from 'node:fs/promises';
import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import type { Logger } from '../runtime/logger.js';
import { createDatabase, createPool, type Database } from './database.js';

const MIGRATION_DIRECTORY = new URL('../../migrations/', import.meta.url);

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATION_DIRECTORY)) {
    if (!fileName.endsWith('.sql')) continue;
    const statements = await readFile(new URL(fileName, MIGRATION_DIRECTORY), 'utf8');
    migrations[fileName] = { up: async (database) => void (await sql.raw(statements).execute(database)) };
  }
  return migrations;
}

function createMigrator(database: Database): Migrator {
  return new Migrator({ db: database, provider: { getMigrations: readMigrations } });
}

/** Applies the pending migrations in one transaction, then the job queue's own. Returns the applied names. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<string[]> {
  const pool = createPool(databaseUrl, logger);
  try {
    const { error, results = [] } = await createMigrator(createDatabase(pool)).migrateToLatest();
    if (error instanceof Error) throw error;
    await runMigrations({
      pgPool: pool,
      logger: new WorkerLogger(() => (_level, message) => logger.debug(message)),
    });
    return results.map((result) => result.migrationName);
  } finally {
    await pool.end();
  }
}

export async function assertMigrated(database: Database): Promise<void> {
  const migrations = await createMigrator(database).getMigrations();
  const pendingNames = migrations.filter(({ executedAt }) => !executedAt).map(({ name }) => name);
  if (pendingNames.length > 0) {
    throw new Error(`The database lacks the migrations ${pendingNames.join(', ')}. Run "npm run migrate".`);
  }
}
