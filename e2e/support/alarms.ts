import type { Locator, Page } from '@playwright/test';
import { openTab } from './navigation.js';

export function getAlarmCard(page: Page, text: string) {
  return page.getByRole('button').filter({ hasText: text });
}

/** Leaves the pointer down. */
export async function dragLeft(page: Page, card: Locator) {
  await card.hover();
  const box = await card.boundingBox();
  if (!box) throw new Error('The card has no bounding box');
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width * 0.75, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * 0.15, y, { steps: 12 });
}

export async function swipeLeft(page: Page, card: Locator) {
  await dragLeft(page, card);
  await page.mouse.up();
}

async function openTagDetail(page: Page, tagName: string) {
  await openTab(page, 'Plant');
  await page.getByRole('searchbox').fill(tagName);
  await page.getByRole('button', { name: new RegExp(`^${tagName}`) }).click();
}

export async function openThresholdEditor(page: Page, tagName: string) {
  await openTagDetail(page, tagName);
  await page.getByRole('button', { name: /^(Edit thresholds|Alarm rule)/ }).click();
}
