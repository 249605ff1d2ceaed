import { type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

interface LoggedError {
  type: string;
  message: string;
  code?: unknown;
  stack?: string;
}

/** Keeps a fixed set of fields, because library errors carry connection options and row values. */
function convertToLoggedError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: String(error) };
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, message: error.message, code, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: convertToLoggedError } }, destination);
}
