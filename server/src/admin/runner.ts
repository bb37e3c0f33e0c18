import type {Clock} from '../clock.js';
import {assertDatabaseMigrated} from '../database/migrations.js';
import {createPool} from '../database/pool.js';
import {runInTransaction} from '../database/transaction.js';
import type {ImportContext} from '../imports/context.js';
import {createLogger} from '../logger.js';
import {SigningKeyStore} from '../schools/signingKeys.js';
import {parseSettings, settingsSchema, type Environment} from '../settings.js';

export interface Runtime {
  environment: Environment;
  clock: Clock;
  writeOutput(text: string): void;
  writeError(text: string): void;
}

export interface CommandContext extends ImportContext {
  /** The directory that relative file paths start from. */
  workingDirectory: string;
}

/** Runs `operation` in one transaction, and prints its result after the commit. */
export type RunCommand = (
  operation: (context: CommandContext) => Promise<string>,
) => Promise<void>;

export function createRunner(runtime: Runtime): RunCommand {
  return async operation => {
    const {DATABASE_URL, SERVER_SECRET} = parseSettings(
      settingsSchema.pick({DATABASE_URL: true, SERVER_SECRET: true}),
      runtime.environment,
    );
    await assertDatabaseMigrated(DATABASE_URL);
    const pool = createPool(DATABASE_URL, createLogger('silent'), {
      statement_timeout: 0,
    });
    try {
      const signingKeys = new SigningKeyStore(SERVER_SECRET);
      await signingKeys.assertSecretMatches(pool);
      const output = await runInTransaction(pool, transaction =>
        operation({
          transaction,
          signingKeys,
          clock: runtime.clock,
          serverSecret: SERVER_SECRET,
          // npm runs a script in server/, and keeps the caller's directory here.
          workingDirectory: runtime.environment.INIT_CWD ?? process.cwd(),
          report: message => runtime.writeError(`${message}\n`),
        }),
      );
      runtime.writeOutput(`${output.trimEnd()}\n`);
    } finally {
      await pool.end();
    }
  };
}
