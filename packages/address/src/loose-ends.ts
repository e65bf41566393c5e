// A change that could not be followed may still say whom it concerns: 电话改成… 是张三的, 第一个改寄….
// Their order is then asked about, so that it does not go out as first written.
import { CORRECTION, OF_PHONE } from './fields/corrections';
import type { Person } from './fields/read-person';
import { COUNT, parseCount } from './goods/vocabulary';
import { addTo } from './text/multimap';
import { GAPS, has, isField, linesOf, type Token, wordsOf } from './tokens/token';
import { NAME_LENGTH } from './words/name-likeness';

const CHANGE = new RegExp(`${CORRECTION.source}|新号|[改加]${COUNT}|不要了|取消|退[掉了款]`);
const OF_ADDRESS = /地址|门牌|房间|搬/;
const REWRITTEN = /(?:地址|电话|号码).?[错改换]|新地址/;
const ORDINAL = new RegExp(`第(${COUNT})[个单位]|^(\\d\\d?)[号的]`, 'g');
/** Bounds the work for each name. */
const MOST_NAMESAKES = 50;
const TALK_KINDS: readonly Token['kind'][] = ['reference', 'remark', 'goods', 'aside'];

function askPhone({ recipient }: Person): void {
  if (!recipient.phone) return;
  recipient.candidates.phone = [recipient.phone];
  recipient.phone = '';
  recipient.missing.push('phone');
}

function askDetail({ recipient }: Person): void {
  if (!recipient.detail) return;
  recipient.ignored.push(recipient.detail);
  recipient.detail = '';
  recipient.missing.push('detail');
}

function askCount(person: Person): void {
  person.isChangedElsewhere = true;
}

type Question = (person: Person) => void;

function questionsOf(line: readonly Token[], words: string): Question[] {
  const questions = [
    ...(has(line, 'phone') || OF_PHONE.test(words) ? [askPhone] : []),
    ...(has(line, 'place') || OF_ADDRESS.test(words) ? [askDetail] : []),
  ];
  return questions.length > 0 ? questions : [askCount];
}

/** Each sentence, with the one before it if that is only talk: 第一个那单, then 改寄…. */
const statementsOf = (tokens: readonly Token[]): Token[][] =>
  linesOf(tokens, GAPS.stop).map((sentence, at, sentences) => {
    const before = sentences[at - 1] ?? [];
    return before.some(isField) ? sentence : [...before, ...sentence];
  });

/** The known names in some talk, the longest at each place: 张三丰 is not 张三. */
function namesWithin(talk: string, known: ReadonlyMap<string, unknown>): string[] {
  const names: string[] = [];
  for (let start = 0; start < talk.length; start++) {
    let name = talk.slice(start, start + NAME_LENGTH.max);
    while (name && !known.has(name)) name = name.slice(0, -1);
    if (name) names.push(name);
  }
  return names;
}

/** The words of a statement that may name someone, which its owner's own fields do not. */
function talkIn(statement: readonly Token[], owner: Person | null, text: string): string {
  // In 地址写错了 张三 …, the name is that of an earlier order too.
  const isRewritten = REWRITTEN.test(wordsOf(statement, text));
  const isTalk = (token: Token): boolean => {
    if (token.kind !== 'word') return TALK_KINDS.includes(token.kind);
    if (wordsOf([token], text) === owner?.recipient.name.toLowerCase()) return isRewritten;
    return owner?.leftover.includes(token) ?? true;
  };
  return wordsOf(statement.filter(isTalk), text);
}

/** @param threads The tokens of each thread, with the person read from them, if any. */
export function askAboutLooseEnds(
  threads: readonly { tokens: readonly Token[]; person: Person | null }[],
  text: string,
): void {
  if (threads.length < 2 || !CHANGE.test(text)) return;
  const people = threads.flatMap(({ person }) => person ?? []);
  const bearers = new Map<string, Person[]>();
  for (const person of people) addTo(bearers, person.recipient.name.toLowerCase(), person);

  const peopleIn = (talk: string): Person[] => [
    ...namesWithin(talk, bearers).flatMap(
      (name) => bearers.get(name)?.slice(0, MOST_NAMESAKES) ?? [],
    ),
    ...[...talk.matchAll(ORDINAL)].flatMap(
      ([, ordinal, number]) => people[parseCount(ordinal ?? number ?? '') - 1] ?? [],
    ),
  ];
  for (const { tokens, person: owner } of threads) {
    for (const statement of statementsOf(tokens)) {
      const words = wordsOf(statement, text);
      const concerned = CHANGE.test(words) ? peopleIn(talkIn(statement, owner, text)) : [];
      if (concerned.every((person) => person === owner)) continue;
      for (const ask of questionsOf(statement, words)) concerned.forEach(ask);
    }
  }
}
