import type { Markup } from '@huoyuan/domain/markup';
import { newId } from '@huoyuan/server/database/ids';
import { insertRows } from '@huoyuan/server/database/rows';
import type { Actor } from '../../dev/server/actor';
import type { World } from '../support/world';
import { listProduct } from './listing';

export const fixedMarkup = (markupValue: number): Markup => ({ markupType: 'fixed', markupValue });

/** Adds products to her selection, all on the same terms. */
export function select(
  reseller: Actor,
  products: { id: string }[],
  terms: { markup?: Markup; customTitle?: string } = {},
) {
  const items = products.map(({ id }) => ({ productId: id, ...terms }));
  return reseller.call('addToSelection', { items });
}

export async function selectionOf(reseller: Actor) {
  return (await reseller.call('getSelection', {})).items;
}

/** A new reseller who has selected the one product of a new merchant. */
export async function selectedProduct(world: World, goods?: Parameters<typeof listProduct>[1]) {
  const [reseller, merchant] = await Promise.all([world.newReseller(), world.newMerchant()]);
  const product = await listProduct(merchant, goods);
  await select(reseller, [product]);
  return { reseller, merchant, product };
}

/** Lists "Goods 1", "Goods 2" and so on. */
export function listMany(merchant: Actor, count: number, images?: Uint8Array[]) {
  return Promise.all(
    Array.from({ length: count }, (_, n) =>
      listProduct(merchant, { title: `Goods ${n + 1}`, images }),
    ),
  );
}

/** Copies a product in the tables, where listing thousands through the API would take minutes. */
export async function copyProduct(
  world: Pick<World, 'services'>,
  productId: string,
  count: number,
) {
  const { db } = world.services;
  const [product] = await db
    .selectFrom('products')
    .selectAll()
    .where('id', '=', productId)
    .execute();
  const skus = await db.selectFrom('skus').selectAll().where('productId', '=', productId).execute();

  const copies = Array.from({ length: count }, () => ({ ...product!, id: newId() }));
  const copiedSkus = copies.flatMap((copy) =>
    skus.map((sku) => ({ ...sku, id: newId(), productId: copy.id })),
  );
  await insertRows(db, 'products', copies);
  await insertRows(db, 'skus', copiedSkus);
  return copies;
}
