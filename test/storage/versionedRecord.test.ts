import { z } from 'zod';
import { createVersionedRecord } from '../../src/storage/versionedRecord';
import { FakeStorage } from '../fakes/fakeStorage';

function createRecord(storage: FakeStorage) {
  return createVersionedRecord({ storage, key: 'counter', version: 2, schema: z.number() });
}

test('reads the value that was written', async () => {
  const record = createRecord(new FakeStorage());

  await record.write(7);

  expect(await record.read()).toEqual({ status: 'present', value: 7 });
});

test('reports a key that was never written as absent', async () => {
  expect(await createRecord(new FakeStorage()).read()).toEqual({ status: 'absent' });
});

test.each([
  ['truncated JSON', '{"version":2,"val'],
  ['another version', '{"version":1,"value":7}'],
  ['a value that fails the schema', '{"version":2,"value":"7"}'],
])('reports %s as corrupt', async (_description, text) => {
  const storage = new FakeStorage();
  storage.items.set('counter', text);

  expect(await createRecord(storage).read()).toEqual({ status: 'corrupt' });
});

test('reports a storage failure as corrupt', async () => {
  const storage = new FakeStorage();
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('keystore unavailable'));

  expect(await createRecord(storage).read()).toEqual({ status: 'corrupt' });
});
