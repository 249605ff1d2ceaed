import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { getErrorMessage } from '../../protocol/apiErrors';
import { verifyPassword } from '../../protocol/generated';
import { useServices } from '../useServices';
import { usePin } from './usePin';

const passwordFormSchema = z.object({ password: z.string().min(1, 'Enter your password') });

type PasswordValues = z.infer<typeof passwordFormSchema>;

interface PinSetup {
  readonly step: 'password' | 'choose' | 'repeat';
  readonly passwordForm: UseFormReturn<PasswordValues>;
  readonly submitPassword: () => void;
  readonly isVerifyingPassword: boolean;
  readonly submitPin: (pin: string) => Promise<void>;
  readonly pinError: string | undefined;
}

/** Setting, changing and unlocking the PIN are the same steps: the account password, then the new PIN twice. */
export function usePinSetup(onSaved?: () => void): PinSetup {
  const { apiClient, adapters } = useServices();
  const { setPin } = usePin();
  const [chosenPin, setChosenPin] = useState<string | null>(null);
  const [pinError, setPinError] = useState<string>();
  const passwordForm = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const verification = useMutation({
    mutationFn: (body: PasswordValues) => verifyPassword({ client: apiClient, body }),
    onSuccess: () => passwordForm.reset(),
    onError(error) {
      adapters.haptics.signalFailure();
      passwordForm.setError('password', { message: getErrorMessage(error) });
    },
  });

  function restartChoice(message: string): void {
    adapters.haptics.signalFailure();
    setChosenPin(null);
    setPinError(message);
  }

  async function submitPin(pin: string): Promise<void> {
    setPinError(undefined);
    if (chosenPin === null) return setChosenPin(pin);
    if (pin !== chosenPin) return restartChoice('The two PINs were different. Start again.');
    try {
      await setPin(pin);
    } catch {
      return restartChoice('This phone couldn’t store the PIN. Try again.');
    }
    adapters.haptics.signalSuccess();
    onSaved?.();
  }

  const pinStep = chosenPin === null ? 'choose' : 'repeat';
  return {
    step: verification.isSuccess ? pinStep : 'password',
    passwordForm,
    submitPassword() {
      if (!verification.isPending) void passwordForm.handleSubmit((values) => verification.mutate(values))();
    },
    isVerifyingPassword: verification.isPending,
    submitPin,
    pinError,
  };
}
