import {systemClock} from '../clock.js';
import {readEnvironment} from '../settings.js';
import {runEntryPoint} from '../startupError.js';
import {runProgram} from './program.js';

await runEntryPoint(async () => {
  process.exitCode = await runProgram(process.argv.slice(2), {
    environment: readEnvironment(),
    clock: systemClock,
    writeOutput: text => process.stdout.write(text),
    writeError: text => process.stderr.write(text),
  });
});
