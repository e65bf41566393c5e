import type { DevServer } from '../server/dev-server';
import { signInDemoUser } from './demo-users';
import { loadCatalogue } from './listing';

/** Fills an empty database with a small market, through the product's own endpoints. */
export async function loadDemo(server: DevServer): Promise<void> {
  await signInDemoUser(server, 'reseller');
  await loadCatalogue(server);
}
