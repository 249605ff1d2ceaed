import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useConnection, useServices, useSite, useSiteTree } from '../../../app';
import { listManagedScopes } from '../../../app/people/grantScopes';
import { reloadPeopleAfter } from '../../../app/people/peopleQueries';
import { emailSchema } from '../../../app/session/accountSchemas';
import { createInvitation } from '../../../protocol/generated';
import {
  ErrorText,
  Fieldset,
  FormInputRow,
  PageFrame,
  RaisedButton,
  RowGroup,
  showToast,
  useDiscardGuard,
} from '../../components';
import { NotPermittedView } from '../../connection/NotPermittedView';
import { OfflineBanner } from '../../connection/OfflineBanner';
import type { RootScreenProps } from '../../navigation/routes';
import { useServerForm } from '../account/useServerForm';
import { GrantRows, grantsSchema } from './GrantRows';

const schema = z.object({ email: emailSchema, grants: grantsSchema.min(1, 'Choose at least one role') });

export function InviteUserScreen({ navigation }: RootScreenProps<'InviteUser'>): ReactElement {
  const services = useServices();
  const site = useSite();
  const scopes = listManagedScopes(site, useSiteTree().tree?.sections ?? []);
  const { isOnline } = useConnection();
  const form = useServerForm({
    schema,
    defaultValues: { email: '', grants: [] },
    sendValues: (body) =>
      reloadPeopleAfter(
        services,
        createInvitation({ client: services.apiClient, path: { siteId: site.id }, body }),
      ),
  });
  const { discardSheet, allowRemoval } = useDiscardGuard(form.isDirty);
  const submitInvitation = (): void =>
    form.submit((_response, { email }) => {
      showToast(`Invitation sent to ${email}`);
      allowRemoval();
      navigation.goBack();
    });

  const footer = (
    <>
      {form.errorMessage !== undefined && <ErrorText hasIcon message={form.errorMessage} />}
      <RaisedButton
        icon={Send}
        label="Send invitation"
        isBusy={form.isSubmitting}
        isDisabled={!isOnline}
        onPress={submitInvitation}
      />
    </>
  );
  return (
    <PageFrame
      title="Invite someone"
      subtitle={site.name}
      onBack={() => navigation.goBack()}
      banner={<OfflineBanner />}
      footer={scopes.length > 0 && footer}
    >
      {scopes.length === 0 ? (
        <NotPermittedView />
      ) : (
        <Fieldset isDisabled={!isOnline}>
          <RowGroup note="They get a code by email, which works once.">
            <FormInputRow
              isStacked
              control={form.control}
              name="email"
              label="Work email"
              kind="email"
              autoComplete="off"
            />
          </RowGroup>
          <GrantRows control={form.control} name="grants" scopes={scopes} />
        </Fieldset>
      )}
      {discardSheet}
    </PageFrame>
  );
}
