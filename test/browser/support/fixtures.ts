import type { Language } from '@huoyuan/domain/language';
import { test as base, expect, type Page } from '@playwright/test';
import type { Actor } from '../../../dev/server/actor';
import { serveDevRoutes } from '../../../dev/server/dev-routes';
import type { ScratchOptions } from '../../../dev/server/scratch-server';
import { startWorld, type World } from '../../support/world';
import { ConsoleErrors } from './console-errors';
import { type PhoneRack, startPhoneRack } from './phone-rack';
import { preparePhone } from './prepare-phone';

interface PhoneOptions {
  language?: Language;
  width?: number;
  height?: number;
  /** A `huoyuan://` link that starts the app. */
  link?: string;
  /** Begins at the privacy notice. */
  isFirstStart?: boolean;
}

interface Fixtures {
  /** Set it with `test.use`. */
  worldOptions: ScratchOptions;
  /** This test's own server and database. */
  world: World;
  /** Opens the app on a new phone, signed in as the actor if there is one. */
  open: (actor: Actor | null, options?: PhoneOptions) => Promise<Page>;
  /** Any console error that was not allowed fails the test. */
  consoleErrors: ConsoleErrors;
}

export const test = base.extend<Fixtures, { rack: PhoneRack }>({
  rack: [
    async ({ browser }, use) => {
      const rack = await startPhoneRack(browser);
      await use(rack);
      await rack.close();
    },
    { scope: 'worker' },
  ],

  worldOptions: [{}, { option: true }],

  world: async ({ worldOptions }, use) => {
    const world = await startWorld({ extend: serveDevRoutes, ...worldOptions });
    await use(world);
    await world.close();
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  consoleErrors: async ({}, use) => {
    const errors = new ConsoleErrors();
    await use(errors);
    expect(errors.unexpected(), 'errors on the console').toEqual([]);
  },

  open: async ({ rack, world, consoleErrors }, use) => {
    rack.connectTo(world.url);

    await use(async (actor, options = {}) => {
      const { language = 'en', width = 390, height = 800, link, isFirstStart } = options;
      const page = findingOnlyWhatIsVisible(await rack.newPhone(language, { width, height }));
      consoleErrors.watch(page);
      page.context().on('page', (opened) => consoleErrors.watch(opened));

      if (!isFirstStart) await preparePhone(page, actor?.token);
      await page.goto(link ? `${rack.appUrl}?${new URLSearchParams({ link })}` : rack.appUrl);
      await page.getByRole('tab').or(page.getByRole('button')).first().waitFor();
      return page;
    });

    await rack.clear();
  },
});

/** Covered screens stay in the page. `getByRole` skips them, and this makes the others do so. */
function findingOnlyWhatIsVisible(page: Page) {
  for (const method of ['getByText', 'getByLabel', 'getByPlaceholder'] as const) {
    const find = page[method].bind(page);
    page[method] = (text, options) => find(text, options).filter({ visible: true });
  }
  return page;
}
