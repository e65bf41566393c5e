// A message that is no plain new order may mention another: 电话改成… 是张三的, 锦州那个要两件.
// That order is then asked about, so that it does not go out as first written.
import { CORRECTION, OF_PHONE } from './fields/corrections';
import type { Person } from './fields/read-person';
import { ANOTHER_ORDER } from './fields/subject';
import { COUNT, UNIT } from './goods/vocabulary';
import { Roster } from './roster';
import type { Spellings } from './text/normalise';
import { GAPS, has, isField, linesOf, ofKind, type Token, wordsOf } from './tokens/token';

const CHANGE = new RegExp(
  `${CORRECTION.source}|新号|重新?发|[改加]${COUNT}|不[要买]了|先[别不][发寄]|取消|作废|退[掉了款]`,
);
const OF_ADDRESS = /地址|门牌|房间|搬/;
const REWRITTEN = /(?:地址|电话|号码).?[错改换]|新地址|作废/;
/** Speaks of what follows, even when it was grouped with the order above. */
const ANNOUNCEMENT = /(?:为准|[更纠]正|重新?发)(?:一[下遍次])?$/;
const OF_GOODS = new RegExp(`${COUNT}${UNIT}|[色码改换]`);
/** Another's order is only the model for this one. */
const LIKENESS = /同款|一样|推荐|介绍/;
const TALK_KINDS: readonly Token['kind'][] = ['reference', 'remark', 'goods', 'aside'];

/** A thread's tokens, with the person read from them, if any. */
interface Thread {
  tokens: readonly Token[];
  person: Person | null;
}

function askPhone({ recipient }: Person, statement: readonly Token[]): void {
  if (!recipient.phone) return;
  const offered = ofKind(statement, 'phone').map(({ phone }) => phone);
  recipient.candidates.phone = [...new Set([...offered.reverse(), recipient.phone])];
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

type Question = (person: Person, statement: readonly Token[]) => void;

function questionsOf(line: readonly Token[], words: string): Question[] {
  const questions = [
    ...(has(line, 'phone') || OF_PHONE.test(words) ? [askPhone] : []),
    ...(has(line, 'place') || OF_ADDRESS.test(words) ? [askDetail] : []),
  ];
  return questions.length > 0 ? questions : [askCount];
}

const isWholeOrder = (tokens: readonly Token[]): boolean =>
  has(tokens, 'phone') && has(tokens, 'place');

/** Whether a token may name someone, which its owner's own fields do not. */
function isTalk(token: Token, owner: Person | null, text: string): boolean {
  // What stands before a colon is not always who speaks: 张三的以这个为准:….
  if (token.kind === 'speaker') return !token.isTimed && CHANGE.test(wordsOf([token], text));
  if (token.kind !== 'word') return TALK_KINDS.includes(token.kind);
  if (!owner) return true;
  return (
    owner.leftover.includes(token) && wordsOf([token], text) !== owner.recipient.name.toLowerCase()
  );
}

/** Words of change concern whomever they mention, wherever in the statement. */
function mentionedIn(
  statement: readonly Token[],
  owner: Person | null,
  roster: Roster,
  text: string,
): Person[] {
  const words = wordsOf(statement, text);
  // In 更正 张三 138…, the name and the phone are those of an earlier order too.
  const isRewritten =
    REWRITTEN.test(words) ||
    (!ANOTHER_ORDER.test(words) && (CORRECTION.test(words) || !isWholeOrder(statement)));
  const identifies = (token: Token): boolean =>
    token.kind === 'phone' || wordsOf([token], text) === owner?.recipient.name.toLowerCase();
  const talk = statement.filter(
    (token) => isTalk(token, owner, text) || (isRewritten && identifies(token)),
  );
  const named = roster.namedIn(wordsOf(talk, text));
  return named.length > 0 ? named : roster.placedIn(words);
}

/** Without such words, a sentence must open with the order, and go on to goods or a field. */
function subjectOf(
  sentence: readonly Token[],
  { tokens, person: owner }: Thread,
  roster: Roster,
  text: string,
): Person[] {
  if (isWholeOrder(sentence)) return [];
  const said = sentence.filter(({ kind }) => kind !== 'speaker' && kind !== 'bullet');
  // A known name with nothing but a phone or an address is hardly a second order.
  const isFragment =
    owner?.leftover.length === 0 && !isWholeOrder(tokens) && !has(tokens, 'bullet');
  const [first] = said;
  if (!first || first.kind === 'goods' || !(isFragment || isTalk(first, owner, text))) return [];
  const words = wordsOf(said, text);
  const mayChange = has(said, 'goods') || said.some(isField) || OF_GOODS.test(words);
  return mayChange && !LIKENESS.test(words) ? roster.opening(words) : [];
}

export function askAboutLooseEnds(threads: readonly Thread[], { folded, plain }: Spellings): void {
  if (threads.length < 2) return;
  const hasChanges = CHANGE.test(folded);
  const roster = new Roster(threads.flatMap(({ person }) => person ?? []));
  let before: Token[] = [];
  for (const thread of threads) {
    const { tokens, person: owner } = thread;
    if (owner) roster.reach(owner, wordsOf(ofKind(tokens.slice(0, 2), 'bullet'), folded));
    linesOf(tokens, GAPS.stop).forEach((sentence, at) => {
      // Talk may lead into a change: 第一个那单, then 改寄….
      const isLed = !before.some(isField) && (at > 0 || ANNOUNCEMENT.test(wordsOf(before, folded)));
      const led = isLed ? [...before, ...sentence] : sentence;
      before = sentence;
      const isChange = hasChanges && CHANGE.test(wordsOf(led, folded));
      const statement = isChange ? led : sentence;
      const concerned = isChange
        ? mentionedIn(statement, owner, roster, folded)
        : subjectOf(statement, thread, roster, folded);
      if (concerned.every((person) => person === owner)) return;

      const questions = questionsOf(statement, wordsOf(statement, folded));
      const reason = wordsOf(statement, plain);
      for (const person of new Set(concerned)) {
        for (const ask of questions) ask(person, statement);
        if (person !== owner) person.recipient.ignored.push(reason);
      }
    });
  }
}
