import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {parse} from 'csv-parse/sync';
import {DEVELOPMENT_ENVIRONMENT} from '../../../dev/settings.js';
import type {Clock} from '../../clock.js';
import {createId} from '../../ids.js';
import {runProgram} from '../program.js';

export interface CommandResult {
  exitCode: number;
  output: string;
  errorOutput: string;
}

/** Runs operator commands in this process. Call `close` to remove its files. */
export function createAdminClient(databaseUrl: string, clock: Clock) {
  const directory = mkdtempSync(join(tmpdir(), 'homestand-admin-'));

  async function runCommand(
    ...commandArguments: string[]
  ): Promise<CommandResult> {
    const result = {output: '', errorOutput: ''};
    const exitCode = await runProgram(commandArguments, {
      environment: {
        ...DEVELOPMENT_ENVIRONMENT,
        DATABASE_URL: databaseUrl,
        INIT_CWD: directory,
      },
      clock,
      writeOutput: text => (result.output += text),
      writeError: text => (result.errorOutput += text),
    });
    return {exitCode, ...result};
  }

  return {
    directory,
    runCommand,

    /** Runs a command that prints CSV, and returns its rows by heading. */
    async listRows(...commandArguments: string[]) {
      const {exitCode, output, errorOutput} = await runCommand(
        ...commandArguments,
      );
      if (exitCode !== 0) {
        throw new Error(errorOutput);
      }
      return parse<Record<string, string>>(output, {columns: true});
    },

    /** Writes lines or bytes, and returns the path relative to `directory`. */
    writeFile(content: string[] | Buffer): string {
      const name = `${createId()}.csv`;
      writeFileSync(
        join(directory, name),
        Array.isArray(content) ? `${content.join('\n')}\n` : content,
      );
      return name;
    },

    close: () => rmSync(directory, {recursive: true}),
  };
}
