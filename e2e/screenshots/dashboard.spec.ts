import type { TagSeed } from '../../server/dev/insertPlant.js';
import type { TestServer } from '../../server/test/support/TestServer.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import { getButton } from '../support/inputs.js';
import { openSite, openTab } from '../support/navigation.js';
import { holdRequests } from '../support/screenStates.js';

const LONG_NAME = 'Secondary clarifier return activated sludge pump discharge header flow totaliser';

function createLimits(low: number, high: number, highHigh: number): TagSeed['thresholds'] {
  return [
    { level: 'L', limit: low },
    { level: 'H', limit: high },
    { level: 'HH', limit: highHigh, severity: 'critical' },
  ];
}

const TAGS = {
  wetWell: { value: 64, name: 'Wet well level', unit: '%' },
  firstPump: { value: true, name: 'Pump P-101', dataType: 'bool', kind: 'runCommand' },
  secondPump: { value: false, name: 'Pump P-102', dataType: 'bool', kind: 'runCommand' },
  valve: {
    value: true,
    name: 'Outlet valve',
    dataType: 'bool',
    options: { trueLabel: 'Open', falseLabel: 'Closed' },
  },
  pressure: { value: 6.3, name: 'Outlet pressure', unit: 'bar', thresholds: createLimits(3, 6, 7) },
  reservoir: { value: 81, name: 'Reservoir level', unit: '%' },
  chlorine: { value: 0.82, name: 'Chlorine residual', unit: 'mg/L', thresholds: createLimits(0.5, 1.2, 1.5) },
  flow: { value: 412, name: 'Outlet flow', unit: 'm³/h' },
  turbidity: { value: 0.21, name: 'Turbidity', unit: 'NTU', options: { rangeMin: 0, rangeMax: 1 } },
  total: {
    value: -123456789,
    name: LONG_NAME,
    unit: 'm³/day',
    thresholds: [{ level: 'LL', limit: 0, severity: 'critical' }],
  },
} satisfies Record<string, TagSeed & { value: number | boolean }>;

type TagKey = keyof typeof TAGS;
type SymbolSeed = [shape: string, tagKey: TagKey, label: string];
type WidgetSeed =
  | [type: 'kpi' | 'lamp' | 'sparkline', tagKey: TagKey]
  | [type: 'flow', title: string, stages: SymbolSeed[][]];

const TRANSFER_LINE: WidgetSeed = [
  'flow',
  'Transfer line',
  [
    [['tank', 'wetWell', 'Wet well']],
    [
      ['pump', 'firstPump', 'P-101'],
      ['pump', 'secondPump', 'P-102'],
    ],
    [['valve', 'valve', 'Valve']],
    [['gauge', 'pressure', 'Outlet']],
    [['tank', 'reservoir', 'Reservoir']],
  ],
];
const STATION_WIDGETS: WidgetSeed[] = [
  TRANSFER_LINE,
  ['kpi', 'pressure'],
  ['kpi', 'chlorine'],
  ['sparkline', 'flow'],
  ['lamp', 'firstPump'],
  ['kpi', 'turbidity'],
];

/** Only the tags that a widget uses receive a reading. */
async function arrangeStation(server: TestServer, widgetSeeds: WidgetSeed[]) {
  const site = await server.createSite();
  const device = await server.createDevice(await server.createSection(site));
  const entries = Object.entries(TAGS);
  const tags = await server.createTags(
    device,
    entries.map(([key, { value, ...seed }]) => ({ ...seed, address: key })),
  );
  const getTag = (key: TagKey) => ({
    id: tags[entries.findIndex(([candidate]) => candidate === key)]?.id ?? '',
  });
  const publishTag = (key: TagKey) => {
    server.publishValue(getTag(key), TAGS[key].value);
    return getTag(key).id;
  };
  server.services.deviceStatuses.markOnline(device.id);
  for (let minuteCount = 60; minuteCount > 0; minuteCount -= 1) {
    const value = 400 + 30 * Math.sin(minuteCount / 8) + (minuteCount % 3) * 3;
    server.publishValue(getTag('flow'), value, {
      deviceTimeMs: server.clock.getTimeMs() - minuteCount * 60_000,
    });
  }
  await server.services.history.flushReadings();
  const engineer = await server.createUserWithRole('engineer', site);
  for (const seed of widgetSeeds) {
    const input =
      seed[0] === 'flow'
        ? {
            title: seed[1],
            stages: seed[2].map((symbols) => ({
              symbols: symbols.map(([shape, key, label]) => ({ shape, label, tagId: publishTag(key) })),
            })),
          }
        : { title: TAGS[seed[1]].name, tagIds: [publishTag(seed[1])] };
    await engineer.api
      .post(`/sites/${site.id}/widgets`)
      .send({ type: seed[0], ...input })
      .expect(201);
  }
  return { site, engineer, getTag, publishTag };
}

test('Dashboard: live, bad, stale and offline', async ({ page, server, context }) => {
  const { site, engineer, getTag } = await arrangeStation(server, STATION_WIDGETS);
  await openSite(page, engineer, site);
  await expect(page.getByText(/^Live/)).toBeVisible();
  await captureScreen(page, 'dashboard');

  server.clock.advanceTime(4 * 60_000);
  server.publishValue(getTag('chlorine'), null, { quality: 'bad' });
  server.publishValue(getTag('secondPump'), false, { quality: 'bad' });
  await expect(page.getByRole('button', { name: /^Turbidity.*Stale/ })).toBeVisible();
  await captureScreen(page, 'dashboard-stale');

  await context.setOffline(true);
  await expect(page.getByRole('status').getByText(/^Offline/)).toBeVisible();
  await captureScreen(page, 'dashboard-offline');
});

test('Dashboard: long names, long values and a long flow', async ({ page, server }) => {
  const { site, engineer } = await arrangeStation(server, [
    ['kpi', 'total'],
    ['lamp', 'secondPump'],
    ['sparkline', 'total'],
    [
      'flow',
      LONG_NAME,
      [
        [['tank', 'total', 'Secondary clarifier well']],
        [
          ['pump', 'firstPump', 'Return sludge pump P-101'],
          ['pump', 'secondPump', 'P-102'],
          ['motor', 'flow', 'M-3'],
        ],
        [['filter', 'chlorine', 'Sand filter']],
        [
          ['tank', 'wetWell', 'T-1'],
          ['tank', 'reservoir', 'T-2'],
        ],
        [['motor', 'secondPump', 'Mixer']],
        [['valve', 'valve', 'Isolation valve']],
        [['gauge', 'total', 'Total']],
      ],
    ],
  ]);
  await openSite(page, engineer, site);
  await expect(page.getByText(/^Live/)).toBeVisible();
  await captureScreen(page, 'dashboard-long-names');

  await page.getByRole('button', { name: /^Total,/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-long-flow');
});

test('Dashboard: loading, and then failed', async ({ page, server }) => {
  const { site } = await server.createPlant();
  const failRequests = await holdRequests(page, '**/tree');
  await openSite(page, await server.createUserWithRole('operator', site), site);
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  await captureScreen(page, 'dashboard-loading');

  failRequests();
  await expect(page.getByRole('heading', { name: 'Couldn’t load this' })).toBeVisible();
  await captureScreen(page, 'dashboard-error');
});

for (const organizationRole of ['administrator', 'manager'] as const) {
  test(`Dashboard: no devices, for the ${organizationRole}`, async ({ page, server }) => {
    const user = await server.createUser({ organizationRole });
    const site = { name: 'Riverside Works', timezone: 'Europe/London' };
    await user.api.post('/sites').send(site).expect(201);
    await openSite(page, user, site);
    await expect(page.getByRole('button', { name: 'Invite an engineer' })).toBeEnabled();
    await captureScreen(page, `dashboard-no-devices-${organizationRole}`);
  });
}

test('Dashboard: no devices', async ({ page, server }) => {
  const site = await server.createSite();
  await openSite(page, await server.createUserWithRole('engineer', site), site);
  await expect(page.getByRole('button', { name: 'Add a device' })).toBeEnabled();
  await captureScreen(page, 'dashboard-no-devices');
});

for (const role of ['engineer', 'operator'] as const) {
  test(`Dashboard: no widgets, as ${role}`, async ({ page, server }) => {
    const { site } = await arrangeStation(server, []);
    await openSite(page, await server.createUserWithRole(role, site), site);
    await expect(page.getByText('No widgets yet')).toBeVisible();
    await captureScreen(page, `dashboard-empty-${role}`);
  });
}

test('Edit dashboard and its sheets', async ({ page, server }) => {
  const { site, engineer } = await arrangeStation(server, [
    ['kpi', 'pressure'],
    ['kpi', 'chlorine'],
    ['lamp', 'firstPump'],
    ['lamp', 'secondPump'],
  ]);
  await openSite(page, engineer, site);
  await getButton(page, 'Edit dashboard').click();
  await captureScreen(page, 'dashboard-editor');

  await getButton(page, 'Move Chlorine residual').click();
  await captureScreen(page, 'dashboard-editor-move');

  await getButton(page, 'Dismiss').click();
  await getButton(page, 'Delete Chlorine residual').click();
  await captureScreen(page, 'dashboard-editor-delete');
});

test('Edit dashboard with 200 widgets', async ({ page, server }) => {
  const { site, engineer } = await arrangeStation(
    server,
    Array.from({ length: 200 }, () => ['kpi', 'chlorine']),
  );
  await openSite(page, engineer, site);
  await getButton(page, 'Edit dashboard').click();
  await expect(page.getByText('A dashboard holds at most 200 widgets.')).toBeVisible();
  await captureScreen(page, 'dashboard-editor-full');
});

test('KPI editor', async ({ page, server, context }) => {
  const { site, engineer, publishTag } = await arrangeStation(server, []);
  publishTag('chlorine');
  await openSite(page, engineer, site);
  await getButton(page, 'Edit dashboard').click();
  await getButton(page, 'KPI number').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'widget-editor-errors');

  await getButton(page, /^Tag\b/).click();
  await captureScreen(page, 'tag-picker');

  await page.getByRole('radio', { name: 'Chlorine residual' }).click();
  await captureScreen(page, 'widget-editor');

  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await captureScreen(page, 'widget-editor-offline');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'widget-editor-discard');
});

test('Flow editor', async ({ page, server }) => {
  const { site, engineer } = await arrangeStation(server, STATION_WIDGETS);
  await openSite(page, engineer, site);
  await getButton(page, 'Edit dashboard').click();
  await captureScreen(page, 'dashboard-editor-flow');

  await getButton(page, 'Edit Transfer line').click();
  await captureScreen(page, 'flow-editor');

  await getButton(page, /^P-101/).click();
  await captureScreen(page, 'flow-editor-symbol');
});

test('Watchlist', async ({ page, server }) => {
  const { site, engineer, publishTag } = await arrangeStation(server, []);
  await openSite(page, engineer, site);
  await openTab(page, 'Watchlist');
  await captureScreen(page, 'watchlist-empty');

  for (const key of ['pressure', 'firstPump', 'total'] as const) {
    publishTag(key);
    await getButton(page, 'Add a tag').click();
    await page.getByRole('searchbox').fill(TAGS[key].name);
    await page.getByRole('radio', { name: TAGS[key].name }).click();
    await expect(page.getByRole('button', { name: `Remove ${TAGS[key].name} from watchlist` })).toBeVisible();
  }
  await captureScreen(page, 'watchlist');
});
