import {Option, type Command} from 'commander';
import {z} from 'zod';
import {getEvent} from '../../events/queries.js';
import {eventStatusSchema, type EventStatus} from '../../events/schemas.js';
import {findOrCreateSeason} from '../../events/seasons.js';
import {updateEvent} from '../../events/service.js';
import {createDateTimeSchema, formatLocalTime} from '../../imports/dates.js';
import {importEvents} from '../../imports/events.js';
import {listSchoolEvents, type SchoolEvent} from '../../imports/queries.js';
import {listSchema} from '../../imports/values.js';
import {getSchool} from '../../schools/queries.js';
import {parseInput} from '../../validation.js';
import {formatCsv} from '../csvOutput.js';
import {
  addImportCommand,
  createParser,
  createSchoolOption,
  readImportFile,
  type FileOptions,
  type SchoolOptions,
} from '../options.js';
import type {CommandContext, RunCommand} from '../runner.js';

const scoreSchema = z
  .string()
  .regex(
    /^(\d+[-–:]\d+|none)$/,
    "Expected two scores, the school's first, such as 28-14, or none",
  )
  .transform(text => {
    if (text === 'none') {
      return {scoreUs: null, scoreThem: null};
    }
    const [scoreUs, scoreThem] = text.split(/\D/).map(Number);
    return {scoreUs, scoreThem};
  });

interface ImportOptions extends FileOptions, SchoolOptions {
  allowSimilar?: boolean;
}

interface UpdateOptions {
  status?: EventStatus;
  startsAt?: string;
  score?: z.output<typeof scoreSchema>;
  opponent?: string;
  venue?: string;
  gates?: string[];
  season?: string;
}

function formatEvents(events: SchoolEvent[], timezone: string): string {
  return formatCsv(
    events.map(event => ({
      ...event,
      startsAt: formatLocalTime(event.startsAt, timezone),
      gates: event.gates.join(', '),
    })),
    [
      'id',
      'sport',
      'opponent',
      'home',
      'venue',
      'startsAt',
      'status',
      'scoreUs',
      'scoreThem',
      'gates',
      'season',
      'seasonId',
    ],
  );
}

async function runUpdate(
  context: CommandContext,
  eventId: string,
  {startsAt, score, season, ...changes}: UpdateOptions,
): Promise<string> {
  const {transaction} = context;
  const {schoolId} = await getEvent(transaction, eventId);
  const {timezone} = await getSchool(transaction, schoolId);
  await updateEvent(transaction, context, eventId, {
    ...changes,
    ...score,
    startsAt:
      startsAt &&
      parseInput('--starts-at', createDateTimeSchema(timezone), startsAt),
    seasonId:
      season && (await findOrCreateSeason(transaction, schoolId, season)).id,
  });
  const events = await listSchoolEvents(transaction, schoolId);
  return formatEvents(
    events.filter(event => event.id === eventId),
    timezone,
  );
}

export function addEventCommands(program: Command, runCommand: RunCommand) {
  const events = program.command('events').description("a school's games");

  addImportCommand(events)
    .description('add games from a CSV file, and issue their season passes')
    .addOption(createSchoolOption())
    .option(
      '--allow-similar',
      'add a game even if it resembles one that is not in the file',
    )
    .action((file: string, options: ImportOptions) =>
      runCommand(async context => {
        const text = await readImportFile(context, file, options);
        const result = await importEvents(context, text, {
          schoolId: options.school,
          allowSimilar: options.allowSimilar,
        });
        return `Events: ${result.createdCount} added, ${result.updatedCount} updated, ${result.unchangedCount} unchanged.`;
      }),
    );

  events
    .command('list')
    .description("list games, with their seasons, in the school's time zone")
    .addOption(createSchoolOption())
    .action(({school}: SchoolOptions) =>
      runCommand(async ({transaction}) => {
        const {timezone} = await getSchool(transaction, school);
        return formatEvents(
          await listSchoolEvents(transaction, school),
          timezone,
        );
      }),
    );

  events
    .command('update')
    .description('change a game; its QR codes stay valid')
    .argument('<id>', 'the id from "events list"')
    .addOption(
      new Option('--status <status>').choices(eventStatusSchema.options),
    )
    .option(
      '--starts-at <time>',
      'such as "2027-09-18 7:00 PM", in the school\'s time zone',
    )
    .option(
      '--score <us-them>',
      'such as 28-14; "none" clears it',
      createParser(scoreSchema),
    )
    .option('--opponent <name>')
    .option('--venue <name>')
    .option(
      '--gates <names>',
      'such as "North, South"',
      createParser(listSchema),
    )
    .option('--season <name>', 'add the game to a season, and issue its passes')
    .action((id: string, options: UpdateOptions) =>
      runCommand(context => runUpdate(context, id, options)),
    );
}
