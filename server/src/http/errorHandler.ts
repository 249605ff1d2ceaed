import type { ErrorRequestHandler } from 'express';
import { isDatabaseUnavailable } from '../database/databaseErrors.js';
import type { Logger } from '../runtime/logger.js';
import { ApiError, createDatabaseUnavailableError } from './ApiError.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Express and its body parser attach `status` to the errors that a client causes. */
function isClientError(error: unknown): error is { status: number; limit?: number } {
  return (
    error instanceof Error && 'status' in error && typeof error.status === 'number' && error.status < 500
  );
}

function convertToApiError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (isClientError(error)) {
    return error.limit
      ? new ApiError(
          413,
          'tooLarge',
          `That is too large. The limit is ${error.limit / BYTES_PER_MEGABYTE} MB.`,
        )
      : new ApiError(400, 'invalid', 'The request can’t be read. Send well-formed JSON in UTF-8.');
  }
  return isDatabaseUnavailable(error) ? createDatabaseUnavailableError() : undefined;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    // Express then closes the connection, so that a truncated download cannot pass for a complete one.
    if (response.headersSent) return next(error);

    let refusal = convertToApiError(error);
    if (!refusal) {
      logger.error({ err: error, method: request.method, path: request.path }, 'Request handler failed');
      refusal = new ApiError(500, 'internal', 'Something went wrong on the server. Try again.');
    }
    const { status, code, reason, fieldErrors } = refusal;
    response.status(status).type('json').json({ code, reason, fieldErrors });
  };
}
