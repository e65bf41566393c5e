import { DISTRICT, type RegionNode } from '../data/region-table';
import { agreed } from '../places/find-places';
import { WEIGHTS } from '../places/mention';
import { matchAt } from '../text/patterns';
import { GAPS, isLabel, ofKind, type Token, type TokenOf } from '../tokens/token';
import { SHORT_ESTATE } from '../words/estates';

interface ChosenPlace {
  /** The group, in which a bare region name has become a place if there was no surer one. */
  tokens: readonly Token[];
  /** The tokens that name the region, in order. */
  places: Token[];
  readings: RegionNode[];
  /** Regions that are only worth offering, for when there are no readings. */
  hints: RegionNode[];
}

/** With no other region to bear it out, the 东方 of 东方明珠小区 is not the city in 海南. */
const opensEstate = ({ opening }: TokenOf<'word'>, text: string): boolean =>
  opening !== null &&
  opening.readings.some(({ level }) => level === DISTRICT) &&
  matchAt(SHORT_ESTATE, text, opening.end) !== undefined;

/** Makes a place of the bare name in 义乌赵宅5区, 张三义乌赵宅5区 or "柯桥 蓝天商业中心". */
function withOpening(tokens: readonly Token[], text: string): readonly Token[] {
  const isDetail = (token: Token | undefined): boolean =>
    token?.kind === 'word' && token.asDetail > 0;
  const hasPhone = tokens.some(({ kind }) => kind === 'phone');
  const fitness = (word: TokenOf<'word'>): number => {
    const index = tokens.indexOf(word);
    if (!word.opening || isLabel(tokens[index - 1], 'name') || opensEstate(word, text)) return 0;
    if (isLabel(tokens[index - 1], 'address')) return 5;
    if (word.opening.end < word.end) {
      return word.asDetail === 2 || ((hasPhone || word.asDetail > 0) && word.asName < 1) ? 3 : 0;
    }
    if (isDetail(tokens[index + 1]) || isDetail(tokens[index - 1]))
      return word.asName < 2.5 ? 4 : 2;
    const isWellKnown = word.opening.weight > WEIGHTS.short;
    return isWellKnown && word.asName < 2.5 ? 1 : 0;
  };
  const [word] = ofKind(tokens, 'word')
    .filter((each) => fitness(each) > 0)
    .sort((a, b) => fitness(b) - fitness(a));
  if (!word?.opening) return tokens;

  const { start, end } = word.opening;
  const parts: Token[] = [
    { ...word, end: start, asName: 3, asDetail: 0 },
    {
      start,
      end,
      gap: start > word.start ? GAPS.none : word.gap,
      kind: 'place',
      chain: word.opening,
    },
    { ...word, start: end, gap: GAPS.none, asName: 0 },
  ];
  const kept = parts.filter((part) => part.kind === 'place' || part.start < part.end);
  return tokens.flatMap((token) => (token === word ? kept : token));
}

/** The heaviest place, narrowed by any others that agree with it. */
export function choosePlace(group: readonly Token[], text: string): ChosenPlace {
  const tokens = group.some(({ kind }) => kind === 'place') ? group : withOpening(group, text);
  const [heaviest, ...others] = ofKind(tokens, 'place').sort(
    (a, b) => b.chain.weight - a.chain.weight,
  );
  if (!heaviest) {
    const estates = ofKind(tokens, 'word').filter((word) => opensEstate(word, text));
    return { tokens, places: [], readings: [], hints: estates[0]?.opening?.readings ?? [] };
  }

  const places = [heaviest];
  let { readings } = heaviest.chain;
  for (const other of others) {
    const narrowed = agreed(readings, other.chain.readings);
    if (narrowed.length === 0) continue;
    readings = narrowed;
    places.push(other);
  }
  return { tokens, places: places.sort((a, b) => a.start - b.start), readings, hints: [] };
}
