import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

/** Where Linux packages put the socket. Their default rules let the system user in there without a password. */
const SOCKET_DIRECTORY = '/var/run/postgresql';

/** DATABASE_URL, or the database `gaugehouse_dev` on the local server. */
export function getDevelopmentDatabaseUrl(): string {
  const host = existsSync(SOCKET_DIRECTORY) ? encodeURIComponent(SOCKET_DIRECTORY) : 'localhost';
  return (
    process.env.DATABASE_URL ||
    `postgresql://${encodeURIComponent(userInfo().username)}@${host}/gaugehouse_dev`
  );
}

/** The URL of another database on the same server. */
function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

export async function runMaintenanceQuery<Row extends pg.QueryResultRow>(
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: getSiblingDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Not `with (force)`, which a role without superuser rights may not use while autovacuum is running. */
async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await runMaintenanceQuery(`drop database ${name}`);
}

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

export async function createTemporaryDatabase(templateName = 'template0'): Promise<TemporaryDatabase> {
  const name = `gaugehouse_temporary_${randomBytes(8).toString('hex')}`;
  await runMaintenanceQuery(`create database ${name} template ${pg.escapeIdentifier(templateName)}`);
  return {
    name,
    url: getSiblingDatabaseUrl(name),
    drop: () => dropDatabase(name),
  };
}
