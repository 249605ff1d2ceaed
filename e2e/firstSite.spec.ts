import { type MailCatcher, startMailCatcher } from '../server/dev/startMailCatcher.js';
import { createSmtpSender } from '../server/src/mail/createSmtpSender.js';
import { findMailCode } from '../server/test/support/findMailCode.js';
import { runCreateAdmin } from '../server/test/support/runCreateAdmin.js';
import { expect, test as base } from './support/fixtures.js';
import { fillFields, pressButton } from './support/inputs.js';
import { openTab, signIn } from './support/navigation.js';
import { openSiteMenuItem, toggleRole } from './support/people.js';

const ADMINISTRATOR = { email: 'ada@example.com', name: 'Ada Mensah', password: 'a long first password' };
const ENGINEER_EMAIL = 'nia@example.com';

const test = base.extend<{ mailCatcher: MailCatcher }>({
  async mailCatcher({ viewport: _viewport }, provide) {
    const mailCatcher = await startMailCatcher();
    await provide(mailCatcher);
    await mailCatcher.stop();
  },
  async serverOptions({ mailCatcher }, provide) {
    await provide({ overrides: { mailSender: createSmtpSender(mailCatcher.environment) } });
  },
});

test('an empty server becomes a running site, with nothing but create-admin and the app', async ({
  page,
  secondPage,
  server,
  plc,
  mailCatcher,
}) => {
  test.slow();
  plc.getUnit().setNumber('40001', 63);
  await runCreateAdmin(server.database.url, ADMINISTRATOR);

  await test.step('the administrator creates a site and invites an engineer', async () => {
    await signIn(page, ADMINISTRATOR);
    await pressButton(page, 'Create site');
    await fillFields(page, { Name: 'North Pump House' });
    await pressButton(page, 'Save');
    await openSiteMenuItem(page, 'Users and roles');
    await pressButton(page, 'Invite someone');
    await fillFields(page, { 'Work email': ENGINEER_EMAIL });
    await toggleRole(page, 'Whole site', 'Engineer');
    await pressButton(page, 'Send invitation');
    await expect.poll(() => mailCatcher.getLastMailText(ENGINEER_EMAIL)).toContain('North Pump House');
  });

  await test.step('the engineer accepts with the emailed code', async () => {
    await secondPage.goto('/');
    await pressButton(secondPage, 'I have an invitation code');
    await fillFields(secondPage, {
      'Invitation code': findMailCode(mailCatcher.getLastMailText(ENGINEER_EMAIL)),
    });
    await pressButton(secondPage, 'Continue');
    await fillFields(secondPage, { 'Your name': 'Nia Okafor', 'New password': 'a new long password' });
    await pressButton(secondPage, 'Create account');
    await pressButton(secondPage, 'North Pump House');
  });

  await test.step('the engineer adds a section, a Modbus device and a tag', async () => {
    await openTab(secondPage, 'Plant');
    await secondPage.getByRole('button', { name: 'Add a device' }).last().click();
    await fillFields(secondPage, { Name: 'Pump hall' });
    await pressButton(secondPage, 'Save');
    await expect(secondPage.getByRole('heading', { name: 'New device' })).toBeVisible();
    await fillFields(secondPage, { Name: 'Pump PLC', Address: plc.address });
    await pressButton(secondPage, 'Save');
    await pressButton(secondPage, 'Add a tag');
    await fillFields(secondPage, {
      Name: 'Outlet pressure',
      Unit: 'bar',
      Address: '40001',
      'Multiply by': '0.1',
    });
    await pressButton(secondPage, 'Save');
    await pressButton(secondPage, 'Show in Plant');
  });

  await expect(secondPage.getByRole('button', { name: 'Outlet pressure, 6.3 bar' })).toBeVisible();
});
