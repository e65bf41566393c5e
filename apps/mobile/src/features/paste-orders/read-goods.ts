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
import type { OrderRow, Reading } from './order-list-store';

export function readPastedOrders(text: string, products: Orderable[]): Reading {
  const { orders, unread } = readOrders(text, indexOrderables(products));
  const drafts = orders.map(({ recipient, items, note }) => ({
    recipient: recognisedDraft(recipient),
    items: items.map(itemDraft),
    note,
    sheet: null,
  }));
  return { orders: drafts, unread };
}

/** A product whose variant is still to be chosen, unless it comes in only one. */
export function itemOf({ id, skus }: Orderable, qty: number | null): ItemDraft {
  const [only, other] = skus;
  return { productId: id, skuId: only && !other ? only.id : null, qty, candidates: [] };
}

function readAgain({ sheet, recipient }: OrderRow, index: ProductIndex): ItemDraft[] {
  if (!sheet) return readOrders(recipient.source, index).orders[0]?.items.map(itemDraft) ?? [];
  const { goods, variant, quantity } = sheet.cells;
  return readGoodsCells({ variant: variant || goods, quantity }, index).map(itemDraft);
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
    if (row.items.every(isMeant) && again.length >= row.items.length) {
      return { ...row, items: again };
    }
    const aligned = again.length === row.items.length ? again : [];
    const items = row.items.map((item, position) =>
      isMeant(item, position) ? (aligned[position] ?? itemOf(product, item.qty)) : item,
    );
    return { ...row, items };
  });
}

export function withItem(row: OrderRow, position: number, changes: Partial<ItemDraft>): OrderRow {
  const items = row.items.map((item, at) => (at === position ? { ...item, ...changes } : item));
  return { ...row, items };
}
