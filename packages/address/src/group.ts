// Cuts a paste's tokens into one group for each person. Every way of cutting is scored, by how
// complete its groups are and how natural its cuts, and the best one is found by dynamic programming.
import { CORRECTION } from './fields/corrections';
import { agreed, WHOLE_ADDRESS } from './places/find-places';
import {
  GAPS,
  has,
  isField,
  isLabel,
  linesOf,
  type Token,
  type TokenOf,
  wordsOf,
} from './tokens/token';

/** Bounds the work for each token, which keeps the whole linear. */
const MOST_TOKENS = 60;
const HOPELESS_CLASH = 8;

const WORTH = { phone: 3, place: 3, detailAlone: 0.5, name: 2, goods: 0.3, detail: 0.4 };
/** More than any one field is worth, so that it takes two to make a person. */
const COST_OF_PERSON = 4.5;
/** Less than a cut at a list's number gains, so that a title or another's chatter stands apart. */
const COST_OF_CHATTER = 2;
const CLASH = { phone: 1.4, wholeAddress: 4, sameRegion: 1.4, place: 1, nameLabel: 3 };

/** More than any person is worth: what is said of someone above is never part of a neighbour. */
const CUT_AROUND_REFERENCE = 12;
const CUT_AROUND_CORRECTION = 2;
const CUT_AT_ENTRY = 3;
const CUT_AT_MESSAGE = 1;
const CUT_AT_LEADING_GOODS = 0.35;
const CUT_INSIDE_FIELD = -5;
const CUT_AT_GAP = [-1.5, -1.2, -1, -0.4, 0, 1.5];

/** What a group holds, gathered token by token. */
class Tally {
  clash = 0;
  private phone: Token | null = null;
  private place: TokenOf<'place'> | null = null;
  private asName = 0;
  private hasNameLabel = false;
  private hasDetail = false;
  private hasHouseNumber = false;
  private hasGoods = false;
  private isBesidePhone = false;

  add(token: Token): void {
    if (token.kind === 'phone' || token.kind === 'unusablePhone') {
      const isAnother =
        token.kind === 'phone' && this.phone?.kind === 'phone' && token.phone !== this.phone.phone;
      if (isAnother && !this.isBesidePhone) this.clash += CLASH.phone;
      this.phone = token;
      this.isBesidePhone = true;
    } else if (token.kind === 'place') {
      if (this.place) this.clash += this.clashOfPlaces(this.place, token);
      this.place = token;
      this.isBesidePhone = false;
    } else if (token.kind === 'word') {
      this.asName = Math.max(this.asName, token.asName);
      this.hasDetail ||= token.asDetail === 2;
      this.hasHouseNumber ||= token.asDetail === 2 && token.hasDigit;
      if (token.asName >= 2 || token.asDetail === 2) this.isBesidePhone = false;
    } else if (isLabel(token, 'name')) {
      if (this.hasNameLabel) this.clash += CLASH.nameLabel;
      this.hasNameLabel = true;
      this.asName = 3;
    } else if (token.kind === 'goods') this.hasGoods = true;
  }

  private clashOfPlaces(first: TokenOf<'place'>, second: TokenOf<'place'>): number {
    const isRepeat = agreed(first.chain.readings, second.chain.readings).length > 0;
    if (isRepeat) return this.hasHouseNumber ? CLASH.sameRegion : 0;
    return second.chain.weight >= WHOLE_ADDRESS && this.hasDetail
      ? CLASH.wholeAddress
      : CLASH.place;
  }

  get score(): number {
    if (!this.phone && !this.place) return -COST_OF_CHATTER;
    const ofDetail = this.place ? WORTH.detail : WORTH.detailAlone;
    const worth =
      (this.phone ? WORTH.phone : 0) +
      (this.place ? WORTH.place : 0) +
      (this.hasDetail ? ofDetail : 0) +
      (this.hasGoods ? WORTH.goods : 0) +
      WORTH.name * Math.sqrt(this.asName / 3);
    return worth - COST_OF_PERSON - this.clash;
  }
}

const isOpening = (token: Token | undefined): boolean =>
  token?.kind === 'bullet' || token?.kind === 'speaker';

/** A label and its value, or two parts of one address. */
function isOneField(before: Token, token: Token): boolean {
  if (before.kind === 'label') return token.gap < GAPS.line;
  if (token.kind !== 'word' || token.asDetail < 2) return false;
  if (before.kind === 'place') return token.gap < GAPS.line;
  return before.kind === 'word' && before.asDetail === 2 && token.gap < GAPS.stop;
}

/** A paste that opens with goods and does not end in them puts each person's goods first. */
function leadsWithGoods(tokens: readonly Token[]): boolean {
  const parts = tokens.filter(
    ({ kind }) => kind === 'goods' || kind === 'phone' || kind === 'place',
  );
  return parts[0]?.kind === 'goods' && parts.at(-1)?.kind !== 'goods';
}

/** What is gained by cutting out the sentences that look back, by the token before each cut. */
function afterthoughtScores(
  tokens: readonly Token[],
  text: string,
): Map<Token | undefined, number> {
  const scores = new Map<Token | undefined, number>();
  const isAlone = tokens.filter(isField).length <= 2;
  if (!has(tokens, 'reference') && (isAlone || !CORRECTION.test(text))) return scores;
  linesOf(tokens, GAPS.stop).forEach((sentence, at, sentences) => {
    const before = sentences[at - 1];
    if (!before) return;
    const said = before.some(isField) ? sentence : [...before, ...sentence];
    if (has(sentence, 'reference')) scores.set(sentence.at(-1), CUT_AROUND_REFERENCE);
    else if (sentence.filter(isField).length === 1 && CORRECTION.test(wordsOf(said, text))) {
      scores.set(sentence.at(-1), CUT_AROUND_CORRECTION);
      if (!scores.has(before.at(-1))) scores.set(before.at(-1), CUT_AROUND_CORRECTION);
    }
  });
  return scores;
}

/** For each token, what is gained by starting a group there. */
function cutScores(tokens: readonly Token[], text: string): number[] {
  let speaking = '';
  const goodsLead = leadsWithGoods(tokens);
  return tokens.map((token, index) => {
    const before = tokens[index - 1];
    const followsOpening = isOpening(before);
    const opensReference = (isOpening(token) ? tokens[index + 1] : token)?.kind === 'reference';
    if (token.kind === 'speaker') {
      const previous = speaking;
      speaking = text.slice(token.speaker.start, token.speaker.end);
      if (!followsOpening && !opensReference)
        return speaking === previous ? CUT_AT_MESSAGE : CUT_AT_ENTRY;
    }
    if (opensReference && !followsOpening) return CUT_AROUND_REFERENCE;
    if (followsOpening || (before && isOneField(before, token))) return CUT_INSIDE_FIELD;
    if (token.kind === 'bullet') return CUT_AT_ENTRY;
    const opensEntry = goodsLead && token.kind === 'goods' && before?.kind !== 'goods';
    // After goods or talk, a full stop ends an order as well as a new line does.
    const isAfterTalk =
      before?.kind === 'goods' ||
      before?.kind === 'remark' ||
      (before?.kind === 'word' && before.asName < 0.5 && before.asDetail === 0);
    const gap = token.gap === GAPS.stop && isAfterTalk && !goodsLead ? GAPS.line : token.gap;
    return (CUT_AT_GAP[gap] ?? 0) + (opensEntry ? CUT_AT_LEADING_GOODS : 0);
  });
}

export function groupByPerson(tokens: readonly Token[], text: string): Token[][] {
  const cuts = cutScores(tokens, text);
  const afterthoughts = afterthoughtScores(tokens, text);
  // The best score of the first n tokens, and where the last of their groups starts.
  const best = new Float64Array(tokens.length + 1).fill(-Infinity, 1);
  const lastStart = new Uint32Array(tokens.length + 1);

  cuts.forEach((cut, start) => {
    const before = (best[start] ?? 0) + cut + (afterthoughts.get(tokens[start - 1]) ?? 0);
    const tally = new Tally();
    for (let end = start + 1; end <= start + MOST_TOKENS && tally.clash < HOPELESS_CLASH; end++) {
      const token = tokens[end - 1];
      if (!token) break;
      tally.add(token);
      const score = before + tally.score;
      // On a tie the later cut wins: goods and remarks follow their address.
      if (score < (best[end] ?? 0) - 1e-6) continue;
      best[end] = score;
      lastStart[end] = start;
    }
  });

  const groups: Token[][] = [];
  for (let end = tokens.length; end > 0; end = lastStart[end] ?? 0) {
    groups.push(tokens.slice(lastStart[end], end));
  }
  return groups.reverse();
}
