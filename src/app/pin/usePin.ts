import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { BiometricMethod } from '../../platform/PlatformAdapters';
import { useCurrentUser } from '../session/sessionHooks';
import { useServices } from '../useServices';
import { PinVault, type PinCheck, type PinState } from './PinVault';

export interface Pin {
  /** Undefined until the secure store has been read. */
  readonly state: (PinState & { readonly biometricMethod: BiometricMethod | null }) | undefined;
  readonly setPin: (pin: string) => Promise<void>;
  readonly checkPin: (pin: string) => Promise<PinCheck>;
  readonly setBiometricsEnabled: (isEnabled: boolean) => Promise<void>;
}

export function usePin(): Pin {
  const { adapters } = useServices();
  const userId = useCurrentUser().id;
  const vault = useMemo(() => new PinVault(adapters, userId), [adapters, userId]);
  const { data: state, refetch } = useQuery({
    queryKey: ['pin', userId],
    queryFn: async () => ({
      ...(await vault.readState()),
      biometricMethod: await adapters.biometrics.getEnrolledMethod(),
    }),
  });

  async function refetchAfter<Result>(change: Promise<Result>): Promise<Result> {
    const result = await change;
    await refetch();
    return result;
  }

  return {
    state,
    setPin: (pin) => refetchAfter(vault.setPin(pin)),
    checkPin: (pin) => refetchAfter(vault.checkPin(pin)),
    setBiometricsEnabled: (isEnabled) => refetchAfter(vault.setBiometricsEnabled(isEnabled)),
  };
}
