import type { ReactElement } from 'react';
import { z } from 'zod';
import { useConnection, useCurrentUser, useServices } from '../../../app';
import { newPasswordSchema, passwordSchema } from '../../../app/session/accountSchemas';
import { changePassword } from '../../../protocol/generated';
import { AppText, Fieldset, FormTextField, PageFrame, showToast, useDiscardGuard } from '../../components';
import { OfflineBanner } from '../../connection/OfflineBanner';
import type { RootScreenProps } from '../../navigation/routes';
import { NewPasswordField, SubmitButton } from './AccountFields';
import { accountStyles } from './accountStyles';
import { useServerForm } from './useServerForm';

const schema = z.object({ currentPassword: passwordSchema, password: newPasswordSchema });

export function ChangePasswordScreen({ navigation }: RootScreenProps<'ChangePassword'>): ReactElement {
  const { apiClient } = useServices();
  const { email } = useCurrentUser();
  const { isOnline } = useConnection();
  const form = useServerForm({
    schema,
    defaultValues: { currentPassword: '', password: '' },
    sendValues: (body) => changePassword({ client: apiClient, body }),
  });
  const { discardSheet, allowRemoval } = useDiscardGuard(form.isDirty);
  const submitPassword = (): void =>
    form.submit(() => {
      showToast('Password changed');
      allowRemoval();
      navigation.goBack();
    });

  return (
    <PageFrame
      title="Change password"
      subtitle={email}
      onBack={() => navigation.goBack()}
      banner={<OfflineBanner updatedAtMs={null} />}
      contentStyle={accountStyles.content}
    >
      <AppText color="secondary">You stay signed in here, and are signed out on your other phones.</AppText>
      <Fieldset isDisabled={!isOnline}>
        <FormTextField
          control={form.control}
          name="currentPassword"
          label="Current password"
          kind="password"
          autoComplete="current-password"
        />
        <NewPasswordField control={form.control} name="password" onSubmitEditing={submitPassword} />
        <SubmitButton label="Change password" state={form} onPress={submitPassword} />
      </Fieldset>
      {discardSheet}
    </PageFrame>
  );
}
