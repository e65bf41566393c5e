import type { PlaceQuote } from '@huoyuan/contract/endpoints/groups';
import { isOnGroupSale } from '@huoyuan/domain/group-buy';
import { type PlannedOrder, planOrder } from '@huoyuan/domain/order-plan';
import { loadRecipients } from '../cart/load-cart';
import { loadOffers } from '../cart/offers';
import { agreedTerms } from '../checkout/quote-checkout';
import type { Db } from '../database/database';
import { fingerprintOf } from '../kernel/fingerprint';
import type { Handler, RefusalOf } from '../kernel/handler';
import { isRefusal, refuse } from '../kernel/refusal';
import type { SoldLine } from '../order-state/new-order';
import type { GroupRow } from './tables';

type GroupTerms = Pick<GroupRow, 'merchantId' | 'skuId' | 'groupPrice' | 'targetSize'>;
type Refused = RefusalOf<'quoteGroupPlace'>;

export const quoteGroupPlace: Handler<'quoteGroupPlace'> = async ({ db, caller }, input) => {
  const terms =
    'groupId' in input
      ? await termsOfGroup(db, input.groupId)
      : await termsOfOffer(db, input.skuId);
  return isRefusal(terms) ? terms : quotePlace(db, caller.userId, terms, input.addressId);
};

async function termsOfGroup(db: Db, groupId: string): Promise<GroupTerms | Refused> {
  const group = db.selectFrom('groupBuys').selectAll().where('id', '=', groupId);
  return (await group.executeTakeFirst()) ?? refuse('notFound');
}

/** What a group that starts now would copy. */
export async function termsOfOffer(
  db: Db,
  skuId: string,
): Promise<(GroupTerms & { hours: number }) | Refused> {
  const sku = await db
    .selectFrom('skus')
    .innerJoin('products', 'products.id', 'skus.productId')
    .select(['merchantId', 'groupPrice', 'groupSize as targetSize', 'groupHours as hours'])
    .where('skus.id', '=', skuId)
    .where('status', '!=', 'draft')
    .executeTakeFirst();
  if (!sku) return refuse('notFound');

  const { merchantId, groupPrice, targetSize, hours } = sku;
  if (groupPrice === null || targetSize === null || hours === null) return refuse('notOnSale');
  return { merchantId, skuId, groupPrice, targetSize, hours };
}

/** Prices one unit at the group's price, under the product's other terms of today. */
export async function quotePlace(
  db: Db,
  userId: string,
  { skuId, groupPrice, targetSize }: GroupTerms,
  addressId: string,
): Promise<(PlaceQuote & { order: PlannedOrder<SoldLine> }) | Refused> {
  const [address] = await loadRecipients(db, userId, [addressId]);
  const [sku] = await loadOffers(db, userId, [skuId]);
  if (!address || !sku) return refuse('notFound');
  if (!isOnGroupSale({ ...sku, groupPrice })) return refuse('notOnSale');

  const order = planOrder([{ qty: 1, note: '', address, sku: { ...sku, price: groupPrice } }]);
  const fingerprint = fingerprintOf([agreedTerms(order), targetSize]);
  return { ...order, order, groupPrice, returnsAllowed: sku.returnsAllowed, fingerprint };
}
