import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/**
 * Each new window would draw the address bar's pop-ups, in a renderer of their own, and start a
 * spare renderer. The flag replaces Playwright's, so the rest are those of its list that call out
 * or change page loads.
 */
const UNWANTED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'InitialWebUI',
  'SpareRendererForSitePerProcess',
  'AimEnabled',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'Translate',
];

function findOnPath() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

/** Starts the machine's own Chromium, which talks to nothing but the pages that it is given. */
export function launchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? findOnPath();
  if (!executablePath) throw new Error('Put chromium on PATH, or set CHROMIUM_PATH.');
  const args = [
    '--disable-background-networking',
    `--disable-features=${UNWANTED_FEATURES.join()}`,
  ];
  return { executablePath, args };
}
