import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { formatServerAddress } from '../../config/serverAddress';
import { signIn } from '../../protocol/generated';
import { useServices } from '../useServices';
import { createServerAddressSchema, emailSchema, passwordSchema } from './accountSchemas';
import { useSessionState } from './sessionHooks';

interface SignInValues {
  readonly serverAddress: string;
  readonly email: string;
  readonly password: string;
}

interface SignInForm {
  readonly form: UseFormReturn<SignInValues>;
  readonly submit: () => void;
  readonly isSubmitting: boolean;
  readonly error: Error | null;
}

export function useSignInForm(): SignInForm {
  const { session, settings, adapters } = useServices();
  const serverAddressText = useSessionState((state) => formatServerAddress(state.serverAddress ?? ''));
  const { expiredUser } = session.store.getState();
  const form = useForm<SignInValues>({
    resolver: zodResolver(
      z.object({
        serverAddress: createServerAddressSchema(settings.allowsCleartext),
        email: emailSchema,
        password: passwordSchema,
      }),
    ),
    defaultValues: {
      serverAddress: serverAddressText,
      email: expiredUser?.email ?? '',
      password: '',
    },
  });
  // The invitation and password reset screens can change the address while this form stays mounted.
  useEffect(() => form.setValue('serverAddress', serverAddressText), [form, serverAddressText]);
  const mutation = useMutation({
    mutationFn: async ({ serverAddress, ...body }: SignInValues) => {
      await session.setServerAddress(serverAddress);
      const { data } = await signIn({ client: session.publicApiClient, body });
      await session.startSession(data);
    },
    onError: adapters.haptics.signalFailure,
  });
  const submit = (): void => {
    if (!mutation.isPending) void form.handleSubmit((values) => mutation.mutate(values))();
  };
  return { form, submit, isSubmitting: mutation.isPending, error: mutation.error };
}
