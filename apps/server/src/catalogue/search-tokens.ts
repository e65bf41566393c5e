import { crc32 } from 'node:zlib';
import type { Category } from '@huoyuan/domain/categories';
import type { Cents } from '@huoyuan/domain/money';

/*
 * The index knows a product by tokens: its characters, its pairs of characters, its terms and its
 * prices. Chinese has no spaces, and segmenting it into words loses matches. Tokens are hashed, so
 * they only narrow the search, and the query checks each candidate exactly.
 *
 * Tokens are stored: changing how they are made needs a migration that indexes every product again.
 */

interface Facets {
  category?: Category;
  freeShipping?: boolean;
  returnsAllowed?: boolean;
}

/** Further tokens cost a look-up in every bucket, and rule out hardly anything more. */
const MAX_WORD_TOKENS = 8;

/** Prices fall into aligned spans of these widths, so that any range is a few whole spans. */
const SPAN_WIDTHS: Cents[] = Array.from({ length: 14 }, (_, level) => 4 ** level);

function hashAll(tokens: string[]): number[] {
  return [...new Set(tokens.map((token) => crc32(token) | 0))];
}

/** Upper case, because lowering a Greek sigma depends on its neighbours. */
export function fold(text: string): string {
  return text.normalize('NFKC').toUpperCase();
}

export function wordsOf(folded: string): string[] {
  return folded.match(/\S+/g) ?? [];
}

function pairsOf(word: string): string[] {
  const characters = [...word];
  return characters.slice(1).map((second, index) => `${characters[index]}${second}`);
}

function facetTokens({ category, freeShipping, returnsAllowed }: Facets): string[] {
  return [
    ...(category ? [`category:${category}`] : []),
    ...(freeShipping ? ['freeShipping'] : []),
    ...(returnsAllowed ? ['returnsAllowed'] : []),
  ];
}

function spanToken(price: Cents, width: Cents): string {
  return `price:${width}:${Math.floor(price / width)}`;
}

export function productTokens(words: string[], facets: Facets, prices: Cents[]): number[] {
  const tokens = facetTokens(facets);
  for (const word of words) tokens.push(...word, ...pairsOf(word));
  for (const price of prices) tokens.push(...SPAN_WIDTHS.map((width) => spanToken(price, width)));
  return hashAll(tokens);
}

/** A product that holds these words and passes these filters has all of these tokens. */
export function requiredTokens(words: string[], facets: Facets): number[] {
  const tokens = words.flatMap((word) => ([...word].length > 1 ? pairsOf(word) : word));
  const stride = Math.ceil(tokens.length / MAX_WORD_TOKENS);
  return hashAll([...tokens.filter((_, index) => index % stride === 0), ...facetTokens(facets)]);
}

/** A product with a price in this range, ends included, has one of these tokens. */
export function priceRangeTokens(lowest: Cents, highest: Cents): number[] {
  const tokens = [];
  for (let start = lowest; start <= highest;) {
    const fits = (width: Cents): boolean => start % width === 0 && start + width - 1 <= highest;
    const widest = SPAN_WIDTHS.findLast(fits) ?? 1;
    tokens.push(spanToken(start, widest));
    start += widest;
  }
  return hashAll(tokens);
}
