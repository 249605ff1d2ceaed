import { readFile } from 'node:fs/promises';
import type { TestServer } from '../server/test/support/TestServer.js';
import { expect, test } from './support/fixtures.js';
import { openSite, openTab, signIn } from './support/navigation.js';
import { openSiteMenuItem, readLatestMail, toggleRole } from './support/people.js';

async function arrangeSite(server: TestServer) {
  const { site } = await server.createPlant();
  await server.createDevice(await server.createSection(site, 'Dosing room'), { name: 'Dosing skid' });
  const manager = await server.createUserWithRole('manager', site, { displayName: 'Maria Santos' });
  const operator = await server.createUserWithRole('operator', site, { displayName: 'Omar Haddad' });
  const inviteUser = (email: string) =>
    manager.api
      .post(`/sites/${site.id}/invitations`)
      .send({ email, grants: [{ sectionId: null, role: 'operator' }] })
      .expect(201);
  return { site, manager, operator, inviteUser };
}

test('acceptance check 10: an operator with a grant on one section sees no other section', async ({
  page,
  secondPage,
  server,
}) => {
  const { site, manager, operator } = await arrangeSite(server);
  await openSite(page, manager, site);
  await openSiteMenuItem(page, 'Users and roles');
  await page.getByRole('button', { name: 'Omar Haddad' }).click();

  await toggleRole(page, 'Whole site', 'Operator');
  await toggleRole(page, 'Pump hall', 'Operator');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Omar Haddad' })).toContainText('Operator in Pump hall');

  await openSite(secondPage, operator, site);
  await openTab(secondPage, 'Plant');
  await expect(secondPage.getByRole('heading', { name: 'Pump hall' })).toBeVisible();
  await expect(secondPage.getByText(/Dosing/)).toHaveCount(0);
});

test('an invited person creates an account with the emailed code and finds the site', async ({
  page,
  secondPage,
  server,
}) => {
  const { site, manager } = await arrangeSite(server);
  await openSite(page, manager, site);
  await openSiteMenuItem(page, 'Users and roles');
  await page.getByRole('button', { name: 'Invite someone' }).click();
  await page.getByRole('textbox', { name: 'Work email' }).fill('nia@example.com');
  await toggleRole(page, 'Whole site', 'Engineer');
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByRole('button', { name: 'nia@example.com' })).toBeVisible();

  await secondPage.goto('/');
  await secondPage.getByRole('button', { name: 'I have an invitation code' }).click();
  await secondPage
    .getByRole('textbox', { name: 'Invitation code' })
    .fill((await readLatestMail(server)).code);
  await secondPage.getByRole('button', { name: 'Continue' }).click();
  await secondPage.getByRole('textbox', { name: 'Your name' }).fill('Nia Okafor');
  await secondPage.getByRole('textbox', { name: 'New password' }).fill('a new long password');
  await secondPage.getByRole('button', { name: 'Create account' }).click();

  await expect(secondPage.getByRole('button', { name: site.name })).toContainText('Engineer');
});

test('a signed-out account accepts an invitation link with its own password', async ({ page, server }) => {
  const { site, inviteUser } = await arrangeSite(server);
  const user = await server.createUser();
  await inviteUser(user.email);

  await page.goto((await readLatestMail(server)).linkPath);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'Password' }).fill(user.password);
  await page.getByRole('button', { name: 'Sign in and join' }).click();

  await expect(page.getByRole('button', { name: site.name })).toContainText('Operator');
});

test('a signed-in account accepts an invitation link and opens the site', async ({ page, server }) => {
  const { inviteUser } = await arrangeSite(server);
  const user = await server.createUser();
  await signIn(page, user);
  await expect(page.getByText('No sites yet')).toBeVisible();
  await inviteUser(user.email);

  await page.goto((await readLatestMail(server)).linkPath);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Join site' }).click();

  await expect(page.getByText(/^Live/)).toBeVisible();
});

test('a user who is removed loses the open site at once', async ({ page, server }) => {
  const { site, manager, operator } = await arrangeSite(server);
  await openSite(page, operator, site);
  await expect(page.getByText(/^Live/)).toBeVisible();

  await manager.api.delete(`/sites/${site.id}/users/${operator.id}`).expect(204);

  await page.getByRole('button', { name: 'Show my sites' }).click();
  await expect(page.getByText('No sites yet')).toBeVisible();
});

test('a removal appears in the audit log and in its export', async ({ page, server }) => {
  const { site, manager } = await arrangeSite(server);
  const sentence = 'Maria Santos removed Omar Haddad from the whole site';
  await openSite(page, manager, site);
  await openSiteMenuItem(page, 'Users and roles');
  await page.getByRole('button', { name: 'Omar Haddad' }).click();
  await page.getByRole('button', { name: 'Remove from this site' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'People · 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await openSiteMenuItem(page, 'Audit log');
  await expect(page.getByText(sentence)).toBeVisible();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain(sentence);
});
