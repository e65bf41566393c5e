// Sorts one person's terms into the separate things that they ask for.
import type { Choice, IndexedProduct } from './product-index';
import type { Term } from './terms';

export interface Wish {
  /** The products that the words fit; null when none is named. */
  products: IndexedProduct[] | null;
  choices: Choice[];
  /** Undefined when none is written, and null when it is unclear. */
  quantity?: number | null;
  /** The term that parted it from the wish before. */
  openedBy?: Term;
}

const hasDimension = ({ choices }: Wish, { dimension }: Choice): boolean =>
  choices.some((choice) => choice.dimension === dimension);

/** Adds a term to a wish, or gives the next wish when this one already says such a thing. */
function take(wish: Wish, term: Term): Wish {
  if (term.kind === 'product') {
    const narrowed = wish.products?.filter((product) => term.products.includes(product));
    if (narrowed?.length === 0) return { products: term.products, choices: [] };
    wish.products = narrowed ?? term.products;
  } else if (term.kind === 'choice') {
    const repeated = wish.choices.findIndex(({ dimension }) => dimension === term.dimension);
    // In "红色 M 2件 L 1件", what stands before the first size holds for the second too.
    if (repeated >= 0)
      return { products: null, choices: [...wish.choices.slice(0, repeated), term] };
    wish.choices.push(term);
  } else {
    if (wish.quantity !== undefined) return { products: null, choices: [], quantity: term.count };
    wish.quantity = term.count;
  }
  return wish;
}

/** "红色 蓝色 M 各一件": the wishes that lead up to 各 share the last one's size and count. */
function shareBackwards(wishes: readonly Wish[], last: Wish): void {
  for (let at = wishes.length - 2; at >= 0; at--) {
    const wish = wishes[at];
    if (!wish || wish.quantity !== undefined) return;
    wish.quantity = last.quantity;
    wish.choices.push(...last.choices.filter((choice) => !hasDimension(wish, choice)));
  }
}

const stemsOf = ({ choices }: Wish): string => choices.map(({ stem }) => stem).join();

/** "黑色S 两件都要S" says one thing twice, or orders it twice. */
function restates(wish: Wish, before: Wish | undefined): boolean {
  return before !== undefined && !wish.products && stemsOf(wish) === stemsOf(before);
}

/** Whether the counts leave it open how many of each are wanted. */
function isUnclear(wishes: readonly Wish[], total: number | undefined): boolean {
  if (total !== undefined)
    return total !== wishes.reduce((sum, wish) => sum + (wish.quantity ?? 1), 0);
  // "红色M 蓝色L 2件" may be two in all, two of each, or two of the last.
  const counted = wishes.find(({ quantity }) => quantity !== undefined);
  const isOnlyLastCounted = wishes.length > 1 && counted === wishes.at(-1);
  return isOnlyLastCounted && counted?.quantity !== 1 && !counted?.products;
}

/**
 * What the count that opens an order is for: all of "两件 红M 黑M" or "3件 两件白 一件黑", the first
 * of "两盒凝珠 围巾灰色", and either in "两件红M 黑M".
 */
function openingScope([first, ...rest]: readonly Term[]): 'all' | 'first' | 'either' {
  if (first?.kind !== 'quantity' || first.scope === 'total') return 'first';
  const counts = rest.filter(({ kind }) => kind === 'quantity');
  if (counts.length > 0) return counts.length > 1 && rest[0] === counts[0] ? 'all' : 'first';
  if (first.scope === 'each') return 'either';
  const [product, ...others] = rest.filter((term) => term.kind === 'product');
  const named = new Set(product?.products);
  const hasSeveral = others.some(({ products }) => !products.some((each) => named.has(each)));
  if (rest[0]?.start === first.end) return hasSeveral ? 'first' : 'either';
  return hasSeveral ? 'either' : 'all';
}

/** A wish's count, with the terms on both sides of it. */
interface PlacedCount {
  before: Term | undefined;
  count: Term & { kind: 'quantity' };
  after: Term | undefined;
}

/** In "保温杯 两盒面膜", the count is for the goods that it runs into, which have no other. */
function passCountOn(wishes: readonly Wish[], at: number, { count, after }: PlacedCount): void {
  const [wish, next, third] = wishes.slice(at, at + 3);
  if (!wish || !after?.isAttached || next?.openedBy !== after || next.quantity !== undefined)
    return;
  if (count.isAttached && count.count === 1) return;
  const mayBeTotal = count.count > 1 && third?.products === null && third.quantity === undefined;
  const isInDoubt = mayBeTotal || count.isAttached;
  next.quantity = isInDoubt ? null : count.count;
  wish.quantity = isInDoubt ? null : undefined;
}

/** In "鞋子两双 米白36 黑色39", the count is for all the variants that follow it. */
function spreadCount(wishes: readonly Wish[], at: number, placed: PlacedCount): void {
  const { before, count, after } = placed;
  if (before?.kind !== 'product' || !after || after !== wishes[at]?.choices[0]) return;
  let end = at + 1;
  while (wishes[end]?.products === null) end++;
  const variants = wishes.slice(at, end);
  const uncounted = variants.filter(({ quantity }) => quantity === undefined);
  const described = variants.filter(({ choices }) => choices.length > 0);
  const isEachCounted = uncounted.length === 0 && described.length === variants.length;
  if (described.length < 2 || isEachCounted) return;
  const addsUp = count.count === variants.length && uncounted.length === variants.length - 1;
  const isOneEach = addsUp && count.scope === 'item' && !after.isAttached;
  for (const variant of variants) variant.quantity = isOneEach ? 1 : null;
}

/** A count is first taken for the goods before it. This moves those that are for what follows. */
function settleCounts(wishes: readonly Wish[], counts: ReadonlyMap<number, PlacedCount>): void {
  for (const [at, placed] of [...counts].reverse()) {
    if (placed.count.scope === 'item') passCountOn(wishes, at, placed);
    spreadCount(wishes, at, placed);
  }
}

export function sortIntoWishes(terms: readonly Term[]): Wish[] {
  let wish: Wish = { products: null, choices: [] };
  const wishes = [wish];
  let total: number | undefined;
  const opening = openingScope(terms);
  // For each dimension, how many wishes a 都 has reached already.
  const reached = new Map<string, number>();
  const counts = new Map<number, PlacedCount>();
  for (const [at, term] of terms.entries()) {
    if (
      term.kind === 'quantity' &&
      (term.scope === 'total' || (term === terms[0] && opening === 'all'))
    ) {
      total = term.count;
      continue;
    }
    const taker = take(wish, term);
    if (taker !== wish) {
      taker.openedBy = term;
      wishes.push((wish = taker));
    }
    if (term.kind === 'choice' && term.isForAll) {
      for (const each of wishes.slice(reached.get(term.dimension))) {
        if (!hasDimension(each, term)) each.choices.push(term);
      }
      reached.set(term.dimension, wishes.length);
    }
    if (term.kind !== 'quantity') continue;
    counts.set(wishes.length - 1, { before: terms[at - 1], count: term, after: terms[at + 1] });
    if (term.scope === 'each') shareBackwards(wishes, wish);
  }
  if (wishes.length > 1) settleCounts(wishes, counts);

  if (wishes.length === 1) wish.quantity ??= total;
  const unclear = isUnclear(wishes, total) || (opening === 'either' && wishes.length > 1);
  wishes.forEach((each, at) => {
    // In "茶壶1个 盖子4个", nothing that is known says what the four are.
    const isBareCount = at > 0 && !each.products && each.choices.length === 0;
    if (unclear || isBareCount || restates(each, wishes[at - 1]) || each.quantity === 0) {
      each.quantity = null;
    }
    each.products ??= wishes[at - 1]?.products ?? null;
  });
  return wishes;
}
