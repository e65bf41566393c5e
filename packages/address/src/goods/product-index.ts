import { addTo } from '../text/multimap';
import { normalise } from '../text/normalise';
import { otherSpellings } from './spellings';
import { dimensionOf, stemOf } from './vocabulary';

interface GoodsProduct {
  id: string;
  title: string;
  itemCode?: string | null;
  skus: readonly { id: string; attrs: Readonly<Record<string, string>> }[];
}

export interface Choice {
  dimension: string;
  stem: string;
}

export interface IndexedProduct {
  id: string;
  title: string;
  skus: { id: string; choices: Choice[] }[];
}

/** The words by which customers can name these products and their variants, all folded. */
export interface ProductIndex {
  products: IndexedProduct[];
  choices: Map<string, Choice>;
  itemCodes: Map<string, IndexedProduct[]>;
  /** For each first character, the longest choice or item code that starts with it. */
  longest: Map<string, number>;
  /** The products whose title holds each pair of characters. */
  titlePairs: Map<string, IndexedProduct[]>;
}

export const fold = (text: string): string => normalise(text).folded.trim();

/** People call any 连衣裙 a 裙子. */
const withPlainNames = (title: string): string =>
  title + [...new Set(title.match(/[裙裤鞋靴袜帽杯毯被]/g))].map((noun) => ` ${noun}子`).join('');

/** Prepares the products that a paste or a file may mean. Build it once for all of its rows. */
export function indexProducts(products: readonly GoodsProduct[]): ProductIndex {
  const index: ProductIndex = {
    products: [],
    choices: new Map(),
    itemCodes: new Map(),
    longest: new Map(),
    titlePairs: new Map(),
  };

  const choiceOf = ([key, written]: [string, string]): Choice => {
    const value = fold(written);
    const choice = { dimension: dimensionOf(fold(key), value), stem: stemOf(value) };
    index.choices.set(value, choice).set(choice.stem, choice);
    return choice;
  };

  for (const { id, title, itemCode, skus } of products) {
    const product = {
      id,
      title: withPlainNames(fold(title)),
      skus: skus.map((sku) => ({ id: sku.id, choices: Object.entries(sku.attrs).map(choiceOf) })),
    };
    index.products.push(product);
    if (itemCode) addTo(index.itemCodes, fold(itemCode), product);
    for (let start = 0; start + 2 <= product.title.length; start++) {
      const pair = product.title.slice(start, start + 2);
      if (index.titlePairs.get(pair)?.at(-1) !== product) addTo(index.titlePairs, pair, product);
    }
  }

  for (const { dimension, stem } of [...index.choices.values()]) {
    for (const spelling of otherSpellings(stem)) {
      if (!index.choices.has(spelling)) index.choices.set(spelling, { dimension, stem: spelling });
    }
  }
  for (const word of [...index.choices.keys(), ...index.itemCodes.keys()]) {
    const first = word.charAt(0);
    index.longest.set(first, Math.max(word.length, index.longest.get(first) ?? 0));
  }
  return index;
}
