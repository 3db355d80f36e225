import { DrizzleQueryError } from 'drizzle-orm';

/** Runs an entry point. A failure prints one line and sets the exit code to 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(
      error instanceof DrizzleQueryError
        ? `Query on DATABASE_URL failed: ${error.cause?.message}`
        : error.message,
    );
    process.exitCode = 1;
  });
}
