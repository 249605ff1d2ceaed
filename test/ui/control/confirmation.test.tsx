import { act, fireEvent, screen } from '@testing-library/react-native';
import type { BiometricResult } from '../../../src/platform/PlatformAdapters';
import { sendCommand, verifyPassword } from '../../../src/protocol/generated';
import { createRefusal } from '../../fakes/FakeHttpServer';
import { enterPin } from '../../support/pinPad';
import { advanceTime } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { PUMP, renderControl, reviewValue } from './renderControl';

test('a value out of range is blocked before the PIN', async () => {
  await renderControl();

  await reviewValue('95');

  expect(screen.getByText('Must be between 10 and 80 bar')).toBeOnTheScreen();
  expect(screen.queryByText('Enter your PIN to send')).toBeNull();
});

test('the slider fills in a round value', async () => {
  await renderControl();
  await pressButton('Set value');

  fireEvent(screen.getByLabelText('Adjust the value'), 'valueChange', 41.37);
  await advanceTime(50);

  expect(screen.getByLabelText('New value')).toHaveDisplayValue('41');
});

test('the right PIN sends the value, the value that was shown, and an expiry on the server’s clock', async () => {
  const { backend, listSentRequests } = await renderControl();
  backend.socket.clockOffsetMs = -600_000;
  await advanceTime(3000);
  await reviewValue('40,5');

  await enterPin();

  const [request] = listSentRequests();
  const leadMs = Date.parse(request?.expiresAt ?? '') - Date.parse(backend.socket.getServerTime());
  expect(listSentRequests()).toMatchObject([{ tagId: 'tag-1', requested: 40.5, previous: 35 }]);
  expect(leadMs / 1000).toBeCloseTo(5, 0);
});

test('a wrong PIN sends nothing and counts down', async () => {
  const { adapters, listSentRequests } = await renderControl();
  await reviewValue('40');

  await enterPin('111111');

  expect(screen.getByText('Wrong PIN. 4 attempts left.')).toBeOnTheScreen();
  expect(adapters.haptics.signalFailure).toHaveBeenCalled();
  expect(listSentRequests()).toEqual([]);
});

test('five wrong PINs replace the pad, biometrics included, with the password', async () => {
  await renderControl();
  await reviewValue('40');

  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) await enterPin('111111');

  expect(screen.getByText(/Your PIN is locked/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use Face ID' })).toBeNull();
});

test('setting the first PIN does not send the command by itself', async () => {
  const { backend, listSentRequests } = await renderControl({ hasPin: false });
  backend.http.setHandler(verifyPassword, () => undefined);
  await reviewValue('40');
  fireEvent.changeText(screen.getByLabelText('Account password'), 'secret');
  await pressButton('Continue');

  await enterPin();
  await enterPin();

  expect(screen.getByText('Enter your PIN to send')).toBeOnTheScreen();
  expect(listSentRequests()).toEqual([]);
});

test.each([
  ['passed', 1],
  ['cancelled', 0],
  ['failed', 0],
] as const)('a biometric check that is %s sends %i commands', async (result, expectedCount) => {
  const { adapters, listSentRequests } = await renderControl({ tag: PUMP, value: false });
  adapters.biometrics.authenticateUser.mockResolvedValue(result);
  await pressButton('Start');

  await pressButton('Use Face ID');

  expect(adapters.biometrics.authenticateUser).toHaveBeenCalledWith('Start pump P-101: Running');
  expect(listSentRequests()).toHaveLength(expectedCount);
});

test('a biometric check that passes after the connection dropped sends nothing, also on reconnecting', async () => {
  const { adapters, listSentRequests } = await renderControl({ tag: PUMP, value: false });
  let finishCheck = (_result: BiometricResult): void => undefined;
  adapters.biometrics.authenticateUser.mockReturnValue(new Promise((resolve) => (finishCheck = resolve)));
  await pressButton('Start');
  await pressButton('Use Face ID');

  act(() => adapters.network.setConnected(false));
  act(() => adapters.network.setConnected(true));
  await advanceTime(1000);
  finishCheck('passed');
  await advanceTime(1000);

  expect(listSentRequests()).toEqual([]);
});

test('a setpoint that changes during the PIN discards the digits and says so', async () => {
  const { backend } = await renderControl();
  await reviewValue('40');
  await enterPin('402');

  act(() => backend.socket.replayReadings({ value: 37 }));
  await advanceTime(100);

  expect(screen.getByText('The value has changed to 37 bar. Nothing was sent.')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 6 digits entered')).toBeOnTheScreen();
});

test('a 409 shows the new value and asks for the PIN again', async () => {
  const { backend } = await renderControl();
  backend.http.setHandler(sendCommand, () => {
    backend.socket.replayReadings({ value: 37 });
    throw createRefusal(409, 'valueChanged', 'The value has changed to 37 bar.');
  });
  await reviewValue('40');

  await enterPin();
  await advanceTime(100);

  expect(screen.getByLabelText('Current 37 bar')).toBeOnTheScreen();
  expect(screen.getByText('The value has changed to 37 bar. Nothing was sent.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your PIN to send')).toBeOnTheScreen();
});

test('a value that the device cannot hold returns to its field with the reason', async () => {
  const { backend } = await renderControl();
  const reason = 'The device holds this value in steps of 1, so 12.7 would become 13.';
  backend.http.setHandler(sendCommand, () => {
    throw createRefusal(400, 'invalid', reason, { requested: reason });
  });
  await reviewValue('12.7');

  await enterPin();

  expect(screen.getByLabelText('New value')).toHaveDisplayValue('12.7');
  expect(screen.getByText(reason)).toBeOnTheScreen();
});
