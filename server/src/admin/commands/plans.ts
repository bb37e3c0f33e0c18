import type {Command} from 'commander';
import {formatDollars} from '../../imports/values.js';
import {getSchool} from '../../schools/queries.js';
import {formatCsv} from '../csvOutput.js';
import {
  createSchoolOption,
  parseEmail,
  type SchoolOptions,
} from '../options.js';
import {cancelPlan, listPlans, type OrderFilter} from '../queries.js';
import type {RunCommand} from '../runner.js';

interface ListOptions extends SchoolOptions, OrderFilter {
  pastDue?: boolean;
}

export function addPlanCommands(program: Command, runCommand: RunCommand) {
  const plans = program.command('plans').description("fans' payment plans");

  plans
    .command('list')
    .description('list plans, with their balances')
    .addOption(createSchoolOption())
    .option('--email <email>', "the payer's", parseEmail)
    .option('--order <number>', 'such as 1042-7731')
    .option('--past-due', 'only plans with a missed installment')
    .action((options: ListOptions) =>
      runCommand(async ({transaction, clock}) => {
        const school = await getSchool(transaction, options.school);
        const rows = await listPlans(transaction, school, options, clock.now());
        return formatCsv(
          rows
            .filter(plan => !options.pastDue || plan.status === 'past_due')
            .map(plan => ({
              ...plan,
              total: formatDollars(plan.totalCents),
              paid: formatDollars(plan.paidCents),
              balance: formatDollars(plan.totalCents - plan.paidCents),
              nextDue: plan.nextDueCents && formatDollars(plan.nextDueCents),
            })),
          [
            'id',
            'email',
            'name',
            'order',
            'status',
            'total',
            'paid',
            'balance',
            'nextDueDate',
            'nextDue',
          ],
        );
      }),
    );

  plans
    .command('cancel')
    .description("stop a plan's installments; its tickets stay as they are")
    .argument('<id>', 'the id from "plans list"')
    .action((id: string) =>
      runCommand(async ({transaction, clock}) => {
        await cancelPlan(transaction, id, clock.now());
        return `Cancelled plan ${id}.`;
      }),
    );
}
