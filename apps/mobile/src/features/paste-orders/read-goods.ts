import type { ProductIndex } from '@huoyuan/address/goods/product-index';
import { readGoodsCells } from '@huoyuan/address/goods/read-goods-cells';
import { readOrders } from '@huoyuan/address/goods/read-orders';
import { recognisedDraft } from '@huoyuan/contract/address-draft';
import {
  indexOrderables,
  itemDraft,
  type ItemDraft,
  type Orderable,
} from '@huoyuan/contract/order-draft';
import { unique } from '@huoyuan/domain/collections';
import { compareStructural } from 'mobx';
import type { OrderRow, Reading } from './order-list-store';

function itemsIn(message: string, index: ProductIndex): ItemDraft[] {
  return readOrders(message, index).orders[0]?.items.map(itemDraft) ?? [];
}

/** The items of a message that names a product besides the chosen one, each with that question. */
function itemsInDispute(message: string, all: ProductIndex, chosenId: string): ItemDraft[] | null {
  const items = itemsIn(message, all);
  const candidates = unique([...items.flatMap(({ productId }) => productId ?? []), chosenId]);
  if (candidates.length === 1) return null;
  return items.map(({ qty }) => ({ productId: null, skuId: null, qty, candidates }));
}

/** Asks whether an item is for the product that it was read as. */
function withProductInDoubt(item: ItemDraft): ItemDraft {
  const { productId, qty } = item;
  return productId ? { productId: null, skuId: null, qty, candidates: [productId] } : item;
}

/** Gives a function that reads pasted text. It indexes the products once. */
function orderReader(products: Orderable[], chosen?: Orderable): (text: string) => Reading {
  const all = indexOrderables(products);
  const narrowed = products.length > 1 ? chosen : undefined;
  const index = narrowed ? indexOrderables([narrowed]) : all;

  return (text) => {
    const { orders, unread } = readOrders(text, index);
    const drafts = orders.map(({ recipient, items, note, namesOtherGoods }) => {
      const disputed = narrowed && itemsInDispute(recipient.source, all, narrowed.id);
      const read = items.map(itemDraft);
      return {
        recipient: recognisedDraft(recipient),
        items: disputed ?? (namesOtherGoods ? read.map(withProductInDoubt) : read),
        note,
        sheet: null,
      };
    });
    return { orders: drafts, unread };
  };
}

export function readPastedOrders(text: string, products: Orderable[], chosen?: Orderable): Reading {
  return orderReader(products, chosen)(text);
}

export function lacksProduct(item: ItemDraft): boolean {
  return !item.productId;
}

/** A reader with one product takes it for granted. Beside this one, a message has to name it. */
const ANYTHING_ELSE: Orderable = {
  id: '00000000-0000-4000-8000-000000000000',
  title: '',
  customTitle: null,
  itemCode: '',
  thumbnailPath: '',
  skus: [],
};

/**
 * The pasted rows that name a product which was not `known` when they were read. Its name may have
 * gone into the address or the note, so those are read again too, unless she has corrected them.
 */
export function rowsNaming(product: Orderable, rows: OrderRow[], known: Orderable[]): OrderRow[] {
  const readers = [orderReader(known), orderReader([product, ...known, ANYTHING_ELSE])];

  return rows
    .filter(({ items }) => items.some(lacksProduct))
    .flatMap((row) => {
      const [before, after] = readers.map((read) => read(row.recipient.source).orders[0]);
      const isNamed = after?.items.some(({ productId }) => productId === product.id);
      if (!before || !after || !isNamed) return [];
      if (!row.items.every(lacksProduct) && !compareStructural(row.items, before.items)) return [];
      const isAsRead = compareStructural(row.recipient.fields, before.recipient.fields);
      return {
        ...row,
        items: after.items,
        recipient: isAsRead ? after.recipient : row.recipient,
        note: row.note === before.note ? after.note : row.note,
      };
    });
}

/** A product whose variant is still to be chosen, unless it comes in only one. */
export function itemOf({ id, skus }: Orderable, qty: number | null): ItemDraft {
  const [only, other] = skus;
  return { productId: id, skuId: only && !other ? only.id : null, qty, candidates: [] };
}

function readAgain(
  { sheet, recipient, note, items: [first, second] }: OrderRow,
  index: ProductIndex,
): Pick<OrderRow, 'items' | 'note'> {
  if (sheet) {
    const { goods, variant, quantity } = sheet.cells;
    // The count may stand in the goods cell, which is not read again beside a variant.
    const counted = first?.qty && first.qty > 1 && !second ? String(first.qty) : '';
    const cells = variant ? { variant, quantity: quantity || counted } : { goods, quantity };
    const items = readGoodsCells(cells, index, { isConfirmed: true });
    return { items: items.map(itemDraft), note };
  }
  const [again] = readOrders(recipient.source, index).orders;
  // With no product to match them, the words of a variant were taken for a note.
  const wasRead = note !== '' && recipient.source.includes(note);
  return { items: again?.items.map(itemDraft) ?? [], note: again && wasRead ? again.note : note };
}

/** Makes some items of the rows this product's, and reads from their words which variant is meant. */
export function withProduct(
  rows: OrderRow[],
  product: Orderable,
  isMeant: (item: ItemDraft, position: number) => boolean,
): OrderRow[] {
  const index = indexOrderables([product]);
  return rows.map((row) => {
    const again = readAgain(row, index);
    if (row.items.every(isMeant) && again.items.length >= row.items.length) {
      return { ...row, ...again };
    }
    const aligned = again.items.length === row.items.length ? again.items : [];
    const items = row.items.map((item, position) =>
      isMeant(item, position) ? (aligned[position] ?? itemOf(product, item.qty)) : item,
    );
    return { ...row, items };
  });
}

/** Whether an unclear item could be this product or SKU. */
export function isCandidate({ candidates }: ItemDraft, { id }: { id: string }): boolean {
  return candidates.length === 0 || candidates.includes(id);
}

export function withItem(row: OrderRow, position: number, changes: Partial<ItemDraft>): OrderRow {
  const items = row.items.map((item, at) => (at === position ? { ...item, ...changes } : item));
  return { ...row, items };
}
