import {Command, CommanderError} from 'commander';
import {ApiError} from '../apiError.js';
import {ImportError} from '../imports/importError.js';
import {StartupError} from '../startupError.js';
import {addEventCommands} from './commands/events.js';
import {addPlanCommands} from './commands/plans.js';
import {addRoleCommands} from './commands/roles.js';
import {addScanCommands} from './commands/scans.js';
import {addSchoolCommands} from './commands/schools.js';
import {addTicketCommands} from './commands/tickets.js';
import {addTicketTypeCommands} from './commands/ticketTypes.js';
import {createRunner, type Runtime} from './runner.js';

function createProgram(runtime: Runtime): Command {
  const program = new Command('admin')
    .description(
      'Operator commands for a Homestand database. Lists are printed as CSV.',
    )
    .configureOutput({
      writeOut: runtime.writeOutput,
      writeErr: runtime.writeError,
    })
    .exitOverride();
  const runCommand = createRunner(runtime);
  addSchoolCommands(program, runCommand);
  addEventCommands(program, runCommand);
  addTicketTypeCommands(program, runCommand);
  addTicketCommands(program, runCommand);
  addPlanCommands(program, runCommand);
  addRoleCommands(program, runCommand);
  addScanCommands(program, runCommand);
  return program;
}

/** Runs the command that `commandArguments` name, and returns its exit code. */
export async function runProgram(
  commandArguments: string[],
  runtime: Runtime,
): Promise<number> {
  try {
    await createProgram(runtime).parseAsync(commandArguments, {from: 'user'});
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) {
      return error.exitCode;
    }
    if (error instanceof ImportError) {
      runtime.writeError(`${error.message}\nNothing was imported.\n`);
      return 1;
    }
    if (error instanceof ApiError || error instanceof StartupError) {
      runtime.writeError(`${error.message}\n`);
      return 1;
    }
    throw error;
  }
}
