// What an order's words say beyond the product and the variant that they were matched to.
import type { ReadToken } from './clauses';
import { offers } from './match-wish';
import type { Choice, IndexedProduct } from './product-index';
import type { Term } from './terms';

export type ReadCell = Pick<ReadToken, 'words' | 'terms'>;

/** In a masked cell, these stand for the product's item code and for each other term that fits it. */
const CODE = '§';
const MATCHED = '¤';

/** B-D7, D7A, D7(2), D7-青花, D7 2. */
const LONGER_CODE =
  /[a-z\d][-_]?§|§[-¤_./#+(]*[a-z\d]|§[-¤_]*[-_]\p{L}|§[ -]+(?:[a-z\d]{1,2}|.[号码色款])$/u;
const FILLER =
  /\p{L}{1,12} ?:|颜色(?:分类)?|尺[码寸]|码数|规格|容量|口味|款式|型号|默认|现货|预售|包邮|净重|标准码|colou?r|size|(?<=¤) ?(?:[色码号款装床的和]|cm)|(?<!\p{L})无(?!\p{L})/gu;
/** Explains a variant that is named in full: M (偏小), M 165/88A, M 建议100-120斤. */
const GUIDE = /[([][^)\]]*[)\]]|\d{3}\/\d{2,3}[a-c]?|(?:建议|适合|推荐)?\d+[-~]\d+ ?(?:斤|kg|cm)/g;
const ONE_SIZE = /\b(?:f|free(?: ?size)?|one ?size)\b/;
const WORD = /[\p{L}\p{N}]/u;
const NUMBER_AFTER_GOODS = /[§¤][^\p{L}§¤]*?(?<!\d)(?!20[2-9]\d)\d/u;

function fits(term: Term, product: IndexedProduct): boolean {
  if (term.kind === 'product') return term.products.includes(product);
  if (term.kind !== 'choice') return term.kind === 'quantity';
  return offers(product, term) || term.stem === '均';
}

function replaceTerms({ words, terms }: ReadCell, markOf: (term: Term) => string): string {
  return terms.reduceRight(
    (text, term) => text.slice(0, term.start) + markOf(term) + text.slice(term.end),
    words,
  );
}

function masked({ words, terms }: ReadCell, isMatched: (term: Term) => boolean): string {
  return replaceTerms({ words, terms: terms.filter(isMatched) }, (term) =>
    term.kind === 'product' && term.by === 'code' ? CODE : MATCHED,
  );
}

function saysMore(rest: string, { skus }: IndexedProduct): boolean {
  const hasSizes = skus[0]?.choices.some(
    ({ dimension, stem }) => dimension === 'size' && stem !== '均',
  );
  return WORD.test((hasSizes ? rest : rest.replace(ONE_SIZE, '')).replace(FILLER, ''));
}

/** Whether the product's item code is only a part of the code that is written. A101-红色-M is A101. */
export const extendsCode = (goods: ReadCell, product: IndexedProduct): boolean =>
  LONGER_CODE.test(masked(goods, (term) => fits(term, product)));

/** Whether some part of a list is neither a title, nor a variant, nor a bare count: 陶瓷茶壶,茶杯x2. */
export function listsOtherGoods(goods: ReadCell): boolean {
  const marked = replaceTerms(goods, ({ kind }) =>
    kind === 'product' || kind === 'choice' ? MATCHED : '',
  );
  return marked.split(/[,;、+]/).some((part) => /\p{L}/u.test(part) && !part.includes(MATCHED));
}

interface Match {
  product: IndexedProduct;
  skuId: string;
  written: readonly Choice[];
}

/** False where a value of the SKU was not written, but is only the one that is left. */
export function isNamedInFull({ product, skuId, written }: Match): boolean {
  const isWritten = ({ dimension, stem }: Choice): boolean =>
    written.some((choice) => choice.dimension === dimension || choice.stem === stem);
  return product.skus.some(({ id, choices }) => id === skuId && choices.every(isWritten));
}

/** Whether words that were not matched could ask for another variant: the 41 of 黑色 41, beside 黑色/37. */
export function mayMeanOtherVariant(goods: ReadCell, variant: ReadCell, match: Match): boolean {
  const { product } = match;
  if (isNamedInFull(match)) {
    const rest = masked(variant, (term) => term.kind === 'choice' || fits(term, product));
    return saysMore(rest.replace(GUIDE, ''), product);
  }
  const rest = (cell: ReadCell): string => masked(cell, (term) => fits(term, product));
  const isForeignSize = (term: Term): boolean =>
    term.kind === 'choice' && term.dimension === 'size' && !fits(term, product);
  return (
    saysMore(rest(variant), product) ||
    NUMBER_AFTER_GOODS.test(rest(goods)) ||
    goods.terms.some(isForeignSize)
  );
}
