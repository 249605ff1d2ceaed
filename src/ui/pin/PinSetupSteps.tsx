import type { ReactElement } from 'react';
import { useConnection } from '../../app';
import type { PinState } from '../../app/pin/PinVault';
import { usePinSetup } from '../../app/pin/usePinSetup';
import { AppText, Fieldset, FormTextField, RaisedButton } from '../components';
import { PinPad } from './PinPad';

const INTRODUCTIONS = {
  unset: 'A six-digit PIN confirms each command from this phone. Enter your password to set one.',
  ready: 'Enter your password to choose a new PIN.',
  locked: 'Your PIN is locked after five wrong attempts. Enter your password to choose a new one.',
} as const;

interface PinSetupStepsProps {
  readonly status: PinState['status'];
  readonly onSaved?: () => void;
}

/** The content of a sheet that sets, changes or unlocks the PIN. */
export function PinSetupSteps({ status, onSaved }: PinSetupStepsProps): ReactElement {
  const setup = usePinSetup(onSaved);
  const { isOffline } = useConnection();
  if (setup.step !== 'password') {
    const prompt = setup.step === 'choose' ? 'Choose a six-digit PIN' : 'Enter the new PIN again';
    return <PinPad prompt={prompt} error={setup.pinError} onComplete={setup.submitPin} />;
  }
  return (
    <Fieldset isDisabled={isOffline}>
      <AppText color="label">{INTRODUCTIONS[status]}</AppText>
      <FormTextField
        isInset
        control={setup.passwordForm.control}
        name="password"
        label="Account password"
        kind="password"
        autoComplete="current-password"
        returnKeyType="go"
        hint={isOffline ? 'This needs a connection to the server.' : undefined}
        onSubmitEditing={setup.submitPassword}
      />
      <RaisedButton label="Continue" isBusy={setup.isVerifyingPassword} onPress={setup.submitPassword} />
    </Fieldset>
  );
}
