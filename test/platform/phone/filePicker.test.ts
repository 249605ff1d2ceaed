import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { filePicker } from '../../../src/platform/phone/filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a cancelled choice gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile()).toBeNull();
});

test('a chosen file gives its name, its size and its bytes undecoded', async () => {
  const copy = new File(Paths.cache, 'picked-copy');
  copy.write(new Uint8Array([0xef, 0xbb, 0xbf, 0x61]));
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'registers.csv', uri: copy.uri, size: 4, lastModified: 0 }],
  });

  const file = await filePicker.pickFile();

  expect(file).toMatchObject({ name: 'registers.csv', byteCount: 4 });
  expect([...new Uint8Array((await file?.readBytes()) ?? new ArrayBuffer(0))]).toEqual([
    0xef, 0xbb, 0xbf, 0x61,
  ]);
});
