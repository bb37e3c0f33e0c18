/** Builds both release bundles as Xcode and Gradle do, and checks their contents. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {
  MAX_BYTECODE_BYTES,
  findViolations,
  type ReleaseBundle,
} from './bundleChecks';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build', 'bundles');
const PLATFORMS = ['ios', 'android'];
// A reserved domain (RFC 2606): these bundles are checked and never shipped.
const EXAMPLE_API_URL = 'https://api.homestand.example';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runMetro(platform: string, bundleFile: string, sourceMapFile: string) {
  execFileSync(
    process.execPath,
    [
      path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundleFile}`,
      `--sourcemap-output=${sourceMapFile}`,
      `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
    ],
    {
      cwd: PROJECT_ROOT,
      env: {...process.env, API_URL: EXAMPLE_API_URL},
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function compileBytecode(bundleFile: string, bytecodeFile: string) {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  execFileSync(
    require.resolve(`hermes-compiler/hermesc/${hermescPath}`),
    // A separate source map keeps debug information out of the bytecode.
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      `-out=${bytecodeFile}`,
      bundleFile,
    ],
    {stdio: 'inherit'},
  );
}

function readModulePaths(sourceMapFile: string): string[] {
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapFile, 'utf8'),
  );
  return sourceMap.sources.map(source =>
    path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
  );
}

function buildBundle(platform: string): ReleaseBundle {
  const bundleFile = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapFile = `${bundleFile}.map`;
  const bytecodeFile = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  runMetro(platform, bundleFile, sourceMapFile);
  compileBytecode(bundleFile, bytecodeFile);

  return {
    modulePaths: readModulePaths(sourceMapFile),
    code: readFileSync(bundleFile, 'utf8'),
    bytecodeBytes: statSync(bytecodeFile).size,
  };
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of PLATFORMS) {
  const bundle = buildBundle(platform);
  console.log(
    `${platform}: ${formatMegabytes(bundle.bytecodeBytes)} of Hermes bytecode ` +
      `(limit ${formatMegabytes(MAX_BYTECODE_BYTES)}), ${bundle.modulePaths.length} modules`,
  );
  for (const violation of findViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
