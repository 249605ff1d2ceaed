import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createInvitation,
  listInvitations,
  listSiteUsers,
  previewInvitation,
  updateUserGrants,
  type SiteUser,
} from '../../../../src/protocol/generated';
import { buildSection, buildSite, MANAGER_PERMISSIONS, OPERATOR_PERMISSIONS } from '../../../fakes/builders';
import { FakeBackend } from '../../../fakes/FakeBackend';
import { createRefusal } from '../../../fakes/FakeHttpServer';
import { renderApp } from '../../../support/renderApp';
import { pressButton } from '../../../support/userActions';

const siteId = 'site-1';
const otherUser: SiteUser = {
  id: 'user-2',
  email: 'omar@example.com',
  displayName: 'Omar Haddad',
  organizationRole: null,
  grants: [{ userId: 'user-2', siteId, sectionId: null, role: 'operator' }],
  canEditGrants: true,
};

function createManagerBackend(sitePermissions = MANAGER_PERMISSIONS) {
  const backend = new FakeBackend({
    sites: [buildSite({ permissions: sitePermissions, anySectionPermissions: MANAGER_PERMISSIONS })],
    sections: [buildSection({ permissions: MANAGER_PERMISSIONS })],
  });
  backend.http.setHandler(listSiteUsers, () => ({ items: [otherUser], nextCursor: null }));
  backend.http.setHandler(listInvitations, () => ({ items: [], nextCursor: null }));
  return backend;
}

async function toggleRole(scopeName: RegExp, roleName: RegExp) {
  await pressButton(scopeName);
  fireEvent.press(screen.getByRole('checkbox', { name: roleName }));
  await pressButton('Dismiss');
}

test('a section manager saves only the grants of their own section', async () => {
  const backend = createManagerBackend(OPERATOR_PERMISSIONS);
  backend.http.setHandler(updateUserGrants, () => otherUser);
  await renderApp({ backend, route: { name: 'UserEditor', params: { siteId, userId: otherUser.id } } });
  await toggleRole(/Pump hall/, /^Engineer/);

  await pressButton('Save');

  expect(backend.http.getRequests(updateUserGrants)).toMatchObject([
    { body: { grants: [{ sectionId: 'section-1', role: 'engineer' }], previousGrants: [] } },
  ]);
});

test('an invitation without a role is blocked', async () => {
  const backend = createManagerBackend();
  await renderApp({ backend, route: { name: 'InviteUser', params: { siteId } } });
  fireEvent.changeText(screen.getByLabelText('Work email'), 'new@example.com');

  await pressButton('Send invitation');

  expect(screen.getByText('Choose at least one role')).toBeOnTheScreen();
});

test('a refused invitation shows the reason and keeps what was typed', async () => {
  const backend = createManagerBackend();
  backend.http.setHandler(createInvitation, () =>
    Promise.reject(createRefusal(503, 'mailNotConfigured', 'Set SMTP_URL.')),
  );
  await renderApp({ backend, route: { name: 'InviteUser', params: { siteId } } });
  fireEvent.changeText(screen.getByLabelText('Work email'), 'new@example.com');
  await toggleRole(/Whole site/, /^Operator/);

  await pressButton('Send invitation');

  expect(screen.getByText('Set SMTP_URL.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue('new@example.com');
});

describe('an invitation link', () => {
  const url = 'gaugehouse://accept-invitation?code=AB-12&server=https%3A%2F%2Fother.example.com';

  test.each([
    ['supplies the server address on a fresh install', null, 'other.example.com'],
    [
      'does not replace the server that the phone already uses',
      'https://plant.example.com',
      'plant.example.com',
    ],
  ])('%s', async (_title, defaultServerAddress, expectedText) => {
    const { adapters } = await renderApp({ isSignedIn: false, settings: { defaultServerAddress } });

    act(() => adapters.links.openUrl(url));

    expect(await screen.findByLabelText('Invitation code')).toHaveDisplayValue('AB-12');
    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(expectedText);
  });

  test('for another email asks the signed-in user to sign out', async () => {
    const { backend, adapters } = await renderApp();
    backend.http.setHandler(previewInvitation, () => ({
      email: 'new@example.com',
      siteName: 'Riverside',
      invitedByName: 'Maria',
      hasAccount: false,
    }));
    act(() => adapters.links.openUrl(url));

    await pressButton('Continue');

    expect(screen.getByText(/Sign out in Settings/)).toBeOnTheScreen();
  });
});
