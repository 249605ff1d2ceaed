import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { writeAuditEntry } from '../../src/audit/writeAuditEntries.js';
import { startTestServer } from '../support/startTestServer.js';

test.each([
  ['updated', (database) => database.updateTable('auditEntries').set({ targetName: 'Other' })],
  ['deleted', (database) => database.deleteFrom('auditEntries')],
])('stores entries that cannot be %s', async (_verb, createQuery) => {
  const { database } = (await startTestServer()).services;
  const target = { id: randomUUID(), name: 'Administrator' };
  await writeAuditEntry(database, { actor: null, scope: null, action: 'user.created', target });

  await expect(createQuery(database).execute()).rejects.toThrow('append-only');
});
