import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { rackLaunchOptions } from './test/browser/support/phone-rack';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: ['./test/support/template-database.ts', './test/browser/support/build-host.ts'],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // One more than the cores fills the waits. Each has database pools, of PostgreSQL's 100 connections.
  workers: Math.min(availableParallelism() + 1, 4),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: rackLaunchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
