import {Option, type Command} from 'commander';
import type {Transaction} from '../../database/transaction.js';
import {formatLocalTime} from '../../imports/dates.js';
import {listSchoolTicketTypes} from '../../imports/queries.js';
import {countSchema, formatDollars} from '../../imports/values.js';
import {getSchool} from '../../schools/queries.js';
import type {TicketType} from '../../ticketTypes/queries.js';
import {
  createTicketType,
  newTicketTypeSchema,
  type NewTicketType,
} from '../../ticketTypes/service.js';
import {formatCsv} from '../csvOutput.js';
import {
  createParser,
  createSchoolOption,
  parseDollars,
  type SchoolOptions,
} from '../options.js';
import {updateTicketType} from '../queries.js';
import type {RunCommand} from '../runner.js';

interface CreateOptions {
  name: string;
  price: number;
  capacity: number;
  gate?: string;
  event?: string[];
  season?: string;
  kind: 'single' | 'tailgate';
}

const parseCapacity = createParser(
  countSchema.pipe(newTicketTypeSchema.options[0].shape.capacity),
);

function listNewTypes(options: CreateOptions): NewTicketType[] {
  const {name, price, capacity, gate, event = [], season, kind} = options;
  const fields = {name, priceCents: price, capacity, gate};
  return season === undefined
    ? event.map(eventId => ({...fields, kind, eventId}))
    : [{...fields, kind: 'season', seasonId: season}];
}

async function createTypes(
  transaction: Transaction,
  newTypes: NewTicketType[],
): Promise<string> {
  const types: TicketType[] = [];
  for (const newType of newTypes) {
    types.push(await createTicketType(transaction, newType));
  }
  return formatCsv(types, ['id', 'name', 'kind', 'eventId', 'seasonId']);
}

async function listTypes(
  transaction: Transaction,
  schoolId: string,
): Promise<string> {
  const {timezone} = await getSchool(transaction, schoolId);
  const types = await listSchoolTicketTypes(transaction, schoolId);
  return formatCsv(
    types.map(type => ({
      ...type,
      opponentOrSeason: type.scopeName,
      startsAt:
        type.eventStartsAt && formatLocalTime(type.eventStartsAt, timezone),
      price: formatDollars(type.priceCents),
    })),
    [
      'id',
      'name',
      'kind',
      'opponentOrSeason',
      'startsAt',
      'price',
      'capacity',
      'sold',
      'gate',
    ],
  );
}

export function addTicketTypeCommands(
  program: Command,
  runCommand: RunCommand,
) {
  const ticketTypes = program
    .command('ticket-types')
    .description('what a school sells for a game or a season');

  ticketTypes
    .command('create')
    .description(
      'create a ticket type for a season, or one for each given game',
    )
    .requiredOption('--name <name>', 'such as Adult')
    .requiredOption('--price <dollars>', 'such as 12.50', parseDollars)
    .requiredOption('--capacity <count>', 'how many can be sold', parseCapacity)
    .option('--event <ids...>', 'ids from "events list"')
    .addOption(
      new Option('--kind <kind>', 'with --event')
        .choices(['single', 'tailgate'])
        .default('single'),
    )
    .addOption(
      new Option('--season <id>', 'a season_id from "events list"').conflicts([
        'event',
        'kind',
      ]),
    )
    .option('--gate <name>', 'the gate shown on its tickets')
    .action((options: CreateOptions, command: Command) => {
      const newTypes = listNewTypes(options);
      if (newTypes.length === 0) {
        command.error("error: option '--event' or '--season' is required");
      }
      return runCommand(({transaction}) => createTypes(transaction, newTypes));
    });

  ticketTypes
    .command('list')
    .description('list ticket types, with how many are sold')
    .addOption(createSchoolOption())
    .action(({school}: SchoolOptions) =>
      runCommand(({transaction}) => listTypes(transaction, school)),
    );

  ticketTypes
    .command('update')
    .description('change the capacity, or the price of later sales')
    .argument('<id>', 'the id from "ticket-types list"')
    .option('--price <dollars>', 'such as 12.50', parseDollars)
    .option('--capacity <count>', 'how many can be sold', parseCapacity)
    .action((id: string, options: {price?: number; capacity?: number}) =>
      runCommand(async ({transaction}) => {
        await updateTicketType(transaction, id, {
          priceCents: options.price,
          capacity: options.capacity,
        });
        return `Updated ticket type ${id}.`;
      }),
    );
}
