import { onTestFinished } from 'vitest';
import { ModbusSimulator } from '../../../dev/plant/ModbusSimulator.js';
import { startTestServer } from '../startTestServer.js';
import { SamplePlant } from './SamplePlant.js';

export async function arrangeSamplePlant() {
  const simulator = await new ModbusSimulator().start();
  onTestFinished(() => simulator.stop());
  const server = await startTestServer();
  const site = await server.createSite();
  const section = await server.createSection(site);
  const createOwner = () =>
    server.createUserWithRole('engineer', site, { organizationRole: 'administrator' });

  const plant = await SamplePlant.create({
    url: server.url,
    ownerToken: (await createOwner()).accessToken,
    siteId: site.id,
    sectionId: section.id,
    modbusAddress: simulator.address,
    getLastMailText: (email) => server.sentMail.findLast(({ to }) => to === email)?.text ?? '',
  });
  return { server, site, section, plant, createOwner };
}
