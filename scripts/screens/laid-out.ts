import type { Page } from '@playwright/test';

/** Waits for the page to stop changing. Lists and pagers measure themselves, and then draw again. */
export function laidOut(page: Page): Promise<void> {
  return page.evaluate(`new Promise((resolve) => {
    let frames = 0;
    let calmFrames = 0;
    const changes = new MutationObserver(() => (calmFrames = 0));
    changes.observe(document.body, { subtree: true, childList: true, attributes: true });
    requestAnimationFrame(function count() {
      if (++calmFrames < 5 && ++frames < 100) requestAnimationFrame(count);
      else resolve(changes.disconnect());
    });
  })`);
}
