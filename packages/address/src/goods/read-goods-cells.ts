import { type GoodsItem, matchWish, withVariantInDoubt } from './match-wish';
import { fold, type IndexedProduct, type ProductIndex } from './product-index';
import { findTerms } from './terms';
import { extendsCode, listsOtherGoods, mayMeanOtherVariant, type ReadCell } from './unmatched';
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

/** Cells that say more than this are no plain order, so they are asked about and not checked. */
const MOST_CHECKED = { characters: 400, items: 12 };

export function quantityIn(cell: string): number | null {
  return parseCount(QUANTITY.exec(cell)?.[1] ?? '0') || null;
}

/** A cell names a product by its code, or when most of it is from the title: 牛仔裤 is not 牛仔外套. */
function isNamed(goods: ReadCell, product: IndexedProduct): boolean {
  const { words: cell, terms } = goods;
  if (terms.some((term) => term.kind === 'product' && term.by === 'code')) {
    return !extendsCode(goods, product);
  }
  if (listsOtherGoods(goods)) return false;
  const letters = (text: string): number => text.replace(/[ -/:-@[-`]/g, '').length;
  // The digits of an unknown code (A101) say nothing about this product.
  const known = terms
    .filter(({ kind }) => kind !== 'number')
    .reduce((sum, { start, end }) => sum + letters(cell.slice(start, end)), 0);
  return known >= 0.75 * letters(cell);
}

function readCell(cell: string | undefined, index: ProductIndex): ReadCell {
  const words = fold(cell ?? '');
  return { words, terms: findTerms(words, index) };
}

/**
 * What a row orders: at least one item.
 * @param isConfirmed She has said that the goods are the index's one product, whatever they are called.
 */
export function readGoodsCells(
  cells: GoodsCells,
  index: ProductIndex,
  { isConfirmed = false }: { isConfirmed?: boolean } = {},
): GoodsItem[] {
  const [goods, variant] = [readCell(cells.goods, index), readCell(cells.variant, index)];
  const quantity = fold(cells.quantity ?? '');
  const variantTerms = variant.terms.filter(({ kind }) => kind !== 'product' || !goods.words);
  const terms = [...goods.terms, ...variantTerms].filter(({ kind }) => kind !== 'number');
  const wishes = sortIntoWishes(terms);

  if (quantity) {
    const count = quantityIn(quantity);
    const written = wishes.reduce((sum, wish) => sum + (wish.quantity ?? 1), 0);
    for (const wish of wishes) {
      if (wishes.length === 1 && wish.quantity === undefined) wish.quantity = count;
      else if (written !== count) wish.quantity = null;
    }
  }

  const isKnownVariant = !variant.words || variantTerms.some(({ kind }) => kind === 'choice');
  const isChecked =
    goods.words.length + variant.words.length <= MOST_CHECKED.characters &&
    wishes.length <= MOST_CHECKED.items;
  return wishes.map((wish) => {
    const item = matchWish(wish, index.products);
    const [product] = wish.products ?? index.products;
    if (!item.productId || !product) return item;
    if (!isConfirmed && !(isChecked && isNamed(goods, product))) {
      return { ...withVariantInDoubt(item), productId: null, productCandidates: [item.productId] };
    }
    const { skuId } = item;
    if (!skuId || !product.skus[0]?.choices.length) return item;
    const isSure =
      isChecked &&
      isKnownVariant &&
      !mayMeanOtherVariant(goods, variant, { product, skuId, written: wish.choices });
    return isSure ? item : withVariantInDoubt(item);
  });
}
