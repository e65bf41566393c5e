import type { Span } from '../text/normalise';
import { matchAt } from '../text/patterns';
import type { Choice, IndexedProduct, ProductIndex } from './product-index';
import { COLOUR, COUNT, parseCount, SIZE, stemOf, UNIT } from './vocabulary';

type Sense =
  | ({ kind: 'choice'; isForAll?: boolean } & Choice)
  | { kind: 'quantity'; count: number; scope: 'item' | 'each' | 'total' }
  /** Digits alone, which count goods only where nothing else can be meant. */
  | { kind: 'number'; count: number }
  | { kind: 'product'; products: IndexedProduct[]; by: 'code' | 'title'; isTelling: boolean };

/** A word that may be about goods. Whether it is depends on its neighbours. */
export type Term = Span &
  Sense & {
    /** Nothing stands between it and the term before. */
    isAttached?: boolean;
  };

const COMMON_TERM = new RegExp(
  `(${COLOUR})|(${SIZE})|` +
    `(各|一共|总共|共计?|合计)?(?:(?:[x×*]|乘以?) ?(\\d{1,4})${UNIT}?(?!\\d)|(?<!\\d(?=\\d))(${COUNT}) ?${UNIT}(?!套|地址|快递|包裹|人|月|小时|星期)|(?<![我你他她咱们])([俩仨]))|` +
    '(各)?(?<!\\d\\.?)(\\d{1,3})(?![\\d元块]|\\.\\d)',
  'g',
);
const FOR_ALL = /(?<=都[要是拿]?)/y;
/** A count straight after digits, which must then be a variant: 藏青120一件, but not 安定路12二条. */
const AFTER_DIGITS = /(?<=\d)(?!一共)[一二两三四五六七八九十]/y;
const LONGEST_TITLE = 120;

function commonTerm(match: RegExpExecArray): Term {
  const [text, colour, size, scopeWord, times, counted, spoken, each, digits] = match;
  const [start, end] = [match.index, match.index + text.length];
  if (colour ?? size) {
    return {
      start,
      end,
      kind: 'choice',
      dimension: colour ? 'colour' : 'size',
      stem: stemOf(text),
    };
  }
  const count = parseCount(times ?? counted ?? spoken ?? digits ?? '');
  if (digits && !each) return { start, end, kind: 'number', count };
  if ((scopeWord ?? each) === '各') return { start, end, kind: 'quantity', count, scope: 'each' };
  return { start, end, kind: 'quantity', count, scope: scopeWord ? 'total' : 'item' };
}

/** Inside a number (1.2, 十五) or an English word. The x of "Mx2" starts a new one. */
const INSIDE_WORD =
  /(?<=\d\.?)(?=\d)|(?<=\d)(?=\.\d)|(?<=[a-z])(?!x\d)(?=[a-z])|(?<=[十百点])(?=[一二三四五六七八九])|(?<=[二三四五六七八九])(?=十)/y;
const splitsWord = (text: string, position: number): boolean =>
  matchAt(INSIDE_WORD, text, position) !== undefined;

function listedTerm(text: string, start: number, index: ProductIndex): Term | null {
  const longest = Math.min(start + (index.longest.get(text.charAt(start)) ?? 0), text.length);
  for (let end = longest; end > start; end--) {
    const word = text.slice(start, end);
    const products = index.itemCodes.get(word);
    const choice = index.choices.get(word);
    if ((products ?? choice) && splitsWord(text, end)) continue;
    if (products)
      return { start, end, kind: 'product', products, by: 'code', isTelling: /\D/.test(word) };
    if (choice) return { start, end, kind: 'choice', ...choice };
  }
  return null;
}

/** The longest stretch from here that is part of a title: people write 连衣裙 for 法式碎花连衣裙. */
function titleTerm(text: string, start: number, index: ProductIndex): Term | null {
  let products = index.titlePairs.get(text.slice(start, start + 2)) ?? [];
  let term: Term | null = null;
  const limit = Math.min(start + LONGEST_TITLE, text.length);
  for (let end = start + 2; products.length > 0 && end <= limit; end++) {
    const words = text.slice(start, end);
    products = products.filter(({ title }) => title.includes(words));
    const isWords =
      words === words.trim() && /[^ -~]|[a-z]{3}/.test(words) && !splitsWord(text, end);
    if (products.length === 0 || !isWords) continue;
    // Two characters say little, unless they end the title's phrase and so name the thing: 围巾.
    const isTelling =
      words.length > 2 || products.some(({ title }) => `${title} `.includes(`${words} `));
    term = { start, end, kind: 'product', products, by: 'title', isTelling };
  }
  return term;
}

/** The terms in a folded text, in order. Where several start together, the longest is meant. */
export function findTerms(text: string, index: ProductIndex | null): Term[] {
  const terms: Term[] = [];
  const nextCommon = (from: number): Term | null => {
    COMMON_TERM.lastIndex = from;
    const match = COMMON_TERM.exec(text);
    return match && commonTerm(match);
  };

  let common = nextCommon(0);
  let position = 0;
  while (position < text.length) {
    if (common && common.start < position) common = nextCommon(position);
    let term = common?.start === position ? common : null;
    const attachedTo = terms.at(-1)?.end === position ? terms.at(-1) : undefined;
    if (
      term?.kind === 'quantity' &&
      attachedTo?.kind !== 'choice' &&
      matchAt(AFTER_DIGITS, text, position)
    )
      term = null;
    if (index && !splitsWord(text, position)) {
      const listed = listedTerm(text, position, index);
      if (listed && listed.end >= (term?.end ?? 0)) term = listed;
      const titled = titleTerm(text, position, index);
      if (titled && titled.end > (term?.end ?? 0)) term = titled;
    }
    if (term?.kind === 'choice') term.isForAll = matchAt(FOR_ALL, text, position) !== undefined;
    if (term && attachedTo) term.isAttached = true;
    if (term) terms.push(term);
    position = term?.end ?? position + 1;
  }
  return terms;
}
