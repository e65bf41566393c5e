// Some labels govern more than the next word: all of a note, and all about the sender.
import { GAPS, isLabel, isPhoneLike, type Token } from './token';

const MOST_GOVERNED = 24;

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
    if (token.gap === GAPS.blankLine || token.kind === 'bullet') return true;
    if (token.kind !== 'label') return token.gap === GAPS.line && offset > 0;
    return text[token.start] === '收' || !(token.field === 'phone' || token.field === 'address');
  }).length;
}

export function applyLabelScopes(tokens: readonly Token[], text: string): Token[] {
  const scoped: Token[] = [];
  let noteEnd = -1;
  let senderEnd = -1;
  tokens.forEach((token, index) => {
    if (index <= senderEnd) return;
    const { start, end, gap } = token;
    if (isLabel(token, 'note')) noteEnd = index + noteLength(tokens, index);
    if (isLabel(token, 'sender')) {
      senderEnd = index + senderLength(tokens, index, text);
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
