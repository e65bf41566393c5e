import { groupStateAt } from '@huoyuan/domain/group-buy';
import { after, HOUR } from '@huoyuan/domain/time';
import { lockBuyer, type LockedBuyer } from '../checkout/lock-buyer';
import { openCheckout } from '../checkout/open-checkout';
import { newId } from '../database/ids';
import type { Handler, RefusalOf, Reply } from '../kernel/handler';
import { isRefusal, refuse } from '../kernel/refusal';
import type { Work } from '../kernel/work';
import { reserveStock } from '../stock/move-stock';
import { lockGroup } from './lock-group';
import { holdsUnpaidPlace, loadPlaces } from './places';
import { quotePlace, termsOfOffer } from './quote-place';
import type { GroupRow } from './tables';

export const startGroupBuy: Handler<'startGroupBuy'> = async (work, input) => {
  const buyer = await lockBuyer(work.db, work.caller.userId);
  const offer = await termsOfOffer(work.db, input.skuId);
  if (isRefusal(offer)) return offer;
  // After a lost reply she may try another variant or recipient, which her key does not cover.
  if (await holdsUnpaidPlace(work.db, buyer.id, input.skuId)) return refuse('placeUnpaid');

  const { hours, ...terms } = offer;
  const expiresAt = after(work.now, hours * HOUR);
  const group: GroupRow = { ...terms, id: newId(), state: 'open', expiresAt };
  await work.db.insertInto('groupBuys').values(group).execute();
  return holdPlace(work, buyer, group, input);
};

export const joinGroupBuy: Handler<'joinGroupBuy'> = async (work, input) => {
  const buyer = await lockBuyer(work.db, work.caller.userId);
  const group = await lockGroup(work.db, input.groupId);
  if (!group) return refuse('notFound');

  const places = await loadPlaces(work.db, group);
  const members = places.filter((place) => place.state === 'paid').length;
  if (groupStateAt(group, members, work.now) !== 'open') return refuse('groupClosed');
  if (places.some((place) => place.userId === buyer.id)) return refuse('alreadyJoined');
  return holdPlace(work, buyer, group, input);
};

/** Reserves one unit, on a checkout of its own. No order exists until the group succeeds. */
async function holdPlace(
  work: Work,
  buyer: LockedBuyer,
  group: GroupRow,
  { addressId, fingerprint }: { addressId: string; fingerprint: string },
): Promise<Reply<'joinGroupBuy'> | RefusalOf<'joinGroupBuy'>> {
  const quote = await quotePlace(work.db, buyer.id, group, addressId);
  if (isRefusal(quote)) return quote;
  if (quote.fingerprint !== fingerprint) return refuse('quoteChanged', { quote });

  const purchase = await openCheckout(work, buyer, { total: quote.total, groupId: group.id });
  if (isRefusal(purchase)) return purchase;

  const place = { id: newId(), groupId: group.id, checkoutId: purchase.checkoutId };
  const sale = { ...quote.order, id: place.id, purchase };
  await work.db
    .insertInto('groupPlaces')
    .values({ ...place, userId: buyer.id, state: 'held', sale })
    .execute();

  const shortage = await reserveStock(work, [{ skuId: group.skuId, qty: 1, causeId: place.id }]);
  return shortage ? refuse('soldOut') : place;
}
