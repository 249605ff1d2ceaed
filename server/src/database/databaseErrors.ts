import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57)/;
const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];
/** `pg` reports these failures without a code. */
const CONNECTION_MESSAGE_PATTERN =
  /^Connection terminated|timeout exceeded when trying to connect|is not queryable/;

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION &&
    error.constraint === constraintName
  );
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_STATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  return (
    syscall === 'connect' ||
    SOCKET_ERROR_CODES.includes(code) ||
    CONNECTION_MESSAGE_PATTERN.test(error.message)
  );
}
