import { act, screen, within } from '@testing-library/react-native';
import { getCommand, sendCommand } from '../../../src/protocol/generated';
import { buildCommand } from '../../fakes/builders';
import { createLostResponse, createRefusal } from '../../fakes/FakeHttpServer';
import { enterPin } from '../../support/pinPad';
import { advanceTime } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { renderControl, reviewValue } from './renderControl';

function getSheet() {
  return within(screen.getByLabelText('Set pressure setpoint'));
}

async function sendSetpoint(): Promise<void> {
  await reviewValue('40');
  await enterPin();
}

test('stays applied when the slower HTTP response still says pending', async () => {
  const { adapters } = await renderControl();

  await sendSetpoint();

  const titles = getSheet().getAllByText(/^(Pending|Acknowledged|Applied|Waiting.*)$/);
  expect(titles.map(({ props }) => props.children as string)).toEqual(['Pending', 'Acknowledged', 'Applied']);
  expect(adapters.haptics.signalSuccess).toHaveBeenCalledTimes(1);
});

test('counts down while the device has not confirmed', async () => {
  const { commands } = await renderControl();
  commands.mode = 'neverConfirm';
  await sendSetpoint();

  await advanceTime(3500);

  expect(getSheet().getByText('Waiting for 40 bar')).toBeOnTheScreen();
  expect(getSheet().getByText(/^Times out in 1[23] s$/)).toBeOnTheScreen();
});

test('a timeout says that the command may have run, and frees the control', async () => {
  const { commands } = await renderControl();
  commands.mode = 'neverConfirm';
  await sendSetpoint();

  await advanceTime(15_100);

  expect(getSheet().getByText(/may still have run/)).toBeOnTheScreen();
  await pressButton('Close');
  expect(screen.getByRole('button', { name: 'Set value' })).toBeEnabled();
});

test('a late confirmation is shown after the timeout', async () => {
  const { commands } = await renderControl();
  commands.mode = 'neverConfirm';
  await sendSetpoint();
  await advanceTime(15_100);

  act(() => commands.updateLatestCommand({ confirmedLateAt: new Date().toISOString() }));

  expect(getSheet().getByText('Timed out')).toBeOnTheScreen();
  expect(getSheet().getByText('Confirmed late')).toBeOnTheScreen();
});

test('a failure gives its cause and says that nothing changed', async () => {
  const { commands, adapters } = await renderControl();
  commands.mode = 'neverConfirm';
  await sendSetpoint();

  act(() => commands.updateLatestCommand({ state: 'failed', reason: 'The device refused function 6.' }));

  expect(getSheet().getByText('The device refused function 6. Nothing was changed.')).toBeOnTheScreen();
  expect(adapters.haptics.signalFailure).toHaveBeenCalledTimes(1);
});

test('a refusal is shown as not sent', async () => {
  const { backend } = await renderControl();
  backend.http.setHandler(sendCommand, () => {
    throw createRefusal(409, 'deviceOffline', 'The device is offline.');
  });

  await sendSetpoint();

  expect(getSheet().getByText('The device is offline. Nothing was changed.')).toBeOnTheScreen();
});

test('a lost response is resolved by a lookup, and the command is not sent again', async () => {
  const { backend, commands, listSentRequests } = await renderControl();
  await reviewValue('40');
  commands.lostPart = 'response';
  backend.socket.mode = 'silent';

  await enterPin();

  expect(getSheet().getByText('Applied')).toBeOnTheScreen();
  expect(listSentRequests()).toHaveLength(1);
});

test('a lost request is unknown until it has expired, and then not sent', async () => {
  const { commands, listSentRequests } = await renderControl();
  commands.lostPart = 'request';
  await sendSetpoint();
  await advanceTime(4000);
  expect(getSheet().getByText('Outcome unknown')).toBeOnTheScreen();

  await advanceTime(5000);

  expect(getSheet().getByText('Not sent')).toBeOnTheScreen();
  expect(listSentRequests()).toHaveLength(1);
});

describe('a command without a response', () => {
  async function arrangeUnansweredCommand() {
    const control = await renderControl();
    control.commands.lostPart = 'request';
    control.backend.http.setHandler(getCommand, () => Promise.reject(createLostResponse()));
    await sendSetpoint();
    await pressButton('Close');
    return control;
  }

  test('keeps the control disabled while it can still be in progress', async () => {
    await arrangeUnansweredCommand();

    await advanceTime(19_000);

    expect(screen.getByRole('button', { name: 'Set value' })).toBeDisabled();
  });

  test('frees the control once its expiry and its timeout have both passed', async () => {
    await arrangeUnansweredCommand();

    await advanceTime(23_000);

    expect(screen.getByRole('button', { name: 'Set value' })).toBeEnabled();
  });

  test('frees the control once a lookup gives its outcome', async () => {
    const { backend } = await arrangeUnansweredCommand();
    backend.http.setHandler(getCommand, ({ path }) => buildCommand({ id: path.commandId, state: 'applied' }));

    await advanceTime(2100);

    expect(screen.getByRole('button', { name: 'Set value' })).toBeEnabled();
  });
});

test('an outcome that was missed offline is unknown, and is fetched on reconnecting', async () => {
  const { commands, adapters, listSentRequests } = await renderControl();
  commands.mode = 'neverConfirm';
  await sendSetpoint();
  act(() => adapters.network.setConnected(false));
  commands.updateLatestCommand({ state: 'applied', finishedAt: new Date().toISOString() });
  await advanceTime(20_000);
  expect(getSheet().getByText('Outcome unknown')).toBeOnTheScreen();

  act(() => adapters.network.setConnected(true));
  await advanceTime(1000);

  expect(getSheet().getByText('Applied')).toBeOnTheScreen();
  expect(listSentRequests()).toHaveLength(1);
});

test('another user’s command is shown with their name, and disables the control', async () => {
  const { commands } = await renderControl();
  commands.mode = 'neverConfirm';

  act(() => void commands.startCommand({ userId: 'user-2', userName: 'Omar Haddad' }));
  await advanceTime(100);

  expect(screen.getByText(/^Omar Haddad requested 40 bar at/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Set value' })).toBeDisabled();
});

test('a user who has left the tag is notified of the timeout', async () => {
  const { commands } = await renderControl();
  commands.mode = 'neverConfirm';
  await sendSetpoint();
  await pressButton('Close');
  await pressButton('Back');

  await advanceTime(15_100);

  expect(screen.getByText('Pressure setpoint: command timed out. It may still have run.')).toBeOnTheScreen();
});
