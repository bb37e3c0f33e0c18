import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,system}/**/*.test.ts'],
    globalSetup: 'src/testing/globalSetup.ts',
    // Each worker holds a pool; this stays within PostgreSQL's default 100 connections.
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    teardownTimeout: 60_000,
  },
});
