import { z } from 'zod';

const UNREACHABLE_MESSAGE = 'Can’t reach the server. Check your connection.';
const TIMEOUT_MESSAGE = 'The server took too long to answer. Check your connection.';
const UNEXPECTED_RESPONSE_MESSAGE = 'The server gave an unexpected answer. Try again in a moment.';

const refusalSchema = z.looseObject({
  code: z.string(),
  reason: z.string(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
});

type RefusalBody = z.infer<typeof refusalSchema>;

/** The server responded, and did not perform the request. */
export class ApiRefusalError extends Error {
  override readonly name = 'ApiRefusalError';
  readonly code: string;
  /** A sentence for the user. */
  readonly reason: string;
  readonly fieldErrors: Readonly<Record<string, string>>;

  constructor(
    readonly status: number,
    /** The whole response body, for refusals that carry further properties. */
    readonly body: RefusalBody,
  ) {
    super(`Request refused with status=${status}, code=${body.code}`);
    this.code = body.code;
    this.reason = body.reason;
    this.fieldErrors = body.fieldErrors ?? {};
  }
}

/** No usable response arrived, so the server may or may not have performed the request. */
export class ApiNetworkError extends Error {
  override readonly name = 'ApiNetworkError';

  constructor(readonly kind: 'unreachable' | 'timeout' | 'unexpectedResponse') {
    super(`Request outcome unknown: kind=${kind}`);
  }
}

/** Classifies an error response. A 500, or a page from a proxy, says nothing about the outcome. */
export function createResponseError(status: number, body: unknown): ApiRefusalError | ApiNetworkError {
  const refusal = refusalSchema.safeParse(body);
  return refusal.success && status !== 500
    ? new ApiRefusalError(status, refusal.data)
    : new ApiNetworkError('unexpectedResponse');
}

export function isRefusalWithStatus(error: unknown, ...statuses: number[]): error is ApiRefusalError {
  return error instanceof ApiRefusalError && statuses.includes(error.status);
}

/** Returns the sentence that the user sees for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiRefusalError) return error.reason;
  if (!(error instanceof ApiNetworkError)) return 'Something went wrong. Try again.';
  return {
    unreachable: UNREACHABLE_MESSAGE,
    timeout: TIMEOUT_MESSAGE,
    unexpectedResponse: UNEXPECTED_RESPONSE_MESSAGE,
  }[error.kind];
}
