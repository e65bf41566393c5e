import { SIMPLIFIED, TRADITIONAL } from '../data/traditional.generated';
import { remembered } from './once';

/** Three spellings of one text. They have the same length, so a span means the same in each. */
export interface Spellings {
  /** As pasted, without invisible characters and the spaces of 杭 州 市 西 湖 区. */
  source: string;
  /** Half-width, with plain spaces for pictures. Fields are cut from this. */
  plain: string;
  /** Also lower-case, simplified and without accents. Patterns run on this. */
  folded: string;
}

export interface Span {
  start: number;
  end: number;
}

const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0f|\r(?=\n)/g;
const EMOJI = /[\ud83c-\ud83e][\udc00-\udfff]/g;
const LETTER_SPACED =
  /(?<![\u4e00-\u9fff])(?:[\u4e00-\u9fff] ){4,60}[省市区县](?![\u4e00-\u9fff])/g;
const UNUSUAL = /[^\n\t -~\u4e00-\u9fff]/g;

// Text copied from a PDF has radicals in place of these characters, and NFKC leaves them alone.
const RADICALS = '⺠⻄⻅⻆⻉⻋⻓⻔⻘⻙⻚⻛⻜⻝⻢⻣⻤⻥⻦⻧⻨⻩⻬⻮⻰⻳';
const RADICAL_CHARACTERS = '民西见角贝车长门青韦页风飞食马骨鬼鱼鸟卤麦黄齐齿龙龟';

const REPLACEMENTS: readonly [RegExp, string][] = [
  [/[\r\v\f\u0085\u2028\u2029]/, '\n'],
  [/[\u2010-\u2015\u2212\u2500]/, '-'],
  [/[•‧・∙]/, '·'],
  // One sign stands for every circled number, which NFKC would glue to the digits after it.
  [/[\u2460-\u249b\u2776-\u2793\u3251-\u325f\u32b1-\u32bf]/, '①'],
  [/\u20e3/, ')'],
  [/[【〔〖「『]/, '['],
  [/[】〕〗」』]/, ']'],
  [/[‘’]/, "'"],
  [/[“”]/, '"'],
  [/[^ -\uffff]|[…\u2190-\u21ff\u2300-\u23ff\u25a0-\u27bf\u2b00-\u2bff]/, ' '],
];

const plainCharacter = remembered((character: string) => {
  const replacement =
    RADICAL_CHARACTERS[RADICALS.indexOf(character)] ??
    REPLACEMENTS.find(([pattern]) => pattern.test(character))?.[1] ??
    character.normalize('NFKC');
  return replacement.length === 1 ? replacement : character;
});

const foldedCharacter = remembered((character: string) =>
  character < '\u0250'
    ? character.normalize('NFD').charAt(0).toLowerCase()
    : (SIMPLIFIED[TRADITIONAL.indexOf(character)] ?? character),
);

export function normalise(text: string): Spellings {
  const source = text
    .replace(INVISIBLE, '')
    .replace(LETTER_SPACED, (spaced) => spaced.replaceAll(' ', ''))
    .normalize('NFC');
  const plain = source.replace(EMOJI, '  ').replace(UNUSUAL, plainCharacter);
  const folded = plain.replace(/[A-Z\u00c0-\u024f\u4e00-\u9fff]/g, foldedCharacter);
  return { source, plain, folded };
}
