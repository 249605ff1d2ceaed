import type { ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { useServices, useSessionState } from '../../../app';
import {
  joinAsCurrentUser,
  joinAsNewUser,
  signInAndJoin,
  type FoundInvitation,
} from '../../../app/session/accountActions';
import { newPasswordSchema, passwordSchema } from '../../../app/session/accountSchemas';
import { AppText, Banner, FormTextField, showToast } from '../../components';
import { useRootNavigation } from '../../navigation/routes';
import { NewPasswordField, SubmitButton } from './AccountFields';
import { useServerForm } from './useServerForm';

interface JoinProps {
  readonly invitation: FoundInvitation;
}

function NewAccountForm({ invitation }: JoinProps): ReactElement {
  const services = useServices();
  const form = useServerForm({
    schema: z.object({
      displayName: z.string().trim().min(1, 'Enter your name'),
      password: newPasswordSchema,
    }),
    defaultValues: { displayName: '', password: '' },
    sendValues: (values) => joinAsNewUser(services, { ...values, code: invitation.code }),
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        hint="Shown to colleagues on alarms and commands"
      />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={() => form.submit()} />
      <SubmitButton label="Create account" state={form} onPress={() => form.submit()} />
    </>
  );
}

function ExistingAccountForm({ invitation }: JoinProps): ReactElement {
  const services = useServices();
  const form = useServerForm({
    schema: z.object({ password: passwordSchema }),
    defaultValues: { password: '' },
    sendValues: ({ password }) => signInAndJoin(services, invitation, password),
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        kind="password"
        autoComplete="current-password"
        hint="You already have an account. Enter its password."
        onSubmitEditing={() => form.submit()}
      />
      <SubmitButton label="Sign in and join" state={form} onPress={() => form.submit()} />
    </>
  );
}

function CurrentAccountForm({ invitation }: JoinProps): ReactElement {
  const services = useServices();
  const navigation = useRootNavigation();
  const form = useServerForm({
    schema: z.object({}),
    defaultValues: {},
    sendValues: () => joinAsCurrentUser(services, invitation.code),
  });
  const openSite = (siteId: string): void => {
    showToast(`You’ve joined ${invitation.siteName}`);
    navigation.reset({ routes: [{ name: 'SitePicker' }, { name: 'Site', params: { siteId } }] });
  };
  return <SubmitButton label="Join site" state={form} onPress={() => form.submit(openSite)} />;
}

function JoinForm({ invitation }: JoinProps): ReactElement {
  const signedInEmail = useSessionState((state) => state.user?.email);
  if (signedInEmail === invitation.email) return <CurrentAccountForm invitation={invitation} />;
  if (signedInEmail !== undefined) {
    return (
      <Banner
        tone="neutral"
        message={`You’re signed in as ${signedInEmail}. Sign out in Settings to accept this invitation.`}
      />
    );
  }
  return invitation.hasAccount ? (
    <ExistingAccountForm invitation={invitation} />
  ) : (
    <NewAccountForm invitation={invitation} />
  );
}

export function JoinStep({ invitation }: JoinProps): ReactElement {
  return (
    <>
      <View>
        <AppText variant="headline">Join {invitation.siteName}</AppText>
        <AppText color="secondary">
          {invitation.invitedByName} invited {invitation.email}.
        </AppText>
      </View>
      <JoinForm invitation={invitation} />
    </>
  );
}
