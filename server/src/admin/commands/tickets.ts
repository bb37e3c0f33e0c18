import type {Command} from 'commander';
import type {Transaction} from '../../database/transaction.js';
import {importTickets} from '../../imports/tickets.js';
import {getSchool} from '../../schools/queries.js';
import {
  transferSeasonTicket,
  transferTicket,
  voidSeasonTicket,
  voidTicket,
  type VoidOptions,
} from '../../tickets/revocation.js';
import {formatCsv} from '../csvOutput.js';
import {
  addImportCommand,
  createSchoolOption,
  parseEmail,
  readImportFile,
  type FileOptions,
  type SchoolOptions,
} from '../options.js';
import {
  assertEventFilter,
  isSeasonTicket,
  listTickets,
  type TicketFilter,
} from '../queries.js';
import type {CommandContext, RunCommand} from '../runner.js';

const IDS_DESCRIPTION =
  'ids from "tickets list"; a season_ticket_id covers all its unused passes';

interface ImportOptions extends FileOptions, SchoolOptions {
  allowSimilar?: boolean;
}

async function voidTickets(
  transaction: Transaction,
  ids: string[],
  options: VoidOptions,
): Promise<string> {
  for (const id of ids) {
    if (await isSeasonTicket(transaction, id)) {
      await voidSeasonTicket(transaction, id, options);
    } else {
      await voidTicket(transaction, id, options);
    }
  }
  return `Marked as ${options.status}: ${ids.join(', ')}.`;
}

async function transferTickets(
  context: CommandContext,
  ids: string[],
  email: string,
): Promise<string> {
  const {transaction} = context;
  for (const id of ids) {
    if (await isSeasonTicket(transaction, id)) {
      await transferSeasonTicket(transaction, context, id, email);
    } else {
      await transferTicket(transaction, context, id, email);
    }
  }
  return `Transferred to ${email}: ${ids.join(', ')}.`;
}

export function addTicketCommands(program: Command, runCommand: RunCommand) {
  const tickets = program.command('tickets').description("fans' tickets");

  addImportCommand(tickets)
    .description('issue tickets and plans that fans have already bought')
    .addOption(createSchoolOption())
    .option(
      '--allow-similar',
      'issue new rows even if they could be corrections of imported ones',
    )
    .action((file: string, options: ImportOptions) =>
      runCommand(async context => {
        const text = await readImportFile(context, file, options);
        const result = await importTickets(context, text, {
          schoolId: options.school,
          allowSimilar: options.allowSimilar,
        });
        return `Tickets: ${result.issuedCount} issued, ${result.skippedCount} skipped as already imported. Payment plans: ${result.planCount} added.`;
      }),
    );

  tickets
    .command('list')
    .description('list tickets, season tickets and their passes')
    .addOption(createSchoolOption())
    .option('--email <email>', "the owner's", parseEmail)
    .option('--event <id>', 'the id from "events list"')
    .option('--number <number>', "the ticket's 10 digits", text =>
      text.replace(/[\s-]/g, ''),
    )
    .option('--order <number>', 'such as 1042-7731')
    .action(({school, ...filter}: SchoolOptions & TicketFilter) =>
      runCommand(async ({transaction}) => {
        await getSchool(transaction, school);
        await assertEventFilter(transaction, school, filter.event);
        return formatCsv(await listTickets(transaction, school, filter), [
          'id',
          'number',
          'email',
          'type',
          'eventId',
          'opponent',
          'seat',
          'lot',
          'status',
          'voidReason',
          'order',
          'seasonTicketId',
        ]);
      }),
    );

  tickets
    .command('void')
    .description('void tickets, and put their capacity back on sale')
    .argument('<ids...>', IDS_DESCRIPTION)
    .option('--reason <text>', 'shown to the fan')
    .action((ids: string[], {reason}: {reason?: string}) =>
      runCommand(({transaction}) =>
        voidTickets(transaction, ids, {status: 'voided', reason}),
      ),
    );

  tickets
    .command('refund')
    .description('like void, but shown as refunded; it moves no money')
    .argument('<ids...>', IDS_DESCRIPTION)
    .option('--reason <text>', 'shown to the fan')
    .action((ids: string[], {reason}: {reason?: string}) =>
      runCommand(({transaction}) =>
        voidTickets(transaction, ids, {status: 'refunded', reason}),
      ),
    );

  tickets
    .command('transfer')
    .description('void tickets, and issue new ones to another fan')
    .argument('<ids...>', IDS_DESCRIPTION)
    .requiredOption('--to <email>', "the recipient's email", parseEmail)
    .action((ids: string[], {to}: {to: string}) =>
      runCommand(context => transferTickets(context, ids, to)),
    );
}
