import type { ReactElement } from 'react';
import { z } from 'zod';
import { useServices, useSite, useSiteTree } from '../../../app';
import { listManagedScopes, listScopeRoles, selectScopeGrants } from '../../../app/people/grantScopes';
import { reloadPeopleAfter, useSitePeople } from '../../../app/people/peopleQueries';
import { removeSiteUser, updateUserGrants, type SiteUser } from '../../../protocol/generated';
import { Banner } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { useServerForm } from '../account/useServerForm';
import { GrantRows, grantsSchema } from './GrantRows';
import { PersonEditorFrame, PersonPlaceholder } from './PersonEditorFrame';

const schema = z.object({ grants: grantsSchema, previousGrants: grantsSchema });

function UserEditor({ user }: { readonly user: SiteUser }): ReactElement {
  const services = useServices();
  const site = useSite();
  const scopes = listManagedScopes(site, useSiteTree().tree?.sections ?? []);
  const isAdministrator = user.organizationRole === 'administrator';
  const isSiteManager = site.permissions.canManageUsers;
  const grants = selectScopeGrants(user.grants, scopes);
  const requestOptions = { client: services.apiClient, path: { siteId: site.id, userId: user.id } };
  const form = useServerForm({
    schema,
    // `previousGrants` keeps its first value, so that another user's later edit gives a conflict.
    defaultValues: { grants, previousGrants: grants },
    sendValues: (body) => reloadPeopleAfter(services, updateUserGrants({ ...requestOptions, body })),
  });

  const scopeName = isSiteManager ? site.name : 'the sections you manage';
  const keepsAccess = isAdministrator || grants.length < user.grants.length;
  const removal = {
    label: isSiteManager ? 'Remove from this site' : 'Remove from your sections',
    title: `Remove ${user.displayName} from ${scopeName}?`,
    message: keepsAccess
      ? 'These roles end at once. They keep the access that their other role gives them.'
      : 'They lose their access and its alarm notifications at once. Their name stays in the audit log.',
    confirmLabel: 'Remove',
    sendRequest: () => reloadPeopleAfter(services, removeSiteUser(requestOptions)),
  };
  return (
    <PersonEditorFrame
      account={user}
      form={form}
      isReadOnly={!user.canEditGrants}
      removal={user.canEditGrants && grants.length > 0 ? removal : undefined}
    >
      {!user.canEditGrants && (
        <Banner
          tone="neutral"
          message="You can’t change your own roles. Ask another manager or an administrator."
        />
      )}
      {isAdministrator && (
        <Banner
          tone="neutral"
          message="An administrator manages every site. Operating or editing this one needs a further role."
        />
      )}
      <GrantRows
        control={form.control}
        name="grants"
        scopes={scopes}
        isAdministrator={isAdministrator}
        fixedSiteRoles={isSiteManager ? [] : listScopeRoles(user.grants, null)}
      />
    </PersonEditorFrame>
  );
}

export function UserEditorScreen({ route }: RootScreenProps<'UserEditor'>): ReactElement {
  const query = useSitePeople(route.params.siteId);
  const user = query.data?.users.find(({ id }) => id === route.params.userId);
  return user ? <UserEditor user={user} /> : <PersonPlaceholder query={query} />;
}
