import { expect, type Page } from '@playwright/test';

export async function chooseReportTags(page: Page, tagNames: string[]) {
  const tagsRow = page.getByRole('button', { name: /^Tags/ });
  // Clicking while the tab still slides in would scroll the page sideways.
  await expect(tagsRow).toBeInViewport({ ratio: 1 });
  await tagsRow.click();
  for (const name of tagNames) await page.getByRole('checkbox', { name }).click();
  await page.getByRole('button', { name: 'Done' }).click();
}

export async function chooseReportRange(page: Page, name: string) {
  await page.getByRole('button', { name: /^Range/ }).click();
  await page.getByRole('radio', { name }).click();
}
