import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiRefusalError } from '../../../protocol/apiErrors';

type FieldErrors = ApiRefusalError['fieldErrors'];

/** Sets each field error of a refusal on the form field of the same path. Returns false when no field matched. */
export function setFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  mapFieldErrors = (fieldErrors: FieldErrors): FieldErrors => fieldErrors,
): boolean {
  if (!(error instanceof ApiRefusalError)) return false;
  const isFieldPath = (path: string): path is FieldPath<Values> =>
    form.getValues(path as FieldPath<Values>) !== undefined;
  let hasMatch = false;
  for (const [path, message] of Object.entries(mapFieldErrors(error.fieldErrors))) {
    if (!isFieldPath(path)) continue;
    form.setError(path, { type: 'server', message }, { shouldFocus: !hasMatch });
    hasMatch = true;
  }
  return hasMatch;
}
