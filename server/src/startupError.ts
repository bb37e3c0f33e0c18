/** A failure to start that the operator can fix from the message alone. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

/** Runs an entry point. A `StartupError` exits with its message and no stack. */
export async function runEntryPoint(start: () => Promise<void>): Promise<void> {
  try {
    await start();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
