import type { Page } from '@playwright/test';
import type { TestUser } from '../../server/test/support/TestServer.js';
import { expect } from './fixtures.js';
import { getButton } from './inputs.js';
import { openSite, openTab } from './navigation.js';

const TEST_PIN = '402817';

/** Signs in and opens the tag from the watchlist. */
export async function openTag(
  page: Page,
  user: TestUser,
  site: { name: string },
  tag: { id: string; name: string },
) {
  await user.api.put(`/me/watchlist/${tag.id}`).expect(204);
  await openSite(page, user, site);
  await openTab(page, 'Watchlist');
  await page.getByRole('button', { name: `${tag.name},` }).click();
  await expect(page.getByRole('group', { name: 'Live value' })).toBeVisible();
}

export async function enterPin(page: Page, pin = TEST_PIN) {
  await expect(page.getByRole('img', { name: '0 of 6 digits entered' })).toBeVisible();
  for (const digit of pin) await getButton(page, digit).click();
}

export async function reviewValue(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'New value' }).fill(text);
  await getButton(page, 'Review').click();
}

/** Completes the PIN setup that a sheet shows. */
export async function setUpPin(page: Page, user: { password: string }) {
  await page.getByRole('textbox', { name: 'Account password' }).fill(user.password);
  await getButton(page, 'Continue').click();
  await enterPin(page);
  await expect(page.getByText('Enter the new PIN again')).toBeVisible();
  await enterPin(page);
  await expect(page.getByText('Enter the new PIN again')).toBeHidden();
}
