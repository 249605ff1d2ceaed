import pg from 'pg';
import { isDatabaseUnavailable } from '../src/database/databaseErrors.js';
import { runMaintenanceQuery } from './postgres.js';

/** Marks a database as one that may receive demo data and test logins. */
const DEVELOPMENT_COMMENT = 'Created by the Gaugehouse development server';
/** SQLSTATEs for an unknown role, a wrong password and a missing privilege. */
const ROLE_PROBLEM_CODES = ['28000', '28P01', '42501'];

async function createOrVerifyDatabase(name: string): Promise<void> {
  const [existing] = await runMaintenanceQuery<{ comment: string | null }>(
    `select shobj_description(oid, 'pg_database') as comment from pg_database where datname = $1`,
    [name],
  );
  if (existing?.comment === DEVELOPMENT_COMMENT) return;
  if (existing) {
    throw new Error(
      `"npm run dev" did not create the database ${name}, so it won't seed it. Name a new one in DATABASE_URL.`,
    );
  }
  await runMaintenanceQuery(`create database ${pg.escapeIdentifier(name)}`);
  await runMaintenanceQuery(
    `comment on database ${pg.escapeIdentifier(name)} is ${pg.escapeLiteral(DEVELOPMENT_COMMENT)}`,
  );
}

/** Creates the development database if it is absent. Each failure is one line with its fix. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await createOrVerifyDatabase(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } catch (error) {
    if (isDatabaseUnavailable(error)) {
      throw new Error(
        'PostgreSQL is unreachable. Start it ("sudo service postgresql start"), or set DATABASE_URL.',
      );
    }
    if (error instanceof pg.DatabaseError && ROLE_PROBLEM_CODES.includes(error.code ?? '')) {
      throw new Error(
        `PostgreSQL says: ${error.message}. Run "sudo -u postgres createuser --createdb $USER", or set DATABASE_URL.`,
      );
    }
    throw error;
  }
}
