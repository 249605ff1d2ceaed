import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import {
  filterNotifiedAlarms,
  listAlarms,
  registerPhone,
  unregisterPhone,
  type Alarm,
} from '../../../src/protocol/generated';
import { buildAlarm, buildSite, ENGINEER_PERMISSIONS } from '../../fakes/builders';
import { createFakeAdapters } from '../../fakes/fakeAdapters';
import { FAKE_PASSWORD, FakeBackend } from '../../fakes/FakeBackend';
import { createLostResponse } from '../../fakes/FakeHttpServer';
import { advanceTime, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const TARGET = { siteId: 'site-1', deviceId: 'device-1', tagId: 'tag-1' };
const NOTIFICATION = { id: 'n-1', title: 'Outlet pressure', body: 'High', isCritical: false, ...TARGET };
const TAG_SUBTITLE = 'Pump hall › Pump PLC';

function createPhone({ isGranted = true, backend = new FakeBackend() } = {}) {
  const adapters = createFakeAdapters(backend);
  const activeAlarms: Alarm[] = [];
  adapters.notifications.isGranted = isGranted;
  backend.http.setHandler(registerPhone, () => undefined);
  backend.http.setHandler(unregisterPhone, () => undefined);
  backend.http.setHandler(listAlarms, () => ({ items: activeAlarms, nextCursor: null }));
  backend.http.setHandler(filterNotifiedAlarms, ({ body }) => body);
  const sendNotification = async (): Promise<void> => {
    act(() => backend.socket.sendMessage({ type: 'notification', notification: NOTIFICATION }));
    await advanceTime(50);
  };
  const returnToForeground = async (): Promise<void> => {
    act(() => adapters.appState.setForeground(false));
    act(() => adapters.appState.setForeground(true));
    await advanceTime(200);
  };
  return {
    backend,
    adapters,
    system: adapters.notifications,
    activeAlarms,
    sendNotification,
    returnToForeground,
  };
}

describe('registration', () => {
  test('registers the phone once per session', async () => {
    const phone = createPhone();
    await renderApp(phone);

    await phone.returnToForeground();

    expect(phone.backend.http.getRequests(registerPhone)).toMatchObject([{ body: { token: 'phone-token' } }]);
  });

  test('asks for the permission once, and unregisters a phone that declined', async () => {
    const phone = createPhone({ isGranted: false });
    await renderApp(phone);

    await phone.returnToForeground();

    expect(phone.system.requestPermission).toHaveBeenCalledTimes(1);
    expect(phone.backend.http.getRequests(unregisterPhone)).toHaveLength(1);
  });

  test('the hint opens the system settings, and goes once the user has allowed notifications', async () => {
    const phone = createPhone({ isGranted: false });
    phone.system.openSystemSettings.mockImplementation(() => (phone.system.isGranted = true));
    await renderApp({ ...phone, route: { name: 'Settings' } });

    await pressButton('Turn on in system settings');
    await phone.returnToForeground();

    expect(screen.queryByText(/Notifications are off/)).toBeNull();
    expect(phone.backend.http.getRequests(registerPhone)).toHaveLength(1);
  });
});

describe('presentation', () => {
  test('hides the push of a notification that the socket has presented', async () => {
    const phone = createPhone();
    await renderApp(phone);

    await phone.sendNotification();

    expect(phone.system.presentNotification).toHaveBeenCalledTimes(1);
    expect(phone.system.receivePush({ notificationId: 'n-1' })).toBe(false);
  });

  test('does not present a notification whose push came first', async () => {
    const phone = createPhone();
    await renderApp(phone);
    const isPushShown = phone.system.receivePush({ notificationId: 'n-1' });

    await phone.sendNotification();

    expect(isPushShown).toBe(true);
    expect(phone.system.presentNotification).not.toHaveBeenCalled();
  });

  test('shows it inside the app when notifications are declined', async () => {
    const phone = createPhone({ isGranted: false });
    await renderApp(phone);

    await phone.sendNotification();

    expect(screen.getByText('Outlet pressure High')).toBeOnTheScreen();
  });

  test('shows it above an open sheet when notifications are declined', async () => {
    const phone = createPhone({ isGranted: false });
    await renderApp({ ...phone, route: { name: 'Settings' } });
    await pressButton('Sign out');

    await phone.sendNotification();

    const sheet = within(screen.UNSAFE_getByType(Modal));
    expect(sheet.getByText('Outlet pressure High', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('does not announce a known alarm again on reconnecting', async () => {
    const phone = createPhone({ backend: new FakeBackend({ alarms: [buildAlarm({ summary: 'High' })] }) });
    await renderApp({ ...phone, route: { name: 'Site', params: { siteId: 'site-1' } } });
    act(() => phone.adapters.network.setConnected(false));

    act(() => phone.adapters.network.setConnected(true));
    await advanceTime(200);

    expect(phone.adapters.haptics.signalFailure).not.toHaveBeenCalled();
  });

  test('sign-out removes the delivered notifications', async () => {
    const phone = createPhone();
    const { services } = await renderApp(phone);

    await act(() => services.session.signOut());

    expect(phone.system.dismissNotifications).toHaveBeenCalledTimes(1);
  });
});

describe('an alarm that was raised while the socket was down', () => {
  async function arrangeMissedAlarm() {
    const phone = createPhone();
    await renderApp({ ...phone, route: { name: 'Site', params: { siteId: 'site-1' } } });
    act(() => phone.adapters.network.setConnected(false));
    phone.backend.data.alarms = [buildAlarm({ summary: 'High' })];
    const reconnect = async (): Promise<void> => {
      act(() => phone.adapters.network.setConnected(true));
      await advanceTime(200);
    };
    return { ...phone, reconnect };
  }

  test('is announced on reconnecting', async () => {
    const { reconnect } = await arrangeMissedAlarm();

    await reconnect();

    expect(screen.getByText('Outlet pressure High')).toBeOnTheScreen();
  });

  test('is not announced if the server’s delivery rule withholds it', async () => {
    const { backend, adapters, reconnect } = await arrangeMissedAlarm();
    backend.http.setHandler(filterNotifiedAlarms, () => ({ alarmIds: [] }));

    await reconnect();

    expect(adapters.haptics.signalFailure).not.toHaveBeenCalled();
  });

  test('is announced if the request for the delivery rule fails', async () => {
    const { backend, reconnect } = await arrangeMissedAlarm();
    backend.http.setHandler(filterNotifiedAlarms, () => Promise.reject(createLostResponse()));

    await reconnect();

    expect(screen.getByText('Outlet pressure High')).toBeOnTheScreen();
  });
});

describe('a tap', () => {
  test('opens the tag from a cold start', async () => {
    const phone = createPhone();
    phone.system.tapNotification(TARGET);

    await renderApp(phone);

    expect(await screen.findByText(TAG_SUBTITLE)).toBeOnTheScreen();
  });

  test('opens the tag after signing in', async () => {
    const phone = createPhone();
    phone.system.tapNotification(TARGET);
    await renderApp({ ...phone, isSignedIn: false });

    fireEvent.changeText(screen.getByLabelText('Work email'), phone.backend.data.user.email);
    fireEvent.changeText(screen.getByLabelText('Password'), FAKE_PASSWORD);
    await pressButton('Sign in');

    expect(await screen.findByText(TAG_SUBTITLE)).toBeOnTheScreen();
  });

  test('hides a sheet of the screen that it covers', async () => {
    const phone = createPhone();
    await renderApp({ ...phone, route: { name: 'Site', params: { siteId: 'site-1' } } });
    await pressButton(/site menu/);

    act(() => phone.system.tapNotification(TARGET));
    await advanceTime(200);

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  test('for another site asks before it discards an edited form', async () => {
    const sites = [buildSite({ permissions: ENGINEER_PERMISSIONS }), buildSite({ id: 'site-2' })];
    const phone = createPhone({ backend: new FakeBackend({ sites }) });
    await renderApp({ ...phone, route: { name: 'SectionEditor', params: { siteId: 'site-1' } } });
    fireEvent.changeText(screen.getByLabelText('Name'), 'Intake');

    act(() => phone.system.tapNotification({ siteId: 'site-2' }));
    await advanceTime(200);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test.each([
    [{ siteId: 'site-1', deviceId: 'device-1' }, 'DeviceDetail'],
    [{ siteId: 'site-1' }, 'Site'],
  ])('with %j opens %s', async (data, expectedRoute) => {
    const phone = createPhone();
    const { services } = await renderApp(phone);

    act(() => phone.system.tapNotification(data));
    await advanceTime(200);

    expect(services.routeMemory.getState('user-1')?.routes.at(-1)?.name).toBe(expectedRoute);
  });
});

describe('polling', () => {
  test.each([
    [false, 3],
    [true, 0],
  ])('with isGranted=%s makes %i requests in 25 s', async (isGranted, expectedCount) => {
    const phone = createPhone({ isGranted });
    await renderApp(phone);

    await advanceTime(25_000);

    const states = phone.backend.http.getRequests(listAlarms).map(({ query }) => query.get('state'));
    expect(states).toEqual(Array(expectedCount).fill('active'));
  });

  test('stops in the background', async () => {
    const phone = createPhone({ isGranted: false });
    await renderApp(phone);

    act(() => phone.adapters.appState.setForeground(false));
    await advanceTime(25_000);

    expect(phone.backend.http.getRequests(listAlarms)).toHaveLength(1);
  });

  test('announces a new alarm while the socket is blocked', async () => {
    const phone = createPhone({ isGranted: false });
    phone.backend.socket.mode = 'unreachable';
    await renderApp(phone);

    phone.activeAlarms.push(buildAlarm({ summary: 'High · 6.3 bar, limit 6' }));
    await advanceTime(10_100);

    expect(screen.getByText('Outlet pressure High · 6.3 bar, limit 6')).toBeOnTheScreen();
  });

  test('announces only the new alarms that the server’s delivery rule passes', async () => {
    const phone = createPhone({ isGranted: false });
    phone.backend.socket.mode = 'unreachable';
    phone.backend.http.setHandler(filterNotifiedAlarms, () => ({ alarmIds: ['alarm-2'] }));
    await renderApp(phone);

    phone.activeAlarms.push(buildAlarm(), buildAlarm({ id: 'alarm-2', summary: 'High-high' }));
    await advanceTime(10_100);

    expect(screen.getByText('Outlet pressure High-high')).toBeOnTheScreen();
  });
});
