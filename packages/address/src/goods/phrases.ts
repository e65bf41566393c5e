// Tells goods from the names and addresses around them: 红色M 2件 is an order, while 小红, M区4栋,
// 白色小楼 and 东四十条 are not.
import type { Span } from '../text/normalise';
import { isBreak, matchAt } from '../text/patterns';
import { isPersonalName } from '../words/likeness';
import { REMARK_OPENING } from '../words/remarks';
import type { ProductIndex } from './product-index';
import { findTerms, type Term } from './terms';

/** What may stand between the terms of one phrase. */
export const JOINER =
  /^(?:[ \t,、/+()[\]:;*-]|[的款码号色要和加再来还有买拍发]|或者?|还是|[改换][成为]?){0,5}$/;
const ASKING = /(?:我?[想还再]?[要来买拍订]|发)$/;
const ADDRESS_END =
  /(?:\d|[\d一二三四五六七八九十][号室楼栋幢层座组房]|单元|驿站|公司|小区|超市|门口)$/;
const REMARK = new RegExp(REMARK_OPENING, 'y');

const textOf = (text: string, { start, end }: Span): string => text.slice(start, end);
const textBefore = (text: string, { start }: Span): string =>
  text.slice(Math.max(0, start - 9), start);

/** A term that is rarely anything but goods: 红色, XL, 38码, 两件, an item code. */
function isTelling(term: Term, text: string): boolean {
  const words = textOf(text, term);
  if (/^\d+$/.test(words)) return false;
  if (term.kind === 'product') return term.by === 'code' || words.length > 2;
  return words.length > 1;
}

/** Whether a phrase can begin with this term, given what is written before it. */
function canOpen(term: Term, next: Term | undefined, text: string): boolean {
  const before = textBefore(text, term);
  const words = textOf(text, term);
  if (term.kind === 'number' || /(?:不要|不是|别发|没有)$/.test(before)) return false;
  if (isBreak(before.at(-1))) {
    // In "文三路 38 黑色" the number is the house's, and in "Tower M" or L2 the letter is the building's.
    if (/^\d+$/.test(words) && term.kind === 'choice')
      return !/[路街巷弄道栋幢座楼元] $/.test(before);
    if (words.length === 1 && next?.kind === 'number' && next.start === term.end) return false;
    return !/(?:block|tower|building|unit|zone|room) $/.test(before) || words.length > 1;
  }
  if (ASKING.test(before)) return !/就.$/.test(before);
  // Of 王丽红M only the size is sure, and 东四十条 is a street.
  if (/^[a-z]+$/.test(words) && /[红黄绿蓝紫黑白灰粉]$/.test(before)) return true;
  if (/^[^\dx×*].?[条台包]$/.test(words) && !ADDRESS_END.test(before)) return false;
  // Of 3栋2012件 or 7-12件, nobody can tell where the room ends.
  if (/^\d/.test(words) && (/^\d{3}/.test(words) || /[a-z#-]$/.test(before))) return false;
  if (term.kind === 'product') return next !== undefined && isTelling(term, text);
  if (ADDRESS_END.test(before)) return next !== undefined || isTelling(term, text);
  return (
    isTelling(term, text) && (next !== undefined || /[件色码]$|^[x×*]|^\d+[个套双箱盒]/.test(words))
  );
}

function canClose(term: Term, before: Term | undefined, length: number, text: string): boolean {
  const endsWord = isBreak(text[term.end]) || matchAt(REMARK, text, term.end) !== undefined;
  // L2 is a floor, while "L 2" and 红色L2 are orders.
  if (term.kind === 'number')
    return endsWord && (length > 2 || before?.end !== term.start || isTelling(before, text));
  if (endsWord || (/[的款]/.test(text.charAt(term.end)) && isBreak(text[term.end + 1])))
    return true;
  const isSize = term.kind === 'choice' && term.dimension === 'size';
  return (
    length > 1 &&
    (term.kind === 'quantity' || (isSize && !/[\d区座栋幢楼号]/.test(text.charAt(term.end))))
  );
}

function isGoods(terms: readonly Term[], span: Span, text: string): boolean {
  const words = textOf(text, span);
  if (terms.some((term) => isTelling(term, text))) return !isPersonalName(words);
  // 黄红 is someone's name; 蓝 S and 黑38 are not.
  return terms.length > 1 ? /[ -~]/.test(words) : /^[a-z]$/.test(words);
}

/** The part of a run of neighbouring terms that is goods, if any. */
function phraseIn(run: readonly Term[], text: string): Span | null {
  let end = run.length;
  const opening = (): number =>
    run.findIndex(
      (term, at) => at < end && canOpen(term, at + 1 < end ? run[at + 1] : undefined, text),
    );
  let start = opening();
  if (start < 0) return null;
  for (let last = run[end - 1]; last && end > start; last = run[--end - 1]) {
    if (canClose(last, run[end - 2], end - start, text)) break;
  }
  start = opening();
  const [first, last] = [run[start], run[end - 1]];
  if (!first || !last) return null;
  const span = { start: first.start, end: last.end };
  if (!isGoods(run.slice(start, end), span, text)) return null;

  const before = textBefore(text, span);
  const asking = ASKING.exec(before)?.[0] ?? '';
  // The 发 of 王德发 is part of his name.
  const isOwnWord = asking.includes('要') || !isPersonalName(before.slice(-3).trim());
  return {
    start: span.start - (isOwnWord ? asking.length : 0),
    end: span.end + (/[的款]/.test(text.charAt(span.end)) ? 1 : 0),
  };
}

/** The stretches of a folded text that say what is ordered. */
export function findGoodsPhrases(text: string, index: ProductIndex | null): Span[] {
  const runs: Term[][] = [];
  for (const term of findTerms(text, index)) {
    const run = runs.at(-1);
    if (run && JOINER.test(text.slice(run.at(-1)?.end, term.start))) run.push(term);
    else runs.push([term]);
  }
  return runs.flatMap((run) => phraseIn(run, text) ?? []);
}
