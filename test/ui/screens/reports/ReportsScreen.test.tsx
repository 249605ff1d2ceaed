import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getReport, listReadings, type Tag } from '../../../../src/protocol/generated';
import { buildTag, OPERATOR_PERMISSIONS } from '../../../fakes/builders';
import { FakeBackend } from '../../../fakes/FakeBackend';
import { buildTrend } from '../../../fakes/historyBuilders';
import { renderApp } from '../../../support/renderApp';

const TAGS = [
  buildTag(),
  buildTag({ id: 'tag-2', name: 'Inlet pressure' }),
  buildTag({ id: 'tag-3', name: 'Outlet flow', unit: 'm³/h' }),
];
const EMPTY_BUCKET = {
  ts: '2026-03-01T23:45:00Z',
  value: null,
  min: null,
  max: null,
  quality: 'stale',
} as const;

async function renderReports(tags: Tag[] = TAGS) {
  const backend = new FakeBackend({ tags });
  backend.http.setHandler(getReport, ({ query }) => {
    const trends = (query.get('tagIds') ?? '').split(',').map((tagId) => buildTrend([4.9, null], { tagId }));
    return query.get('interval') === 'raw'
      ? { rowCount: null, maxRowCount: 100_000, fittingInterval: '1m' as const, trends: [] }
      : { rowCount: 96 * trends.length, maxRowCount: 100_000, fittingInterval: '15m' as const, trends };
  });
  backend.http.setHandler(listReadings, ({ query }) => ({
    items: query.has('cursor')
      ? [EMPTY_BUCKET]
      : [{ ts: '2026-03-02T00:00:00Z', value: 5.4, min: 5, max: 5.9, quality: 'good' as const }],
    nextCursor: query.has('cursor') ? null : '1-0',
  }));
  const app = await renderApp({ backend, route: { name: 'Site', params: { siteId: 'site-1' } } });
  fireEvent.press(await screen.findByRole('tab', { name: 'Reports' }));
  return app;
}

async function pressControl(role: 'button' | 'radio' | 'checkbox', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function chooseTags(...names: string[]) {
  await pressControl('button', /^Tags/);
  for (const name of names) await pressControl('checkbox', new RegExp(name));
  await pressControl('button', 'Done');
  await screen.findAllByRole('adjustable');
}

test('nothing can be exported before a tag is chosen', async () => {
  await renderReports();

  expect(await screen.findByText('No tags chosen')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export CSV' })).toBeNull();
});

test('“Choose a tag” in the empty report leads to that tag’s chart', async () => {
  await renderReports();

  await pressControl('button', 'Choose a tag');
  await pressControl('radio', /Outlet flow/);

  expect(await screen.findByRole('adjustable', { name: /Outlet flow/ })).toBeOnTheScreen();
});

test('a report without data says so in place of its empty rows, and can still be exported', async () => {
  const { backend } = await renderReports();
  const trends = [buildTrend([null, null])];
  backend.http.setHandler(getReport, () => ({
    rowCount: 96,
    maxRowCount: 100_000,
    fittingInterval: null,
    trends,
  }));
  backend.http.setHandler(listReadings, () => ({ items: [EMPTY_BUCKET], nextCursor: null }));

  await pressControl('button', 'Choose a tag');
  await pressControl('radio', /Outlet pressure/);
  await screen.findByText('No data in this range');
  await waitFor(() => expect(screen.queryByLabelText('Loading rows')).toBeNull());

  expect(screen.queryByText('No data')).toBeNull();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeEnabled();
});

test('a tag that the user may not report on is not offered', async () => {
  await renderReports([
    buildTag(),
    buildTag({ id: 'tag-2', name: 'Dose', permissions: OPERATOR_PERMISSIONS }),
  ]);

  await pressControl('button', /^Tags/);

  expect(await screen.findAllByRole('checkbox')).toHaveLength(1);
});

test('a report shows its row count and coverage', async () => {
  await renderReports();

  await chooseTags('Outlet pressure');

  expect(screen.getByText('96 rows')).toBeOnTheScreen();
  expect(screen.getByText('Coverage 50 %')).toBeOnTheScreen();
});

test('the table loads further pages, with aligned decimals and empty buckets', async () => {
  await renderReports();

  await chooseTags('Outlet pressure');

  expect(await screen.findByLabelText('00:00, Average 5.40, Min 5.0, Max 5.9')).toBeOnTheScreen();
  expect(await screen.findByLabelText('23:45, No data')).toBeOnTheScreen();
});

test('tags with different units get different charts', async () => {
  await renderReports();

  await chooseTags('Outlet pressure', 'Outlet flow', 'Inlet pressure');

  expect(await screen.findByRole('adjustable', { name: 'Chart of 2 tags, bar' })).toBeOnTheScreen();
  expect(screen.getByRole('adjustable', { name: 'Chart of Outlet flow, m³/h' })).toBeOnTheScreen();
});

test('over the row limit, the finest interval that fits is offered', async () => {
  await renderReports();
  await chooseTags('Outlet pressure');
  await pressControl('radio', 'Raw');

  await pressControl('button', 'Use 1 min');

  await waitFor(() => expect(screen.getByRole('radio', { name: '1 min' })).toBeChecked());
});

test('the export has the report’s range and the chosen aggregate', async () => {
  const { backend, adapters } = await renderReports();
  await chooseTags('Outlet pressure');
  await pressControl('button', /^Value/);
  await pressControl('radio', 'Maximum');
  await screen.findByText('96 rows');

  await pressControl('button', 'Export CSV');

  await waitFor(() => expect(adapters.exports.files).toMatchObject([{ state: 'shared' }]));
  const reportQuery = Object.fromEntries(backend.http.getRequests(getReport).at(-1)?.query ?? []);
  const exportQuery = Object.fromEntries(new URL(adapters.exports.requestedUrls[0] ?? '').searchParams);
  expect(exportQuery).toEqual({ ...reportQuery, aggregate: 'maximum' });
});

test('offline, the report stays and its controls are disabled', async () => {
  const { adapters } = await renderReports();
  await chooseTags('Outlet pressure');

  act(() => adapters.network.setConnected(false));

  expect(screen.getByText('96 rows')).toBeOnTheScreen();
  for (const name of [/^Tags/, /^Range/, 'Export CSV'])
    expect(screen.getByRole('button', { name })).toBeDisabled();
});
