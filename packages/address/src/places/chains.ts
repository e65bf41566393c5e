import {
  childrenOf,
  CITY,
  contains,
  deepestImplied,
  DISTRICT,
  needsItsCity,
  PROVINCE,
  type RegionNode,
} from '../data/region-table';
import type { Span } from '../text/normalise';
import { anyOf, CLAIMED, isBreak, matchAt } from '../text/patterns';
import { COMMON_SURNAMES, PINYIN_SURNAMES } from '../words/name-characters';
import { chineseMentionsAt } from './chinese-mentions';
import { hasRank, type Mention, WEIGHTS } from './mention';
import { romanisedMentionsAt } from './romanised-mentions';

/** Region names that follow each other and agree, such as 浙江 杭州市 西湖区. */
export interface Chain extends Span {
  /** The innermost region named. There are several when the text fits them equally well. */
  readings: RegionNode[];
  weight: number;
}

/** From this weight on (a name with its rank, or two that agree) a chain is surely a place. */
export const SURE = WEIGHTS.reranked;

/** Two full names that agree are not worth reading again from inside. */
const UNRIVALLED = 2 * WEIGHTS.full;
const MOST_MENTIONS = 9;
/** English addresses put the postcode between city and province. */
const GAP = /(?: \d{6}(?=,))?[ \t,、/>_.·|;。+-]{0,8}(?:\n[ \t]{0,12})?[ \t]{0,12}/y;
/** What address forms put where a level is missing, and ranks typed twice. */
const FILLER = new RegExp(
  anyOf('市辖区 市辖县 (?:省|自治区)?直辖县?(?:级行政区划|级行政单位|市)? [市城郊]?区 [省市县]'),
  'y',
);

const LONE_SURNAME = new RegExp(`(?:^|[^a-z ]) ?${anyOf(PINYIN_SURNAMES)} $`);

const mentionsAt = (text: string, position: number): Mention[] => {
  const character = text.charAt(position);
  if (character >= '\u3400' && character !== CLAIMED) return chineseMentionsAt(text, position);
  return character >= 'a' && character <= 'z' ? romanisedMentionsAt(text, position) : [];
};

function mentionsAfter(text: string, end: number): Mention[] {
  const skipGap = (from: number): number => from + (matchAt(GAP, text, from)?.length ?? 0);
  const next = skipGap(end);
  const filler = matchAt(FILLER, text, next);
  const direct = mentionsAt(text, next);
  return filler ? [...direct, ...mentionsAt(text, skipGap(next + filler.length))] : direct;
}

/** A chain as it grows. */
interface Attempt {
  innermost: RegionNode;
  /** The best weight seen for the province, the city and the district. */
  weights: number[];
  last: Mention;
  /** Whether the chain may stop here, or has only begun to repeat itself. */
  isWhole: boolean;
}

const namesRegion = ({ leadsInto }: Mention, levelsBefore: number): boolean =>
  leadsInto === 'unknown' ? levelsBefore > 1 : leadsInto !== 'namesake';

function begin(mention: Mention): Attempt {
  const weights = [0, 0, 0];
  weights[mention.region.level] = WEIGHTS[mention.form];
  const isWhole = namesRegion(mention, 0) && !needsItsCity(mention.region);
  return { innermost: mention.region, weights, last: mention, isWhole };
}

function couldBePerson({ form, start }: Mention, text: string): boolean {
  if (form === 'syllables' || text.charAt(start) >= '\u3400') return true;
  return LONE_SURNAME.test(text.slice(Math.max(0, start - 12), start));
}

function extend(attempt: Attempt, mention: Mention, text: string): Attempt | null {
  const { innermost, last } = attempt;
  const { region } = mention;
  const goesInward = region !== innermost && contains(innermost, region);
  if (!goesInward && !contains(region, innermost)) return null;

  // In 长沙市长沙理工大学 the city is repeated; only 长沙县 in full would be the county.
  const city = region.path[CITY];
  const echoesCity = region.level === DISTRICT && city && city.name !== region.name;
  const isExact = mention.form === 'full' || mention.form === 'former';
  const written = text.slice(mention.start, mention.end);
  const sharesName = region.shortName === city?.shortName || written === city?.shortName;
  if (echoesCity && sharesName && !isExact) return null;

  // In 高淳 南京市 or Liu Yang Hunan, what comes before its own city or province is a person.
  const opensOutward = region.level < innermost.level && count(attempt) === 1;
  if (opensOutward && !hasRank(last) && couldBePerson(last, text)) return null;

  const weights = [...attempt.weights];
  weights[region.level] = Math.max(weights[region.level] ?? 0, WEIGHTS[mention.form]);
  // A repeat that stops short belongs to the detail: 鼓楼区南京市第一医院.
  const closesRepeat = isBreak(text[mention.end]) || (region === innermost && hasRank(mention));
  const isWhole = namesRegion(mention, count(attempt)) && (goesInward || closesRepeat);
  return { innermost: goesInward ? region : innermost, weights, last: mention, isWhole };
}

const count = ({ weights }: Attempt): number => weights.filter((weight) => weight > 0).length;

/** Alone, 西安 is the city and not 西安区; but 朝阳 is as likely Beijing's district as the city. */
function renown({ level, path }: RegionNode): number {
  if (level === PROVINCE) return 0.2;
  const province = path[PROVINCE];
  return level === CITY || (province && childrenOf(province).length === 1) ? 0.1 : 0;
}

function weigh(attempt: Attempt): number {
  // Where the same words fit a district and a development zone, the district is meant.
  const discount = needsItsCity(attempt.innermost) ? -0.1 : 0;
  const sum = attempt.weights.reduce((total, weight) => total + weight, discount);
  return Math.round(10 * (sum < SURE ? sum + renown(attempt.innermost) : sum)) / 10;
}

/** Keeps the heaviest of the attempts that have reached the same region at the same position. */
function distinct(attempts: Attempt[]): Attempt[] {
  const same = (a: Attempt, b: Attempt): boolean =>
    a.innermost === b.innermost && a.last.end === b.last.end && a.isWhole === b.isWhole;
  return attempts
    .sort((a, b) => weigh(b) - weigh(a))
    .filter((attempt, index) => attempts.findIndex((other) => same(attempt, other)) === index);
}

/** In 王海南海口市, 海南 is a given name. */
const followsSurname = (text: string, position: number): boolean =>
  position > 0 &&
  COMMON_SURNAMES.includes(text.charAt(position - 1)) &&
  isBreak(text[position - 2]);

/** @param following The mentions after each position, as far as they have been looked up. */
function chainAt(text: string, start: number, following: Map<number, Mention[]>): Chain | null {
  let attempts = mentionsAt(text, start)
    .filter((mention) => hasRank(mention) || !followsSurname(text, start))
    .map(begin);
  let best: Chain | null = null;
  for (let length = 1; attempts.length > 0 && length <= MOST_MENTIONS; length++) {
    const longer: Attempt[] = [];
    for (const attempt of attempts) {
      if (attempt.isWhole) best = better(best, attempt, start);
      const { end } = attempt.last;
      const mentions = following.get(end) ?? mentionsAfter(text, end);
      following.set(end, mentions);
      for (const mention of mentions) {
        const extended = extend(attempt, mention, text);
        if (extended) longer.push(extended);
      }
    }
    attempts = distinct(longer);
  }
  return best;
}

function better(best: Chain | null, attempt: Attempt, start: number): Chain {
  const { last } = attempt;
  const end = last.leadsInto === 'landmark' ? last.start : last.end;
  const region = deepestImplied(attempt.innermost);
  const chain = { start, end, readings: [region], weight: weigh(attempt) };
  if (!best) return chain;
  const lead = chain.weight - best.weight || chain.end - best.end;
  if (lead !== 0) return lead > 0 ? chain : best;
  const isKnown = best.readings.some((reading) => contains(reading, region));
  return isKnown ? best : { ...best, readings: [...best.readings, region] };
}

/** The chains in a folded text, in order. Of two that overlap, the heavier one stays. */
export function findChains(text: string): Chain[] {
  const chains: Chain[] = [];
  const following = new Map<number, Mention[]>();
  for (let position = 0; position < text.length; position++) {
    const chain = chainAt(text, position, following);
    if (!chain) continue;
    const previous = chains.at(-1);
    if (!previous || previous.end <= chain.start) chains.push(chain);
    else if (chain.weight > previous.weight) chains[chains.length - 1] = chain;
    if (chain.weight >= UNRIVALLED) position = chain.end - 1;
  }
  return chains;
}
