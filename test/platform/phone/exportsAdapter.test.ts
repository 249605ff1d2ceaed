import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { exportsAdapter } from '../../../src/platform/phone/exportsAdapter';
import { fileCacheStorage } from '../../../src/platform/phone/fileCacheStorage';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareChunks(chunks: string[]) {
  const file = exportsAdapter.createFile('Outlet-pressure.csv');
  for (const chunk of chunks) file.appendBytes(Uint8Array.from(Buffer.from(chunk)));
  await file.shareFile();
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

test('the share sheet receives every chunk, as a CSV file', async () => {
  const sharedFile = await shareChunks(['unit\r\n', '°C\r\n']);

  expect(await sharedFile.text()).toBe('unit\r\n°C\r\n');
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/Outlet-pressure\.csv$/), {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

test('the next export deletes the previous file', async () => {
  const sharedFile = await shareChunks(['unit\r\n']);

  exportsAdapter.createFile('Flow.csv');

  expect(sharedFile.exists).toBe(false);
});

test('erasing the cache, as sign-out does, deletes the file', async () => {
  const sharedFile = await shareChunks(['unit\r\n']);

  await fileCacheStorage.removeAllItems();

  expect(sharedFile.exists).toBe(false);
});
