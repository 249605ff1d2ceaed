import type { ReactElement } from 'react';
import { useController, type Control, type FieldErrors, type FieldPath } from 'react-hook-form';
import type { OptionField, OptionTexts } from '../../../app/plant/optionFields';
import { ChoiceRow, FormInputRow } from '../../components';

interface ValuesWithOptions {
  options: OptionTexts;
}

interface OptionRowProps<Values extends ValuesWithOptions> {
  readonly control: Control<Values>;
  readonly field: OptionField;
}

const KEYBOARD_KINDS = {
  number: 'number',
  integer: 'digits',
  numberList: 'code',
  text: 'text',
  code: 'code',
  multiline: 'code',
} as const;

function getPath<Values extends ValuesWithOptions>({ name }: OptionField): FieldPath<Values> {
  return `options.${name}` as FieldPath<Values>;
}

function OptionChoiceRow<Values extends ValuesWithOptions>({
  control,
  field,
}: OptionRowProps<Values>): ReactElement {
  const { field: binding, fieldState } = useController({ control, name: getPath<Values>(field) });
  const { label, hint, choices = [], placeholder = '' } = field;
  return (
    <ChoiceRow
      label={label}
      hint={hint}
      options={choices.map((choice) => ({ ...choice, value: String(choice.value) }))}
      value={(binding.value as string) || placeholder}
      error={fieldState.error?.message}
      onChange={binding.onChange}
    />
  );
}

export function OptionRow<Values extends ValuesWithOptions>({
  control,
  field,
}: OptionRowProps<Values>): ReactElement {
  const { input, label, placeholder, unit, hint } = field;
  if (input === 'choice') return <OptionChoiceRow control={control} field={field} />;
  return (
    <FormInputRow
      control={control}
      name={getPath<Values>(field)}
      label={label}
      kind={KEYBOARD_KINDS[input]}
      multiline={input === 'multiline'}
      placeholder={placeholder}
      unit={unit}
      hint={hint}
    />
  );
}

export function OptionRows<Values extends ValuesWithOptions>({
  control,
  fields,
}: {
  readonly control: Control<Values>;
  readonly fields: readonly OptionField[];
}): ReactElement[] {
  return fields.map((field) => <OptionRow key={field.name} control={control} field={field} />);
}

export function hasOptionError(
  errors: FieldErrors<ValuesWithOptions>,
  fields: readonly OptionField[],
): boolean {
  return fields.some(({ name }) => errors.options?.[name] !== undefined);
}
