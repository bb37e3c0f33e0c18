import type {Command} from 'commander';
import {formatLocalTime} from '../../imports/dates.js';
import {listFlaggedScans} from '../../scans/flaggedScans.js';
import {getSchool} from '../../schools/queries.js';
import {formatCsv} from '../csvOutput.js';
import {createSchoolOption, type SchoolOptions} from '../options.js';
import {assertEventFilter} from '../queries.js';
import type {RunCommand} from '../runner.js';

export function addScanCommands(program: Command, runCommand: RunCommand) {
  program
    .command('scans')
    .description('what happened at the gates')
    .command('list')
    .description("list admissions to review, in the school's time zone")
    .requiredOption(
      '--flagged',
      'admissions of a ticket that was already used, void or not for the game',
    )
    .addOption(createSchoolOption())
    .option('--event <id>', 'the id from "events list"')
    .action(({school, event}: SchoolOptions & {event?: string}) =>
      runCommand(async ({transaction}) => {
        const {timezone} = await getSchool(transaction, school);
        await assertEventFilter(transaction, school, event);
        const scans = await listFlaggedScans(transaction, {
          schoolId: school,
          eventId: event,
        });
        return formatCsv(
          scans.map(scan => ({
            ...scan,
            scannedAt: formatLocalTime(scan.scannedAt, timezone),
            keptScannedAt:
              scan.keptScannedAt &&
              formatLocalTime(scan.keptScannedAt, timezone),
          })),
          [
            'id',
            'eventId',
            'ticketNumber',
            'reason',
            'scannedAt',
            'gate',
            'staffEmail',
            'keptScannedAt',
            'keptGate',
          ],
        );
      }),
    );
}
