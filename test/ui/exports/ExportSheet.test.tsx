import { screen } from '@testing-library/react-native';
import { useCsvExport } from '../../../src/app/exports/useCsvExport';
import { EXPORT_IDLE_TIMEOUT_MS } from '../../../src/config/timeouts';
import { TextLink } from '../../../src/ui/components';
import { ExportSheet } from '../../../src/ui/exports/ExportSheet';
import type { FakeExports } from '../../fakes/FakeExports';
import { advanceTime, renderInSite } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const ONE_OF_THREE_ROWS = { headers: { 'x-row-count': '3' }, chunks: ['header\r\n', 'row\r\n'] };

function ExportButton() {
  const csvExport = useCsvExport();
  const request = { url: '/devices/{deviceId}/export', path: { deviceId: 'device-1' }, query: { to: '1+1' } };
  return (
    <>
      <TextLink label="Export" onPress={() => csvExport.startExport(request)} />
      <ExportSheet csvExport={csvExport} />
    </>
  );
}

async function startExport(response: FakeExports['response']) {
  const { adapters } = await renderInSite(<ExportButton />);
  adapters.exports.response = response;
  await pressButton('Export');
  return adapters.exports;
}

test('a complete download is shared under the server’s file name', async () => {
  const headers = {
    'content-disposition': "attachment; filename=F-rderung.csv; filename*=UTF-8''F%C3%B6rderung.csv",
  };

  const { files, requestedUrls } = await startExport({ headers, chunks: ['head', 'er\r\nrow\r\n'] });

  expect(requestedUrls).toEqual(['https://plant.example.com/devices/device-1/export?to=1%2B1']);
  expect(files).toEqual([{ fileName: 'Förderung.csv', text: 'header\r\nrow\r\n', state: 'shared' }]);
});

test('a running download shows its progress in rows', async () => {
  await startExport({ ...ONE_OF_THREE_ROWS, ending: 'stalled' });

  expect(screen.getByText('1 of 3 rows')).toBeOnTheScreen();
});

test('Cancel deletes the file and shows no error', async () => {
  const { files } = await startExport({ ...ONE_OF_THREE_ROWS, ending: 'stalled' });

  await pressButton('Cancel');

  expect(files).toMatchObject([{ state: 'deleted' }]);
  expect(screen.queryByText('Export failed')).toBeNull();
});

test('a refusal shows its reason and creates no file', async () => {
  const chunks = [JSON.stringify({ code: 'tooManyRows', reason: 'Pick a coarser interval.' })];

  const { files } = await startExport({ status: 413, chunks });

  expect(screen.getByText('Pick a coarser interval.')).toBeOnTheScreen();
  expect(files).toEqual([]);
});

test.each<[string, FakeExports['response']]>([
  ['a lost connection', { chunks: ['header\r\n'], ending: 'connectionLost' }],
  ['fewer rows than announced', ONE_OF_THREE_ROWS],
  ['an incomplete last line', { chunks: ['header\r\nro'] }],
  ['a web page', { headers: { 'content-type': 'text/html' }, chunks: ['<p>Sign in to Wi-Fi</p>\n'] }],
])('a download with %s fails and is not shared', async (_title, response) => {
  const { files } = await startExport(response);

  expect(screen.getByText('Export failed')).toBeOnTheScreen();
  expect(files.filter(({ state }) => state !== 'deleted')).toEqual([]);
});

test('a download that stalls times out', async () => {
  await startExport({ ...ONE_OF_THREE_ROWS, ending: 'stalled' });

  await advanceTime(EXPORT_IDLE_TIMEOUT_MS);

  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
});

test('Retry downloads the file again', async () => {
  const fakeExports = await startExport({ chunks: [], ending: 'connectionLost' });
  fakeExports.response = { chunks: ['header\r\n'] };

  await pressButton('Retry');

  expect(fakeExports.files).toMatchObject([{ state: 'deleted' }, { state: 'shared' }]);
});
