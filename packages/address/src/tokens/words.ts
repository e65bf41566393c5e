import type { Chain } from '../places/chains';
import type { Span } from '../text/normalise';
import { BREAKS, HAN } from '../text/patterns';
import { RECEIVES, splitOffName } from '../words/attached-names';
import { detailLikeness } from '../words/detail-likeness';
import { nameLikeness } from '../words/name-likeness';
import { isPersonalName } from '../words/personal-names';
import { isMerchandise, isSentence } from '../words/talk';
import { COMMON_SURNAMES } from '../words/name-characters';
import type { Scanner } from './scanner';
import { isPhoneLike, ofKind, type Token, tokenAt } from './token';

const END = `(?![^${BREAKS}])`;
const LATIN = "[a-z\\d#'./&()-]{1,40}";
const WORD = new RegExp(
  [
    // English keeps its spaces, and so does a name that is spaced out: 张 三, David 李.
    `(?=[\\d#./ -]{0,12}[a-z]{2})${LATIN}(?: (?!/ )${LATIN}){1,30}${END}`,
    `[${COMMON_SURNAMES}] {1,3}[${HAN}](?: ?[${HAN}])?${END}`,
    `[a-z]{3,12} [${COMMON_SURNAMES}]${END}`,
    `[^${BREAKS}]+(?: (?:先生|女士|小姐)${END})?(?: \\(?收\\)?${END})?`,
  ].join('|'),
  'g',
);
const STRAY = new RegExp(
  `(?<=[号室])\\d{6}${END}|` +
    `(?<![^${BREAKS}([])(?:\\d{6}|20\\d\\d[-/][01]\\d[-/][0-3]\\d|[a-z]{0,4}\\d{12,40}|(?:p\\.? ?r\\.? ?)?china(?! [a-z])|(?<=, )cn(?! [a-z])|中国(?:大陆)?)(?![^${BREAKS})\\].])`,
  'g',
);
const LEAD_IN = /(?:帮我|麻烦|请)?(?:(?:邮?寄|发货?|送|邮)[到往至去]|[寄发]|家?住在?|的)$/;
/** What runs on from the last number of an address. */
const AFTER_ADDRESS = new RegExp(
  `(?<=(?:\\d[号室楼]|[栋幢座楼元-]\\d{3,4}(?![号室]))\\(?)[${HAN}]{2,20}(?![^${BREAKS})])`,
  'g',
);
const MARK = /[ -/:-@[-`{-~·、《》〈〉]/;

/** Without the marks at its ends, but for a bracket that closes, the # of 4# and the * of 王*. */
function trim(text: string, span: Span): Span {
  let { start, end } = span;
  while (start < end && MARK.test(text.charAt(start))) start++;
  while (start < end && MARK.test(text.charAt(end - 1)) && !/[#*]/.test(text.charAt(end - 1)))
    end--;
  const inner = text.slice(start, end);
  const isOpen = (open: string, close: string): boolean =>
    text[end] === close && inner.lastIndexOf(open) > inner.lastIndexOf(close);
  if (end < span.end && (isOpen('(', ')') || isOpen('[', ']'))) end++;
  if (start > span.start && text[start - 1] === '(' && /^[^(]{0,40}\)/.test(inner)) start--;
  return { start, end };
}

function wordAt(text: string, span: Span, asName?: number): Token[] {
  const { start, end } = trim(text, span);
  if (start === end) return [];
  const word = text.slice(start, end);
  return [
    tokenAt(start, end, {
      kind: 'word',
      asName: asName ?? nameLikeness(word.replace(RECEIVES, '')),
      asDetail: detailLikeness(word),
      hasDigit: /\d/.test(word),
      opening: null,
    }),
  ];
}

/** Claims all that is left as words. `openings` are the bare region names among them. */
export function claimWords(scanner: Scanner, openings: readonly Chain[]): void {
  scanner.claim(STRAY, { kind: 'aside' });
  scanner.add(
    [...scanner.rest.matchAll(AFTER_ADDRESS)]
      .filter(([tail]) => !isPersonalName(tail) && (isMerchandise(tail) || isSentence(tail)))
      .flatMap(({ 0: tail, index }) =>
        wordAt(scanner.rest, { start: index, end: index + tail.length }),
      ),
  );
  const { rest, tokens } = scanner;
  const phoneStarts = new Set(tokens.filter(isPhoneLike).map(({ start }) => start));
  const places = ofKind(tokens, 'place');
  const placeEnds = new Set(places.map(({ end }) => end));
  const ledInto = new Set([...places, ...ofKind(tokens, 'label')].map(({ start }) => start));

  const words = [...rest.matchAll(WORD)].flatMap(({ 0: matched, index }) => {
    const leadIn = ledInto.has(index + matched.length) ? (LEAD_IN.exec(matched)?.[0] ?? '') : '';
    const leadInStart = index + matched.length - leadIn.length;
    const lead = leadIn
      ? [tokenAt(leadInStart, index + matched.length, { kind: 'label', field: 'address' })]
      : [];
    const { start, end } = trim(rest, { start: index, end: leadInStart });
    const word = rest.slice(start, end);
    const isAddress = placeEnds.has(start) || detailLikeness(word) === 2 || word.length > 7;
    const split = isAddress ? splitOffName(word, phoneStarts.has(end)) : null;
    if (!split) return [...wordAt(rest, { start, end }), ...lead];
    const at = start + split.at;
    return [
      ...wordAt(rest, { start, end: at }, split.side === 'head' ? split.asName : 0),
      ...wordAt(rest, { start: at, end }, split.side === 'tail' ? split.asName : 0),
      ...lead,
    ];
  });

  const openingAt = new Map(openings.map((chain) => [chain.start, chain]));
  for (const word of ofKind(words, 'word')) {
    const { start, end } = word;
    const afterName = [2, 3].find(
      (length) =>
        openingAt.has(start + length) && isPersonalName(rest.slice(start, start + length)),
    );
    const opening = openingAt.get(start + (afterName ?? 0));
    if (opening && opening.start < end && opening.end <= end) word.opening = opening;
  }
  scanner.add(words);
}
