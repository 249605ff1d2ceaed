import { expect, test } from './support/fixtures.js';
import { openSite, signIn } from './support/navigation.js';
import { openSiteMenuItem, readLatestMail } from './support/people.js';

const NEW_PASSWORD = 'a new long password';

test('acceptance check 1: a fresh install signs in and shows "No sites yet"', async ({ page, server }) => {
  const engineer = await server.createUser({ organizationRole: 'engineer' });

  await signIn(page, engineer);

  await expect(page.getByText('No sites yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create site' })).toBeEnabled();
});

test('Retry signs in once the server is reachable again', async ({ page, server }) => {
  await page.route('**/auth/sign-in', (route) => route.abort(), { times: 1 });
  await signIn(page, await server.createUser());
  await expect(page.getByText('Can’t reach the server. Check your connection.')).toBeVisible();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('No sites yet')).toBeVisible();
});

test('an expired session returns to the same screen after signing in', async ({ page, server }) => {
  const { site } = await server.createPlant();
  const manager = await server.createUserWithRole('manager', site);
  await openSite(page, manager, site);
  await openSiteMenuItem(page, 'Users and roles');
  await expect(page.getByRole('button', { name: 'Invite someone' })).toBeVisible();

  await server.services.sessions.endUserSessions(manager.id);
  await page.getByRole('textbox', { name: 'Password' }).fill(manager.password);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('button', { name: 'Invite someone' })).toBeEnabled();
});

test('an expired access token is renewed without the user noticing', async ({ page, server }) => {
  const { site } = await server.createPlant();
  await openSite(page, await server.createUserWithRole('operator', site), site);
  await expect(page.getByText(/^Live/)).toBeVisible();
  const renewedSocket = page.waitForEvent('websocket');

  server.clock.advanceTime(16 * 60_000);

  await renewedSocket;
  await expect(page.getByText(/^Live/)).toBeVisible();
});

test('a forgotten password is reset with the emailed code', async ({ page, server }) => {
  const { email } = await server.createUser();
  await page.goto('/');
  await page.getByRole('button', { name: 'I forgot my password' }).click();
  await page.getByRole('textbox', { name: 'Work email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();

  await page.getByRole('textbox', { name: 'Reset code' }).fill((await readLatestMail(server)).code);
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Set password' }).click();

  await expect(page.getByText('No sites yet')).toBeVisible();
});

test('a password changed in Settings signs in', async ({ page, server }) => {
  const user = await server.createUser();
  await signIn(page, user);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Change password' }).click();

  await page.getByRole('textbox', { name: 'Current password' }).fill(user.password);
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Change password' }).click();

  await expect(page.getByText('Password changed')).toBeVisible();
  await server.api.post('/auth/sign-in').send({ email: user.email, password: NEW_PASSWORD }).expect(200);
});
