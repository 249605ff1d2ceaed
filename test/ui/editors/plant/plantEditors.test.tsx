import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createTag,
  deleteTag,
  testConnection,
  testRead,
  updateTag,
} from '../../../../src/protocol/generated';
import { buildDevice, buildTag, OPERATOR_PERMISSIONS } from '../../../fakes/builders';
import { FakeBackend } from '../../../fakes/FakeBackend';
import { createLostResponse, createRefusal } from '../../../fakes/FakeHttpServer';
import { renderApp } from '../../../support/renderApp';
import { pressButton } from '../../../support/userActions';

const NEW_TAG_ROUTE = { name: 'TagEditor', params: { siteId: 'site-1', deviceId: 'device-1' } } as const;
const EDIT_TAG_ROUTE = { name: 'TagEditor', params: { ...NEW_TAG_ROUTE.params, tagId: 'tag-1' } } as const;
const DEVICE_ROUTE = {
  name: 'DeviceEditor',
  params: { ...NEW_TAG_ROUTE.params, sectionId: 'section-1' },
} as const;

function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('the tag editor', () => {
  test('a name is enough, and a decimal comma is read', async () => {
    const { backend } = await renderApp({ route: NEW_TAG_ROUTE });
    backend.http.setHandler(createTag, () => buildTag());
    enterText('Name', 'Outlet flow');
    enterText('Multiply by', '0,1');

    await pressButton('Save');

    expect(backend.http.getRequests(createTag)).toMatchObject([
      { body: { name: 'Outlet flow', address: null, writable: false, options: { scale: 0.1 } } },
    ]);
  });

  test('Save is disabled until the tag is edited', async () => {
    await renderApp({ route: EDIT_TAG_ROUTE });

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a server error inside Advanced opens the group on its field', async () => {
    const { backend } = await renderApp({ route: EDIT_TAG_ROUTE });
    backend.http.setHandler(updateTag, () => {
      throw createRefusal(400, 'invalid', 'Check the range.', {
        'options.rangeMax': 'Must be above the start.',
      });
    });
    enterText('Unit', 'kPa');

    await pressButton('Save');

    expect(screen.getByText('Must be above the start.')).toBeOnTheScreen();
  });

  test('a save names the version that the form was opened with', async () => {
    const { backend, services } = await renderApp({ route: EDIT_TAG_ROUTE });
    backend.http.setHandler(updateTag, () => buildTag());
    backend.data.tags = [buildTag({ name: 'Renamed by a colleague', version: 2 })];
    await act(() => services.siteCache.reload());
    enterText('Unit', 'kPa');

    await pressButton('Save');

    expect(backend.http.getRequests(updateTag)).toMatchObject([{ body: { version: 1 } }]);
  });

  test('after a conflict, reloading shows the other person’s edit', async () => {
    const { backend } = await renderApp({ route: EDIT_TAG_ROUTE });
    backend.data.tags = [buildTag({ name: 'Renamed by a colleague', version: 2 })];
    backend.http.setHandler(updateTag, () => {
      throw createRefusal(409, 'versionConflict', 'Someone else changed this tag.');
    });
    enterText('Unit', 'kPa');
    await pressButton('Save');

    await pressButton('Discard my changes and reload');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed by a colleague');
  });

  test('a lost response keeps the text, and says that the outcome is unknown', async () => {
    const { backend } = await renderApp({ route: NEW_TAG_ROUTE });
    backend.http.setHandler(createTag, () => {
      throw createLostResponse();
    });
    enterText('Name', 'Outlet flow');

    await pressButton('Save');

    expect(screen.getByText(/may or may not have been saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Outlet flow');
  });

  test('a chosen decoding is saved as the raw type and byte order', async () => {
    const { backend } = await renderApp({ route: EDIT_TAG_ROUTE });
    backend.http.setHandler(testRead, () => ({
      value: 39322,
      rawWords: [0x999a, 0x40c9],
      decodings: [{ rawType: 'float32' as const, byteOrder: 'CDAB' as const, value: 6.3 }],
    }));
    backend.http.setHandler(updateTag, () => buildTag());

    await pressButton('Test read');
    await pressButton(/32-bit float, CDAB/);
    await pressButton('Save');

    expect(backend.http.getRequests(updateTag)[0]?.body.options).toEqual({
      rawType: 'float32',
      byteOrder: 'CDAB',
    });
  });

  test('nothing is deleted before the confirmation', async () => {
    const { backend } = await renderApp({ route: EDIT_TAG_ROUTE });
    backend.http.setHandler(deleteTag, () => undefined);

    await pressButton('Delete tag');

    expect(screen.getByText('Delete “Outlet pressure”?')).toBeOnTheScreen();
    expect(backend.http.getRequests(deleteTag)).toEqual([]);
  });

  test('leaving an edited form asks first', async () => {
    await renderApp({ route: EDIT_TAG_ROUTE });
    enterText('Unit', 'kPa');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('offline, every action is disabled', async () => {
    const { adapters } = await renderApp({ route: EDIT_TAG_ROUTE });

    act(() => adapters.network.setConnected(false));

    for (const name of ['Save', 'Test read', 'Delete tag'])
      expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('an operator is told that it needs the engineer role', async () => {
    const backend = new FakeBackend({ devices: [buildDevice({ permissions: OPERATOR_PERMISSIONS })] });

    await renderApp({ route: EDIT_TAG_ROUTE, backend });

    expect(screen.getByText(/needs the engineer role/)).toBeOnTheScreen();
  });
});

describe('the device editor', () => {
  test('a test result disappears once the address is edited', async () => {
    const { backend } = await renderApp({ route: DEVICE_ROUTE });
    backend.http.setHandler(testConnection, () => ({ isConnected: true }));
    await pressButton('Test connection');
    expect(screen.getByText(/The device answered/)).toBeOnTheScreen();

    enterText('Address', '192.0.2.11');

    expect(screen.queryByText(/The device answered/)).toBeNull();
  });

  test('trusting a certificate tests again with its fingerprint', async () => {
    const backend = new FakeBackend({ devices: [buildDevice({ protocol: 'opc', driver: 'opc' })] });
    backend.http.setHandler(testConnection, () => ({
      isConnected: false,
      cause: 'Not trusted.',
      untrustedFingerprint: 'AB:CD',
    }));
    await renderApp({ route: DEVICE_ROUTE, backend });

    await pressButton('Test connection');
    await pressButton('Check the certificate');
    await pressButton('Trust');

    expect(backend.http.getRequests(testConnection)[1]?.body.options).toMatchObject({
      trustedFingerprint: 'AB:CD',
    });
  });

  test('a new address asks for the sign-in again', async () => {
    const device = buildDevice({ protocol: 'mqtt', driver: 'mqtt', hasCredentials: true });
    await renderApp({ route: DEVICE_ROUTE, backend: new FakeBackend({ devices: [device] }) });

    enterText('Broker', 'mqtts://other.example');

    expect(screen.getByText(/erased when the address changes/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });
});
