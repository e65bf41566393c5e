import { MAX_QUANTITY } from '@huoyuan/contract/fields';
import { type CartLine, MAX_CART_LINES, mergeLines } from '@huoyuan/domain/cart';
import { unique } from '@huoyuan/domain/collections';
import { type LockedUser, lockUser } from '../accounts/lock-user';
import { selectAddresses } from '../addresses/select-addresses';
import type { Tx } from '../database/database';
import { newId } from '../database/ids';
import { prepareLists, type Slot } from '../database/prepared';
import { anyOf, insertRows, updateRows } from '../database/rows';
import type { Handler } from '../kernel/handler';
import { type Refusal, refuse } from '../kernel/refusal';
import { selectLines } from './load-cart';
import { selectListedSkus } from './offers';

export const addCartLines: Handler<'addCartLines'> = async ({ db, caller }, { lines }) => {
  const [, refusal] = await Promise.all([
    lockUser(db, caller.userId),
    addLines(db, { id: caller.userId }, lines),
  ]);
  return refusal ?? {};
};

interface Named {
  userId: string;
  skuIds: string[];
  addressIds: string[];
}

/** What new lines name, her lines that they may fold into, and the size of her cart. */
const findNamed = prepareLists((db, _shape: null, slot: Slot<Named>) => ({
  listed: selectListedSkus(db, slot('skuIds')).select('skus.id'),
  recipients: selectAddresses(db, slot('userId'))
    .clearSelect()
    .select('id')
    .where('id', '=', anyOf(slot('addressIds'))),
  present: selectLines(db, slot('userId')).where('skuId', '=', anyOf(slot('skuIds'))),
  cart: db
    .selectFrom('cartLines')
    .select(({ fn }) => fn.countAll<number>().as('size'))
    .where('userId', '=', slot('userId')),
}));

/** Adds lines to a locked user's cart, folding each into a line of the same SKU, recipient and note. */
export async function addLines(
  db: Tx,
  { id: userId }: Pick<LockedUser, 'id'>,
  lines: (Omit<CartLine, 'id'> & { id?: string })[],
): Promise<Refusal<'notFound' | 'quantityTooHigh' | 'cartFull', undefined> | null> {
  const skuIds = unique(lines.map((line) => line.skuId));
  const addressIds = unique(lines.flatMap((line) => line.addressId ?? []));
  const named = { userId, skuIds, addressIds };
  const { listed, recipients, present, cart } = await findNamed(db, null, named);
  if (listed.length < skuIds.length || recipients.length < addressIds.length) {
    return refuse('notFound');
  }

  const merged = mergeLines([
    ...present,
    ...lines.map((line) => ({ ...line, id: line.id ?? newId() })),
  ]);
  if (merged.some((line) => line.qty > MAX_QUANTITY)) return refuse('quantityTooHigh');

  const qtyBefore = new Map(present.map((line) => [line.id, line.qty]));
  const added = merged.filter((line) => !qtyBefore.has(line.id));
  const raised = merged.filter((line) => line.qty > (qtyBefore.get(line.id) ?? Infinity));
  if ((cart[0]?.size ?? 0) + added.length > MAX_CART_LINES) return refuse('cartFull');

  await updateRows(db, 'cartLines', raised);
  await insertRows(
    db,
    'cartLines',
    added.map(({ id, skuId, qty, addressId, note }) => ({
      id,
      userId,
      skuId,
      qty,
      addressId,
      note,
    })),
  );
  return null;
}
