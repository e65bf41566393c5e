import { joinTokens } from '../fields/detail';
import type { Person } from '../fields/read-person';
import { readPaste } from '../read-paste';
import type { Recipient } from '../recipient';
import { normalise, type Spellings } from '../text/normalise';
import { GAPS, type Token } from '../tokens/token';
import { isChatter } from '../words/likeness';
import {
  CONDITIONAL,
  COUNT_IN_DETAIL,
  mayHoldCount,
  namesOtherGoods,
  UNDECIDED,
  UNSURE_COUNT,
} from './doubts';
import { type GoodsItem, matchWish, offers } from './match-wish';
import { isTelling, JOINER } from './phrases';
import type { IndexedProduct, ProductIndex } from './product-index';
import { findTerms, type Term } from './terms';
import { sortIntoWishes } from './wishes';

interface PastedOrder {
  /** Its `leftover` holds only what is neither goods nor note. */
  recipient: Recipient;
  /** At least one. */
  items: GoodsItem[];
  note: string;
  /** It also names goods that are not among the products, so `items` may be for those. */
  namesOtherGoods: boolean;
}

interface PastedOrders {
  orders: PastedOrder[];
  /** The parts that are about no one, such as a list's title, a line each. */
  unread: string;
  /** The paste is longer than `MAX_PASTE_LENGTH`, and nothing of it was read. */
  tooLong: boolean;
}

interface ReadToken {
  token: Token;
  words: string;
  terms: Term[];
  /** Whether the terms say all that the token does. */
  isSpent: boolean;
}

/** Above this, digits alone are as likely a price or a body weight as a count. */
const MOST_BARE_COUNT = 10;
const COUNT_LABEL = /(?:数量|件数|qty|quantity)[\]: ]{0,3}$/;

const namesProduct = (term: Term): boolean => term.kind === 'product' && term.end - term.start > 2;

const isName = (token: Token): boolean => token.kind === 'word' && token.asName >= 2;

function coverAll(terms: readonly Term[], words: string): boolean {
  const gaps = terms.map((term, at) => words.slice(terms[at - 1]?.end ?? 0, term.start));
  gaps.push(words.slice(terms.at(-1)?.end));
  return terms.length > 0 && gaps.every((gap) => JOINER.test(gap.replace(/^我想?/, '')));
}

/** A stray word counts when it is all terms (蓝, 38, 2), or names a product or a variant outright. */
function readToken(token: Token, folded: string, index: ProductIndex): ReadToken {
  const words = folded.slice(token.start, token.end);
  const isCount = COUNT_LABEL.test(folded.slice(Math.max(0, token.start - 12), token.start));
  const found = token.kind === 'place' ? [] : findTerms(words, index);
  const terms = found.map((term): Term =>
    isCount && term.kind === 'number' ? { ...term, kind: 'quantity', scope: 'item' } : term,
  );
  if (token.kind !== 'remark' && coverAll(terms, words))
    return { token, words, terms, isSpent: true };
  const counts = (term: Term): boolean => {
    if (token.kind === 'goods') return term.kind !== 'number';
    if (term.kind !== 'choice') return token.kind === 'word' && namesProduct(term);
    return isTelling(term, words) && !CONDITIONAL.test(words);
  };
  return { token, words, terms: terms.filter(counts), isSpent: false };
}

/** Remarks are the note, and so is whatever follows the goods on their line. */
function noteTokens(read: readonly ReadToken[]): Token[] {
  let goodsEnd = -Infinity;
  return read.flatMap(({ token, words, isSpent }) => {
    const trailsGoods = token.gap < GAPS.line && token.start - goodsEnd < 3;
    if (token.kind === 'goods' || trailsGoods) goodsEnd = token.end;
    const isNote =
      token.kind === 'remark' || token.kind === 'goods' || (trailsGoods && !isChatter(words));
    return isNote && !isSpent ? [token] : [];
  });
}

/** Inside a sentence (算了要蓝色吧, 用黑色袋子装), a variant may be ordered or only mentioned. */
const mentionsVariant = ({ token, terms, isSpent }: ReadToken): boolean =>
  token.kind !== 'goods' && !isSpent && terms.some(({ kind }) => kind === 'choice');

/** "M或者L" and "红色改成蓝色" are one item, and the reseller picks which. */
function asOneQuestion(items: readonly GoodsItem[]): GoodsItem {
  const shared = <Value>(values: Value[]): Value | null =>
    new Set(values).size === 1 ? (values[0] ?? null) : null;
  const productId = shared(items.map((item) => item.productId));
  const products = items.flatMap((item) => item.productId ?? item.productCandidates);
  return {
    productId,
    skuId: null,
    quantity: shared(items.map((item) => item.quantity)),
    productCandidates: productId ? [] : [...new Set(products)],
    skuCandidates: [...new Set(items.flatMap((item) => item.skuId ?? item.skuCandidates))],
  };
}

function readOrder(
  { recipient, leftover }: Person,
  text: Spellings,
  index: ProductIndex,
  unnamed: readonly IndexedProduct[],
): PastedOrder {
  const read = leftover.map((token) => readToken(token, text.folded, index));
  const terms = read.flatMap((each) => each.terms);
  const isCounted = terms.some(({ kind }) => kind === 'quantity');
  const oddNumbers = new Set(
    terms.filter((term) => term.kind === 'number' && (isCounted || term.count > MOST_BARE_COUNT)),
  );
  const wishes = sortIntoWishes(terms.filter((term) => !oddNumbers.has(term)));
  const unread = read
    .filter(({ token, isSpent }) => !isSpent && token.kind !== 'remark')
    .map(({ words }) => words)
    .join(' ');
  const said = joinTokens(leftover, text).toLowerCase();
  const mayBeCounted =
    oddNumbers.size > 0 ||
    COUNT_IN_DETAIL.test(recipient.detail) ||
    read.some(({ token, words, isSpent }) => !isSpent && !isName(token) && mayHoldCount(words));
  for (const wish of wishes) {
    if (mayBeCounted) wish.quantity ??= null;
    if (UNSURE_COUNT.test(said)) wish.quantity = null;
  }

  // A colour asked of a product that has none is for the merchant to read.
  const unoffered = wishes.flatMap(({ products, choices }) =>
    choices.filter((choice) => !(products ?? unnamed).some((product) => offers(product, choice))),
  );
  const unused = new Set<object>([...oddNumbers, ...unoffered]);
  for (const each of read) each.isSpent &&= !each.terms.some((term) => unused.has(term));
  const note = noteTokens(read);
  const rest = read.filter(({ token, isSpent }) => !isSpent && !note.includes(token));

  const items = wishes.map((wish) => matchWish(wish, unnamed));
  const wavers = read.some(({ token, words }) => token.kind !== 'remark' && UNDECIDED.test(words));
  const isUndecided =
    (wavers && items.length > 1) || (unoffered.length === 0 && read.some(mentionsVariant));
  return {
    recipient: {
      ...recipient,
      leftover: joinTokens(
        rest.map(({ token }) => token),
        text,
      ),
    },
    items: isUndecided ? [asOneQuestion(items)] : items,
    note: joinTokens(note, text),
    namesOtherGoods: namesOtherGoods(
      unread,
      recipient.detail,
      wishes.flatMap(({ products }) => products ?? unnamed),
    ),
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
