import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

/** Sets each server error on the form field of the same path. Returns false when no field matched. */
export function setFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  fieldErrors: Readonly<Record<string, string>>,
): boolean {
  const isFieldPath = (path: string): path is FieldPath<Values> =>
    form.getValues(path as FieldPath<Values>) !== undefined;
  let hasMatch = false;
  for (const [path, message] of Object.entries(fieldErrors)) {
    if (!isFieldPath(path)) continue;
    form.setError(path, { type: 'server', message }, { shouldFocus: !hasMatch });
    hasMatch = true;
  }
  return hasMatch;
}
