import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from '../runtime/logger.js';
import type { DB } from './generated/tables.js';

/** A connection pool or an open transaction. */
export type Database = Kysely<DB>;

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;

export function createPool(databaseUrl: string, logger: Logger, size = POOL_SIZE): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // Without both listeners, a connection that drops between two queries is an uncaught exception.
  pool.on('error', (error) => logger.debug({ err: error }, 'Idle database connection removed from the pool'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
