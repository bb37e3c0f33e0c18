import {execFile} from 'node:child_process';
import {cp, mkdir, readFile, symlink} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const SHIPPED_PATHS = ['package.json', 'migrations', 'assets'];

export const runExecutable = promisify(execFile);

/** Builds the server into `directory`, with no source and no development package. */
export async function createProductionBuild(directory: string): Promise<void> {
  // `npm run typecheck` checks the types.
  await runExecutable(
    'npm',
    ['run', 'build', '--', '--noCheck', '--outDir', join(directory, 'dist')],
    {cwd: SERVER_DIRECTORY},
  );
  for (const path of SHIPPED_PATHS) {
    await cp(join(SERVER_DIRECTORY, path), join(directory, path), {
      recursive: true,
    });
  }
  const {dependencies} = JSON.parse(
    await readFile(join(directory, 'package.json'), 'utf8'),
  );
  for (const name of Object.keys(dependencies)) {
    const linkPath = join(directory, 'node_modules', name);
    await mkdir(dirname(linkPath), {recursive: true});
    await symlink(join(SERVER_DIRECTORY, 'node_modules', name), linkPath);
  }
}
