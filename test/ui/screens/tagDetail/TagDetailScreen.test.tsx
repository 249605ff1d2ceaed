import { act, screen } from '@testing-library/react-native';
import {
  buildAlarm,
  buildDevice,
  buildReading,
  buildTag,
  MANAGER_PERMISSIONS,
  OPERATOR_PERMISSIONS,
} from '../../../fakes/builders';
import { advanceTime } from '../../../support/renderApp';
import { PUMP, renderControl, SETPOINT } from '../../control/renderControl';

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

test('shows the live value with its alarm and how long it has lasted', async () => {
  const alarms = [buildAlarm({ raisedAt: new Date(Date.now() - 270_000).toISOString() })];

  await renderControl({ tag: {}, value: 6.3, data: { alarms } });

  expect(screen.getByLabelText('Live value')).toHaveTextContent('6.3barHigh · 4 min');
});

test('shows a limit in full although the tag has fewer decimals', async () => {
  const threshold = { id: 't', tagId: 'tag-1', deadband: 0, severity: 'warning', delaySeconds: 0 } as const;
  const thresholds = [
    { ...threshold, level: 'L', limit: 3 },
    { ...threshold, level: 'H', limit: 6.25 },
  ] as const;

  await renderControl({ tag: { options: { decimals: 1 }, thresholds: [...thresholds] } });

  expect(screen.getByText('3.0')).toBeOnTheScreen();
  expect(screen.getByText('6.25')).toBeOnTheScreen();
});

test('shows the cause of bad quality', async () => {
  const { backend } = await renderControl({ tag: {} });

  act(() => backend.socket.replayReadings({ value: null, quality: 'bad', cause: 'No such register.' }));
  await advanceTime(100);

  expect(screen.getByText('No such register.')).toBeOnTheScreen();
});

test('a tag without an address is not connected yet', async () => {
  await renderControl({ tag: { address: null }, data: { readings: [] } });

  expect(screen.getByText('Not connected yet')).toBeOnTheScreen();
});

test('a deleted tag is replaced by a message', async () => {
  await renderControl({ data: { tags: [] } });

  expect(screen.getByText('This tag isn’t available')).toBeOnTheScreen();
});

test.each([SETPOINT, PUMP])('a manager sees no control on $name', async (tag) => {
  await renderControl({ tag: { ...tag, permissions: MANAGER_PERMISSIONS } });

  expect(screen.queryByRole('button', { name: /^(Set value|Start|Stop)$/ })).toBeNull();
});

test('an operator may control the tag and may not edit it', async () => {
  await renderControl({ tag: { ...SETPOINT, permissions: OPERATOR_PERMISSIONS } });

  expect(getButton('Set value')).toBeEnabled();
  expect(screen.queryByText('Edit tag')).toBeNull();
});

test('a stale value disables Start and leaves Stop', async () => {
  await renderControl({ tag: PUMP, value: true });

  await advanceTime(62_000);

  expect(getButton('Start')).toBeDisabled();
  expect(getButton('Stop')).toBeEnabled();
  expect(screen.getByText('The value is stale, so it can’t be started.')).toBeOnTheScreen();
});

test('an offline device disables Stop too', async () => {
  await renderControl({ tag: PUMP, value: true, data: { devices: [buildDevice({ online: false })] } });

  expect(getButton('Stop')).toBeDisabled();
});

test('airplane mode disables the control and says why', async () => {
  const { adapters } = await renderControl();

  act(() => adapters.network.setConnected(false));

  expect(getButton('Set value')).toBeDisabled();
  expect(screen.getByText('Controls need a live connection to the server.')).toBeOnTheScreen();
});

test('shows a machine as stopped while its command bit is on and its feedback is off', async () => {
  const tags = [
    buildTag({ ...PUMP, options: { feedbackTagId: 'tag-2' } }),
    buildTag({ id: 'tag-2', name: 'Contactor', dataType: 'bool' }),
  ];
  const readings = [buildReading({ value: true }), buildReading({ tagId: 'tag-2', value: false })];

  await renderControl({ data: { tags, readings } });

  expect(screen.getByLabelText('Live value')).toHaveTextContent('Stopped');
});

test('a pulse tag offers only the action of its button', async () => {
  await renderControl({
    tag: { ...PUMP, options: { pulseDurationMs: 500, pulseAction: 'stop' } },
    value: false,
  });

  expect(getButton('Stop')).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});
