import type { ReactElement } from 'react';
import { usePinConfirmation } from '../../app/pin/usePinConfirmation';
import type { BiometricMethod } from '../../platform/PlatformAdapters';
import { PinPad } from './PinPad';

interface PinConfirmationPadProps {
  /** Null hides the biometric key. */
  readonly biometricMethod: BiometricMethod | null;
  /** Shown in the system's biometric dialog. */
  readonly biometricPrompt: string;
  readonly onConfirmed: () => void;
}

/** The biometric check starts only from its key: a face scan on opening would send before the user has read. */
export function PinConfirmationPad(props: PinConfirmationPadProps): ReactElement {
  const { biometricMethod, biometricPrompt, onConfirmed } = props;
  const { error, submitPin, submitBiometrics } = usePinConfirmation(onConfirmed);
  const onPress = (): void => void submitBiometrics(biometricPrompt);
  return (
    <PinPad
      prompt="Enter your PIN to send"
      error={error}
      onComplete={submitPin}
      biometrics={biometricMethod ? { method: biometricMethod, onPress } : undefined}
    />
  );
}
