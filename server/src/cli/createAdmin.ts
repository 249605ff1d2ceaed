import { parseArgs } from 'node:util';
import { z } from 'zod';
import { writeAuditEntry } from '../audit/writeAuditEntries.js';
import { newPasswordSchema } from '../auth/authSchemas.js';
import { hashPassword } from '../auth/passwords.js';
import { createDatabase, createPool, type Database } from '../database/database.js';
import { assertMigrated } from '../database/migrations.js';
import { emailSchema, nameSchema } from '../http/commonSchemas.js';
import { parseInput } from '../http/parseInput.js';
import { createLogger } from '../runtime/logger.js';
import { readDatabaseUrl } from '../settings.js';
import { readPassword } from './readPassword.js';
import { runCommand } from './runCommand.js';

const accountSchema = z.object({ email: emailSchema, name: nameSchema, password: newPasswordSchema });

async function insertAdministrator(
  transaction: Database,
  account: z.infer<typeof accountSchema>,
): Promise<void> {
  const { email, name, password } = account;
  const user = await transaction
    .insertInto('users')
    .values({
      email,
      displayName: name,
      passwordHash: await hashPassword(password),
      organizationRole: 'administrator',
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!user) throw new Error(`An account with the email ${email} already exists.`);
  await writeAuditEntry(transaction, {
    actor: null,
    scope: null,
    action: 'user.created',
    target: { id: user.id, name },
    after: { email, organizationRole: 'administrator' },
  });
}

await runCommand(async () => {
  const { values } = parseArgs({ options: { email: { type: 'string' }, name: { type: 'string' } } });
  if (!values.email || !values.name)
    throw new Error('Usage: npm run create-admin -- --email EMAIL --name NAME');
  const database = createDatabase(createPool(readDatabaseUrl(process.env), createLogger('warn')));
  await assertMigrated(database);

  const account = parseInput(accountSchema, { ...values, password: await readPassword() });
  await database.transaction().execute((transaction) => insertAdministrator(transaction, account));
  await database.destroy();
  console.log(`Created the administrator ${account.email}.`);
});
