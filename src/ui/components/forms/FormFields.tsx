import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import type { ChoiceValue } from '../inputs/choiceOption';
import type { InputBoxProps } from '../inputs/InputBox';
import { TextField, type TextFieldProps } from '../inputs/TextField';
import { ChoiceRow, type ChoiceRowProps } from '../rows/ChoiceRow';
import { InputRow, type InputRowProps } from '../rows/InputRow';
import { SwitchRow, type SwitchRowProps } from '../rows/SwitchRow';

export interface FieldBinding<Values extends FieldValues, Output> {
  readonly control: Control<Values, unknown, Output>;
  readonly name: FieldPath<Values>;
}

type BoundProps<Props, Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

/** Binds a text field of a form to an `InputBox`, or to a component that wraps one. */
export function useTextBinding<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): Pick<InputBoxProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'> {
  const { field, fieldState } = useController(binding);
  const value: unknown = field.value;
  return {
    value: typeof value === 'string' ? value : '',
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
    ref: field.ref,
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>): ReactElement {
  return <TextField {...props} {...useTextBinding({ control, name })} />;
}

export function FormInputRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<InputRowProps, Values, Output>): ReactElement {
  return <InputRow {...props} {...useTextBinding({ control, name })} />;
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SwitchRowProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SwitchRow
      {...props}
      value={Boolean(field.value)}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormChoiceRow<Values extends FieldValues, Output, Value extends ChoiceValue>({
  control,
  name,
  ...props
}: BoundProps<ChoiceRowProps<Value>, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceRow<Value>
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
