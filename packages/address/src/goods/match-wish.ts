import type { Choice, IndexedProduct } from './product-index';
import { standsFor } from './spellings';
import type { Wish } from './wishes';

/** One line of an order. What is unclear is null, with the ids of what it could be. */
export interface GoodsItem {
  productId: string | null;
  skuId: string | null;
  /** 1 when none is written. */
  quantity: number | null;
  productCandidates: string[];
  skuCandidates: string[];
}

const MOST_PRODUCT_CANDIDATES = 20;

type Sku = IndexedProduct['skus'][number];

/** The SKUs that a choice allows; null when the product offers no choice of that kind. */
function skusWith({ skus }: IndexedProduct, { dimension, stem }: Choice): Sku[] | null {
  const having = (fits: (choice: Choice) => boolean): Sku[] =>
    skus.filter((sku) => sku.choices.some(fits));
  const exact = having((choice) => choice.stem === stem);
  if (exact.length > 0) return exact;
  if (having((choice) => choice.dimension === dimension).length === 0) return null;
  return having(
    (choice) => choice.dimension === dimension && standsFor(stem, choice.stem, dimension),
  );
}

/** The SKUs that fit the choices that can be met, and whether all of them can. */
function narrow(
  product: IndexedProduct,
  choices: readonly Choice[],
): { skus: Sku[]; isMet: boolean } {
  let { skus } = product;
  let isMet = true;
  for (const choice of choices) {
    const allowed = new Set(skusWith(product, choice) ?? skus);
    const fitting = skus.filter((sku) => allowed.has(sku));
    if (fitting.length > 0) skus = fitting;
    else isMet = false;
  }
  return { skus, isMet };
}

/** @param unnamed The products that are meant when the wish names none. */
export function matchWish(wish: Wish, unnamed: readonly IndexedProduct[]): GoodsItem {
  const quantity = wish.quantity === undefined ? 1 : wish.quantity;
  const products = wish.products ?? unnamed;
  const [product] = products;
  if (product && products.length === 1) {
    const { skus, isMet } = narrow(product, wish.choices);
    const ids = skus.map(({ id }) => id);
    const skuId = isMet && ids.length === 1 ? (ids[0] ?? null) : null;
    return {
      productId: product.id,
      skuId,
      quantity,
      productCandidates: [],
      skuCandidates: skuId ? [] : ids,
    };
  }

  const item: GoodsItem = {
    productId: null,
    skuId: null,
    quantity,
    productCandidates: [],
    skuCandidates: [],
  };
  for (const candidate of products) {
    if (item.productCandidates.length === MOST_PRODUCT_CANDIDATES) break;
    const { skus, isMet } = narrow(candidate, wish.choices);
    if (!isMet || wish.choices.some((choice) => !offers(candidate, choice))) continue;
    item.productCandidates.push(candidate.id);
    item.skuCandidates.push(...skus.map(({ id }) => id));
  }
  if (item.productCandidates.length > 0) return item;
  return {
    ...item,
    productCandidates: products.slice(0, MOST_PRODUCT_CANDIDATES).map(({ id }) => id),
  };
}

/** Asks whether the variant that was matched is the one meant. */
export const withVariantInDoubt = (item: GoodsItem): GoodsItem =>
  item.skuId ? { ...item, skuId: null, skuCandidates: [item.skuId] } : item;

/** Whether the product comes in choices of this kind at all. */
export const offers = (product: IndexedProduct, choice: Choice): boolean =>
  skusWith(product, choice) !== null;
