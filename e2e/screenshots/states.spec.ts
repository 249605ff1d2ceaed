import type { Page } from '@playwright/test';
import type { TestServer } from '../../server/test/support/TestServer.js';
import { captureScreen, captureWithText } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { openSite } from '../support/navigation.js';
import { demoteAllUsers, holdRequests } from '../support/screenStates.js';

interface ScreenCase {
  name: string;
  /** The names of the controls that lead to the screen from the Dashboard. */
  steps: (string | RegExp)[];
  /** The request that the screen waits for. It gives the loading and the error state. */
  urlPattern?: RegExp;
  /** An operator may not open the screen. */
  isRestricted?: boolean;
}

const CONTROL_ROLES = ['tab', 'button', 'radio', 'textbox'] as const;
const SITE_MENU = /site menu/;
const DEVICE_STEPS = ['Plant', /^Details of Pump PLC/];
const TAG_STEPS = [/^Outlet pressure,/];
const USERS_STEPS = [SITE_MENU, 'Users and roles'];

/** The states that the other files do not reach while they follow a user's task. */
const SCREEN_CASES: ScreenCase[] = [
  { name: 'alarms-history', steps: [/^Alarms/, 'History'], urlPattern: /\/alarms\?/ },
  { name: 'watchlist', steps: ['Watchlist'] },
  { name: 'tag-detail', steps: TAG_STEPS, urlPattern: /\/(alarms|trends)\?/ },
  { name: 'thresholds', steps: [...TAG_STEPS, 'Edit thresholds'], urlPattern: /notify-pref|trends\?/ },
  { name: 'device', steps: DEVICE_STEPS, urlPattern: /gateway-key|\/alarms\?/ },
  { name: 'offline-alarm', steps: [...DEVICE_STEPS, 'Offline alarm'], urlPattern: /communication-rule/ },
  { name: 'device-editor', steps: [...DEVICE_STEPS, 'Edit device'], isRestricted: true },
  { name: 'tag-import', steps: [...DEVICE_STEPS, 'Import tags'], isRestricted: true },
  { name: 'dashboard-editor', steps: ['Edit dashboard'], isRestricted: true },
  { name: 'widget-editor', steps: ['Edit dashboard', 'Edit Outlet pressure'], isRestricted: true },
  { name: 'site-editor', steps: [SITE_MENU, 'Site settings'], urlPattern: /time-zones/, isRestricted: true },
  {
    name: 'reminders',
    steps: [SITE_MENU, 'Site settings', /^Alarm reminders/],
    urlPattern: /alarm-settings/,
    isRestricted: true,
  },
  { name: 'users', steps: USERS_STEPS, urlPattern: /\/users$/, isRestricted: true },
  { name: 'invite', steps: [...USERS_STEPS, 'Invite someone', 'Work email'], isRestricted: true },
  { name: 'audit', steps: [SITE_MENU, 'Audit log'], urlPattern: /audit-entries/, isRestricted: true },
  {
    name: 'organization-roles',
    steps: ['Settings', 'Organisation roles'],
    urlPattern: /\/users$/,
    isRestricted: true,
  },
  { name: 'settings', steps: ['Settings'], urlPattern: /notification-settings/ },
  { name: 'change-password', steps: ['Settings', 'Change password'] },
];

/** The screens whose controls depend on the role. The other files show them for an engineer. */
const ROLE_CASES: ScreenCase[] = [
  { name: 'site-menu', steps: [SITE_MENU] },
  { name: 'plant', steps: ['Plant'] },
  { name: 'tag-detail', steps: TAG_STEPS },
  { name: 'alarm-details', steps: [/^Alarms/, /^Details and actions/] },
  { name: 'offline-alarm', steps: [...DEVICE_STEPS, 'Offline alarm'] },
  { name: 'device', steps: DEVICE_STEPS },
];

async function arrangeSite(server: TestServer) {
  const { site, device, tag } = await server.createPlant({
    tag: {
      kind: 'setpoint',
      writable: true,
      minWrite: 0,
      maxWrite: 10,
      address: 'pressure',
      thresholds: [{ level: 'H', limit: 6 }],
    },
  });
  const administrator = await server.createUserWithRole('engineer', site, {
    organizationRole: 'administrator',
  });
  await administrator.api
    .post(`/sites/${site.id}/widgets`)
    .send({ type: 'kpi', title: tag.name, tagIds: [tag.id] })
    .expect(201);
  await administrator.api.put(`/me/watchlist/${tag.id}`).expect(204);
  server.services.deviceStatuses.markOnline(device.id);
  server.publishValue(tag, 6.3);
  return { site, administrator };
}

async function followSteps(page: Page, steps: ScreenCase['steps']) {
  for (const name of steps) {
    const controls = CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }));
    await controls.reduce((first, second) => first.or(second)).click();
  }
}

for (const { name, steps, urlPattern, isRestricted } of SCREEN_CASES) {
  test(`the states of ${name}`, async ({ page, context, server }) => {
    const { site, administrator } = await arrangeSite(server);
    await openSite(page, administrator, site);
    const failRequests = urlPattern && (await holdRequests(page, urlPattern));
    await followSteps(page, steps);

    if (failRequests) {
      await captureScreen(page, `states/${name}-loading`);
      failRequests();
      await captureWithText(page, /^Retry$/, `states/${name}-error`);
      await page.unrouteAll();
    }

    await context.setOffline(true);
    await captureWithText(page, /offline( —|$)/i, `states/${name}-offline`);

    if (isRestricted) {
      await context.setOffline(false);
      await demoteAllUsers(server);
      await captureWithText(page, 'You don’t have access', `states/${name}-not-permitted`);
    }
  });
}

for (const role of ['operator', 'manager'] as const) {
  test(`the screens of the ${role}`, async ({ page, server }) => {
    const { site } = await arrangeSite(server);
    await openSite(page, await server.createUserWithRole(role, site), site);
    await captureWithText(page, /^Live/, `roles/${role}-dashboard`);

    for (const { name, steps } of ROLE_CASES) {
      await followSteps(page, steps);
      await captureScreen(page, `roles/${role}-${name}`);
      // The app starts again at the site's Dashboard.
      await page.reload();
    }
  });
}

test('a site that is opening, and then fails', async ({ page, server }) => {
  const { site, administrator } = await arrangeSite(server);
  const failRequests = await holdRequests(page, /\/dashboard$/);
  await openSite(page, administrator, site);
  await captureScreen(page, 'states/site-loading');

  failRequests();
  await captureWithText(page, /^Retry$/, 'states/site-error');
});

test('Alarms when the socket has never opened', async ({ page, server }) => {
  const { site, administrator } = await arrangeSite(server);
  // The socket opens only after this request.
  await holdRequests(page, /\/me$/);
  await openSite(page, administrator, site);
  await followSteps(page, [/^Alarms/]);

  await captureWithText(page, 'You’re offline', 'states/alarms-no-snapshot');
});

test('an empty alarm history', async ({ page, server }) => {
  const { site } = await server.createPlant();
  await openSite(page, await server.createUserWithRole('operator', site), site);
  await followSteps(page, [/^Alarms/, 'History']);

  await captureWithText(page, 'No alarms so far', 'states/alarms-history-empty');
});
