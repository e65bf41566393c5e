// Tells goods from the names and addresses around them: 红色M 2件 is an order, while 小红, M区4栋,
// 白色小楼 and 东四十条 are not.
import type { Span } from '../text/normalise';
import { isBreak, matchAt } from '../text/patterns';
import { isPersonalName } from '../words/personal-names';
import { REMARK_OPENING } from '../words/remarks';
import type { ProductIndex } from './product-index';
import { findTerms, type Term } from './terms';

/** What may stand between the terms of one phrase. */
const JOINER =
  /^(?:[ \t,、/+()[\]:;*-]|[的款装码号色要和加再来还有买拍发]|都是?|或者?|还是|[改换][成为]?){0,5}$/;
const ASKING = /(?:我?[想还再都]?[要来买拍订]|都是|发)$/;
const ADDRESS_END =
  /(?:\d|[\d一二三四五六七八九十][号室楼栋幢层座组房]|单元|驿站|公司|小区|超市|门口)$/;
const AWAITS_NUMBER = /(?:[路街巷弄道栋幢座楼层元厦区苑园]|block|tower|building|unit|zone|room) ?$/;
const REFUSING = /(?:不要|不是|不喜欢|除了|别发|没有|就.)$/;
const GIVEN_NAME = /[a-z]{2}\.? $/;
const PARTICLE = /[的款装]/;
const REMARK = new RegExp(REMARK_OPENING, 'y');

const textOf = (text: string, { start, end }: Span): string => text.slice(start, end);
const textBefore = (text: string, { start }: Span): string =>
  text.slice(Math.max(0, start - 9), start);

/** A term that is rarely anything but goods: 红色, XL, 38码, 两件, an item code. */
export function isTelling(term: Term, text: string): boolean {
  const words = textOf(text, term);
  return term.kind === 'product' ? term.isTelling : words.length > 1 && /\D/.test(words);
}

/** Whether a phrase can begin with a term that has a space or a mark before it. */
function opensApart(term: Term, next: Term | undefined, text: string): boolean {
  const words = textOf(text, term);
  // In "文三路 38 黑色", "3栋 A102" and "Tower M", a size or an item code is where someone lives.
  if (/^[a-z]?\d{0,5}$/.test(words) && AWAITS_NUMBER.test(textBefore(text, term))) return false;
  const isFloor = words === 'l' && next?.kind === 'number' && next.start === term.end;
  return !isFloor;
}

/** Whether a phrase can begin with a term that runs on from a name or an address. */
function opensAttached(term: Term, next: Term | undefined, text: string): boolean {
  const before = textBefore(text, term);
  const words = textOf(text, term);
  if (ASKING.test(before)) return true;
  if (term.kind === 'product')
    return next !== undefined && (term.by === 'title' ? ADDRESS_END : /室$/).test(before);
  if (sharesDigits(before, words)) return false;
  if (ADDRESS_END.test(before)) return next !== undefined || isTelling(term, text);
  // 东四十条 is a street, and of 王丽红M only the size is sure.
  if (term.kind === 'quantity') return !/^[^\dx×*].?[条台包]$/.test(words);
  if (/^[a-z]+$/.test(words) && /[红黄绿蓝紫黑白灰粉]$/.test(before)) return true;
  return isTelling(term, text) && (next !== undefined || /[色码]$/.test(words));
}

/** Of 3栋2012件, 7-12件 or 3栋2012XL, nobody can tell where the room's number ends. */
function sharesDigits(before: string, words: string): boolean {
  if (/^\d+$|^\d{3}/.test(words)) return true;
  if (/^\d\d/.test(words) && AWAITS_NUMBER.test(before)) return true;
  return /^\d/.test(words) && /[\da-z#-]$/.test(before);
}

function canOpen(term: Term, next: Term | undefined, text: string): boolean {
  if (term.kind === 'number' || REFUSING.test(textBefore(text, term))) return false;
  return (isBreak(text[term.start - 1]) ? opensApart : opensAttached)(term, next, text);
}

/** Whether a phrase of this many terms can end with this one. */
function canClose(term: Term, length: number, text: string): boolean {
  const end = term.end + (PARTICLE.test(text.charAt(term.end)) ? 1 : 0);
  if (isBreak(text[end]) || matchAt(REMARK, text, end)) return true;
  const isSize = term.kind === 'choice' && term.dimension === 'size';
  const isClearEnd =
    term.kind === 'quantity' || (isSize && !/[\d区座栋幢楼号]/.test(text.charAt(end)));
  return length > 1 && isClearEnd;
}

function isGoods(terms: readonly Term[], span: Span, text: string): boolean {
  const words = textOf(text, span);
  // David Brown orders nothing.
  const isSurname =
    terms.length === 1 && /^[a-z]{4,}$/.test(words) && GIVEN_NAME.test(textBefore(text, span));
  if (isSurname && terms[0]?.kind === 'choice' && terms[0].dimension === 'colour') return false;
  if (terms.some((term) => isTelling(term, text))) return true;
  // 白白 is someone's nickname; 蓝 S and 黑38 are not.
  return terms.length > 1 ? /[ -~]/.test(words) : /^[a-z]$/.test(words);
}

/** The part of a run of neighbouring terms that is goods, if any. */
function phraseIn(run: readonly Term[], text: string): Span | null {
  const start = run.findIndex((term, at) => canOpen(term, run[at + 1], text));
  const opened = start < 0 ? [] : run.slice(start);
  const length = opened.map((term, at) => canClose(term, at + 1, text)).lastIndexOf(true) + 1;
  const terms = opened.slice(0, length);
  const [first, last] = [terms[0], terms.at(-1)];
  if (!first || !last || !canOpen(first, terms[1], text)) return null;
  const span = { start: first.start, end: last.end };
  if (!isGoods(terms, span, text)) return null;

  const before = textBefore(text, span);
  const asking = ASKING.exec(before)?.[0] ?? '';
  // The 发 of 王德发 is part of his name.
  const isOwnWord = asking.includes('要') || !isPersonalName(before.slice(-3).trim());
  return {
    start: span.start - (isOwnWord ? asking.length : 0),
    end: span.end + (PARTICLE.test(text.charAt(span.end)) ? 1 : 0),
  };
}

/** Whether a term is part of a name that stands by itself, as both characters of 黄红 are. */
function isInName({ start, end }: Term, text: string): boolean {
  while (end - start < 4 && !isBreak(text[start - 1])) start--;
  while (end - start < 4 && !isBreak(text[end])) end++;
  return isPersonalName(text.slice(start, end));
}

/** The stretches of a folded text that say what is ordered. */
export function findGoodsPhrases(text: string, index: ProductIndex | null): Span[] {
  const runs: Term[][] = [];
  for (const term of findTerms(text, index)) {
    if (isInName(term, text) && !isTelling(term, text)) continue;
    const run = runs.at(-1);
    if (run && JOINER.test(text.slice(run.at(-1)?.end, term.start))) run.push(term);
    else runs.push([term]);
  }
  return runs.flatMap((run) => phraseIn(run, text) ?? []);
}
