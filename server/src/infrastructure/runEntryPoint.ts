import { ConfigurationError } from '../config';

/** Runs a program's `main`. A `ConfigurationError` ends the process with one line and status 1. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof ConfigurationError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
