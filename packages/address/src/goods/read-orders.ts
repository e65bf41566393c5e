import { joinTokens } from '../fields/detail';
import type { Person } from '../fields/read-person';
import { readPaste } from '../read-paste';
import type { Recipient } from '../recipient';
import { addTo } from '../text/multimap';
import { normalise, type Spellings } from '../text/normalise';
import { GAPS, type Token } from '../tokens/token';
import { isChatter } from '../words/talk';
import { namesProduct, readToken, type ReadToken } from './clauses';
import { countsContents, doubtsCounts, doubtsVariant, mayHideCount, wavers } from './doubts';
import { type GoodsItem, matchWish, offers, withVariantInDoubt } from './match-wish';
import { namesOtherGoods } from './other-goods';
import type { IndexedProduct, ProductIndex } from './product-index';
import { findCrossTalk, type CrossTalk } from './cross-talk';
import { findTerms, type Term } from './terms';
import { hasStrayMeasure, withUnlistedSize } from './unlisted-size';
import { isNamedInFull } from './unmatched';
import { MOST_BARE_COUNT } from './vocabulary';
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

/** Doubt about a variant must not lose another product of the same order. */
function asQuestionPerProduct(items: readonly GoodsItem[]): GoodsItem[] {
  const byProduct = new Map<string, GoodsItem[]>();
  for (const item of items) addTo(byProduct, item.productId ?? '', item);
  return [...byProduct.values()].map(asOneQuestion);
}

/** What holds for every order of a paste. */
interface Context {
  text: Spellings;
  index: ProductIndex;
  /** The products that are meant where none is named. */
  unnamed: readonly IndexedProduct[];
  crossTalk: CrossTalk;
}

function readOrder(
  { recipient, leftover, isChangedElsewhere }: Person,
  position: number,
  { text, index, unnamed, crossTalk }: Context,
): PastedOrder {
  const asWritten = leftover.map((token) => readToken(token, text.folded, index));
  const read = withUnlistedSize(asWritten, text.folded, unnamed);
  const terms = read.flatMap((each) => each.terms);
  const isCounted = terms.some(({ kind }) => kind === 'quantity');
  const numbers = terms.filter((term) => term.kind === 'number');
  const oddNumbers = numbers.filter(({ count }) => isCounted || count > MOST_BARE_COUNT);
  const odd = new Set<Term>(oddNumbers);
  const wishes = sortIntoWishes(terms.filter((term) => !odd.has(term)));
  const products = [...new Set(wishes.flatMap((wish) => wish.products ?? unnamed))];

  const isEachCounted = wishes.every(({ quantity }) => quantity !== undefined);
  const mayBeCounted =
    crossTalk.sharesCount ||
    (crossTalk.hasHeading && terms.length === 0) ||
    oddNumbers.length > 0 ||
    mayHideCount(read, recipient);
  const isCountInDoubt =
    isChangedElsewhere ||
    crossTalk.changed.includes(position) ||
    oddNumbers.some(({ count }) => count <= MOST_BARE_COUNT) ||
    countsContents(read, products) ||
    doubtsCounts(read, joinTokens(leftover, text).toLowerCase());
  for (const wish of wishes) {
    if (mayBeCounted) wish.quantity ??= null;
    if (isCountInDoubt) wish.quantity = null;
  }

  // A colour asked of a product that has none is for the merchant to read.
  const unoffered = wishes.flatMap((wish) =>
    wish.choices.filter(
      (choice) => !(wish.products ?? unnamed).some((product) => offers(product, choice)),
    ),
  );
  const unused = new Set<object>([...oddNumbers, ...unoffered]);
  for (const each of read) each.isSpent &&= !each.terms.some((term) => unused.has(term));
  const note = noteTokens(read);
  const rest = read.filter(({ token, isSpent }) => !isSpent && !note.includes(token));

  const hasMeasure = hasStrayMeasure(read, isCounted);
  let items = wishes.map((wish) => {
    const item = matchWish(wish, unnamed);
    const [product] = wish.products ?? unnamed;
    if (!hasMeasure || !product || !item.skuId) return item;
    const isSure = isNamedInFull({ product, skuId: item.skuId, written: wish.choices });
    return isSure ? item : withVariantInDoubt(item);
  });
  if (items.length > 1 && wavers(read, isEachCounted)) items = [asOneQuestion(items)];
  else if (unoffered.length === 0 && doubtsVariant(read)) items = asQuestionPerProduct(items);
  return {
    recipient: {
      ...recipient,
      leftover: joinTokens(
        rest.map(({ token }) => token),
        text,
      ),
    },
    items,
    note: joinTokens(note, text),
    namesOtherGoods: namesOtherGoods(read, recipient, products),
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
  const context = { text, index, unnamed, crossTalk: findCrossTalk(text.folded, title) };
  return {
    orders: people.map((person, position) => readOrder(person, position, context)),
    unread,
    tooLong,
  };
}
