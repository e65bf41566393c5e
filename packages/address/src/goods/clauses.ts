// Sorts the words that went into no field by what they do: order goods, only talk of them, or neither.
import { anyOf } from '../text/patterns';
import { GAPS, type Token } from '../tokens/token';
import { isTelling } from './phrases';
import type { ProductIndex } from './product-index';
import { findTerms, type Term } from './terms';

export interface ReadToken {
  token: Token;
  words: string;
  terms: Term[];
  /** Counts inside talk, which order nothing by themselves: 算了先拿一件吧. */
  hasLooseCount: boolean;
  /** Whether the terms say all that the token does. */
  isSpent: boolean;
}

const COUNT_LABEL = /(?:数量|件数|qty|quantity)[\]: ]{0,3}$/;

/** All that a plain order holds besides its terms. Any other word may turn their sense around. */
const ORDERING = new RegExp(
  anyOf(`
    [帮给替]我?(?:老[公婆]|朋友|同事|闺蜜|孩子|儿子|女儿|[妈爸姐妹哥弟]{1,2})? 麻烦 谢谢 老板娘? 另外 然后 还[有要]
    [这那][个款件条双种] 颜色 尺码 码数 数量 就[行好]了? 试试 尝尝 那?[来要买拿][个件条双套盒箱] [\\d.]+[元块] [我你想要来买拍订拿带留发寄请就先再加都是和跟的子款装码号色吧哦哈呀啊呗亲姐]
    [\\s,、/+()[\\]:;*~.-]`),
  'g',
);

/** A remark that names a variant without ordering it: 没有红色就发蓝色. */
const CONDITIONAL = /如果|要是|没有|没货|不要|不是|别|的话/;

/** Beside these, even bare digits are a variant: 换500, 350太小了. */
const CHANGED_TO = /[改换][成为个]?$/;
const MISFITS = /^(?:太|有点|偏)[大小]|^[大小]了/;

export const namesProduct = (term: Term): boolean => term.kind === 'product' && term.isTelling;

/** Neither understood nor a remark for the merchant. */
export const isUnread = ({ token, isSpent }: ReadToken): boolean =>
  !isSpent && token.kind !== 'remark';

/** The words without their terms. */
export function besideTerms({ words, terms }: Pick<ReadToken, 'words' | 'terms'>): string {
  const gaps = terms.map((term, at) => words.slice(terms[at - 1]?.end ?? 0, term.start));
  return [...gaps, words.slice(terms.at(-1)?.end)].join(' ');
}

/** Whether there is nothing but terms, words of ordering and bits of the titles named: 碎花|裙. */
function isPlain(parts: readonly Pick<ReadToken, 'words' | 'terms'>[]): boolean {
  const named = parts.flatMap(({ terms }) =>
    terms.flatMap((term) => (term.kind === 'product' ? term.products : [])),
  );
  const rest = parts.map(besideTerms).join('').replace(ORDERING, '');
  return [...rest].every((character) => named.some(({ title }) => title.includes(character)));
}

/** A stray word counts when it is all terms (蓝, 38, 2), or names a product or a variant outright. */
export function readToken(token: Token, folded: string, index: ProductIndex): ReadToken {
  const words = folded.slice(token.start, token.end);
  const isCount = COUNT_LABEL.test(folded.slice(Math.max(0, token.start - 12), token.start));
  const found = token.kind === 'place' ? [] : findTerms(words, index);
  const terms = found.map((term): Term =>
    isCount && term.kind === 'number' ? { ...term, kind: 'quantity', scope: 'item' } : term,
  );
  if (token.kind !== 'remark' && isPlain([{ words, terms }])) {
    return { token, words, terms, hasLooseCount: false, isSpent: true };
  }
  const counts = (term: Term): boolean => {
    if (token.kind === 'goods') return term.kind !== 'number';
    if (term.kind !== 'choice') return token.kind === 'word' && namesProduct(term);
    const isClear =
      isTelling(term, words) ||
      /^(?:[sml]|.的)/.test(words.slice(term.start)) ||
      CHANGED_TO.test(words.slice(Math.max(0, term.start - 2), term.start)) ||
      MISFITS.test(words.slice(term.end));
    return isClear && !CONDITIONAL.test(words);
  };
  const hasLooseCount = token.kind !== 'goods' && terms.some(({ kind }) => kind === 'quantity');
  return { token, words, terms: terms.filter(counts), hasLooseCount, isSpent: false };
}

/** The runs of tokens that are written with nothing between them. A remark is a clause of its own. */
function clausesOf(read: readonly ReadToken[]): ReadToken[][] {
  const clauses: ReadToken[][] = [];
  read.forEach((each, at) => {
    const [before, { token }] = [read[at - 1]?.token, each];
    const runsOn =
      before?.end === token.start && token.gap === GAPS.none && token.kind !== 'remark';
    if (runsOn) clauses.at(-1)?.push(each);
    else clauses.push([each]);
  });
  return clauses;
}

/** The terms inside sentences (两件能便宜吗, 用黑色袋子装), which may be ordered or only mentioned. */
export const mentionedTerms = (read: readonly ReadToken[]): Term[] =>
  clausesOf(read)
    .filter((clause) => !isPlain(clause))
    .flatMap((clause) => clause.flatMap(({ terms }) => terms));
