import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { MIN_PASSWORD_LENGTH } from '../../../app/session/accountSchemas';
import { ErrorText, FormTextField, RaisedButton, type FieldBinding } from '../../components';

type FieldProps<Values extends FieldValues> = FieldBinding<Values, Values> & {
  readonly onSubmitEditing?: () => void;
};

export function ServerAddressField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return (
    <FormTextField
      {...props}
      label="Server address"
      kind="url"
      placeholder="plant.example.com"
      submitBehavior="submit"
    />
  );
}

export function CodeField<Values extends FieldValues>(
  props: FieldProps<Values> & { readonly label: string },
): ReactElement {
  return (
    <FormTextField
      {...props}
      kind="code"
      autoCapitalize="characters"
      autoComplete="one-time-code"
      placeholder="XXXX-XXXX-XXXX-XXXX"
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return (
    <FormTextField
      {...props}
      label="New password"
      kind="password"
      autoComplete="new-password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
    />
  );
}

interface SubmitButtonProps {
  readonly label: string;
  readonly state: { readonly isSubmitting: boolean; readonly errorMessage: string | undefined };
  readonly onPress: () => void;
}

/** A form's main button, below the error of its last attempt. */
export function SubmitButton({ label, state, onPress }: SubmitButtonProps): ReactElement {
  return (
    <>
      {state.errorMessage !== undefined && <ErrorText hasIcon message={state.errorMessage} />}
      <RaisedButton label={label} isBusy={state.isSubmitting} onPress={onPress} />
    </>
  );
}
