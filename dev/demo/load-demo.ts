import type { DevServer } from '../server/dev-server';
import { loadAddresses } from './addresses';
import { loadCart } from './cart';
import { signInDemoUser } from './demo-users';
import { loadGroups } from './groups';
import { readOldNotices } from './inbox';
import { loadCatalogue } from './listing';
import { loadReturns } from './returns';
import { loadSelection } from './selection';
import { loadOrders } from './shipping';

/** Fills an empty database with a small market, through the product's own endpoints. */
export async function loadDemo(server: DevServer): Promise<void> {
  const reseller = await signInDemoUser(server, 'reseller');
  const { customers } = await loadAddresses(reseller);
  const products = await loadCatalogue(server);
  await loadOrders(server, reseller, products, customers);
  await loadReturns(server, reseller, products);
  await loadGroups(server, products, customers);
  await loadSelection(reseller, products);
  await readOldNotices(reseller);
  await readOldNotices(await signInDemoUser(server, 'merchant'));
  // Last, because each purchase above checks out her whole cart.
  await loadCart(reseller, products, customers);
}
