import { startTestServer } from '../support/startTestServer.js';
import type { TestServer } from '../support/TestServer.js';

/** A server with one site, section, device and tag, and an engineer of the whole site. */
export async function startPlant(seeds?: Parameters<TestServer['createPlant']>[0]) {
  const server = await startTestServer();
  const plant = await server.createPlant(seeds);
  return { server, ...plant, engineer: await server.createUserWithRole('engineer', plant.site) };
}

export function listAuditEntries(server: TestServer) {
  return server.services.database.selectFrom('auditEntries').selectAll().orderBy('sequence').execute();
}
