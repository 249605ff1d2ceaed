import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from '../runtime/logger.js';
import type { DB } from './generated/tables.js';

/** A connection pool or an open transaction. */
export type Database = Kysely<DB>;

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;
/** When the link goes silent without a reset, these two end the waiting query and free its row locks. */
const KEEP_ALIVE_DELAY_MS = 5000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export function createPool(databaseUrl: string, logger: Logger, size = POOL_SIZE): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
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
