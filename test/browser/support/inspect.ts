import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails on whatever axe finds against WCAG 2.1 AA in what the page shows now. */
export async function expectAccessible(page: Page) {
  await settle(page);
  const { violations } = await new AxeBuilder({ page })
    // Runs in the page itself, which spares opening a second one.
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect(found, 'accessibility violations').toEqual([]);
}

/** Saves `<name>.png` in the folder that `SHOTS` names. Without that setting it does nothing. */
export async function shot(page: Page, name: string) {
  if (!process.env.SHOTS) return;
  await settle(page);
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await page.screenshot({ path: join(process.env.SHOTS, `${name}.png`) });
}

/** Waits for fades to end. Spinners never do. */
function settle(page: Page) {
  return page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ effect, playState }) =>
          playState !== 'running' || effect?.getTiming().iterations === Infinity,
      ),
  );
}
