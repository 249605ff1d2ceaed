import type { Page } from '@playwright/test';
import type { TestServer } from '../../server/test/support/TestServer.js';

/** Holds the matching requests, and returns the function that makes them fail. */
export async function holdRequests(page: Page, urlPattern: string | RegExp) {
  let failRequests = () => {};
  const released = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(urlPattern, (route) => released.then(() => route.abort()));
  return failRequests;
}

/** Leaves every user with the operator role only, while their screens are open. */
export async function demoteAllUsers({ services: { database, events } }: TestServer) {
  await database.updateTable('users').set({ organizationRole: null }).execute();
  const grants = await database
    .updateTable('roleGrants')
    .set({ role: 'operator' })
    .returning('userId')
    .execute();
  for (const grant of grants) events.emit('accessChanged', grant);
}
