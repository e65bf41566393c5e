// One order often takes several messages, with other people's in between.
import { CORRECTION } from './fields/corrections';
import { SUPERSEDES } from './fields/phone';
import { ANOTHER_ORDER } from './fields/subject';
import { namesIn } from './tokens/references';
import { GAPS, has, isField, isPhoneLike, ofKind, type Token, wordsOf } from './tokens/token';
import { isShapedLikeName } from './words/personal-names';
import { isChatter, readsAsTalk } from './words/talk';

/** A group of tokens, with the part of the paste that they were cut from. */
export interface Passage {
  tokens: Token[];
  source: string;
}

/** Bounds the work of reading one person. */
const MOST_TOKENS = 150;

const speakersOf = ({ tokens }: Passage, text: string): string[] =>
  ofKind(tokens, 'speaker').map(({ speaker }) => text.slice(speaker.start, speaker.end));

/** The words that are someone's name wherever they stand. */
const peopleIn = ({ tokens }: Passage, text: string): string[] =>
  ofKind(tokens, 'word')
    .flatMap((word) => (word.asName >= 2 ? wordsOf([word], text) : []))
    .filter(isShapedLikeName);

const hasPhone = ({ tokens }: Passage): boolean => tokens.some(isPhoneLike);
const isOnlyTalk = ({ tokens }: Passage): boolean => !tokens.some(isField);

const isEntry = ({ tokens }: Passage): boolean =>
  tokens[0]?.kind === 'bullet' && !has(tokens, 'reference');

/** One person's goods may be numbered as a list's people are: 1.抽纸2箱 2.牛肉干3袋. */
const isListedGoods = (passage: Passage): boolean =>
  isEntry(passage) && isOnlyTalk(passage) && has(passage.tokens, 'goods');

/** Whether a passage is no person of its own, but corrects one field of an earlier person. */
function amends(earlier: Passage, passage: Passage, text: string): boolean {
  const { tokens } = passage;
  const isRewritten = ofKind(tokens, 'phone').some(
    ({ phone }) => phone === ofKind(earlier.tokens, 'phone')[0]?.phone,
  );
  if (isEntry(passage) || (!isRewritten && hasPhone(passage) && has(tokens, 'place'))) return false;
  const said = wordsOf([...earlier.tokens.slice(-2), ...tokens], text);
  if (!isOnlyTalk(passage) && ANOTHER_ORDER.test(said)) return false;
  const corrects = has(tokens, 'reference') || CORRECTION.test(said);
  const people = peopleIn(passage, text);
  if (isRewritten)
    return corrects && people.every((name) => peopleIn(earlier, text).includes(name));
  if (people.length > 0) return false;
  if (corrects) return true;
  if (isOnlyTalk(passage) || !hasPhone(earlier)) return false;
  if (has(tokens, 'goods') && has(earlier.tokens, 'goods')) return false;
  if (!has(tokens, 'place') && SUPERSEDES.test(said)) return true;
  // A phone or an address with nobody of its own is someone's second, if talk or their line leads into it.
  const lead = tokens.slice(0, tokens.findIndex(isField));
  const words = ofKind(lead, 'word').map((word) => wordsOf([word], text));
  if (words.some((word) => readsAsTalk(word) || isChatter(word))) return true;
  return has(tokens, 'place') && tokens.every(({ gap }) => gap < GAPS.line);
}

function continues(
  earlier: Passage,
  passage: Passage,
  isSameSpeaker: boolean,
  text: string,
): boolean {
  if (earlier.tokens.length >= MOST_TOKENS) return false;
  if (isSameSpeaker && (isOnlyTalk(earlier) || isOnlyTalk(passage))) return true;
  if (isListedGoods(earlier)) return isListedGoods(passage) || !isEntry(passage);
  if (isListedGoods(passage)) return !isEntry(earlier) && !isOnlyTalk(earlier);
  return amends(earlier, passage, text);
}

/** A name that two people share points at neither, and is only talk that casts doubt. */
const asTalk = (token: Token): Token =>
  token.kind === 'reference'
    ? { ...token, kind: 'word', asName: 0, asDetail: 0, hasDigit: false, opening: null }
    : token;

/** Joins to each person the corrections that follow or name them, and whatever else their speaker said. */
export function joinThreads(passages: readonly Passage[], text: string): Passage[] {
  if (passages.length < 2) return [...passages];
  const threads: Passage[] = [];
  const latestOf = new Map<string, Passage>();
  const shared = new Set<string>();
  let thread: Passage | undefined;
  for (const passage of passages) {
    const subject = ofKind(passage.tokens, 'reference')[0]?.name ?? speakersOf(passage, text)[0];
    if (subject) thread = latestOf.get(subject);
    if (thread && continues(thread, passage, Boolean(subject), text)) {
      const added = subject && shared.has(subject) ? passage.tokens.map(asTalk) : passage.tokens;
      thread.tokens = [...thread.tokens, ...added];
      thread.source += `\n${passage.source}`;
    } else threads.push((thread = { ...passage }));
    for (const name of namesIn(passage.tokens, text)) {
      const bearer = latestOf.get(name);
      if (bearer && bearer !== thread && !isOnlyTalk(bearer)) shared.add(name);
      latestOf.set(name, thread);
    }
  }
  return threads;
}
