import {spawnSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import type {ScreenshotSettings} from '../support/screenshotSettings';
import {writeContactSheets} from './contactSheets';

const USAGE =
  'Usage: npm run screenshots -- DIRECTORY [--area NAME]... [--grep TITLE] [--all-sizes] [--sheets] [--workers COUNT]';

async function captureScreenshots(): Promise<number> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      area: {type: 'string', multiple: true, default: []},
      grep: {type: 'string', default: '.'},
      'all-sizes': {type: 'boolean', default: false},
      sheets: {type: 'boolean', default: false},
      workers: {type: 'string', default: '2'},
    },
  });
  const [directory] = positionals;
  if (directory === undefined || positionals.length > 1) {
    throw new Error(`Expected 1 DIRECTORY, received ${positionals.length}.`);
  }

  const settings: ScreenshotSettings = {
    outputDirectory: path.resolve(directory),
    hasAllSizes: values['all-sizes'],
  };
  mkdirSync(settings.outputDirectory, {recursive: true});
  const startTime = Date.now();
  const {status} = spawnSync(
    process.execPath,
    [
      require.resolve('@playwright/test/cli'),
      'test',
      ...values.area.map(area => `${area}.screens.ts`),
      `--config=${path.join(__dirname, '../playwright.config.ts')}`,
      '--project=screens',
      `--grep=${values.grep}`,
      `--workers=${values.workers}`,
    ],
    {
      stdio: 'inherit',
      env: {...process.env, SCREENSHOT_SETTINGS: JSON.stringify(settings)},
    },
  );
  if (values.sheets) {
    const imagesPerSheet = settings.hasAllSizes ? 5 : 4;
    await writeContactSheets(
      settings.outputDirectory,
      startTime,
      imagesPerSheet,
    );
  }
  return status ?? 1;
}

captureScreenshots().then(
  exitCode => process.exit(exitCode),
  (error: Error) => {
    console.error(`${error.message}\n${USAGE}`);
    process.exit(1);
  },
);
