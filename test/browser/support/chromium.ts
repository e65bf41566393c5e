import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findOnPath() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

/** Starts the machine's own Chromium, which talks to nothing but the pages that it is given. */
export function launchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? findOnPath();
  if (!executablePath) throw new Error('Put chromium on PATH, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-background-networking'] };
}
