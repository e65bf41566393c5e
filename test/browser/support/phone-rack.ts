import type { Language } from '@huoyuan/domain/language';
import type { Browser, BrowserContext, LaunchOptions, Page, ViewportSize } from '@playwright/test';
import { launchOptions } from './chromium';
import { serveHost } from './serve-host';

const LOCALES = { en: 'en-US', zh: 'zh-CN' };

/**
 * React's development build reports every element and render to the browser's profiler, where the
 * browser has these two functions. Nobody reads that here, and its warnings need neither.
 */
const NO_PROFILING = 'delete console.createTask; delete console.timeStamp';

/** For the rack's browser: its tabs share one process, which keeps what it has compiled. */
export function rackLaunchOptions(): LaunchOptions {
  const { args = [], ...options } = launchOptions();
  // A page lives for seconds, so optimising any but its hottest functions costs more than it saves.
  const engine =
    '--no-flush-bytecode --invocation-count-for-maglev=8000 --invocation-count-for-turbofan=60000';
  return { ...options, args: [...args, '--process-per-site', `--js-flags=${engine}`] };
}

export type PhoneRack = Awaited<ReturnType<typeof startPhoneRack>>;

/**
 * Each phone is a new tab, and so has storage of its own. A new context would be no cleaner, and
 * would compile the whole app again.
 */
export async function startPhoneRack(browser: Browser) {
  const host = await serveHost();
  const contexts = new Map<Language, Promise<BrowserContext>>();

  async function newContext(language: Language) {
    const context = await browser.newContext({
      locale: LOCALES[language],
      permissions: ['clipboard-read', 'clipboard-write'],
      // Otherwise every tap waits for a screen to slide in.
      reducedMotion: 'reduce',
      viewport: { width: 390, height: 800 },
    });
    await context.addInitScript(NO_PROFILING);
    // This first tab keeps the process alive between phones.
    await (await context.newPage()).goto(host.blankUrl);
    return context;
  }

  return {
    appUrl: host.url,
    connectTo: host.connectTo,
    async newPhone(language: Language, size: ViewportSize): Promise<Page> {
      const context = contexts.get(language) ?? newContext(language);
      contexts.set(language, context);
      const page = await (await context).newPage();
      await page.setViewportSize(size);
      return page;
    },
    /** Closes every phone, and undoes what a test may have done to their contexts. */
    async clear() {
      for (const context of await Promise.all(contexts.values())) {
        const [, ...phones] = context.pages();
        await Promise.all(phones.map((page) => page.close()));
        await context.setOffline(false);
        context.removeAllListeners('page');
      }
    },
    async close() {
      for (const context of await Promise.all(contexts.values())) await context.close();
      await host.close();
    },
  };
}
