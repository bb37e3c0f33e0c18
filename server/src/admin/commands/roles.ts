import {Argument, type Command} from 'commander';
import {staffRoleSchema, type StaffRole} from '../../roles/schemas.js';
import {grantRole, revokeRole} from '../../roles/service.js';
import {getSchool} from '../../schools/queries.js';
import {ApiError} from '../../apiError.js';
import {formatCsv} from '../csvOutput.js';
import {
  createSchoolOption,
  parseEmail,
  type SchoolOptions,
} from '../options.js';
import {listRoles} from '../queries.js';
import type {RunCommand} from '../runner.js';

function addAssignmentCommand(parent: Command, name: string): Command {
  return parent
    .command(name)
    .argument('<email>', "the staff member's email", parseEmail)
    .addArgument(new Argument('<role>').choices(staffRoleSchema.options))
    .addOption(createSchoolOption());
}

export function addRoleCommands(program: Command, runCommand: RunCommand) {
  const roles = program.command('roles').description("a school's staff");

  addAssignmentCommand(roles, 'grant')
    .description('let someone scan at the gate or sell at the box office')
    .action((email: string, role: StaffRole, {school}: SchoolOptions) =>
      runCommand(async ({transaction}) =>
        (await grantRole(transaction, {email, role, schoolId: school}))
          ? `Granted ${role} to ${email}.`
          : `${email} already has ${role}.`,
      ),
    );

  addAssignmentCommand(roles, 'revoke')
    .description('remove a role, with effect from the next request')
    .action((email: string, role: StaffRole, {school}: SchoolOptions) =>
      runCommand(async ({transaction}) => {
        if (!(await revokeRole(transaction, {email, role, schoolId: school}))) {
          throw new ApiError(
            404,
            'not_found',
            `${email} does not have ${role} at school ${school}`,
          );
        }
        return `Revoked ${role} from ${email}.`;
      }),
    );

  roles
    .command('list')
    .description('list staff and their roles')
    .addOption(createSchoolOption())
    .action(({school}: SchoolOptions) =>
      runCommand(async ({transaction}) => {
        await getSchool(transaction, school);
        return formatCsv(await listRoles(transaction, school), [
          'email',
          'role',
        ]);
      }),
    );
}
