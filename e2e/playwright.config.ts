import {defineConfig} from '@playwright/test';
import {availableParallelism} from 'node:os';
import {getLaunchOptions, PHONE_CONTEXT_OPTIONS} from './support/browser';
import type {TestOptions} from './support/fixtures';
import {getScreenshotSettings} from './support/screenshotSettings';

const MAX_WORKER_COUNT = 4;

export default defineConfig<TestOptions>({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'flows', testMatch: '*.spec.ts'},
    {
      name: 'screens',
      testMatch: '*.screens.ts',
      use: {
        scenarioOptions: {schoolName: 'Riverton State'},
        contextOptions: {reducedMotion: 'reduce'},
        deviceScaleFactor: getScreenshotSettings() ? 2 : 1,
      },
    },
  ],
});
