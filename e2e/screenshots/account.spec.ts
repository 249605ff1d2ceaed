import type { Route } from '@playwright/test';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import { signIn } from '../support/navigation.js';
import { readLatestMail } from '../support/people.js';

const LONG_NAME = 'Upper Thames Valley Advanced Water Treatment Works and Regional Pumping Station';

test('Sign-in and password reset', async ({ page, server }) => {
  const user = await server.createUser({ email: 'operator@example.com' });
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.route('**/auth/sign-in', (route) => route.abort());
  await signIn(page, user);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'sign-in-error');

  await page.getByRole('button', { name: 'I forgot my password' }).click();
  await page.getByRole('textbox', { name: 'Work email' }).fill(user.email);
  await captureScreen(page, 'password-reset-request');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('button', { name: 'Set password' }).click();
  await captureScreen(page, 'password-reset-code');
});

test('Accept invitation', async ({ page, server }) => {
  const site = await server.createSite();
  const manager = await server.createUserWithRole('manager', site, { displayName: 'Maria Santos' });
  await manager.api
    .post(`/sites/${site.id}/invitations`)
    .send({ email: 'nia@example.com', grants: [{ sectionId: null, role: 'operator' }] });

  await page.goto((await readLatestMail(server)).linkPath);
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await captureScreen(page, 'invitation-code');

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  await captureScreen(page, 'invitation-new-account');
});

test('Site picker without sites, and Change password', async ({ page, server }) => {
  await signIn(
    page,
    await server.createUser({ organizationRole: 'engineer', email: 'engineer@example.com' }),
  );
  await expect(page.getByText('No sites yet')).toBeVisible();
  await captureScreen(page, 'sites-empty');

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Change password' }).click();
  await captureScreen(page, 'change-password');
});

test('Site picker while loading and after an error', async ({ page, server }) => {
  const pendingRoute = new Promise<Route>((resolve) => void page.route('**/sites', resolve));
  await signIn(page, await server.createUser());
  const route = await pendingRoute;
  await captureScreen(page, 'sites-loading');

  await route.abort();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'sites-error');
});

test('Site picker, site menu and a lost site', async ({ page, context, server }) => {
  const thresholds = [
    { level: 'H', limit: 6 } as const,
    { level: 'HH', limit: 7, severity: 'critical' } as const,
  ];
  const { site, tag } = await server.createPlant({ tag: { thresholds } });
  const longSite = await server.createSite({ name: LONG_NAME, timezone: 'Europe/Berlin' });
  const section = await server.createSection(longSite);
  const user = await server.createUser({
    grants: [
      { siteId: site.id, sectionId: null, role: 'engineer' },
      { siteId: site.id, sectionId: null, role: 'manager' },
      { siteId: longSite.id, sectionId: section.id, role: 'operator' },
    ],
  });
  server.publishValue(tag, 7.4);
  await signIn(page, user);
  await expect(page.getByText('1 critical')).toBeVisible();
  await captureScreen(page, 'sites');

  await context.setOffline(true);
  await captureScreen(page, 'sites-offline');
  await context.setOffline(false);

  await page.getByRole('button', { name: site.name }).click();
  await page.getByRole('button', { name: /site menu/ }).click();
  await captureScreen(page, 'site-menu');

  await page.getByRole('button', { name: 'Switch site' }).click();
  await page.getByRole('button', { name: LONG_NAME }).click();
  await expect(page.getByText(/^Live/)).toBeVisible();
  await captureScreen(page, 'site-long-name');

  const administrator = await server.createUser({ organizationRole: 'administrator' });
  await administrator.api.delete(`/sites/${longSite.id}/users/${user.id}`);
  await expect(page.getByText('This site isn’t available')).toBeVisible();
  await captureScreen(page, 'site-not-permitted');
});
