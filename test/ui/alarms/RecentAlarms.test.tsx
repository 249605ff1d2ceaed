import { screen } from '@testing-library/react-native';
import { listAlarms } from '../../../src/protocol/generated';
import { RecentAlarms } from '../../../src/ui/alarms/RecentAlarms';
import { buildAlarm } from '../../fakes/builders';
import { FakeBackend } from '../../fakes/FakeBackend';
import { createLostResponse } from '../../fakes/FakeHttpServer';
import { renderInSite } from '../../support/renderApp';

describe('RecentAlarms', () => {
  test('lists an open alarm once, and a closed one with its duration', async () => {
    const times = { raisedAt: '2026-03-01T22:04:00.000Z', clearedAt: '2026-03-01T22:10:00.000Z' };
    const closedAlarm = buildAlarm({ id: 'closed', state: 'cleared', isOpen: false, ...times });
    const backend = new FakeBackend({ alarms: [buildAlarm()] });
    backend.http.setHandler(listAlarms, () => ({ items: [buildAlarm(), closedAlarm], nextCursor: null }));

    await renderInSite(<RecentAlarms tagId="tag-1" />, { backend });

    expect(await screen.findByText(/lasted 6 min$/)).toBeOnTheScreen();
    expect(screen.getAllByText('Active')).toHaveLength(1);
  });

  test('still shows the open alarm when history cannot be loaded', async () => {
    const backend = new FakeBackend({ alarms: [buildAlarm()] });
    backend.http.setHandler(listAlarms, () => {
      throw createLostResponse();
    });

    await renderInSite(<RecentAlarms tagId="tag-1" />, { backend });

    expect(await screen.findByText('Earlier alarms couldn’t be loaded.')).toBeOnTheScreen();
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });
});
