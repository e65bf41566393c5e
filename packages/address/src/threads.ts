// One order often takes several messages, with other people's in between.
import { CORRECTION } from './fields/corrections';
import { GAPS, isPhoneLike, ofKind, type Token, wordsOf } from './tokens/token';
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

const namesIn = ({ tokens }: Passage, text: string): string[] =>
  ofKind(tokens, 'word').flatMap((word) => (word.asName >= 2 ? wordsOf([word], text) : []));

const hasPhone = ({ tokens }: Passage): boolean => tokens.some(isPhoneLike);
const hasPlace = ({ tokens }: Passage): boolean => tokens.some(({ kind }) => kind === 'place');
const isOnlyTalk = (passage: Passage): boolean => !hasPhone(passage) && !hasPlace(passage);

const isEntry = ({ tokens }: Passage): boolean => tokens[0]?.kind === 'bullet';

/** One person's goods may be numbered as a list's people are: 1.抽纸2箱 2.牛肉干3袋. */
const isListedGoods = (passage: Passage): boolean =>
  isEntry(passage) && isOnlyTalk(passage) && passage.tokens.some(({ kind }) => kind === 'goods');

/** Whether a passage is no person of its own, but corrects one field of an earlier person. */
function amends(earlier: Passage, passage: Passage, text: string): boolean {
  const { tokens } = passage;
  const isRewritten = ofKind(tokens, 'phone').some(
    ({ phone }) => phone === ofKind(earlier.tokens, 'phone')[0]?.phone,
  );
  const corrects = CORRECTION.test(wordsOf([...earlier.tokens.slice(-2), ...tokens], text));
  if (isRewritten) return corrects;
  if (isEntry(passage) || (hasPhone(passage) && hasPlace(passage))) return false;
  if (namesIn(passage, text).some(isShapedLikeName)) return false;
  if (corrects) return true;
  if (isOnlyTalk(passage) || !hasPhone(earlier)) return false;
  // A phone or an address with nobody of its own is someone's second, if talk or their line leads into it.
  const lead = tokens.slice(
    0,
    tokens.findIndex((token) => isPhoneLike(token) || token.kind === 'place'),
  );
  const words = ofKind(lead, 'word').map((word) => wordsOf([word], text));
  if (words.some((word) => readsAsTalk(word) || isChatter(word))) return true;
  return hasPlace(passage) && tokens.every(({ gap }) => gap < GAPS.line);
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

/** Joins to each person the corrections that follow, and whatever else the same speaker said. */
export function joinThreads(passages: readonly Passage[], text: string): Passage[] {
  const threads: Passage[] = [];
  const latestOf = new Map<string, Passage>();
  for (const passage of passages) {
    const speakers = speakersOf(passage, text);
    const [speaker] = speakers;
    let thread = speaker ? latestOf.get(speaker) : threads.at(-1);
    if (thread && continues(thread, passage, Boolean(speaker), text)) {
      thread.tokens = [...thread.tokens, ...passage.tokens];
      thread.source += `\n${passage.source}`;
    } else threads.push((thread = { ...passage }));
    for (const each of [...speakers, ...namesIn(passage, text)]) latestOf.set(each, thread);
  }
  return threads;
}
