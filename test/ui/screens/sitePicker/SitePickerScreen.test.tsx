import { act, screen } from '@testing-library/react-native';
import { buildSite, buildUser } from '../../../fakes/builders';
import { FakeBackend } from '../../../fakes/FakeBackend';
import { renderApp } from '../../../support/renderApp';

test('a site shows the user’s role and its alarm counts', async () => {
  const site = buildSite({
    grants: ['section-1', 'section-2'].map((sectionId) => ({
      userId: 'user-1',
      siteId: 'site-1',
      sectionId,
      role: 'operator',
    })),
    alarmCounts: { critical: 1, warning: 2, info: 0, unacknowledged: 3 },
  });

  await renderApp({ backend: new FakeBackend({ sites: [site] }) });

  expect(screen.getByRole('button', { name: /North Pump House/ })).toHaveTextContent(
    /Operator in 2 sections.*1 critical.*2 warnings/,
  );
});

test('a user who may not create sites is not offered Create site', async () => {
  await renderApp({ backend: new FakeBackend({ sites: [], user: buildUser({ canCreateSite: false }) }) });

  expect(screen.getByText('No sites yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create site' })).toBeNull();
});

test('offline, a site no longer claims to have no alarms', async () => {
  const { adapters } = await renderApp();
  expect(screen.getByText('No alarms')).toBeOnTheScreen();

  act(() => adapters.network.setConnected(false));

  expect(screen.getByText('No alarms at the last update')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create site' })).toBeDisabled();
});
