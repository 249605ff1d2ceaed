export type ChoiceValue = string | number | boolean | null;

export interface ChoiceOption<Value extends ChoiceValue> {
  readonly value: Value;
  readonly label: string;
  /** A second line in a list. The search matches it too. */
  readonly description?: string;
}

/** Returns `values` without `value` if it was present, otherwise with `value` appended. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((candidate) => candidate !== value) : [...values, value];
}
