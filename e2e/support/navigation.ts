import type { Page } from '@playwright/test';

interface Account {
  email: string;
  password: string;
}

export async function submitCredentials(page: Page, account: Account) {
  await page.getByRole('textbox', { name: 'Work email' }).fill(account.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(account.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Opens the app and signs in, which leads to the Site picker. */
export async function signIn(page: Page, account: Account) {
  await page.goto('/');
  await submitCredentials(page, account);
}

/** Signs in and opens the site's Dashboard. */
export async function openSite(page: Page, account: Account, site: { name: string }) {
  await signIn(page, account);
  await page.getByRole('button', { name: site.name }).click();
}

export async function openTab(page: Page, name: 'Dashboard' | 'Alarms' | 'Plant' | 'Watchlist' | 'Reports') {
  await page.getByRole('tab', { name }).click();
}
