import type { Address } from '@huoyuan/contract/address';
import type { CartLine } from '@huoyuan/domain/cart';
import { unique } from '@huoyuan/domain/collections';
import { resalePrice } from '@huoyuan/domain/markup';
import { selectAddresses } from '../addresses/select-addresses';
import type { Db } from '../database/database';
import { prepare, type Slot } from '../database/prepared';
import { anyOf } from '../database/rows';
import { thumbnailPath } from '../media/media-paths';
import type { OfferedSku } from '../order-state/new-order';

/** Her lines, oldest first: all of them, or those with the given ids or SKUs. */
export function loadLines(
  db: Db,
  userId: string,
  only: { ids?: string[]; skuIds?: string[] } = {},
): Promise<CartLine[]> {
  let lines = db
    .selectFrom('cartLines')
    .select(['id', 'skuId', 'qty', 'addressId', 'note'])
    .where('userId', '=', userId);
  if (only.ids) lines = lines.where('id', '=', anyOf(only.ids));
  if (only.skuIds) lines = lines.where('skuId', '=', anyOf(only.skuIds));
  return lines.orderBy('id').execute();
}

export function skuIdsOf(lines: { skuId: string }[]): string[] {
  return unique(lines.map((line) => line.skuId));
}

export function addressIdsOf(lines: { addressId: string | null }[]): string[] {
  return unique(lines.flatMap((line) => line.addressId ?? []));
}

/** Leaves out addresses that are not hers. */
export function loadRecipients(db: Db, userId: string, addressIds: string[]): Promise<Address[]> {
  return selectAddresses(db, userId).where('id', '=', anyOf(addressIds)).execute();
}

const selectOffers = prepare((db, slot: Slot<{ userId: string; skuIds: string[] }>) =>
  db
    .selectFrom('skus')
    .innerJoin('products', 'products.id', 'skus.productId')
    .innerJoin('merchants', 'merchants.id', 'products.merchantId')
    .innerJoin('users as buyer', (join) => join.on('buyer.id', '=', slot('userId')))
    .leftJoin('selectionItems as item', (join) =>
      join.on('item.userId', '=', slot('userId')).onRef('item.productId', '=', 'products.id'),
    )
    .select(['skus.id', 'skus.productId', 'skus.variant', 'skus.price', 'skus.stock'])
    .select(['skus.archivedAt', 'products.status', 'products.merchantId'])
    .select(['products.title', 'products.itemCode', 'products.imageKeys'])
    .select(['freeShipExcludedRegions', 'returnsAllowed', 'dispatchHours'])
    .select(['shopName', 'remoteFee', 'markupType', 'markupValue', 'defaultMarkupBp'])
    .where('skus.id', '=', anyOf(slot('skuIds')))
    .where('products.status', '!=', 'draft'),
);

/** Leaves out the SKUs of drafts, which only their merchant may know of. */
export async function loadOffers(db: Db, userId: string, skuIds: string[]): Promise<OfferedSku[]> {
  const rows = await selectOffers(db, { userId, skuIds });
  return rows.map(({ imageKeys: [imageKey = ''], ...row }) => ({
    ...row,
    imageKey,
    thumbnailPath: thumbnailPath(imageKey),
    isOnSale: row.status === 'published' && row.archivedAt === null,
    remoteFee: row.remoteFee ?? 0,
    resalePrice: resalePrice(row.price, {
      markupType: row.markupType ?? 'pct',
      markupValue: row.markupValue ?? row.defaultMarkupBp,
    }),
  }));
}
