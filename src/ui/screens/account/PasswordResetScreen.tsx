import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { useServices } from '../../../app';
import { redeemResetCode, sendResetCode } from '../../../app/session/accountActions';
import {
  codeSchema,
  createServerAddressSchema,
  emailSchema,
  newPasswordSchema,
} from '../../../app/session/accountSchemas';
import { formatServerAddress } from '../../../config/serverAddress';
import { AppText, FormTextField, PageFrame, TextLink } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { CodeField, NewPasswordField, ServerAddressField, SubmitButton } from './AccountFields';
import { accountStyles } from './accountStyles';
import { useServerForm } from './useServerForm';

function RequestStep({ onSent }: { readonly onSent: () => void }): ReactElement {
  const services = useServices();
  const { serverAddress } = services.session.store.getState();
  const form = useServerForm({
    schema: z.object({
      serverAddress: createServerAddressSchema(services.settings.allowsCleartext),
      email: emailSchema,
    }),
    defaultValues: { serverAddress: formatServerAddress(serverAddress ?? ''), email: '' },
    sendValues: (values) => sendResetCode(services, values),
  });
  const submitEmail = (): void => form.submit(onSent);
  return (
    <>
      <AppText color="secondary">We’ll email you a code to choose a new password.</AppText>
      <ServerAddressField control={form.control} name="serverAddress" />
      <FormTextField
        control={form.control}
        name="email"
        label="Work email"
        kind="email"
        onSubmitEditing={submitEmail}
      />
      <SubmitButton label="Send code" state={form} onPress={submitEmail} />
    </>
  );
}

function RedeemStep({ code }: { readonly code: string }): ReactElement {
  const services = useServices();
  const [serverAddress] = useState(services.session.store.getState().serverAddress);
  const form = useServerForm({
    schema: z.object({
      serverAddress: createServerAddressSchema(services.settings.allowsCleartext),
      code: codeSchema,
      password: newPasswordSchema,
    }),
    defaultValues: { serverAddress: serverAddress ?? '', code, password: '' },
    sendValues: (values) => redeemResetCode(services, values),
  });
  return (
    <>
      <AppText color="secondary">
        If your email has an account, a code is on its way. A new password signs you out on your other phones.
      </AppText>
      {serverAddress === null && <ServerAddressField control={form.control} name="serverAddress" />}
      <CodeField control={form.control} name="code" label="Reset code" />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={() => form.submit()} />
      <SubmitButton label="Set password" state={form} onPress={() => form.submit()} />
    </>
  );
}

export function PasswordResetScreen({ navigation, route }: RootScreenProps<'PasswordReset'>): ReactElement {
  // The parameter selects the step, so that a link opened over this screen moves it on.
  const code = route.params?.code;
  const showCodeStep = (): void => navigation.setParams({ code: '' });
  return (
    <PageFrame title="Reset password" onBack={() => navigation.goBack()} contentStyle={accountStyles.content}>
      {code === undefined ? <RequestStep onSent={showCodeStep} /> : <RedeemStep key={code} code={code} />}
      <View style={accountStyles.link}>
        {code === undefined ? (
          <TextLink variant="body" label="I already have a code" onPress={showCodeStep} />
        ) : (
          <TextLink
            variant="body"
            label="Send me a new code"
            onPress={() => navigation.setParams({ code: undefined })}
          />
        )}
      </View>
    </PageFrame>
  );
}
