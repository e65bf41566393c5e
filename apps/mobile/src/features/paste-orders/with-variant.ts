import { offers } from '@huoyuan/address/goods/match-wish';
import type { ProductIndex } from '@huoyuan/address/goods/product-index';
import { readOrders } from '@huoyuan/address/goods/read-orders';
import { findTerms } from '@huoyuan/address/goods/terms';
import { readPaste } from '@huoyuan/address/read-paste';
import { normalise } from '@huoyuan/address/text/normalise';
import { indexOrderables } from '@huoyuan/contract/order-draft';
import { unique } from '@huoyuan/domain/collections';
import type { OrderRow } from './order-list-store';
import { withItem } from './read-goods';
import type { Shelf } from './shelf';

/** The stretches of a message that order goods, as against remarks. */
function goodsPhrases(message: string, index: ProductIndex): string[] {
  const { text, people } = readPaste(message, index);
  const tokens = people.flatMap(({ leftover }) => leftover).filter(({ kind }) => kind === 'goods');
  return tokens.map(({ start, end }) => text.plain.slice(start, end));
}

/** What no variant can say, such as a colour asked of goods that come only in sizes. */
function beyondVariants(phrase: string, index: ProductIndex): string {
  return findTerms(normalise(phrase).folded, index)
    .filter((term) => term.kind === 'choice' && !index.products.some((each) => offers(each, term)))
    .map(({ start, end }) => phrase.slice(start, end))
    .join(' ');
}

function noteWithoutGoods({ recipient, note }: OrderRow, index: ProductIndex): string {
  const asRead = readOrders(recipient.source, index).orders[0]?.note ?? '';
  const phrases = goodsPhrases(recipient.source, index).filter((each) => asRead.includes(each));
  let rest = ` ${note} `;
  for (const phrase of phrases) {
    const apart = ` ${phrase} `;
    // In a note that she has edited, words that run on into others may be her own.
    const found = note === asRead && !rest.includes(apart) ? phrase : apart;
    rest = rest.replace(found, () => ` ${beyondVariants(phrase, index)} `);
  }
  return rest.replace(/ +/g, ' ').trim();
}

/**
 * Sets an item's variant. Once every item has one, the customer's words for the goods leave the
 * note, where they would tell the packer another.
 */
export function withVariant(
  row: OrderRow,
  position: number,
  skuId: string | null,
  shelf: Shelf,
): OrderRow {
  const changed = withItem(row, position, { skuId });
  if (row.sheet || row.note === '' || changed.items.some((item) => !item.skuId)) return changed;
  const products = unique(row.items.flatMap(({ productId }) => shelf.product(productId) ?? []));
  return { ...changed, note: noteWithoutGoods(row, indexOrderables(products)) };
}
