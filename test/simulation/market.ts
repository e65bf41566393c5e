import type { DevServer } from '../../dev/server/dev-server';
import { addRecipient, URUMQI } from '../actors/addresses';
import { listProduct } from '../actors/listing';

const MERCHANTS = 3;
const RESELLERS = 10;
const XINJIANG = '650000';

/** Few enough that buyers keep taking each other's last unit. */
export const FULL_SHELF = 12;

/** Two variants share a price, so that one can be exchanged for the other. */
const SKUS = [
  { price: 2990, groupOffer: { price: 1999, size: 3, hours: 2 } },
  { price: 2990 },
  { price: 3333, groupOffer: { price: 2501, size: 2, hours: 1 } },
];

const PRODUCTS = [{ dispatchHours: 1 }, { dispatchHours: 48, freeShipExcludedRegions: [XINJIANG] }];

const times = <Item>(length: number, make: (index: number) => Promise<Item>) =>
  Promise.all(Array.from({ length }, (_, index) => make(index)));

export type Market = Awaited<ReturnType<typeof openMarket>>;

/** The people of the simulation, with their goods and their customers. */
export async function openMarket(server: DevServer) {
  const merchants = await times(MERCHANTS, async (index) => {
    const login = String(19_800_000_000 + index);
    const role = { role: 'merchant', displayName: '王老板', shopName: `源头工厂${index}号店` };
    const actor = await server.signIn(login, role);
    const products = await Promise.all(
      PRODUCTS.map((terms) => listProduct(actor, { ...terms, skus: SKUS, stock: FULL_SHELF })),
    );
    return { id: actor.account.id, login, token: actor.token, products };
  });

  const resellers = await times(RESELLERS, async (index) => {
    const login = String(19_900_000_000 + index);
    const actor = await server.signIn(login, { role: 'reseller', displayName: '小美优选' });
    const addresses = await Promise.all(
      [{}, { isOwn: true }, URUMQI].map((address) => addRecipient(actor, address)),
    );
    return { id: actor.account.id, login, token: actor.token, addresses };
  });

  const users = [...merchants, ...resellers];
  return {
    merchants,
    resellers,
    skus: merchants.flatMap(({ products }) => products.flatMap(({ skus }) => skus)),
    user: (userId: string) => users.find(({ id }) => id === userId),

    /** A long run outlasts a session. */
    async signInAgain() {
      for (const user of users) user.token = (await server.signIn(user.login)).token;
    },
  };
}
