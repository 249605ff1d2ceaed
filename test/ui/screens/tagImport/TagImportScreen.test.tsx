import { screen } from '@testing-library/react-native';
import { importTags, type TagImport } from '../../../../src/protocol/generated';
import { renderApp } from '../../../support/renderApp';
import { pressControl } from '../../../support/userActions';

const route = { name: 'TagImport', params: { siteId: 'site-1', deviceId: 'device-1' } } as const;

const PREVIEW: TagImport = {
  isImported: false,
  columns: [
    { header: 'name', field: 'name', example: 'Flow' },
    { header: 'Faktor', field: null, example: '0,1' },
  ],
  rows: [
    {
      line: 2,
      change: 'created',
      changedFields: [],
      becomesReadOnly: false,
      name: 'Flow',
      unit: '',
      dataType: 'number',
      address: null,
      options: {},
    },
  ],
  errors: [],
  errorCount: 0,
  createdCount: 1,
  updatedCount: 0,
  unchangedCount: 0,
  warnings: [],
};

async function chooseFile(preview: TagImport, byteCount = 20) {
  const { backend, adapters } = await renderApp({ route });
  backend.http.setHandler(importTags, () => preview);
  adapters.filePicker.pickFile.mockResolvedValue({
    name: 'tags.csv',
    byteCount,
    readBytes: () => Promise.resolve(new ArrayBuffer(20)),
  });
  await pressControl('button', 'Choose a file');
  return () => backend.http.getRequests(importTags).map(({ query }) => Object.fromEntries(query));
}

test('a preview with errors names them and offers no import', async () => {
  await chooseFile({
    ...PREVIEW,
    errorCount: 1,
    errors: [{ line: 4, column: 'address', reason: 'Not a register.' }],
  });

  expect(screen.getByText('Line 4 · address')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('the import uses the columns that were mapped in the preview', async () => {
  const listQueries = await chooseFile(PREVIEW);

  await pressControl('button', /^Columns/);
  await pressControl('button', /^Faktor/);
  await pressControl('radio', 'Multiply by');
  await pressControl('button', 'Apply');
  await pressControl('button', 'Import 1 tag');

  expect(listQueries()).toEqual([
    { dryRun: 'true' },
    { dryRun: 'true', columns: 'name,scale' },
    { dryRun: 'false', columns: 'name,scale' },
  ]);
});

test('a file over 10 MB is refused without being sent', async () => {
  const listQueries = await chooseFile(PREVIEW, 10 * 1024 * 1024 + 1);

  expect(screen.getByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(listQueries()).toEqual([]);
});
