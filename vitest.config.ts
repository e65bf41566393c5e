import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,bench,dev,integrations,packages,scripts,test}/**/*.test.ts'],
    globalSetup: 'test/support/template-database.ts',
    setupFiles: ['test/support/seed-properties.ts'],
    // No test replaces a module, so the files of one worker can share what it has loaded.
    isolate: false,
    // Each worker holds a few database pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(availableParallelism(), 3),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
