import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import type { Result, RunOptions } from 'axe-core';

const AXE_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

const AXE_OPTIONS: RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  // Every rule still runs. Describing each element that passed would take as long again.
  resultTypes: ['violations'],
  selectors: false,
};

/** What axe finds against WCAG 2.1 AA in what the page shows now. */
export async function findViolations(page: Page) {
  await settle(page);
  if (await page.evaluate('!window.axe')) await page.evaluate(await readFile(AXE_PATH, 'utf8'));
  const violations = await page.evaluate<Result[]>(
    `axe.run(${JSON.stringify(AXE_OPTIONS)}).then(({ violations }) => violations)`,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}

export async function expectAccessible(page: Page) {
  expect(await findViolations(page), 'accessibility violations').toEqual([]);
}

/** Saves `<name>.png` in the folder that `SHOTS` names. Without that setting it does nothing. */
export async function shot(page: Page, name: string) {
  if (!process.env.SHOTS) return;
  await settle(page);
  await picturesLoaded(page);
  await page.screenshot({ path: join(process.env.SHOTS, `${name}.png`) });
}

export function picturesLoaded(page: Page) {
  return page.evaluate(`Promise.allSettled(
    [...document.images].map((image) => Object.assign(image, { loading: 'eager' }).decode()),
  )`);
}

/** Waits for fades to end. Spinners never do. */
export function settle(page: Page) {
  return page.evaluate(`Promise.allSettled(
    document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations !== Infinity)
      .map(({ finished }) => finished),
  )`);
}
