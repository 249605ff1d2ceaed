import type { Page } from '@playwright/test';
import { writeAuditEntries } from '../../server/src/audit/writeAuditEntries.js';
import type { TestServer } from '../../server/test/support/TestServer.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import { openSite } from '../support/navigation.js';
import { openSiteMenuItem, toggleRole } from '../support/people.js';

async function openAsAdministrator(page: Page, server: TestServer) {
  const { site, section, tag } = await server.createPlant();
  await server.createSection(site, 'Dosing room');
  const administrator = await server.createUser({
    displayName: 'Ada Lindqvist',
    email: 'ada@example.com',
    organizationRole: 'administrator',
  });
  const engineer = await server.createUserWithRole('engineer', site, {
    displayName: 'Elena Novak',
    email: 'elena@example.com',
    organizationRole: 'engineer',
  });
  await server.createUserWithRole('operator', section, {
    displayName: 'Omar Haddad',
    email: 'omar@example.com',
  });
  await server.createUserWithRole('manager', site, {
    displayName: 'Maria Fernanda de los Santos Albuquerque-Featherstonehaugh',
    email: 'maria.santos.albuquerque.featherstonehaugh@operations.example.com',
  });
  await administrator.api
    .post(`/sites/${site.id}/invitations`)
    .send({ email: 'nia@example.com', grants: [{ sectionId: section.id, role: 'operator' }] });
  await openSite(page, administrator, site);
  return { tag, engineer };
}

test('Users and roles', async ({ page, context, server }) => {
  await openAsAdministrator(page, server);
  await openSiteMenuItem(page, 'Users and roles');
  await expect(page.getByText('Omar Haddad')).toBeVisible();
  await captureScreen(page, 'users');

  await page.getByRole('button', { name: 'nia@example.com' }).click();
  await captureScreen(page, 'users-invitation');
  await page.getByRole('button', { name: 'Dismiss' }).click();

  await page.getByRole('button', { name: 'Omar Haddad' }).click();
  await captureScreen(page, 'user-editor');
  await page.getByRole('button', { name: 'Pump hall' }).click();
  await captureScreen(page, 'user-editor-roles');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Remove from this site' }).click();
  await captureScreen(page, 'user-editor-remove');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await context.setOffline(true);
  await captureScreen(page, 'user-editor-offline');
});

test('Invite someone', async ({ page, server }) => {
  await openAsAdministrator(page, server);
  await openSiteMenuItem(page, 'Users and roles');
  await page.getByRole('button', { name: 'Invite someone' }).click();
  await page.getByRole('textbox', { name: 'Work email' }).fill('omar@example.com');
  await toggleRole(page, 'Whole site', 'Operator');

  await page.getByRole('button', { name: 'Send invitation' }).click();

  await expect(page.getByText(/already has access/)).toBeVisible();
  await captureScreen(page, 'invite-error');
});

test('Organisation roles', async ({ page, server }) => {
  await openAsAdministrator(page, server);
  await openSiteMenuItem(page, 'Users and roles');
  await page.getByRole('button', { name: 'Organisation roles' }).click();
  await expect(page.getByText('omar@example.com')).toBeVisible();
  await captureScreen(page, 'organization-roles');

  await page.getByRole('button', { name: 'Omar Haddad' }).click();
  await page.getByRole('button', { name: 'Organisation role' }).click();
  await page.getByRole('radio', { name: /^Engineer/ }).click();
  await captureScreen(page, 'account-editor');

  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Organisation audit log' }).click();
  await expect(page.getByText('Ada Lindqvist changed the organisation role of Omar Haddad')).toBeVisible();
  await captureScreen(page, 'audit-organization');
});

test('Audit log', async ({ page, context, server }) => {
  const { tag, engineer } = await openAsAdministrator(page, server);
  const entry = {
    actor: { userId: engineer.id, displayName: engineer.displayName },
    scope: tag,
    target: tag,
  };
  const high = { level: 'H', limit: 6, deadband: 0.2, severity: 'warning' };
  await writeAuditEntries(server.services.database, [
    {
      ...entry,
      action: 'tag.created',
      after: { name: tag.name, unit: 'bar', kind: 'measure', address: '40001' },
    },
    {
      ...entry,
      action: 'thresholds.updated',
      before: { thresholds: [high] },
      after: { thresholds: [{ ...high, limit: 6.5, severity: 'critical' }] },
    },
    {
      ...entry,
      action: 'command.applied',
      target: { ...tag, name: 'Pressure setpoint' },
      before: { value: 35 },
      after: { value: 40, unit: 'bar' },
    },
  ]);
  await openSiteMenuItem(page, 'Audit log');
  await expect(page.getByText(/was applied/)).toBeVisible();
  await captureScreen(page, 'audit');

  await page.getByRole('button', { name: /changed the thresholds/ }).click();
  await captureScreen(page, 'audit-entry');

  await page.getByRole('button', { name: 'Show this person’s activity' }).click();
  await page.getByRole('button', { name: 'All activity' }).click();
  await page.getByRole('radio', { name: 'People' }).click();
  await expect(page.getByText('Nothing matches these filters')).toBeVisible();
  await captureScreen(page, 'audit-empty');

  await context.setOffline(true);
  await captureScreen(page, 'audit-offline');
});
