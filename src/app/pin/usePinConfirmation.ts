import { useEffect, useRef, useState } from 'react';
import { formatCount } from '../formatting';
import { useServices } from '../useServices';
import { usePin } from './usePin';

interface PinConfirmation {
  readonly error: string | undefined;
  readonly submitPin: (pin: string) => Promise<void>;
  readonly submitBiometrics: (prompt: string) => Promise<void>;
}

/** Calls `onConfirmed` at most once, and never after the caller has unmounted, as when its sheet was closed. */
export function usePinConfirmation(onConfirmed: () => void): PinConfirmation {
  const { adapters } = useServices();
  const { checkPin } = usePin();
  const [error, setError] = useState<string>();
  const canConfirm = useRef(false);
  useEffect(() => {
    canConfirm.current = true;
    return () => {
      canConfirm.current = false;
    };
  }, []);

  function confirmOnce(): void {
    if (!canConfirm.current) return;
    canConfirm.current = false;
    onConfirmed();
  }

  function reportFailure(message: string): void {
    adapters.haptics.signalFailure();
    setError(message);
  }

  return {
    error,
    async submitPin(pin) {
      const check = await checkPin(pin).catch(() => null);
      if (!check) reportFailure('This phone couldn’t check the PIN. Try again.');
      else if (check.isCorrect) confirmOnce();
      else reportFailure(`Wrong PIN. ${formatCount(check.remainingAttemptCount, 'attempt')} left.`);
    },
    async submitBiometrics(prompt) {
      const result = await adapters.biometrics.authenticateUser(prompt);
      if (result === 'passed') confirmOnce();
      if (result === 'failed') reportFailure('That didn’t work. Enter your PIN instead.');
    },
  };
}
