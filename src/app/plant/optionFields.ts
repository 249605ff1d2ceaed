import { formatExactNumber, parseNumber } from '../formatting';

const HEXADECIMAL_NUMBER = /^0x[\da-f]+$/i;

export interface OptionChoice {
  readonly value: string | number;
  readonly label: string;
  readonly description?: string;
}

/** One entry of a device's or a tag's `options`, as a row of its editor. */
export interface OptionField<Name extends string = string> {
  readonly name: Name;
  readonly label: string;
  readonly input: 'number' | 'integer' | 'numberList' | 'text' | 'code' | 'multiline' | 'choice';
  /** For a choice. An empty value stands for leaving the option unset. */
  readonly choices?: readonly OptionChoice[];
  /** What the server assumes while the option is unset, or else an example that starts with “e.g.”. */
  readonly placeholder?: string;
  readonly unit?: string;
  readonly hint?: string;
  readonly isAdvanced?: boolean;
}

/** Options as a form holds them. Empty text is an unset option. */
export type OptionTexts = Record<string, string>;

type OptionValue = string | number | readonly number[];

export interface ParsedOptions {
  readonly options: Readonly<Record<string, OptionValue>>;
  /** By option name. */
  readonly errors: Readonly<Record<string, string>>;
}

function formatOption(value: OptionValue | undefined): string {
  if (typeof value === 'object') return value.map(formatExactNumber).join(' ');
  return typeof value === 'string' ? value : formatExactNumber(value);
}

export function formatOptions(
  fields: readonly OptionField[],
  options: Readonly<Record<string, OptionValue | undefined>>,
): OptionTexts {
  return Object.fromEntries(fields.map(({ name }) => [name, formatOption(options[name])]));
}

function parseNumberList(text: string): number[] | null {
  // "1,2" could be one decimal or two values.
  if (text.includes(',')) return null;
  const numbers = text
    .split(/\s+/)
    .map((word) => (HEXADECIMAL_NUMBER.test(word) ? Number(word) : parseNumber(word)));
  return numbers.every((number) => number !== null) ? numbers : null;
}

function parseOption(field: OptionField, text: string): { value: OptionValue | null; error: string } {
  switch (field.input) {
    case 'number':
      return { value: parseNumber(text), error: 'Enter a number' };
    case 'integer':
      return { value: /^\d{1,15}$/.test(text) ? Number(text) : null, error: 'Enter a whole number' };
    case 'numberList':
      return { value: parseNumberList(text), error: 'Enter numbers with spaces between them, and no commas' };
    case 'choice':
      return {
        value: field.choices?.find(({ value }) => String(value) === text)?.value ?? null,
        error: 'Choose one',
      };
    default:
      return { value: text, error: '' };
  }
}

/** Only `fields` are read, so text left in a row that is now hidden is not submitted. */
export function parseOptions(fields: readonly OptionField[], texts: Readonly<OptionTexts>): ParsedOptions {
  const options: Record<string, OptionValue> = {};
  const errors: Record<string, string> = {};
  for (const field of fields) {
    const text = texts[field.name]?.trim() ?? '';
    if (text === '') continue;
    const { value, error } = parseOption(field, text);
    if (value === null) errors[field.name] = error;
    else options[field.name] = value;
  }
  return { options, errors };
}
