import type { ProductIndex } from '@huoyuan/address/goods/product-index';
import { readGoodsCells } from '@huoyuan/address/goods/read-goods-cells';
import type { Recipient } from '@huoyuan/address/recipient';
import { recognise } from '@huoyuan/address/recognise';
import { recogniseCells } from '@huoyuan/address/recognise-cells';
import { type DraftFields, recognisedDraft } from '@huoyuan/contract/address-draft';
import { itemDraft, type ItemDraft, type OrderDraft } from '@huoyuan/contract/order-draft';
import { unique } from '@huoyuan/domain/collections';
import type { SheetRow } from '../sheets/read-sheet';
import type { OrderCells } from './order-columns';

const TOTAL = /^(合计|总计|小计|共计|汇总|(grand |sub)?total|sum)(?!\p{L})/iu;

export function joinCells(cells: string[]): string {
  return unique(cells).filter(Boolean).join(' ');
}

export function namesNobody({ name, phone, address, detail }: OrderCells): boolean {
  return !(name || phone || address || detail);
}

/** False for a total under the table, and for a remark or a signature there. */
export function isOrder(cells: OrderCells): boolean {
  if (cells.phone || cells.address) return !TOTAL.test(cells.address || cells.phone);
  if (Object.values(cells).some((cell) => TOTAL.test(cell))) return false;
  return Object.values({ ...cells, note: '' }).some(Boolean);
}

function readRecipient(cells: OrderCells): Recipient {
  const { name, phone, extension, regions, street, address } = cells;
  // Some sheets keep the customer's whole message in one cell.
  const whole = name || phone ? undefined : recognise(address);
  if (whole?.recipients[0]?.phone && whole.recipients.length === 1 && !whole.unread) {
    return whole.recipients[0];
  }
  const recipient = recogniseCells({
    ...cells,
    phone: extension ? `${phone}转${extension}` : phone,
    address: joinCells([regions, address.includes(street) ? '' : street, address]),
  });
  // A number that is cut short or rounded stays in its field, where she is told what is wrong.
  return { ...recipient, phone: recipient.phone || phone };
}

/** The item code decides, unless it is a code of her own that no product bears. */
function readItems(cells: OrderCells, variant: string, products: ProductIndex): ItemDraft[] {
  const { itemCode, title, quantity } = cells;
  const readAs = (goods: string): ItemDraft[] =>
    readGoodsCells({ goods, variant, quantity }, products).map(itemDraft);
  const items = readAs(itemCode || title);
  return itemCode && title && items.some((item) => !item.productId) ? readAs(title) : items;
}

export function readOrderRow(
  { line, cells }: SheetRow<keyof OrderCells>,
  products: ProductIndex,
  above: DraftFields | null,
): OrderDraft {
  const goods = joinCells([cells.itemCode, cells.title]);
  const variant = joinCells([cells.variant, cells.colour, cells.size]);
  const source = joinCells(Object.values(cells));
  return {
    recipient: { ...recognisedDraft(readRecipient(cells)), source },
    items: readItems(cells, variant, products),
    note: joinCells([cells.note, cells.customerNote]),
    sheet: {
      line,
      cells: { goods, variant, quantity: cells.quantity },
      above: namesNobody(cells) ? above : null,
    },
  };
}
