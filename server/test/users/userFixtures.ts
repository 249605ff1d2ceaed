import type { Grant } from '../../src/access/accessSchemas.js';
import { findMailCode } from '../support/findMailCode.js';
import { startTestServer } from '../support/startTestServer.js';
import type { TestServerOptions } from '../support/TestServer.js';

export const NEW_PASSWORD = 'a new long password';
export const SITE_OPERATOR: Grant[] = [{ sectionId: null, role: 'operator' }];

/** A site with two sections and its manager. */
export async function arrangePeople(options?: TestServerOptions) {
  const server = await startTestServer(options);
  const site = await server.createSite();
  const sectionA = await server.createSection(site, 'Pump hall');
  const sectionB = await server.createSection(site, 'Dosing room');
  const manager = await server.createUserWithRole('manager', site, { displayName: 'Maria Manager' });

  const inviteUser = async (email = 'new@example.com', grants = SITE_OPERATOR) => {
    const { body } = await manager.api
      .post(`/sites/${site.id}/invitations`)
      .send({ email, grants })
      .expect(201);
    return { id: body.id as string, code: findMailCode(server.sentMail.at(-1)?.text ?? '') };
  };
  const acceptAsNewUser = (code: string) =>
    server.api.post('/auth/accept-invitation').send({ code, displayName: 'Nia New', password: NEW_PASSWORD });
  return { server, site, sectionA, sectionB, manager, inviteUser, acceptAsNewUser };
}
