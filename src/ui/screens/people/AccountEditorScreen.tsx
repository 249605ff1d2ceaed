import type { ReactElement } from 'react';
import { z } from 'zod';
import { useServices } from '../../../app';
import { reloadPeopleAfter, useAccounts } from '../../../app/people/peopleQueries';
import { ROLE_LABELS } from '../../../app/site/siteLabels';
import { deleteAccount, updateOrganizationRole, type Account } from '../../../protocol/generated';
import { FormChoiceRow, RowGroup } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { useServerForm } from '../account/useServerForm';
import { PersonEditorFrame, PersonPlaceholder } from './PersonEditorFrame';

const ROLE_OPTIONS = [
  { value: null, label: 'None', description: 'Only the roles that they have on each site' },
  { value: 'engineer', label: ROLE_LABELS.engineer, description: 'Creates sites, and is their engineer' },
  { value: 'manager', label: ROLE_LABELS.manager, description: 'Creates sites, and is their manager' },
  {
    value: 'administrator',
    label: ROLE_LABELS.administrator,
    description: 'Manages every site and every account',
  },
];

const schema = z.object({ organizationRole: z.enum(['engineer', 'manager', 'administrator']).nullable() });

function AccountEditor({ account }: { readonly account: Account }): ReactElement {
  const services = useServices();
  const requestOptions = { client: services.apiClient, path: { userId: account.id } };
  const form = useServerForm({
    schema,
    defaultValues: { organizationRole: account.organizationRole },
    sendValues: (body) => reloadPeopleAfter(services, updateOrganizationRole({ ...requestOptions, body })),
  });
  const removal = {
    label: 'Delete account',
    title: `Delete ${account.displayName}’s account?`,
    message: 'They are signed out, and lose their roles on every site. Their name stays in the audit log.',
    sendRequest: () => reloadPeopleAfter(services, deleteAccount(requestOptions)),
  };
  return (
    <PersonEditorFrame account={account} form={form} removal={removal}>
      <RowGroup note="Roles on each site are set in that site’s Users and roles.">
        <FormChoiceRow
          control={form.control}
          name="organizationRole"
          label="Organisation role"
          presentation="list"
          options={ROLE_OPTIONS}
        />
      </RowGroup>
    </PersonEditorFrame>
  );
}

export function AccountEditorScreen({ route }: RootScreenProps<'AccountEditor'>): ReactElement {
  const query = useAccounts();
  const account = query.data?.find(({ id }) => id === route.params.userId);
  return account ? <AccountEditor account={account} /> : <PersonPlaceholder query={query} />;
}
