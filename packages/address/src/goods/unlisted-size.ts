import type { ReadToken } from './clauses';
import type { IndexedProduct } from './product-index';
import type { Term } from './terms';
import { MOST_BARE_COUNT } from './vocabulary';
import { sortIntoWishes } from './wishes';

/** How far from a listed size a number is still a size: 47 beside 43, or 160 beside 150. */
const NEAR_SHARE = 0.1;

/** Any other word says what the number is instead: 要 20, 身高 125, 取件码 45. */
const BEFORE_SIZE = /^[\s,、/]*(?:(?:尺码|码数)[\s:]*)?$/;

const MEASURE = /^(?:\d{2,3}|[\d.]{1,5}(?:ml|毫升|升|cm|厘米))$/;

function hasSizesNear({ skus }: IndexedProduct, number: number): boolean {
  const sizes = skus
    .flatMap(({ choices }) => choices)
    .flatMap(({ dimension, stem }) => (dimension === 'size' ? Number(stem) : []));
  return (
    new Set(sizes).size > 1 && sizes.some((size) => Math.abs(number - size) <= size * NEAR_SHARE)
  );
}

function followsGoods(number: Term, read: ReadToken[], folded: string): boolean {
  const placed = read.flatMap(({ token, terms }) =>
    terms.map((term) => ({ term, start: token.start + term.start, end: token.start + term.end })),
  );
  const at = placed.findIndex(({ term }) => term === number);
  const before = placed[at - 1];
  return before !== undefined && BEFORE_SIZE.test(folded.slice(before.end, placed[at]?.start));
}

/**
 * Whether a number that nothing explains stands where a size would: 白色 500ml, 白色 140 1件.
 * @param isCounted Without a count, a number among the goods is asked about as one.
 */
export function hasStrayMeasure(read: readonly ReadToken[], isCounted: boolean): boolean {
  return read.some(({ words, terms, isSpent }, at) => {
    if (isSpent) return false;
    if (MEASURE.test(words)) return read[at - 1]?.token.kind === 'goods';
    const followsChoice = (term: Term, place: number): boolean =>
      term.kind === 'number' && term.count > MOST_BARE_COUNT && terms[place - 1]?.kind === 'choice';
    return isCounted && terms.some(followsChoice);
  });
}

/** Of shoes that end at 43, reads 蓝色 44 as 蓝色 44码: a size to ask about, and no count or note. */
export function withUnlistedSize(
  read: ReadToken[],
  folded: string,
  unnamed: readonly IndexedProduct[],
): ReadToken[] {
  const terms = read.flatMap((each) => each.terms);
  const numbers = terms.filter((term) => term.kind === 'number');
  const [number, rival] = numbers.filter(({ count }) => count > MOST_BARE_COUNT);
  if (!number || rival || !followsGoods(number, read, folded)) return read;

  const size: Term = { ...number, kind: 'choice', dimension: 'size', stem: String(number.count) };
  const asSize = (term: Term): Term => (term === number ? size : term);
  const wishes = sortIntoWishes(terms.map(asSize));
  // Beside another size it would make a second item, so it may be a count after all.
  if (wishes.length > sortIntoWishes(terms.filter((term) => term !== number)).length) return read;

  const wish = wishes.find(({ choices }) => choices.includes(size));
  const [product, other] = wish?.products ?? unnamed;
  if (!wish || !product || other || !hasSizesNear(product, number.count)) return read;
  return read.map((each) => ({ ...each, terms: each.terms.map(asSize) }));
}
