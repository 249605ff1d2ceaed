import { startPymodbus } from '../../server/test/interop/support/startPymodbus.js';
import { BUILT_ENTRY, ServerProcess } from '../../server/test/support/ServerProcess.js';
import { expect, test } from '../support/fixtures.js';
import { submitCredentials } from '../support/navigation.js';

const PRESSURE_REGISTER = { area: 'holding', offset: 0, format: '>f' } as const;

test('the built production server shows a float from pymodbus live in the app', async ({ page, server }) => {
  const pymodbus = await startPymodbus();
  let productionServer: ServerProcess | undefined;
  try {
    await pymodbus.setValue(PRESSURE_REGISTER, 4.8);
    const { site, tag } = await server.createPlant({
      device: { protocol: 'modbus', address: pymodbus.address },
      tag: { address: '40001', options: { rawType: 'float32' } },
    });
    const engineer = await server.createUserWithRole('engineer', site);
    await engineer.api
      .post(`/sites/${site.id}/widgets`)
      .send({ type: 'kpi', title: tag.name, tagIds: [tag.id] });
    // The test server has prepared the data and delivers the preview. The production build then takes its port.
    await page.goto('/', { waitUntil: 'networkidle' });
    await server.suspend();
    productionServer = await ServerProcess.start(server.environment, BUILT_ENTRY);

    await submitCredentials(page, engineer);
    await page.getByRole('button', { name: site.name }).click();
    const tile = page.getByRole('button', { name: tag.name });
    await expect(tile).toContainText('4.8');
    await pymodbus.setValue(PRESSURE_REGISTER, 6.3);

    await expect(tile.getByText('6.3', { exact: true })).toBeVisible();
  } finally {
    await productionServer?.stop();
    await pymodbus.stop();
  }
});
