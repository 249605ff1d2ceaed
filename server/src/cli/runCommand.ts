import { isDatabaseUnavailable } from '../database/databaseErrors.js';

function describeFailure(error: unknown): string {
  if (isDatabaseUnavailable(error)) return 'PostgreSQL is unreachable. Start it, or correct DATABASE_URL.';
  return error instanceof Error ? error.message : String(error);
}

/** Runs an entry point. A failure prints one line and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}

export function waitForStopSignal(): Promise<NodeJS.Signals> {
  // The listeners stay, so that a repeated signal does not interrupt the final flush.
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
