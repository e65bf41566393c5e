// A later line may come back to someone named above: 张三的改成L码, 麻烦把Lily的地址改成….
import { anyOf, HAN, matchAt } from '../text/patterns';
import { RECEIVES } from '../words/attached-names';
import { NAME_LENGTH } from '../words/name-likeness';
import { GAPS, has, isField, isLabel, linesOf, type Token, tokenAt } from './token';

const LEAD_IN = new RegExp(
  `(?:${anyOf('不好意思 抱歉 对了 哦 还有 另外 亲 姐 老板娘? 麻烦你? 请 帮[我忙] 刚[才刚] 上面 那个 把 给')}[ ,]{0,2}){0,5}`,
  'y',
);
const FIELD = anyOf('电话 手机 号码 地址 门牌');
const ABOUT_ORDER = new RegExp(
  ` ?的(?=${FIELD})| ?的?(?=新(?:${FIELD}|号))|` +
    `(?: ?的|(?= ?(?:[那这改换再要搬]|先?不要|取消|${FIELD})))(?=[^]{0,12}(?:[改换错再加退搬]|不[要对]|取消))`,
  'y',
);
/** Inside a line, only an outright change is surely not part of the order that the line holds. */
const CHANGE = new RegExp(`的(?=${FIELD}?[改换])`, 'y');
const BEFORE_GOODS = new RegExp(`的|(?=[只就]?要|[^a-z${HAN}])`, 'y');
/** An entry of a list, by its number. 3号改5号 is a house, 2号再发 a date, and 38号 a shoe. */
const ENTRY =
  /(?!3[4-9]|4[0-6])\d\d?号(?:的|那[个单位])?(?= ?(?:[改换](?!.?\d+[号栋幢室楼])|再?加|[只不]要|取消))/y;

/** Most pastes hold none of these words, and need not be searched. */
const MAY_REFER = /[改换错再加退搬]|不[要对]|取消|[的新](?:电话|手机|号|地址|门牌)/;

/** What the people in these tokens are called: speakers, and the words in a name's place. */
export function namesIn(tokens: readonly Token[], text: string): string[] {
  return tokens.flatMap((token, at) => {
    if (token.kind === 'speaker') return text.slice(token.speaker.start, token.speaker.end);
    if (token.kind !== 'word' || token.asName < 1.5) return [];
    const isInPlace = [tokens[at - 1], tokens[at + 1]].some(
      (beside) => isField(beside) || isLabel(beside, 'name') || isLabel(beside, 'phone'),
    );
    if (token.asName < 2 && !isInPlace) return [];
    return text.slice(token.start, token.end).replace(RECEIVES, '');
  });
}

/** The known name that opens the text here, after any words of politeness, if `sequel` follows it. */
function referenceAt(
  start: number,
  sequel: RegExp,
  known: ReadonlySet<string>,
  text: string,
): Token | undefined {
  const nameStart = start + (matchAt(LEAD_IN, text, start)?.length ?? 0);
  for (let length = NAME_LENGTH.max; length >= NAME_LENGTH.min; length--) {
    const end = nameStart + length;
    const name = text.slice(nameStart, end);
    const particle = known.has(name) ? matchAt(sequel, text, end) : undefined;
    if (particle !== undefined)
      return tokenAt(start, end + particle.length, { kind: 'reference', name });
  }
  return undefined;
}

/** Whether a sentence may be the name and goods of the phone or address beside it. */
const mayBeInOrder = (before: readonly Token[], after: readonly Token[], text: string): boolean =>
  after.some(isField) || (before.some(isField) && namesIn(before, text).length === 0);

function referencesIn(
  sentences: readonly Token[][],
  at: number,
  known: ReadonlySet<string>,
  text: string,
): Token[] {
  const [before = [], sentence = [], after = []] = sentences.slice(at - 1, at + 2);
  const said = sentence.filter(({ kind }) => kind !== 'speaker' && kind !== 'bullet');
  const isWholeOrder = has(sentence, 'phone') && has(sentence, 'place');
  const isOnlyGoods =
    has(sentence, 'goods') &&
    !has(sentence, 'bullet') &&
    !sentence.some(isField) &&
    !mayBeInOrder(before, after, text);
  const words = text.slice(sentence[0]?.start, sentence.at(-1)?.end);
  const inner = [...(/[改换]/.test(words) ? [CHANGE] : []), ...(isOnlyGoods ? [BEFORE_GOODS] : [])];
  const opening =
    isWholeOrder || !(MAY_REFER.test(words) || /[的那这]/.test(words))
      ? inner
      : [ABOUT_ORDER, ...inner];

  const found: Token[] = [];
  for (const token of said) {
    for (const sequel of token === said[0] ? opening : inner) {
      if (token.start < (found.at(-1)?.end ?? 0)) break;
      const reference = referenceAt(token.start, sequel, known, text);
      if (reference) found.push(reference);
    }
  }
  return found;
}

function entryOpening(sentence: readonly Token[], entries: number, text: string): Token[] {
  const first = sentence.find(({ kind }) => kind !== 'speaker');
  const name = first && !sentence.some(isField) && matchAt(ENTRY, text, first.start);
  if (!name || parseInt(name) > entries) return [];
  return [tokenAt(first.start, first.start + name.length, { kind: 'reference', name })];
}

/** The references among a paste's tokens, in order. */
export function findReferences(tokens: readonly Token[], text: string): Token[] {
  if (!MAY_REFER.test(text) && !has(tokens, 'goods')) return [];
  const known = new Set<string>();
  // One person's goods may be numbered too, so an entry must hold a phone.
  let [entries, isInEntry] = [0, false];
  return linesOf(tokens, GAPS.stop).flatMap((sentence, at, sentences) => {
    const entry = entries > 1 ? entryOpening(sentence, entries, text) : [];
    if (entry.length > 0) return entry;
    isInEntry ||= has(sentence, 'bullet');
    if (isInEntry && has(sentence, 'phone')) [entries, isInEntry] = [entries + 1, false];

    const references = known.size > 0 ? referencesIn(sentences, at, known, text) : [];
    if (references.length === 0) for (const name of namesIn(sentence, text)) known.add(name);
    return references;
  });
}
