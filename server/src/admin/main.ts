import {Command} from 'commander';
import {runEntryPoint} from '../startupError.js';

await runEntryPoint(async () => {
  await new Command('admin')
    .description('Operator commands for a Homestand database.')
    .parseAsync();
});
