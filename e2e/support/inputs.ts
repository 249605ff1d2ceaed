import type { Page } from '@playwright/test';

/** Matches the whole name, whereas `pressButton` matches any part of it. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export async function chooseFile(page: Page, buttonName: string, text: string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await chooser.setFiles({ name: 'registers.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}
