import type { Page } from '@playwright/test';

export async function chooseReportTags(page: Page, tagNames: string[]) {
  await page.getByRole('button', { name: /^Tags/ }).click();
  for (const name of tagNames) await page.getByRole('checkbox', { name }).click();
  await page.getByRole('button', { name: 'Done' }).click();
}

export async function chooseReportRange(page: Page, name: string) {
  await page.getByRole('button', { name: /^Range/ }).click();
  await page.getByRole('radio', { name }).click();
}
