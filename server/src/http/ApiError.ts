/** Sentences for the user, by dotted field path such as `options.unitId`. */
export type FieldErrors = Record<string, string>;

/** A refusal. `reason` is shown to the user as it is. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly reason: string,
    readonly fieldErrors?: FieldErrors,
  ) {
    super(reason);
  }
}

export function createValidationError(fieldErrors: FieldErrors): ApiError {
  return new ApiError(
    400,
    'invalid',
    Object.values(fieldErrors)[0] ?? 'The request is not valid.',
    fieldErrors,
  );
}

export function assertNoFieldErrors(fieldErrors: FieldErrors): void {
  if (Object.keys(fieldErrors).length > 0) throw createValidationError(fieldErrors);
}

export function createSessionError(): ApiError {
  return new ApiError(401, 'sessionExpired', 'Your session has ended. Sign in again.');
}

export function createForbiddenError(reason: string): ApiError {
  return new ApiError(403, 'forbidden', reason);
}

/** Also for objects that exist but are not visible, so that the two cannot be distinguished. */
export function createNotFoundError(objectName: string): ApiError {
  return new ApiError(404, 'notFound', `This ${objectName} doesn’t exist, or you don’t have access to it.`);
}

export function createVersionConflictError(objectName: string): ApiError {
  return new ApiError(
    409,
    'versionConflict',
    `Someone else changed this ${objectName}. Reload it and try again.`,
  );
}

export function createDatabaseUnavailableError(): ApiError {
  return new ApiError(503, 'databaseUnavailable', 'The server can’t reach its database. Try again shortly.');
}
