import type { TestServer } from './TestServer.js';

/** The stored entries, oldest first. `actionPattern` is an SQL LIKE pattern. */
export function listAuditEntries(server: TestServer, actionPattern = '%') {
  return server.services.database
    .selectFrom('auditEntries')
    .selectAll()
    .where('action', 'like', actionPattern)
    .orderBy('sequence')
    .execute();
}
