import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useConnection, useServices, useSessionState } from '../../../app';
import { findInvitation, type FoundInvitation } from '../../../app/session/accountActions';
import { codeSchema, createServerAddressSchema } from '../../../app/session/accountSchemas';
import { formatServerAddress } from '../../../config/serverAddress';
import { AppText, Fieldset, PageFrame } from '../../components';
import { OfflineBanner } from '../../connection/OfflineBanner';
import type { RootScreenProps, RootStackParamList } from '../../navigation/routes';
import { CodeField, ServerAddressField, SubmitButton } from './AccountFields';
import { accountStyles } from './accountStyles';
import { JoinStep } from './JoinStep';
import { useServerForm } from './useServerForm';

interface InvitationStepsProps {
  readonly link: RootStackParamList['AcceptInvitation'];
  readonly isSignedIn: boolean;
}

function InvitationSteps({ link, isSignedIn }: InvitationStepsProps): ReactElement {
  const services = useServices();
  const [invitation, setInvitation] = useState<FoundInvitation | null>(null);
  // Anyone can send a link, so its address never replaces the server that this phone already uses.
  const serverAddress = useSessionState((state) => state.serverAddress) ?? link?.serverAddress ?? '';
  const form = useServerForm({
    schema: z.object({
      serverAddress: createServerAddressSchema(services.settings.allowsCleartext),
      code: codeSchema,
    }),
    defaultValues: { serverAddress: formatServerAddress(serverAddress), code: link?.code ?? '' },
    sendValues: (values) => findInvitation(services, values),
  });
  if (invitation) return <JoinStep invitation={invitation} />;

  const submitCode = (): void => form.submit(setInvitation);
  return (
    <>
      <AppText color="secondary">Enter the code from your invitation email.</AppText>
      {!isSignedIn && <ServerAddressField control={form.control} name="serverAddress" />}
      <CodeField control={form.control} name="code" label="Invitation code" onSubmitEditing={submitCode} />
      <SubmitButton label="Continue" state={form} onPress={submitCode} />
    </>
  );
}

export function AcceptInvitationScreen({
  navigation,
  route,
}: RootScreenProps<'AcceptInvitation'>): ReactElement {
  const isSignedIn = useSessionState((state) => state.user !== null);
  const { isOffline } = useConnection();
  return (
    <PageFrame
      title="Accept invitation"
      onBack={() => navigation.goBack()}
      banner={<OfflineBanner updatedAtMs={null} />}
      contentStyle={accountStyles.content}
    >
      <Fieldset isDisabled={isOffline}>
        <InvitationSteps key={route.params?.code} link={route.params} isSignedIn={isSignedIn} />
      </Fieldset>
    </PageFrame>
  );
}
