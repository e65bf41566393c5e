import { type DraftFields, faultsOf } from '@huoyuan/contract/address-draft';
import { buyerNote } from '@huoyuan/contract/endpoints/cart';
import type { CheckedOrder, EarlierLine } from '@huoyuan/contract/endpoints/order-import';
import { MAX_QUANTITY } from '@huoyuan/contract/fields';
import type { ItemDraft } from '@huoyuan/contract/order-draft';
import { normaliseLogin } from '@huoyuan/domain/login';
import type { OrderRow } from './order-list-store';
import type { Shelf } from './shelf';

export type ItemDoubt = 'product' | 'withdrawn' | 'variant' | 'soldOut' | 'quantity';

/** Where the same goods for the same phone are already: the list, the cart, or an order. */
export type Repeat = 'list' | 'cart' | { orderedAt: string };

export interface Review {
  row: OrderRow;
  /** One for each item. */
  itemDoubts: (ItemDoubt | null)[];
  isNoteTooLong: boolean;
  repeat: Repeat | undefined;
  /** What goes to the cart; null while anything needs a look. */
  order: CheckedOrder | null;
}

function doubtOf({ productId, skuId, qty }: ItemDraft, shelf: Shelf): ItemDoubt | null {
  const sku = shelf.sku(skuId);
  if (!productId) return 'product';
  if (!shelf.product(productId)) return 'withdrawn';
  if (!sku) return 'variant';
  if (sku.stock === 0) return 'soldOut';
  return !qty || qty > MAX_QUANTITY ? 'quantity' : null;
}

type Dialled = Pick<DraftFields, 'phone' | 'phoneExtension'>;

function lineKey({ phone, phoneExtension }: Dialled, skuId: string): string {
  return `${normaliseLogin(phone)}/${phoneExtension}/${skuId}`;
}

/** All that can be said of a row without looking at the others. */
function reviewAlone(row: OrderRow, shelf: Shelf): { review: Review; lineKeys: string[] } {
  const { recipient, note } = row;
  const itemDoubts = row.items.map((item) => doubtOf(item, shelf));
  const isNoteTooLong = !buyerNote.safeParse(note).success;
  const isClear =
    faultsOf(recipient.fields).length === 0 &&
    !itemDoubts.some(Boolean) &&
    !isNoteTooLong &&
    !row.sheet?.status;
  const items = row.items.flatMap(({ skuId, qty }) => (skuId && qty ? { skuId, qty } : []));
  const order = isClear ? { address: recipient.fields, items, note } : null;
  return {
    review: { row, itemDoubts, isNoteTooLong, repeat: undefined, order },
    lineKeys: items.map(({ skuId }) => lineKey(recipient.fields, skuId)),
  };
}

/** Gives a function that reviews the list. It checks again only the rows that have changed. */
export function createReviewer(
  shelf: Shelf,
  earlier: readonly EarlierLine[],
): (rows: readonly OrderRow[]) => Review[] {
  const known = new WeakMap<OrderRow, ReturnType<typeof reviewAlone>>();
  const repeats = new Map<string, Repeat>(
    earlier.map(({ skuId, orderedAt, ...dialled }) => [
      lineKey(dialled, skuId),
      orderedAt ? { orderedAt } : 'cart',
    ]),
  );

  return (rows) => {
    const listed = new Map<string, Repeat>();
    return rows.map((row) => {
      const { review, lineKeys } = known.get(row) ?? reviewAlone(row, shelf);
      known.set(row, { review, lineKeys });
      const repeat = lineKeys.map((key) => repeats.get(key) ?? listed.get(key)).find(Boolean);
      for (const key of lineKeys) listed.set(key, 'list');
      return repeat && !row.isMeantAgain ? { ...review, repeat, order: null } : review;
    });
  };
}

/**
 * Doubtful rows first, then those with words that went nowhere. A row that she has just answered
 * stays among the doubtful, so that it does not vanish from under her finger.
 */
export function doubtfulFirst(reviews: Review[], answered: ReadonlySet<number>): Review[] {
  const rank = ({ row, order }: Review): number => {
    if (!order || answered.has(row.id)) return 0;
    return row.recipient.leftover ? 1 : 2;
  };
  return [0, 1, 2].flatMap((wanted) => reviews.filter((review) => rank(review) === wanted));
}

/** What a question is about: the item at a position, or the status that a spreadsheet gives. */
export type Topic = number | 'status';

/** The other spreadsheet rows that raise the same question in the same words. */
export function askingTheSame(reviews: Review[], asked: Review, topic: Topic): OrderRow[] {
  function question({ row: { sheet, items }, itemDoubts }: Review): string | undefined {
    if (!sheet) return undefined;
    if (topic === 'status') return sheet.status;
    const doubt = itemDoubts[topic];
    if (doubt === 'product') return `product/${sheet.cells.goods}`;
    if (doubt !== 'variant') return undefined;
    return `${items[topic]?.productId}/${sheet.cells.variant || sheet.cells.goods}`;
  }
  const same = question(asked);
  if (!same) return [];
  return reviews
    .filter((other) => other !== asked && question(other) === same)
    .map(({ row }) => row);
}
