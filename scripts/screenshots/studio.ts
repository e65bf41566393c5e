import type { Page } from '@playwright/test';
import { startPhones } from '../../bench/app/phones';
import { signInDemoUser } from '../../dev/demo/demo-users';
import { loadDemo } from '../../dev/demo/load-demo';
import type { Actor } from '../../dev/server/actor';
import { type ScratchServer, startScratchServer } from '../../dev/server/scratch-server';
import { picturesLoaded } from '../../test/browser/support/inspect';

export const SCREEN = { width: 390, height: 800 };
export const PIXELS_PER_POINT = 1.5;

/** The real app and server on a scratch copy of the demo data. */
export interface Studio {
  server: ScratchServer;
  reseller: Actor;
  merchant: Actor;
  /** What has been photographed so far, as PNG by name. */
  pictures: Map<string, Buffer>;
  open: (actor: Actor) => Promise<Page>;
  photograph: (page: Page, name: string) => Promise<void>;
  closePhones: () => Promise<unknown>;
  close: () => Promise<void>;
}

export async function openStudio(): Promise<Studio> {
  const server = await startScratchServer();
  const [phones] = await Promise.all([startPhones(server.url), loadDemo(server)]);
  const pages: Page[] = [];
  const pictures = new Map<string, Buffer>();

  return {
    server,
    reseller: await signInDemoUser(server, 'reseller'),
    merchant: await signInDemoUser(server, 'merchant'),
    pictures,
    async open(actor) {
      const page = await phones.open(actor, {
        viewport: SCREEN,
        deviceScaleFactor: PIXELS_PER_POINT,
        reducedMotion: 'reduce',
        permissions: ['clipboard-read', 'clipboard-write'],
      });
      pages.push(page);
      return page;
    },
    async photograph(page, name) {
      await picturesLoaded(page);
      pictures.set(name, await stillPicture(page));
    },
    closePhones: () => Promise.all(pages.splice(0).map((page) => page.context().close())),
    async close() {
      await phones.close();
      await server.close();
    },
  };
}

/** Waits until the screen in view shows this text. Covered screens stay in the page. */
export function see(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function toastGone(page: Page, hasText: string): Promise<void> {
  return page.getByRole('status').filter({ hasText }).waitFor({ state: 'hidden' });
}

/** Lists lay themselves out over several frames. Video never rests, so the tries are counted. */
async function stillPicture(page: Page): Promise<Buffer> {
  const take = (): Promise<Buffer> => page.screenshot({ animations: 'disabled' });
  let picture = await take();
  for (let tries = 0; tries < 3; tries++) {
    const next = await take();
    if (next.equals(picture)) break;
    picture = next;
  }
  return picture;
}
