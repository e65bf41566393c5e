import { joinTokens } from '../fields/detail';
import type { Person } from '../fields/read-person';
import { readPaste } from '../read-paste';
import type { Recipient } from '../recipient';
import { normalise, type Spellings } from '../text/normalise';
import { GAPS, type Token } from '../tokens/token';
import { isChatter } from '../words/likeness';
import { type GoodsItem, matchWish, offers } from './match-wish';
import { JOINER } from './phrases';
import type { IndexedProduct, ProductIndex } from './product-index';
import { findTerms, type Term } from './terms';
import { sortIntoWishes } from './wishes';

export interface PastedOrder {
  /** Its `leftover` holds only what is neither goods nor note. */
  recipient: Recipient;
  /** At least one. */
  items: GoodsItem[];
  note: string;
}

export interface PastedOrders {
  orders: PastedOrder[];
  /** The parts that are about no one, such as a list's title, a line each. */
  unread: string;
  /** The paste is longer than `MAX_PASTE_LENGTH`, and nothing of it was read. */
  tooLong: boolean;
}

function coverAll(terms: readonly Term[], words: string): boolean {
  const gaps = terms.map((term, at) => words.slice(terms[at - 1]?.end ?? 0, term.start));
  return [...gaps, words.slice(terms.at(-1)?.end)].every((gap) =>
    JOINER.test(gap.replace(/^我想?/, '')),
  );
}

/** A stray word counts when it is all terms (蓝, 38, 2), or names a product outright. */
function termsIn(
  token: Token,
  words: string,
  index: ProductIndex,
): { terms: Term[]; isSpent: boolean } {
  if (token.kind !== 'goods' && token.kind !== 'word') return { terms: [], isSpent: false };
  const terms = findTerms(words, index);
  if (terms.length > 0 && coverAll(terms, words)) return { terms, isSpent: true };
  const counts = (term: Term): boolean =>
    token.kind === 'goods' ? term.kind !== 'number' : namesProduct(term);
  return { terms: terms.filter(counts), isSpent: false };
}

const namesProduct = (term: Term): boolean => term.kind === 'product' && term.end - term.start > 2;

function readOrder(
  { recipient, leftover }: Person,
  text: Spellings,
  index: ProductIndex,
  unnamed: readonly IndexedProduct[],
): PastedOrder {
  const read = leftover.map((token) => {
    const words = text.folded.slice(token.start, token.end);
    return { token, words, ...termsIn(token, words, index) };
  });
  const wishes = sortIntoWishes(read.flatMap(({ terms }) => terms));
  // A count that ran into the room number (3栋2012件) could not be cut from it.
  if (/\d件$/.test(recipient.detail)) for (const wish of wishes) wish.quantity ??= null;

  // A colour asked of a product that has none is for the merchant to read.
  const unoffered = new Set<unknown>(
    wishes.flatMap(({ products, choices }) =>
      choices.filter((choice) => !(products ?? unnamed).some((product) => offers(product, choice))),
    ),
  );

  const note: Token[] = [];
  const rest: Token[] = [];
  read.forEach(({ token, words, terms, isSpent }, at) => {
    if (isSpent && !terms.some((term) => unoffered.has(term))) return;
    const before = leftover[at - 1];
    const trailsGoods =
      before?.kind === 'goods' && token.gap < GAPS.line && token.start - before.end < 3;
    const isNote =
      token.kind === 'remark' || token.kind === 'goods' || (trailsGoods && !isChatter(words));
    (isNote ? note : rest).push(token);
  });

  return {
    recipient: { ...recipient, leftover: joinTokens(rest, text) },
    items: wishes.map((wish) => matchWish(wish, unnamed)),
    note: joinTokens(note, text),
  };
}

/** A list's title (碎花连衣裙接龙) names the product for the entries that name none. */
function productsOfTitle(title: string, index: ProductIndex): IndexedProduct[] {
  const wishes = sortIntoWishes(findTerms(normalise(title).folded, index).filter(namesProduct));
  return (wishes.length === 1 ? wishes[0]?.products : null) ?? index.products;
}

/** The orders in a pasted text: each recipient with the variants, quantities and note. */
export function readOrders(paste: string, index: ProductIndex): PastedOrders {
  const { text, people, title, unread, tooLong } = readPaste(paste, index);
  const unnamed = productsOfTitle(title, index);
  return {
    orders: people.map((person) => readOrder(person, text, index, unnamed)),
    unread,
    tooLong,
  };
}
