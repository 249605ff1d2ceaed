import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  getAlarmSettings,
  getCommunicationRule,
  setAlarmSettings,
  setCommunicationRule,
} from '../../../../src/protocol/generated';
import { buildDevice, buildSite, ENGINEER_PERMISSIONS } from '../../../fakes/builders';
import { FakeBackend } from '../../../fakes/FakeBackend';
import { advanceTime, renderApp } from '../../../support/renderApp';

function createBackend() {
  const permissions = ENGINEER_PERMISSIONS;
  const backend = new FakeBackend({
    sites: [buildSite({ permissions })],
    devices: [buildDevice({ permissions })],
  });
  backend.http.setHandler(getAlarmSettings, () => ({ repeatMinutes: 5, escalationMinutes: 15, version: 2 }));
  backend.http.setHandler(setAlarmSettings, ({ body }) => body);
  backend.http.setHandler(getCommunicationRule, () => ({
    isEnabled: true,
    severity: 'critical' as const,
    delaySeconds: 0,
    version: 4,
  }));
  backend.http.setHandler(setCommunicationRule, ({ body }) => body);
  return backend;
}

async function saveText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime(100);
}

describe('Alarm reminders', () => {
  const route = { name: 'AlarmSettings', params: { siteId: 'site-1' } } as const;

  test('saves both times with their version', async () => {
    const { backend } = await renderApp({ backend: createBackend(), route });

    await saveText('Escalate after', '30');

    expect(backend.http.getRequests(setAlarmSettings)).toMatchObject([
      { body: { repeatMinutes: 5, escalationMinutes: 30, version: 2 } },
    ]);
  });

  test('keeps typed text when the app reconnects after another user’s edit', async () => {
    const { backend, adapters } = await renderApp({ backend: createBackend(), route });
    fireEvent.changeText(await screen.findByLabelText('Escalate after'), '30');
    backend.http.setHandler(getAlarmSettings, () => ({
      repeatMinutes: 5,
      escalationMinutes: 20,
      version: 3,
    }));

    act(() => adapters.appState.setForeground(false));
    act(() => adapters.appState.setForeground(true));
    await advanceTime(500);

    expect(screen.getByLabelText('Escalate after')).toHaveDisplayValue('30');
  });

  test('blocks an escalation that is not later than the repeat', async () => {
    const { backend } = await renderApp({ backend: createBackend(), route });

    await saveText('Escalate after', '5');

    expect(screen.getByText('Must be later than the repeat')).toBeOnTheScreen();
    expect(backend.http.getRequests(setAlarmSettings)).toEqual([]);
  });
});

describe('Offline alarm', () => {
  test('saves the delay with the device’s version', async () => {
    const route = { name: 'CommunicationRule', params: { siteId: 'site-1', deviceId: 'device-1' } } as const;
    const { backend } = await renderApp({ backend: createBackend(), route });

    await saveText('Delay', '30');

    expect(backend.http.getRequests(setCommunicationRule)).toMatchObject([
      { body: { isEnabled: true, delaySeconds: 30, version: 4 } },
    ]);
  });
});
