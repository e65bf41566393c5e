// Some labels govern more than the next word: all of a note, and all about the sender.
import { GAPS, isLabel, isPhoneLike, ofKind, type Token } from './token';

const MOST_GOVERNED = 24;
const ENDS_SENDER: readonly Token['kind'][] = ['bullet', 'goods'];

function following(
  tokens: readonly Token[],
  label: number,
  ends: (token: Token, offset: number) => boolean,
): Token[] {
  const ahead = tokens.slice(label + 1, label + 1 + MOST_GOVERNED);
  const end = ahead.findIndex(ends);
  return end < 0 ? ahead : ahead.slice(0, end);
}

/** The rest of the line, or only its first word where the address goes on after it. */
function noteLength(tokens: readonly Token[], label: number): number {
  const line = following(tokens, label, ({ kind, gap }) => kind === 'label' || gap >= GAPS.line);
  const goesOn = line.some(({ kind }) => kind === 'phone' || kind === 'place');
  return goesOn ? 1 : line.length;
}

function senderLength(tokens: readonly Token[], label: number, text: string): number {
  let phones = 0;
  return following(tokens, label, (token, offset) => {
    if (isPhoneLike(token) && ++phones > 1) return true;
    if (token.gap === GAPS.blankLine || ENDS_SENDER.includes(token.kind)) return true;
    if (token.kind !== 'label') return token.gap === GAPS.line && offset > 0;
    return text[token.start] === '收' || !(token.field === 'phone' || token.field === 'address');
  }).length;
}

/** A buyer's name and phone. An address after them is still where the parcel goes. */
function buyerLength(tokens: readonly Token[], label: number, text: string): number {
  const beforeAddress = following(
    tokens,
    label,
    (token) => token.kind === 'place' || isLabel(token, 'address'),
  );
  return Math.min(beforeAddress.length, senderLength(tokens, label, text));
}

/** Whether an address follows a buyer before anyone else is named. */
function leadsToAddress(tokens: readonly Token[], label: number): boolean {
  const own = following(
    tokens,
    label,
    (token) => token.kind === 'place' || isLabel(token, 'name') || isLabel(token, 'buyer'),
  );
  const namesAnother = ofKind(own.slice(1), 'word').some(({ asName }) => asName >= 2);
  return (
    tokens[label + own.length + 1]?.kind === 'place' &&
    !namesAnother &&
    own.filter(isPhoneLike).length < 2
  );
}

export function applyLabelScopes(tokens: readonly Token[], text: string): Token[] {
  const scoped: Token[] = [];
  const recipients = tokens.filter((token) => isLabel(token, 'name'));
  const hasSpareAddress = ofKind(tokens, 'place').length > recipients.length;
  let awaitsAddress = false;
  let noteEnd = -1;
  let senderEnd = -1;
  tokens.forEach((token, index) => {
    if (index <= senderEnd) return;
    const { start, end, gap } = token;
    if (isLabel(token, 'note')) noteEnd = index + noteLength(tokens, index);
    awaitsAddress = isLabel(token, 'name') || (awaitsAddress && token.kind !== 'place');
    // A buyer with an address that no recipient needs is a recipient too.
    const isBuyer = isLabel(token, 'buyer');
    if (isBuyer && hasSpareAddress && !awaitsAddress && leadsToAddress(tokens, index)) {
      scoped.push({ start, end, gap, kind: 'label', field: 'name' });
    } else if (isBuyer || isLabel(token, 'sender')) {
      senderEnd = index + (isBuyer ? buyerLength : senderLength)(tokens, index, text);
      scoped.push({ start, end: tokens[senderEnd]?.end ?? end, gap, kind: 'aside' });
    } else if (token.kind === 'word' && isLabel(tokens[index - 1], 'goods') && gap < GAPS.line) {
      scoped.push({ start, end, gap, kind: 'goods' });
    } else if (token.kind === 'word' && index <= noteEnd) {
      scoped.push({ start, end, gap, kind: 'remark' });
    } else if (token.kind === 'remark' && isLabel(tokens[index - 1], 'name') && gap < GAPS.line) {
      // A nickname can read like a request: 收件人:请叫我女王.
      scoped.push({
        start,
        end,
        gap,
        kind: 'word',
        asName: 1,
        asDetail: 0,
        hasDigit: false,
        opening: null,
      });
    } else scoped.push(token);
  });
  return scoped;
}
