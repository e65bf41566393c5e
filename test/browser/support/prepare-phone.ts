import type { Page } from '@playwright/test';

/**
 * Accepts the privacy notice, and signs in where there is a token. Only at the first load, so that
 * a reload is a restart of the app, also after a sign-out.
 */
export async function preparePhone(page: Page, token?: string): Promise<void> {
  const stored = JSON.stringify({ installed: true, 'plain:consent': '1', 'secure:token': token });
  await page.addInitScript(
    `if (!sessionStorage.installed) Object.assign(sessionStorage, ${stored})`,
  );
}

/**
 * React's development build reports every element and render to the browser's profiler, where the
 * browser has these two functions. Nobody reads that here, and its warnings need neither.
 */
export async function switchOffProfiling(page: Page): Promise<void> {
  await page.addInitScript('delete console.createTask; delete console.timeStamp');
}
