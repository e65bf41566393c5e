import { normalise } from '../text/normalise';
import { type GoodsItem, matchWish } from './match-wish';
import type { ProductIndex } from './product-index';
import { findTerms, type Term } from './terms';
import { COUNT, parseCount, UNIT } from './vocabulary';
import { sortIntoWishes } from './wishes';

/** A spreadsheet row's cells about what is ordered. */
interface GoodsCells {
  /** An item code or a title, perhaps with the variant. */
  goods?: string;
  variant?: string;
  quantity?: string;
}

const QUANTITY = new RegExp(`^[x×*]? ?(${COUNT})(?:\\.0+)? ?${UNIT}?$`);

const fold = (cell = ''): string => normalise(cell).folded.trim();

function quantityIn(cell: string): number | null {
  return parseCount(QUANTITY.exec(cell)?.[1] ?? '0') || null;
}

/** A cell names a product by its code, or when most of it is from the title: 牛仔裤 is not 牛仔外套. */
function isNamed(terms: readonly Term[], cell: string): boolean {
  if (terms.some((term) => term.kind === 'product' && term.by === 'code')) return true;
  const letters = (text: string): number => text.replace(/[ -/:-@[-`]/g, '').length;
  // The digits of an unknown code (A101) say nothing about this product.
  const known = terms
    .filter(({ kind }) => kind !== 'number')
    .reduce((sum, { start, end }) => sum + letters(cell.slice(start, end)), 0);
  return known >= 0.75 * letters(cell);
}

/** What a row orders: at least one item. */
export function readGoodsCells(cells: GoodsCells, index: ProductIndex): GoodsItem[] {
  const [goods, variant, quantity] = [fold(cells.goods), fold(cells.variant), fold(cells.quantity)];
  const goodsTerms = findTerms(goods, index);
  const variantTerms = findTerms(variant, index).filter(({ kind }) => kind !== 'product' || !goods);
  const terms = [...goodsTerms, ...variantTerms].filter(({ kind }) => kind !== 'number');
  const wishes = sortIntoWishes(terms);

  if (quantity) {
    const count = quantityIn(quantity);
    const written = wishes.reduce((sum, wish) => sum + (wish.quantity ?? 1), 0);
    for (const wish of wishes) {
      if (wishes.length === 1 && wish.quantity === undefined) wish.quantity = count;
      else if (written !== count) wish.quantity = null;
    }
  }

  const isKnownVariant = !variant || variantTerms.some(({ kind }) => kind === 'choice');
  return wishes.map((wish) => {
    const item = matchWish(wish, index.products);
    const skuCandidates = item.skuId ? [item.skuId] : item.skuCandidates;
    if (item.productId && !isNamed(goodsTerms, goods)) {
      return {
        ...item,
        productId: null,
        skuId: null,
        productCandidates: [item.productId],
        skuCandidates,
      };
    }
    const hasChoices = (wish.products ?? index.products)[0]?.skus[0]?.choices.length;
    return isKnownVariant || !hasChoices ? item : { ...item, skuId: null, skuCandidates };
  });
}
