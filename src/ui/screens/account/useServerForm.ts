import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type Control, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { getErrorMessage } from '../../../protocol/apiErrors';
import { setFieldErrors } from '../../components';

interface ServerFormOptions<Values extends FieldValues, Result> {
  readonly schema: z.ZodType<Values, Values>;
  readonly defaultValues: DefaultValues<Values>;
  readonly sendValues: (values: Values) => Promise<Result>;
}

interface ServerForm<Values extends FieldValues, Result> {
  readonly control: Control<Values, unknown, Values>;
  /** `onSuccess` is skipped when the screen has closed in the meantime. */
  readonly submit: (onSuccess?: (result: Result, values: Values) => void) => void;
  readonly isDirty: boolean;
  readonly isSubmitting: boolean;
  /** The last failure, unless it is shown on a field. */
  readonly errorMessage: string | undefined;
}

/** A validated form that sends its values once, and puts the server's field errors on their fields. */
export function useServerForm<Values extends FieldValues, Result>({
  schema,
  defaultValues,
  sendValues,
}: ServerFormOptions<Values, Result>): ServerForm<Values, Result> {
  const form = useForm<Values, unknown, Values>({ resolver: zodResolver(schema), defaultValues });
  const [errorMessage, setErrorMessage] = useState<string>();
  const mutation = useMutation({
    mutationFn: sendValues,
    onMutate: () => setErrorMessage(undefined),
    onError(error) {
      const isOnField = setFieldErrors(form, error);
      if (!isOnField) setErrorMessage(getErrorMessage(error));
    },
  });
  return {
    control: form.control,
    submit(onSuccess) {
      if (!mutation.isPending) void form.handleSubmit((values) => mutation.mutate(values, { onSuccess }))();
    },
    isDirty: form.formState.isDirty,
    isSubmitting: mutation.isPending,
    errorMessage,
  };
}
