import { fireEvent, screen } from '@testing-library/react-native';
import { PinVault } from '../../../src/app/pin/PinVault';
import { sendCommand, type Tag } from '../../../src/protocol/generated';
import { buildReading, buildTag } from '../../fakes/builders';
import { createFakeAdapters } from '../../fakes/fakeAdapters';
import { FakeBackend } from '../../fakes/FakeBackend';
import { FakeCommands } from '../../fakes/FakeCommands';
import type { FakeData } from '../../fakes/fakeData';
import { TEST_PIN } from '../../support/pinPad';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

export const SETPOINT = {
  name: 'Pressure setpoint',
  kind: 'setpoint',
  writable: true,
  minWrite: 10,
  maxWrite: 80,
} as const;

export const PUMP = {
  name: 'Pump P-101',
  unit: '',
  dataType: 'bool',
  kind: 'runCommand',
  writable: true,
} as const;

interface ControlOptions {
  readonly tag?: Partial<Tag>;
  readonly value?: number | boolean;
  readonly hasPin?: boolean;
  readonly data?: Partial<FakeData>;
}

/** Opens Tag detail. By default the tag is a setpoint of 35 bar, and the user has a PIN. */
export async function renderControl({
  tag = SETPOINT,
  value = 35,
  hasPin = true,
  data,
}: ControlOptions = {}) {
  jest.useFakeTimers();
  const backend = new FakeBackend({ tags: [buildTag(tag)], readings: [buildReading({ value })], ...data });
  const commands = new FakeCommands(backend);
  const adapters = createFakeAdapters(backend);
  if (hasPin) await new PinVault(adapters, backend.data.user.id).setPin(TEST_PIN);
  await renderApp({
    backend,
    adapters,
    route: { name: 'TagDetail', params: { siteId: 'site-1', tagId: 'tag-1' } },
  });
  const listSentRequests = () => backend.http.getRequests(sendCommand).map(({ body }) => body);
  return { backend, commands, adapters, listSentRequests };
}

export async function reviewValue(text: string): Promise<void> {
  await pressButton('Set value');
  fireEvent.changeText(screen.getByLabelText('New value'), text);
  await pressButton('Review');
}
