import { fireEvent, screen } from '@testing-library/react-native';
import { getPhoneTimeZone } from '../../../../src/app/formatting';
import { PinVault } from '../../../../src/app/pin/PinVault';
import {
  getNotificationSettings,
  sendTestNotification,
  setQuietHours,
  verifyPassword,
  type NotificationSettings,
} from '../../../../src/protocol/generated';
import { FAKE_PASSWORD, FakeBackend } from '../../../fakes/FakeBackend';
import { createLostResponse, createRefusal } from '../../../fakes/FakeHttpServer';
import { enterPin, TEST_PIN } from '../../../support/pinPad';
import { advanceTime, renderApp } from '../../../support/renderApp';
import { pressButton } from '../../../support/userActions';

async function renderSettings(overrides: Partial<NotificationSettings> = {}) {
  const settings = {
    quietHours: null,
    channel: 'push',
    isPushConfigured: true,
    phoneCount: 1,
    ...overrides,
  } as const;
  const backend = new FakeBackend();
  backend.http.setHandler(getNotificationSettings, () => settings);
  backend.http.setHandler(setQuietHours, ({ body }) => ({ ...settings, ...body }));
  backend.http.setHandler(verifyPassword, ({ body }) => {
    if (body.password !== FAKE_PASSWORD) throw createRefusal(400, 'invalid', 'That password is wrong.');
  });
  const app = await renderApp({ backend, route: { name: 'Settings' } });
  return { ...app, vault: new PinVault(app.adapters, backend.data.user.id) };
}

async function beginPinSetup(password: string): Promise<void> {
  await pressButton(/Set up a PIN/);
  fireEvent.changeText(screen.getByLabelText('Account password'), password);
  await pressButton('Continue');
}

async function toggleQuietHours(): Promise<void> {
  fireEvent.press(screen.getByRole('switch', { name: 'Quiet hours' }));
  await advanceTime(50);
}

test('shows the server and the app version', async () => {
  await renderSettings();

  expect(screen.getByText('plant.example.com')).toBeOnTheScreen();
  expect(screen.getByText('1.0.0 (1)')).toBeOnTheScreen();
});

test('says why alarms come by email', async () => {
  await renderSettings({ channel: 'email', isPushConfigured: false });

  expect(screen.getByText(/^Your server has no push relay\. Only critical alarms/)).toBeOnTheScreen();
});

test('saves quiet hours in the phone’s time zone', async () => {
  const { backend } = await renderSettings();

  await toggleQuietHours();

  expect(backend.http.getRequests(setQuietHours).map(({ body }) => body.quietHours)).toEqual([
    { quietStart: '22:00', quietEnd: '06:00', timezone: getPhoneTimeZone() },
  ]);
});

test('a failed save of quiet hours is shown, with the switch off again', async () => {
  const { backend } = await renderSettings();
  backend.http.setHandler(setQuietHours, () => {
    throw createLostResponse();
  });

  await toggleQuietHours();

  expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach the server/);
  expect(screen.getByRole('switch', { name: 'Quiet hours' })).not.toBeChecked();
});

test('reports what happened to a test notification', async () => {
  const { backend } = await renderSettings();
  const message = 'The push relay did not answer.';
  backend.http.setHandler(sendTestNotification, () => ({ channel: 'push' as const, isSent: false, message }));

  await pressButton(/Send me a test notification/);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('sets the PIN after the password and two equal entries', async () => {
  const { vault } = await renderSettings();
  await beginPinSetup(FAKE_PASSWORD);

  await enterPin();
  await enterPin();

  expect(await vault.checkPin(TEST_PIN)).toEqual({ isCorrect: true });
  expect(screen.getByText('Change PIN')).toBeOnTheScreen();
});

test('a wrong password does not reach the PIN pad', async () => {
  await renderSettings();

  await beginPinSetup('wrong');

  expect(screen.getByText('That password is wrong.')).toBeOnTheScreen();
  expect(screen.queryByText('Choose a six-digit PIN')).toBeNull();
});

test('two different PINs store nothing', async () => {
  const { vault } = await renderSettings();
  await beginPinSetup(FAKE_PASSWORD);

  await enterPin('402817');
  await enterPin('402818');

  expect(screen.getByText('The two PINs were different. Start again.')).toBeOnTheScreen();
  expect(await vault.readState()).toMatchObject({ status: 'unset' });
});
