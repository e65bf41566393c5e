import { fileURLToPath } from 'node:url';
import type { Page, ViewportSize } from '@playwright/test';
import { build } from 'esbuild';
import { findViolations, picturesLoaded, settle } from '../../test/browser/support/inspect';
import { laidOut } from './laid-out';

export const SMALL = { width: 320, height: 568 };
const LARGE = { width: 430, height: 932 };
/** The small phone drawn out, to show what she would scroll to. */
const UNROLLED = { width: 320, height: 1900 };

export interface Examined {
  small: Buffer;
  large: Buffer;
  unrolled?: Buffer;
  findings: string[];
}

const { outputFiles } = await build({
  entryPoints: [fileURLToPath(new URL('../../dev/browser/find-spills.ts', import.meta.url))],
  bundle: true,
  globalName: 'spills',
  write: false,
});
const FIND_SPILLS = `${outputFiles[0]?.text}; spills.findSpills()`;

const SCROLLS = `[...document.querySelectorAll('*')].some((box) =>
  box.scrollHeight > box.clientHeight + 1 &&
  (box === document.scrollingElement || getComputedStyle(box).overflowY === 'auto') &&
  box.checkVisibility({ visibilityProperty: true }) && !box.closest('[inert]'))`;

/** Photographs and checks what the page shows now at each size. It begins and ends small. */
export async function examine(page: Page, { unroll }: { unroll: boolean }): Promise<Examined> {
  const findings: string[] = [];

  async function resize(size: ViewportSize): Promise<void> {
    await page.setViewportSize(size);
    await laidOut(page);
  }

  async function lookAt(size: ViewportSize): Promise<Buffer> {
    await resize(size);
    await picturesLoaded(page);
    const spills = await page.evaluate<string[]>(FIND_SPILLS);
    findings.push(...spills.map((spill) => `at ${size.width}, ${spill}`));
    return page.screenshot({ type: 'jpeg', quality: 90, caret: 'initial' });
  }

  await settle(page);
  const small = await lookAt(SMALL);
  const unrolled = unroll && (await page.evaluate(SCROLLS)) ? await lookAt(UNROLLED) : undefined;
  findings.push(...(await findViolations(page)));
  const large = await lookAt(LARGE);
  await resize(SMALL);
  return { small, large, unrolled, findings };
}
