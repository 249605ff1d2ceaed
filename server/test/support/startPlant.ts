import type { TagSeed } from '../../dev/insertPlant.js';
import { startTestServer } from './startTestServer.js';
import type { TestServerOptions } from './TestServer.js';

/** A server with one site, section, device and tag, and an engineer of the whole site. */
export async function startPlant({ tag, ...options }: TestServerOptions & { tag?: Partial<TagSeed> } = {}) {
  const server = await startTestServer(options);
  const plant = await server.createPlant({ tag });
  return { server, ...plant, engineer: await server.createUserWithRole('engineer', plant.site) };
}
