import type {Command} from 'commander';
import {importSchools} from '../../imports/schools.js';
import type {School} from '../../schools/schemas.js';
import {searchSchools} from '../../schools/search.js';
import {activateSchool, type SchoolProfile} from '../../schools/service.js';
import {formatCsv} from '../csvOutput.js';
import {
  addImportCommand,
  readImportFile,
  type FileOptions,
} from '../options.js';
import {listActiveSchools} from '../queries.js';
import type {RunCommand} from '../runner.js';

function formatSchools(schools: School[]): string {
  return formatCsv(schools, [
    'id',
    'name',
    'city',
    'state',
    'active',
    'timezone',
    'mascot',
    'color',
    'logoUrl',
  ]);
}

export function addSchoolCommands(program: Command, runCommand: RunCommand) {
  const schools = program
    .command('schools')
    .description('the school directory, and the schools on the service');

  addImportCommand(schools)
    .description('add or update schools from an IPEDS HD or NCES EDGE file')
    .action((file: string, options: FileOptions) =>
      runCommand(async context => {
        const text = await readImportFile(context, file, options);
        const result = await importSchools(context, text);
        return `Schools: ${result.createdCount} added, ${result.updatedCount} updated, ${result.unchangedCount} unchanged, ${result.skippedCount} skipped as closed or administrative.`;
      }),
    );

  schools
    .command('list')
    .description(
      'list the best matches of a search, or else the active schools',
    )
    .argument('[words...]', 'a name, alias, city or state')
    .action((words: string[]) =>
      runCommand(async ({transaction}) => {
        if (words.length === 0) {
          return formatSchools(await listActiveSchools(transaction));
        }
        const search = {query: words.join(' '), origin: null};
        return formatSchools(
          (await searchSchools(transaction, search)).schools,
        );
      }),
    );

  schools
    .command('activate')
    .description(
      'put a school on the service and create its signing key; repeat to change its options',
    )
    .argument('<id>', 'the id from "schools list"')
    .option('--mascot <name>', 'such as Hawks')
    .option('--color <hex>', 'such as "#1F55B5"')
    .option('--logo-url <url>', 'the https address of a square PNG')
    .option('--timezone <name>', 'by default, that of its coordinates')
    .action((id: string, profile: SchoolProfile) =>
      runCommand(async context =>
        formatSchools([
          await activateSchool(context.transaction, context, id, profile),
        ]),
      ),
    );
}
