import type { GoodsReader } from '@huoyuan/address/goods/code-and-title';
import type { ProductIndex } from '@huoyuan/address/goods/product-index';
import type { Recipient } from '@huoyuan/address/recipient';
import { recognise } from '@huoyuan/address/recognise';
import { recogniseCells } from '@huoyuan/address/recognise-cells';
import { recognisedDraft } from '@huoyuan/contract/address-draft';
import { itemDraft, type ItemDraft, type OrderDraft } from '@huoyuan/contract/order-draft';
import { unique } from '@huoyuan/domain/collections';
import { isTotal } from '../sheets/cells';
import type { SheetRow } from '../sheets/read-sheet';
import type { OrderCells } from './order-columns';

export interface Products {
  all: ProductIndex;
  /** The one that she started from, or else all. */
  meant: ProductIndex;
  readGoods: GoodsReader;
}

const WORD = /[\p{L}\p{N}]/u;

/** Some exporters write every number this way. With ten decimals, a phone has lost no digit. */
const WHOLE_PHONE_AS_POWER = /^1\.(\d{10})e\+?10$/i;
const THOUSANDS_COMMA = /(?<=^[1-9]),(?=\d{3}$)/;

export function joinCells(cells: string[]): string {
  return unique(cells).filter(Boolean).join(' ');
}

export function namesNobody({ name, phone, address, detail }: OrderCells): boolean {
  return !(name || phone || address || detail);
}

/** False for a total under the table, a rule of dashes, and a remark that stands alone. */
export function isOrder(cells: OrderCells): boolean {
  const filled = Object.values({ ...cells, note: '' }).filter((cell) => WORD.test(cell));
  if (filled.includes(cells.address)) return !isTotal(cells.address);
  return filled.length > 0 && !filled.some(isTotal);
}

function readRecipient(cells: OrderCells): Recipient {
  const { name, extension, regions, street, address } = cells;
  const phone = cells.phone.replace(WHOLE_PHONE_AS_POWER, '1$1');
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

function readItems(cells: OrderCells, variant: string, { readGoods }: Products): ItemDraft[] {
  const { itemCode, product: title } = cells;
  const quantity = cells.quantity.replace(THOUSANDS_COMMA, '');
  return readGoods({ itemCode, title, variant, quantity }).map(itemDraft);
}

function hasNoVariants({ productId }: ItemDraft, { products }: ProductIndex): boolean {
  return products.find(({ id }) => id === productId)?.skus[0]?.choices.length === 0;
}

/** @param above For a row that names nobody, as under merged cells: the last order that does. */
export function readOrderRow(
  { line, cells, status }: SheetRow<keyof OrderCells> & { status: string | undefined },
  products: Products,
  above: OrderDraft | undefined,
): OrderDraft {
  const goods = joinCells([cells.itemCode, cells.product]);
  const variant = joinCells([cells.variant, cells.colour, cells.size]);
  const source = joinCells(Object.values(cells));
  const items = readItems(cells, variant, products);
  // A colour asked of a product that has none is for the merchant to read.
  const wish = variant && items.every((item) => hasNoVariants(item, products.meant)) ? variant : '';
  return {
    recipient: { ...recognisedDraft(readRecipient(cells)), source },
    items,
    note: joinCells([wish, cells.note, cells.customerNote]),
    sheet: {
      line,
      cells: { goods, variant, quantity: cells.quantity },
      above: above?.recipient.fields ?? null,
      status: status ?? above?.sheet?.status,
    },
  };
}
