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
