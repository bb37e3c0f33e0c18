import {resolve} from 'node:path';
import {InvalidArgumentError, Option, type Command} from 'commander';
import type {z} from 'zod';
import {emailSchema} from '../http/schemas.js';
import {
  MAXIMUM_FILE_MEGABYTES,
  MAXIMUM_LINE_COUNT,
  readTextFile,
} from '../imports/textFile.js';
import {dollarsSchema} from '../imports/values.js';
import type {CommandContext} from './runner.js';

export interface SchoolOptions {
  school: string;
}

export interface FileOptions {
  encoding: string;
}

/** Turns a schema into a parser for an option's or argument's text. */
export function createParser<Value>(
  schema: z.ZodType<Value>,
): (text: string) => Value {
  return text => {
    const result = schema.safeParse(text);
    if (!result.success) {
      throw new InvalidArgumentError(`${result.error.issues[0]?.message}.`);
    }
    return result.data;
  };
}

export const parseEmail = createParser(emailSchema);
export const parseDollars = createParser(dollarsSchema);

export function createSchoolOption(): Option {
  return new Option(
    '--school <id>',
    'the id from "schools list"',
  ).makeOptionMandatory();
}

export function addImportCommand(parent: Command): Command {
  return parent
    .command('import')
    .argument(
      '<file>',
      `at most ${MAXIMUM_FILE_MEGABYTES} MB and ${MAXIMUM_LINE_COUNT} lines; see docs/imports.md`,
    )
    .option(
      '--encoding <name>',
      "the file's encoding, such as windows-1252 or utf-16",
      'utf-8',
    );
}

export function readImportFile(
  {workingDirectory}: CommandContext,
  file: string,
  {encoding}: FileOptions,
): Promise<string> {
  return readTextFile(resolve(workingDirectory, file), encoding);
}
