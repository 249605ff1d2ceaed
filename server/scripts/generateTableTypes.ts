import { execFileSync } from 'node:child_process';
import { createTemporaryDatabase } from '../dev/postgres.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { createLogger } from '../src/runtime/logger.js';

const { url, drop } = await createTemporaryDatabase();
try {
  await migrateDatabase(url, createLogger('error'));
  execFileSync(
    'kysely-codegen',
    [
      '--dialect=postgres',
      '--camel-case',
      '--include-pattern=public.*',
      '--out-file=src/database/generated/tables.ts',
    ],
    { stdio: 'inherit', env: { ...process.env, DATABASE_URL: url } },
  );
} finally {
  await drop();
}
