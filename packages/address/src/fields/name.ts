import type { Span, Spellings } from '../text/normalise';
import { GAPS, isLabel, isPhoneLike, type Token, type TokenOf } from '../tokens/token';
import { RECEIVES } from '../words/attached-names';
import { NAME_LENGTH, nameLikeness } from '../words/name-likeness';
import { endsLikeName, isShapedLikeName } from '../words/personal-names';
import { isChatter, readsAsTalk } from '../words/talk';
import { isDetail, isInsideAddress } from './detail';

interface ChosenName {
  name: string;
  tokens: Token[];
  /** Words that may be the name, and so are no part of the address. */
  doubted: Token[];
  candidates: string[];
}

/** What a word's position adds to its likeness to a name. */
const EVIDENCE = {
  labelled: 6,
  addressed: 1.5,
  beforePhone: 0.9,
  afterPhone: 0.5,
  besideAddress: 0.4,
  opensDetail: -1.4,
  amidDetail: -1.2,
};
const ENOUGH = 1.3;
/** Two words closer than this are equally likely, and the reseller is asked. */
const CLEAR_LEAD = 0.45;

/** 张 三 is 张三, and the 秦(先生) of delivery apps is 秦先生. */
const closeUp = (name: string): string =>
  name.replace(/(?<=[\u3400-\u9fff]) +|\((先生|女士)\)$/g, '$1');

/** A shop or a firm is the recipient when the phone alone parts it from a complete address. */
function standsInForName(word: TokenOf<'word'>, tokens: readonly Token[], text: string): boolean {
  if (word.asDetail === 0 || word.hasDigit || isChatter(text)) return false;
  const [first, phone, place, detail] = tokens.filter(
    ({ kind }) => kind !== 'label' && kind !== 'bullet',
  );
  return first === word && isPhoneLike(phone) && place?.kind === 'place' && detail?.kind === 'word';
}

function scoreWord(word: TokenOf<'word'>, tokens: readonly Token[], text: string): number {
  const label = tokens[tokens.indexOf(word) - 1];
  // In "收件人写我老公 赵国强" the label is followed by who it is, and only then by the name.
  const next = tokens[tokens.indexOf(word) + 1];
  const introduces = isChatter(text) && next?.kind === 'word' && next.asName >= 2.5;
  if (isLabel(label, 'name') && !introduces) return EVIDENCE.labelled + word.asName;
  if (word.asName < 0.5) return standsInForName(word, tokens, text) ? ENOUGH : word.asName;

  const fields = tokens.filter(({ kind }) => kind !== 'label' && kind !== 'extension');
  const before = fields[fields.indexOf(word) - 1];
  const after = fields[fields.indexOf(word) + 1];
  // A name cut from the end of the address has had its position weighed already.
  if (word.gap === GAPS.none && label?.kind === 'word') return word.asName;
  if (word.gap === GAPS.none && label?.kind === 'place') {
    return word.asName === 3 && isPhoneLike(after) ? ENOUGH : 0;
  }

  let score = word.asName;
  if (isLabel(label, 'addressee') || RECEIVES.test(text)) score += EVIDENCE.addressed;
  if (isPhoneLike(after)) score += EVIDENCE.beforePhone;
  else if (isPhoneLike(before)) score += EVIDENCE.afterPhone;
  else if (after?.kind === 'place' || (!after && isDetail(before) && word.gap > GAPS.space)) {
    score += fields.some(isPhoneLike) ? EVIDENCE.besideAddress : 0;
  }
  const followsRegion =
    before?.kind === 'place' && !fields.slice(0, fields.indexOf(word)).some(isDetail);
  if (followsRegion || isLabel(label, 'address')) score += EVIDENCE.opensDetail;
  if (isInsideAddress(tokens.indexOf(word), tokens)) score += EVIDENCE.amidDetail;
  return score;
}

/** In "张三:138…" the speaker is the recipient, but a chat's nickname is only offered. */
function scoreSpeaker({ isTimed }: TokenOf<'speaker'>, text: string): number {
  const likeness = nameLikeness(text);
  return likeness >= 2.5 && !isTimed ? ENOUGH : Math.min(likeness, 0.5);
}

/** A form may ask for the two halves apart: "姓:张 名:三", "First name: Lei, Last name: Feng". */
function nameInHalves(tokens: readonly Token[], plain: string): ChosenName | null {
  const halves = tokens.filter(
    ({ kind }, index) => kind === 'word' && isLabel(tokens[index - 1], 'halfName'),
  );
  if (halves.length !== 2) return null;
  const words = halves.map(({ start, end }) => plain.slice(start, end));
  return { name: closeUp(words.join(' ')), tokens: halves, doubted: [], candidates: [] };
}

interface Option {
  token: Token;
  name: string;
  score: number;
  /** A label or 收 says that this is the recipient. */
  isMarked: boolean;
  /** Its own spelling says that it is someone. */
  isPlausible: boolean;
}

/** Just before the phone, a word needs no known surname to be the name. */
function standsAsName(token: Token, tokens: readonly Token[], text: string): boolean {
  const next = tokens.slice(tokens.indexOf(token) + 1).find(({ kind }) => kind !== 'label');
  return token.kind === 'word' && isPhoneLike(next) && endsLikeName(text) && !readsAsTalk(text);
}

function optionOf(token: Token, tokens: readonly Token[], { plain, folded }: Spellings): Option[] {
  if (token.kind !== 'word' && token.kind !== 'speaker') return [];
  const { start, end }: Span = token.kind === 'word' ? token : token.speaker;
  const text = folded.slice(start, end);
  const score = token.kind === 'word' ? scoreWord(token, tokens, text) : scoreSpeaker(token, text);
  const name = closeUp(plain.slice(start, end).replace(RECEIVES, ''));
  if (score <= 0 || name.length < NAME_LENGTH.min || name.length > NAME_LENGTH.max) return [];

  const label = tokens[tokens.indexOf(token) - 1];
  const isFirm = token.kind === 'word' && token.asDetail > 0;
  const isPlausible =
    isFirm ||
    isShapedLikeName(closeUp(text.replace(RECEIVES, ''))) ||
    standsAsName(token, tokens, text);
  const isPointedAt = isLabel(label, 'name') || isLabel(label, 'addressee') || RECEIVES.test(text);
  // Without a colon, a label may only be a word in a sentence: 名字随便写.
  const isSentence =
    !isPlausible &&
    (readsAsTalk(text) || isChatter(text)) &&
    token.gap === GAPS.none &&
    folded[start - 1] !== ':';
  return [{ token, name, score, isMarked: isPointedAt && !isSentence, isPlausible }];
}

/** Standing nearer the phone does not settle which of two full names is the recipient's. */
function rivals(other: Option, best: Option, tokens: readonly Token[]): boolean {
  if (other.name === best.name || other.score < 2) return false;
  if (best.score - other.score < CLEAR_LEAD) return other.isPlausible;
  // A 接龙 opens each entry with its writer, and 张姐 is how the reseller is greeted.
  const isWriter = tokens[tokens.indexOf(other.token) - 1]?.kind === 'bullet';
  return (
    !best.isMarked && !isWriter && nameLikeness(other.name) === 3 && !/[姐哥总]$/.test(other.name)
  );
}

export function chooseName(tokens: readonly Token[], text: Spellings): ChosenName {
  const inHalves = nameInHalves(tokens, text.plain);
  if (inHalves) return inHalves;

  const options = tokens
    .flatMap((token) => optionOf(token, tokens, text))
    .sort((a, b) => b.score - a.score);
  const best = options.find(({ isMarked, isPlausible }) => isMarked || isPlausible);
  if (best && best.score >= ENOUGH && !options.some((other) => rivals(other, best, tokens))) {
    return { name: best.name, tokens: [best.token], doubted: [], candidates: [] };
  }
  const doubted = options
    .filter(({ name, score }) => score >= ENOUGH && nameLikeness(name) >= 2)
    .map(({ token }) => token);
  return {
    name: '',
    tokens: [],
    doubted,
    candidates: [...new Set(options.map(({ name }) => name))],
  };
}
