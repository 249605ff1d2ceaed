import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { DashboardScreen } from '../../../../src/ui/screens/dashboard/DashboardScreen';
import {
  buildAlarm,
  buildSection,
  buildSite,
  buildTag,
  buildWidget,
  OPERATOR_PERMISSIONS,
} from '../../../fakes/builders';
import { FakeBackend } from '../../../fakes/FakeBackend';
import { advanceTime, renderApp } from '../../../support/renderApp';

const route = { name: 'Site', params: { siteId: 'site-1' } } as const;

test('the banner counts active and unacknowledged alarms', async () => {
  const alarms = [
    buildAlarm(),
    buildAlarm({ id: 'alarm-2', state: 'acknowledged', ackAt: new Date().toISOString() }),
  ];

  await renderApp({ backend: new FakeBackend({ widgets: [buildWidget()], alarms }), route });

  expect(screen.getByRole('button', { name: /active alarms/ })).toHaveTextContent(
    '2 active alarms · 1 to acknowledge',
  );
});

test('the banner counts unacknowledged alarms that have cleared apart from active ones', async () => {
  const alarms = [
    buildAlarm(),
    buildAlarm({ id: 'alarm-2', state: 'cleared', clearedAt: new Date().toISOString() }),
  ];

  await renderApp({ backend: new FakeBackend({ widgets: [buildWidget()], alarms }), route });

  expect(screen.getByRole('button', { name: /active alarm/ })).toHaveTextContent(
    '1 active alarm · 1 to acknowledge\n1 cleared, not yet seen',
  );
});

test('offline, the banner reports alarms in the past tense', async () => {
  const { adapters } = await renderApp({
    backend: new FakeBackend({ widgets: [buildWidget()], alarms: [buildAlarm()] }),
    route,
  });

  act(() => adapters.network.setConnected(false));

  expect(screen.getByText(/^1 alarm was active at \d\d:\d\d$/)).toBeOnTheScreen();
});

test('pull-to-refresh loads the current widgets', async () => {
  const { backend } = await renderApp({ backend: new FakeBackend({ widgets: [buildWidget()] }), route });
  backend.data.widgets = [buildWidget({ title: 'Discharge pressure' })];

  fireEvent(screen.UNSAFE_getByType(DashboardScreen).findByType(RefreshControl), 'refresh');
  await advanceTime(100);

  expect(screen.getByText('Discharge pressure')).toBeOnTheScreen();
});

test('a dashboard of 200 widgets subscribes only to the tags near the viewport', async () => {
  const tags = Array.from({ length: 200 }, (_, index) => buildTag({ id: `tag-${index}` }));
  const widgets = tags.map(({ id }) => buildWidget({ id: `widget-${id}`, tagIds: [id] }));

  const { backend } = await renderApp({ backend: new FakeBackend({ tags, widgets }), route });
  await advanceTime(1000);

  expect(backend.socket.getSubscription()?.tagIds).toContain('tag-0');
  expect(backend.socket.getSubscription()?.tagIds).not.toContain('tag-100');
});

test('a site without devices offers an engineer "Add a device"', async () => {
  await renderApp({ backend: new FakeBackend({ devices: [], tags: [] }), route });

  expect(screen.getByRole('button', { name: 'Add a device' })).toBeEnabled();
});

test('a site without devices offers an operator no action', async () => {
  const sites = [buildSite({ permissions: OPERATOR_PERMISSIONS })];
  const sections = [buildSection({ permissions: OPERATOR_PERMISSIONS })];

  await renderApp({ backend: new FakeBackend({ sites, sections, devices: [], tags: [] }), route });

  expect(screen.getByText('No devices yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a device' })).toBeNull();
});
