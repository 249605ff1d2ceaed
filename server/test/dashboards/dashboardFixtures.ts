import { listAuditEntries } from '../support/listAuditEntries.js';
import { startTestServer } from '../support/startTestServer.js';

export function createKpiInput(tag: { id: string }, title = 'Outlet pressure') {
  return { type: 'kpi', title, tagIds: [tag.id] };
}

/** A flow with one gauge per stage. */
export function createFlowInput(...tags: { id: string; name: string }[]) {
  const stages = tags.map((tag) => ({ symbols: [{ shape: 'gauge', tagId: tag.id, label: tag.name }] }));
  return { type: 'flow', title: 'Transfer line', stages };
}

export async function arrangeDashboard() {
  const server = await startTestServer();
  const plant = await server.createPlant();
  const engineer = await server.createUserWithRole('engineer', plant.site);
  const postWidget = (input: object) => engineer.api.post(`/sites/${plant.site.id}/widgets`).send(input);
  return {
    server,
    ...plant,
    engineer,
    postWidget,
    createWidget: async (input: object = createKpiInput(plant.tag)) =>
      (await postWidget(input).expect(201)).body,
    getDashboard: async (user = engineer) =>
      (await user.api.get(`/sites/${plant.site.id}/dashboard`).expect(200)).body,
    listAuditEntries: () => listAuditEntries(server),
    async archiveTag(tag: { id: string; deviceId: string }) {
      const { database, catalog } = server.services;
      await database.updateTable('tags').set({ archivedAt: new Date() }).where('id', '=', tag.id).execute();
      await catalog.reloadSite(plant.site.id, [tag.deviceId]);
    },
    async createTagInOtherSection() {
      const device = await server.createDevice(await server.createSection(plant.site, 'Dosing room'), {
        address: 'Dosing gateway',
      });
      return server.createTag(device, { name: 'Chlorine' });
    },
  };
}
