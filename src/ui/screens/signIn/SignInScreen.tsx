import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSessionState } from '../../../app';
import { useSignInForm } from '../../../app/session/useSignInForm';
import { formatServerAddress, isEncryptedAddress } from '../../../config/serverAddress';
import { getErrorMessage } from '../../../protocol/apiErrors';
import {
  AppText,
  Banner,
  ErrorText,
  FormTextField,
  Icon,
  Logo,
  PageFrame,
  RaisedButton,
  TextLink,
} from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { iconSizes, spacing } from '../../theme';
import { ServerAddressField } from '../account/AccountFields';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const serverAddress = useSessionState((state) => state.serverAddress);
  const hasSessionExpired = useSessionState((state) => state.expiredUser !== null);
  const [isServerFieldVisible, setIsServerFieldVisible] = useState(serverAddress === null);
  const { form, submit, isSubmitting, error } = useSignInForm();

  return (
    <PageFrame contentStyle={styles.content}>
      <View style={styles.topSpace} />
      <View>
        <Logo />
        <AppText role="heading" variant="value" style={styles.name}>
          Gaugehouse
        </AppText>
        <AppText color="secondary">Sign in with your organisation account.</AppText>
      </View>
      {hasSessionExpired && (
        <Banner tone="neutral" message="Your session has ended. Sign in to carry on where you were." />
      )}
      {isServerFieldVisible && (
        <ServerAddressField
          control={form.control}
          name="serverAddress"
          onSubmitEditing={() => form.setFocus('email')}
        />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label="Work email"
        kind="email"
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        kind="password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {error && <ErrorText hasIcon message={getErrorMessage(error)} />}
      <View>
        <RaisedButton label={error ? 'Retry' : 'Sign in'} isBusy={isSubmitting} onPress={submit} />
        <View style={styles.links}>
          <TextLink
            variant="body"
            label="I have an invitation code"
            onPress={() => navigation.navigate('AcceptInvitation')}
          />
          <TextLink
            variant="body"
            label="I forgot my password"
            onPress={() => navigation.navigate('PasswordReset')}
          />
        </View>
      </View>
      <View style={styles.bottomSpace} />
      {!isServerFieldVisible && serverAddress !== null && (
        <View style={styles.server}>
          <Icon icon={isEncryptedAddress(serverAddress) ? Lock : LockOpen} size={iconSizes.small} />
          <AppText variant="caption" style={styles.serverAddress}>
            {formatServerAddress(serverAddress)}
          </AppText>
          <TextLink variant="caption" label="Change server" onPress={() => setIsServerFieldVisible(true)} />
        </View>
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, gap: spacing.lg },
  topSpace: { flexGrow: 1, maxHeight: 48 },
  name: { marginTop: spacing.md },
  links: { alignItems: 'center', marginTop: spacing.xs },
  bottomSpace: { flexGrow: 1, marginVertical: -spacing.sm },
  server: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  serverAddress: { flex: 1 },
});
