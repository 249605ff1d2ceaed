import type { Page } from '@playwright/test';
import type { TestServer } from '../../server/test/support/TestServer.js';
import { captureScreen, captureWithText } from '../support/captureScreen.js';
import { enterPin, openTag, reviewValue, setUpPin } from '../support/control.js';
import { expect, test } from '../support/fixtures.js';
import { getButton } from '../support/inputs.js';
import { signIn } from '../support/navigation.js';

const LONG_NAME = 'Secondary clarifier return activated sludge pump discharge header flow setpoint';
const FLOAT32 = { rawType: 'float32' } as const;

async function sendValue(page: Page, text: string) {
  await getButton(page, 'Set value').click();
  await reviewValue(page, text);
  await enterPin(page);
}

function createOperator(server: TestServer, site: { id: string }) {
  return server.createUserWithRole('operator', site, {
    displayName: 'Omar Haddad',
    email: 'omar@example.com',
  });
}

test('tag detail of a measure', async ({ page, server, plant }) => {
  const engineer = await server.createUserWithRole('engineer', plant.site);
  plant.unit.setNumber('40011', 6.3, FLOAT32);
  const tag = await server.createTag(plant.device, {
    name: 'Delivery pressure',
    address: '40011',
    options: { ...FLOAT32, decimals: 1 },
    thresholds: [
      { level: 'L', limit: 3 },
      { level: 'H', limit: 6 },
      { level: 'HH', limit: 7, severity: 'critical' },
    ],
  });
  await openTag(page, engineer, plant.site, tag);
  await captureWithText(page, /^High · /, 'tag-detail-alarm');
  await page.getByText('Edit tag').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'tag-detail-end');

  plant.simulator.refusedAddresses.add('40011');
  await page.getByRole('group', { name: 'Live value' }).scrollIntoViewIfNeeded();
  await captureWithText(page, /^Bad quality/, 'tag-detail-bad');

  await engineer.api.delete(`/tags/${tag.id}`).expect(204);
  await captureWithText(page, 'This tag isn’t available', 'tag-detail-deleted');
});

test('tag detail without an address', async ({ page, server, plant }) => {
  const tag = await server.createTag(plant.device, { name: 'Turbidity', unit: 'NTU' });
  await openTag(page, await server.createUserWithRole('manager', plant.site), plant.site, tag);
  await captureScreen(page, 'tag-detail-not-connected');
});

test('a setpoint from entry to applied', async ({ page, server, plant }) => {
  const operator = await createOperator(server, plant.site);
  await openTag(page, operator, plant.site, plant.setpointTag);
  await captureScreen(page, 'tag-detail-setpoint');
  await getButton(page, 'Set value').click();
  await page.getByRole('slider', { name: 'Adjust the value' }).click();
  await expect(page.getByRole('textbox', { name: 'New value' })).toHaveValue(/^4\d$/);
  await captureScreen(page, 'control-value');
  await reviewValue(page, '95');
  await captureWithText(page, /^Must be between/, 'control-value-error');
  await reviewValue(page, '40');
  await captureWithText(page, 'Account password', 'control-pin-setup');
  await setUpPin(page, operator);
  await enterPin(page, '4028');
  await captureScreen(page, 'control-confirm');
  plant.setSetpoint(35);
  await captureWithText(page, /has changed to 35/, 'control-value-changed');
  await enterPin(page);
  await captureWithText(page, 'Pump PLC confirmed 40 bar', 'control-applied');
  await getButton(page, 'Close').click();
  await page.context().setOffline(true);
  await captureWithText(page, /^Controls need/, 'tag-detail-offline');
});

test('commands that do not succeed', async ({ page, server, plant }) => {
  const operator = await createOperator(server, plant.site);
  await openTag(page, operator, plant.site, plant.setpointTag);
  await getButton(page, 'Set value').click();
  await reviewValue(page, '40');
  await setUpPin(page, operator);
  plant.simulator.isIgnoringWrites = true;
  await enterPin(page);
  await captureWithText(page, 'Waiting for 40 bar', 'control-waiting');
  server.clock.advanceTime(15_000);
  await captureWithText(page, 'Timed out', 'control-timed-out');
  plant.setSetpoint(40);
  await captureWithText(page, 'Confirmed late', 'control-confirmed-late');
  await getButton(page, 'Close').click();

  plant.simulator.refusedFunctionCodes.add(16);
  await sendValue(page, '45');
  await captureWithText(page, 'Failed', 'control-failed');
  await getButton(page, 'Close').click();

  await page.route('**/commands{,/*}', (route) => route.abort());
  await sendValue(page, '45');
  await captureWithText(page, 'Outcome unknown', 'control-unknown');
  await page.unrouteAll();
  await captureWithText(page, 'Not sent', 'control-not-sent');
});

test('start and stop with a feedback tag', async ({ page, server, plant }) => {
  const runCommand = { dataType: 'bool', kind: 'runCommand', unit: '' } as const;
  const feedbackTag = await server.createTag(plant.device, {
    name: 'P-102 running',
    dataType: 'bool',
    address: '10001',
  });
  const tag = await server.createTag(plant.device, {
    ...runCommand,
    name: 'Pump P-102',
    writable: true,
    address: '00002',
    options: { feedbackTagId: feedbackTag.id },
  });
  const engineer = await server.createUserWithRole('engineer', plant.site);
  await openTag(page, engineer, plant.site, tag);
  await captureScreen(page, 'tag-detail-pump');

  const expiresAt = new Date(Date.now() + 10_000).toISOString();
  const request = { id: crypto.randomUUID(), tagId: tag.id, requested: true, previous: false, expiresAt };
  await (await createOperator(server, plant.site)).api.post('/commands').send(request).expect(201);
  await captureWithText(page, /^Omar Haddad requested/, 'tag-detail-busy');
  plant.unit.setBit('10001', true);

  await getButton(page, 'Stop').click();
  await setUpPin(page, engineer);
  await enterPin(page, '111111');
  await captureWithText(page, /^Wrong PIN/, 'control-wrong-pin');
  for (let attemptIndex = 0; attemptIndex < 4; attemptIndex += 1) await enterPin(page, '111111');
  await captureWithText(page, /^Your PIN is locked/, 'control-pin-locked');
});

test('a long name and a large value', async ({ page, server, plant }) => {
  plant.unit.setNumber('40011', -123456789, { rawType: 'int32' });
  const tag = await server.createTag(plant.device, {
    name: LONG_NAME,
    unit: 'm³/day',
    kind: 'setpoint',
    writable: true,
    minWrite: -999999999,
    maxWrite: 999999999,
    address: '40011',
    options: { rawType: 'int32' },
    thresholds: [
      { level: 'LL', limit: -100000000, severity: 'critical' },
      { level: 'HH', limit: 900000000 },
    ],
  });
  const engineer = await server.createUserWithRole('engineer', plant.site);
  await openTag(page, engineer, plant.site, tag);
  await captureScreen(page, 'tag-detail-long');
  await getButton(page, 'Edit thresholds').click();
  await captureWithText(page, 'Tell me above', 'thresholds-long');
  await getButton(page, 'Back').click();
  await getButton(page, 'Set value').click();
  await reviewValue(page, '987654321');
  await setUpPin(page, engineer);
  await captureScreen(page, 'control-confirm-long');
});

test('settings', async ({ page, server }) => {
  const operator = await createOperator(server, await server.createSite());
  await signIn(page, operator);
  await getButton(page, 'Settings').click();
  await captureWithText(page, 'Alarms reach you by', 'settings');
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await page.getByRole('button', { name: 'Send me a test notification' }).click();
  await page.getByRole('button', { name: 'Set up a PIN' }).click();
  await setUpPin(page, operator);
  await captureWithText(page, 'Change PIN', 'settings-full');
  await getButton(page, 'Sign out').click();
  await captureWithText(page, 'Sign out?', 'settings-sign-out');
  await getButton(page, 'Cancel').click();
  await page.context().setOffline(true);
  await captureWithText(page, /^Offline/, 'settings-offline');
});

test('settings with notifications declined', async ({ page, server }) => {
  await page.addInitScript(() => localStorage.setItem('notifications.declined', 'true'));
  await page.route('**/me/notification-settings', (route) => route.abort());
  await signIn(page, await server.createUser({ organizationRole: 'administrator' }));
  await getButton(page, 'Settings').click();
  await captureWithText(page, 'Couldn’t load this', 'settings-error');
  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await captureWithText(page, 'Alarms reach you by', 'settings-declined');
});
