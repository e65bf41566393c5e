// A row may name its goods twice, by an item code and by a title, and the two may disagree.
import type { GoodsItem } from './match-wish';
import { fold, type IndexedProduct, type ProductIndex } from './product-index';
import { readGoodsCells } from './read-goods-cells';
import { findTerms } from './terms';

interface RowCells {
  itemCode: string;
  title: string;
  variant: string;
  quantity: string;
}

/** However she renames a product, it stays within its kind. */
const KINDS = [/裙/, /裤/, /(?<![连洗])衣|[衫恤袄]|外套/, /[鞋靴]/, /袜/, /帽/, /[杯壶]/, /伞/];
/** A title is a product's when this share of its pairs of characters is in the product's own. */
const NAMING_SHARE = 0.6;

function productsByCode(words: string, index: ProductIndex): IndexedProduct[] {
  return findTerms(words, index).flatMap((term) =>
    term.kind === 'product' && term.by === 'code' ? term.products : [],
  );
}

function isOtherKind(title: string, product: IndexedProduct): boolean {
  const kinds = KINDS.filter((kind) => kind.test(title));
  const own = KINDS.filter((kind) => kind.test(product.title));
  return kinds.length > 0 && own.length > 0 && !kinds.some((kind) => own.includes(kind));
}

/** The products that a title names in place of the coded ones; null when it can be a name for those. */
function rivalsOf(
  title: string,
  coded: readonly IndexedProduct[],
  index: ProductIndex,
): IndexedProduct[] | null {
  if (coded.some((product) => product.title.includes(title))) return null;
  const shared = new Map<IndexedProduct, number>();
  for (let start = 0; start + 2 <= title.length; start++) {
    for (const product of index.titlePairs.get(title.slice(start, start + 2)) ?? []) {
      shared.set(product, (shared.get(product) ?? 0) + 1);
    }
  }
  const most = Math.max(NAMING_SHARE * (title.length - 1), ...shared.values());
  const named =
    index.itemCodes.get(title) ?? [...shared.keys()].filter((each) => shared.get(each) === most);
  if (named.some((product) => coded.includes(product))) return null;
  return named.length > 0 || coded.every((product) => isOtherKind(title, product)) ? named : null;
}

/** The item code decides, unless the title contradicts it, or no product bears it. */
function readCodeAndTitle(
  { itemCode, title, variant, quantity }: RowCells,
  index: ProductIndex,
  all: ProductIndex,
): GoodsItem[] {
  const readAs = (goods: string): GoodsItem[] =>
    readGoodsCells({ goods, variant, quantity }, index);
  const items = readAs(itemCode || title);
  if (!itemCode || !title) return items;

  const coded = productsByCode(fold(itemCode), all);
  if (coded.length === 0) return items.every((item) => item.productId) ? items : readAs(title);
  const rivals = rivalsOf(fold(title), coded, all);
  if (!rivals) return items;
  return items.map((item) => ({
    productId: null,
    skuId: null,
    quantity: item.quantity,
    productCandidates: [...coded, ...rivals].map(({ id }) => id),
    skuCandidates: [],
  }));
}

export type GoodsReader = (cells: RowCells) => readonly GoodsItem[];

/**
 * Gives a function that reads the goods of one sheet's rows. Rows in the same words are read once.
 * @param all Her products, of which `index` may hold only the chosen one.
 */
export function goodsReader(index: ProductIndex, all: ProductIndex): GoodsReader {
  const known = new Map<string, GoodsItem[]>();
  return (cells) => {
    const key = JSON.stringify(cells);
    const items = known.get(key) ?? readCodeAndTitle(cells, index, all);
    known.set(key, items);
    return items;
  };
}
