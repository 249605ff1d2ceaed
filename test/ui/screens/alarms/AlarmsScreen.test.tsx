import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  acknowledgeAlarm,
  acknowledgeAlarms,
  listAlarms,
  shelveAlarm,
  type Alarm,
} from '../../../../src/protocol/generated';
import { buildAlarm, buildSection, MANAGER_PERMISSIONS } from '../../../fakes/builders';
import { FakeBackend } from '../../../fakes/FakeBackend';
import type { FakeData } from '../../../fakes/fakeData';
import { createRefusal } from '../../../fakes/FakeHttpServer';
import { advanceTime, renderApp } from '../../../support/renderApp';
import { pressButton } from '../../../support/userActions';

async function renderAlarms(alarms: Alarm[], data: Partial<FakeData> = {}) {
  const backend = new FakeBackend({ alarms, ...data });
  backend.http.setHandler(acknowledgeAlarm, () => buildAlarm());
  backend.http.setHandler(acknowledgeAlarms, () => undefined);
  backend.http.setHandler(shelveAlarm, () => buildAlarm());
  backend.http.setHandler(listAlarms, () => ({ items: [], nextCursor: null }));
  const app = await renderApp({
    backend,
    route: { name: 'Site', params: { siteId: 'site-1', screen: 'Alarms' } },
  });
  await advanceTime(500);
  return app;
}

async function acknowledgeByAccessibilityAction() {
  fireEvent(screen.getByRole('button', { name: /High · 6.3 bar/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'acknowledge' },
  });
  await advanceTime(500);
}

describe('the Alarms tab', () => {
  test('moves an alarm to "Cleared, not yet seen" when the server clears it', async () => {
    const { backend } = await renderAlarms([buildAlarm()]);

    const alarm = buildAlarm({ state: 'cleared', clearedAt: new Date().toISOString(), earlierCount: 2 });
    act(() => backend.socket.sendMessage({ type: 'alarm.cleared', alarm }));
    await advanceTime(500);

    expect(screen.getByText('Cleared, not yet seen')).toBeOnTheScreen();
    expect(screen.getByText(/^3 times/)).toBeOnTheScreen();
  });

  test('opens the tag when an alarm is tapped', async () => {
    await renderAlarms([buildAlarm()]);

    await pressButton(/High · 6.3 bar/);

    expect(screen.getByText('Recent alarms')).toBeOnTheScreen();
  });

  test('acknowledges through the accessibility action that stands for the swipe', async () => {
    const { backend } = await renderAlarms([buildAlarm()]);

    await acknowledgeByAccessibilityAction();

    expect(backend.http.getRequests(acknowledgeAlarm)).toMatchObject([{ path: { alarmId: 'alarm-1' } }]);
  });

  test('shows the reason when an acknowledgement is refused', async () => {
    const { backend, adapters } = await renderAlarms([buildAlarm()]);
    backend.http.setHandler(acknowledgeAlarm, () => {
      throw createRefusal(503, 'databaseUnavailable', 'The server can’t reach its database.');
    });

    await acknowledgeByAccessibilityAction();

    expect(screen.getByText('The server can’t reach its database.')).toBeOnTheScreen();
    expect(adapters.haptics.signalFailure).toHaveBeenCalledTimes(1);
  });

  test('sends the note with an acknowledgement', async () => {
    const { backend } = await renderAlarms([buildAlarm()]);
    await pressButton(/^Details and actions/);

    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'On my way');
    await pressButton('Acknowledge');

    expect(backend.http.getRequests(acknowledgeAlarm)).toMatchObject([{ body: { note: 'On my way' } }]);
  });

  test('keeps a typed note when its sheet is dismissed by mistake', async () => {
    await renderAlarms([buildAlarm()]);
    await pressButton(/^Details and actions/);
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'On my way');

    await pressButton('Dismiss');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('On my way');
  });

  test('leaves an alarm that arrives during the confirmation out of "Acknowledge all"', async () => {
    const { backend } = await renderAlarms([buildAlarm()]);
    await pressButton('Acknowledge all');
    act(() => backend.socket.sendMessage({ type: 'alarm.raised', alarm: buildAlarm({ id: 'unseen' }) }));
    await advanceTime(500);

    await pressButton('Acknowledge');

    expect(backend.http.getRequests(acknowledgeAlarms)).toMatchObject([{ body: { alarmIds: ['alarm-1'] } }]);
  });

  test('shelves only once a reason is given', async () => {
    const { backend } = await renderAlarms([buildAlarm()]);
    await pressButton(/^Details and actions/);
    await pressButton('Shelve…');
    await pressButton('Shelve');

    fireEvent.press(screen.getByRole('radio', { name: '8 h' }));
    fireEvent.changeText(screen.getByLabelText('Reason'), 'New sensor');
    await pressButton('Shelve');

    expect(backend.http.getRequests(shelveAlarm)).toMatchObject([
      { body: { durationMinutes: 480, reason: 'New sensor' } },
    ]);
  });

  test('offers a manager no way to acknowledge or shelve', async () => {
    await renderAlarms([buildAlarm()], { sections: [buildSection({ permissions: MANAGER_PERMISSIONS })] });

    await pressButton(/^Details and actions/);

    expect(
      screen.queryByRole('button', { name: /Acknowledge|Shelve/, includeHiddenElements: true }),
    ).toBeNull();
  });

  test('sends no acknowledgement while offline', async () => {
    const { backend, adapters } = await renderAlarms([buildAlarm()]);
    act(() => adapters.network.setConnected(false));

    await acknowledgeByAccessibilityAction();

    expect(screen.getByRole('button', { name: 'Acknowledge all' })).toBeDisabled();
    expect(backend.http.getRequests(acknowledgeAlarm)).toEqual([]);
  });

  test('does not claim that all is well while offline', async () => {
    const { adapters } = await renderAlarms([]);

    act(() => adapters.network.setConnected(false));

    expect(screen.getByText('No alarms at the last update')).toBeOnTheScreen();
  });

  describe('with 5,000 alarms', () => {
    const createAlarms = () =>
      Array.from({ length: 5000 }, (_, index) => buildAlarm({ id: `alarm-${index}`, tagId: `tag-${index}` }));

    test('renders only about a screenful', async () => {
      await renderAlarms(createAlarms());

      expect(screen.getAllByText('High · 6.3 bar, limit 6').length).toBeLessThan(60);
    });

    test('acknowledges all of them in requests of 1,000', async () => {
      const { backend } = await renderAlarms(createAlarms());

      await pressButton('Acknowledge all');
      await pressButton('Acknowledge');

      expect(backend.http.getRequests(acknowledgeAlarms).map(({ body }) => body.alarmIds.length)).toEqual(
        Array(5).fill(1000),
      );
    });
  });
});

describe('alarm history', () => {
  async function showHistory() {
    fireEvent.press(screen.getByRole('radio', { name: 'History' }));
    await advanceTime(500);
  }

  test('asks the server for the chosen severity', async () => {
    const { backend } = await renderAlarms([]);
    await showHistory();

    await pressButton('All severities');
    fireEvent.press(screen.getByRole('radio', { name: 'Critical' }));
    await advanceTime(500);

    expect(String(backend.http.getRequests(listAlarms).at(-1)?.query)).toBe(
      'severity=critical&siteId=site-1',
    );
  });

  test('loads the next page at the end of the list', async () => {
    const { backend } = await renderAlarms([]);
    backend.http.setHandler(listAlarms, ({ query }) =>
      !query.has('cursor')
        ? { items: [buildAlarm()], nextCursor: '1_1' }
        : { items: [buildAlarm({ id: 'older', sourceName: 'Turbidity' })], nextCursor: null },
    );

    await showHistory();

    expect(await screen.findByText('Turbidity')).toBeOnTheScreen();
  });

  test('refreshes once for a burst of alarms', async () => {
    const { backend } = await renderAlarms([]);
    await showHistory();
    const requestCount = backend.http.getRequests(listAlarms).length;

    for (const id of ['a', 'b', 'c'])
      act(() => backend.socket.sendMessage({ type: 'alarm.raised', alarm: buildAlarm({ id }) }));
    await advanceTime(2000);

    expect(backend.http.getRequests(listAlarms)).toHaveLength(requestCount + 1);
  });
});
