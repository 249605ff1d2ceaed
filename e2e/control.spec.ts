import { startGateway } from '../server/test/support/startGateway.js';
import { enterPin, openTag, reviewValue, setUpPin } from './support/control.js';
import { expect, test } from './support/fixtures.js';
import { getButton } from './support/inputs.js';

test('acceptance check 7: 95 is blocked, and 40 with the PIN is applied to a float32 register', async ({
  page,
  server,
  plant,
}) => {
  const operator = await server.createUserWithRole('operator', plant.site);
  await openTag(page, operator, plant.site, plant.setpointTag);
  await getButton(page, 'Set value').click();

  await reviewValue(page, '95');
  await expect(page.getByRole('alert')).toHaveText('Must be between 10 and 80 bar');
  expect(plant.simulator.writes).toEqual([]);

  await reviewValue(page, '40');
  await setUpPin(page, operator);
  await enterPin(page);

  await expect(page.getByRole('dialog').getByText('Applied')).toBeVisible();
  expect([plant.getSetpoint(), plant.simulator.writes.length]).toEqual([40, 1]);
});

test('acceptance check 8: a command that the gateway never confirms times out after 15 s', async ({
  page,
  server,
}) => {
  const { site, device, tag } = await server.createPlant({
    tag: { name: 'Pump P-101', dataType: 'bool', kind: 'runCommand', writable: true, address: 'pump' },
  });
  const gateway = await startGateway(server, device);
  gateway.isConfirming = false;
  gateway.startPolling();
  try {
    const operator = await server.createUserWithRole('operator', site);
    await openTag(page, operator, site, tag);
    await gateway.sendReadings([{ address: 'pump', value: false }]);
    await getButton(page, 'Start').click();
    await setUpPin(page, operator);

    await enterPin(page);
    await getButton(page, 'Close').click();
    await expect(getButton(page, 'Start')).toBeDisabled();

    await expect(page.getByText('Timed out')).toBeVisible({ timeout: 30_000 });
    await expect(getButton(page, 'Start')).toBeEnabled();
    await expect(getButton(page, 'Stop')).toBeEnabled();
    expect(gateway.receivedCommands).toHaveLength(1);
  } finally {
    await gateway.stopPolling();
  }
});

for (const tagName of ['setpointTag', 'pumpTag'] as const) {
  test(`acceptance check 9: a manager sees no control on the ${tagName}`, async ({ page, server, plant }) => {
    const manager = await server.createUserWithRole('manager', plant.site);

    await openTag(page, manager, plant.site, plant[tagName]);

    await expect(page.getByRole('button', { name: /^(Set value|Start|Stop)$/ })).toHaveCount(0);
  });
}

test('going offline disables the controls, and nothing is sent on reconnecting', async ({
  page,
  server,
  plant,
}) => {
  const operator = await server.createUserWithRole('operator', plant.site);
  await openTag(page, operator, plant.site, plant.pumpTag);
  await expect(getButton(page, 'Start')).toBeEnabled();

  await page.context().setOffline(true);

  await expect(getButton(page, 'Start')).toBeDisabled();
  await expect(getButton(page, 'Stop')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(getButton(page, 'Start')).toBeEnabled();
  expect(plant.simulator.writes).toEqual([]);
});

test('a command whose response is lost is written once and shown as applied', async ({
  page,
  server,
  plant,
}) => {
  const operator = await server.createUserWithRole('operator', plant.site);
  await openTag(page, operator, plant.site, plant.pumpTag);
  await page.route('**/commands', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getButton(page, 'Start').click();
  await setUpPin(page, operator);

  await enterPin(page);

  await expect(page.getByRole('dialog').getByText('Applied')).toBeVisible();
  expect(plant.simulator.writes).toHaveLength(1);
});

test('an alarm is presented while the app is open, and tapping it opens its tag', async ({
  page,
  server,
  plant,
}) => {
  const engineer = await server.createUserWithRole('engineer', plant.site);
  const thresholds = [{ level: 'H', limit: 6, deadband: 0.2, severity: 'warning' }];
  await engineer.api.put(`/tags/${plant.pressureTag.id}/thresholds`).send({ thresholds }).expect(200);
  await openTag(page, engineer, plant.site, plant.pumpTag);
  await expect(getButton(page, 'Start')).toBeEnabled();
  await page.evaluate(() =>
    window.addEventListener('notificationpresented', (event) =>
      window.dispatchEvent(new CustomEvent('notificationtapped', event as CustomEvent)),
    ),
  );

  plant.setPressure(6.3);

  await expect(page.getByRole('heading', { name: 'Outlet pressure' })).toBeVisible();
});
