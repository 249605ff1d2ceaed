import type { Page } from '@playwright/test';
import { findMailCode } from '../../server/test/support/findMailCode.js';
import type { TestServer } from '../../server/test/support/TestServer.js';
import { expect } from './fixtures.js';

export async function openSiteMenuItem(page: Page, name: string) {
  await page.getByRole('button', { name: /site menu/ }).click();
  await page.getByRole('button', { name }).click();
}

/** Switches `role` on or off for `scopeName`, in the invitation form or the user editor. */
export async function toggleRole(page: Page, scopeName: string, role: 'Operator' | 'Engineer' | 'Manager') {
  await page
    .getByRole('button', { name: scopeName, exact: false })
    .filter({ hasText: new RegExp(`^${scopeName}`) })
    .click();
  await page.getByRole('checkbox', { name: new RegExp(`^${role}`) }).click();
  await page.getByRole('button', { name: 'Done' }).click();
}

/** The code of the newest email, and the preview's equivalent of its link. */
export async function readLatestMail(server: TestServer) {
  await expect.poll(() => server.sentMail.length).toBeGreaterThan(0);
  const text = server.sentMail.at(-1)?.text ?? '';
  return {
    code: findMailCode(text),
    linkPath: `/#${/gaugehouse:\/\/(\S+)/.exec(text)?.[1]}`,
  };
}
