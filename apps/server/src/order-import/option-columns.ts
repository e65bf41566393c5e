// A column may be headed by an option of a product, such as 容量, and then holds part of the variant.
import { fold } from '@huoyuan/address/goods/product-index';
import { findTerms } from '@huoyuan/address/goods/terms';
import type { OtherColumn } from '../sheets/read-sheet';
import type { OrderCells } from './order-columns';
import { joinCells, type Products } from './read-order-row';

/**
 * Gives a function that adds such cells to a row's variant. The row's own product must have the
 * option, and its other cells leave it open: beside 5kg, or beside a dress, 重量 is the parcel's.
 */
export function optionReader(
  others: OtherColumn[],
  { meant, readGoods }: Products,
): (cells: OrderCells, at: number) => OrderCells {
  const anyChoices = [...meant.choices.values()];
  const dimensions = new Set(anyChoices.map(({ dimension }) => dimension));
  const columns = others
    .map(({ header, cells }) => ({ dimension: fold(header), values: cells }))
    .filter(({ dimension }) => dimensions.has(dimension));
  if (columns.length === 0) return (cells) => cells;

  return (cells, at) => {
    const { itemCode, product: title, variant, colour, size } = cells;
    const [item] = readGoods({ itemCode, title, variant: '', quantity: '' });
    const product = meant.products.find(({ id }) => id === item?.productId);
    const choices = product?.skus.flatMap((sku) => sku.choices) ?? anyChoices;
    const written = findTerms(fold(joinCells([itemCode, title, variant, colour, size])), meant);
    const stems = written.flatMap((term) => (term.kind === 'choice' ? term.stem : []));

    const open = columns.filter(({ dimension }) => {
      const offered = choices.filter((choice) => choice.dimension === dimension);
      return offered.length > 0 && !offered.some(({ stem }) => stems.includes(stem));
    });
    return {
      ...cells,
      variant: joinCells([variant, ...open.map(({ values }) => values[at] ?? '')]),
    };
  };
}
