import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Settings } from '@huoyuan/server/settings';
import type { Actor } from './actor';
import { copyDatabase, dropDatabase, scratchDatabaseUrl } from './databases';
import { type DevServer, type DevServerOptions, startDevServer } from './dev-server';

export interface ScratchServer extends DevServer {
  newReseller(displayName?: string): Promise<Actor>;
  newMerchant(shopName?: string): Promise<Actor>;
}

export interface ScratchOptions extends Omit<DevServerOptions, 'settings'> {
  settings?: Partial<Settings>;
  /** A database to start from, which is quicker than migrating an empty one. */
  templateUrl?: string;
}

/** A dev server on a new database and media folder, both of which go when it closes. */
export async function startScratchServer(options: ScratchOptions = {}): Promise<ScratchServer> {
  const databaseUrl = scratchDatabaseUrl();
  if (options.templateUrl) await copyDatabase(options.templateUrl, databaseUrl);
  const mediaDir = await mkdtemp(join(tmpdir(), 'huoyuan-media-'));
  const settings = { databaseUrl, mediaDir, ...options.settings };
  const server = await startDevServer({ ...options, settings });

  let users = 0;
  const newPhone = (): string => `199${String(++users).padStart(8, '0')}`;

  return {
    ...server,
    newReseller: (displayName = '小美优选') =>
      server.signIn(newPhone(), { role: 'reseller', displayName }),
    newMerchant: (shopName = `源头工厂${users + 1}号店`) =>
      server.signIn(newPhone(), { role: 'merchant', displayName: '王老板', shopName }),
    async close() {
      await server.close();
      await Promise.all([dropDatabase(databaseUrl), rm(mediaDir, { recursive: true })]);
    },
  };
}
