import type { z } from 'zod';
import { ApiError, type FieldErrors } from './ApiError.js';

const MAX_FIELD_ERROR_COUNT = 50;

function describeIssue(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'too_big':
      if (issue.origin === 'string') return `Use at most ${issue.maximum} characters.`;
      if (issue.origin === 'array') return `Use at most ${issue.maximum} entries.`;
      return `Must be ${issue.inclusive ? 'at most' : 'below'} ${issue.maximum}.`;
    case 'too_small':
      if (issue.origin === 'string') return `Use at least ${issue.minimum} characters.`;
      if (issue.origin === 'array') return `Use at least ${issue.minimum} entries.`;
      return `Must be ${issue.inclusive ? 'at least' : 'above'} ${issue.minimum}.`;
    case 'invalid_value':
      return `Must be one of ${issue.values.join(', ')}.`;
    case 'unrecognized_keys':
      return `Unknown setting: ${issue.keys.join(', ')}.`;
    case 'invalid_type':
      if (issue.input === undefined) return 'This is required.';
      return issue.expected === 'int' ? 'Must be a whole number.' : `Must be of type ${issue.expected}.`;
    default:
      return 'This isn’t valid.';
  }
}

type Validation<Output> = { data: Output; fieldErrors?: undefined } | { fieldErrors: FieldErrors };

/** Validates `input`, giving a sentence for the user per invalid field. */
export function validateInput<Output>(schema: z.ZodType<Output>, input: unknown): Validation<Output> {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return { data: result.data };
  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues.slice(0, MAX_FIELD_ERROR_COUNT)) {
    fieldErrors[issue.path.join('.') || 'body'] ??= issue.message;
  }
  return { fieldErrors };
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const validation = validateInput(schema, input);
  if (!validation.fieldErrors) return validation.data;
  const [firstProblem] = Object.entries(validation.fieldErrors).map(
    ([path, message]) => `${path}: ${message}`,
  );
  throw new ApiError(400, 'invalid', `Check ${firstProblem}`, validation.fieldErrors);
}
