import { regionsUnder } from '../data/name-index';
import { CITY, DISTRICT, PROVINCE, type RegionNode } from '../data/region-table';
import { anyOf, matchAt } from '../text/patterns';
import type { Mention } from './mention';

const MOST_WORDS = 4;

const AUTONOMOUS = '(?:[a-z]{2,9} ){0,3}?autonomous ';
const rank = (words: string): RegExp => new RegExp(`[ -]?(?:${words})(?![a-z'])`, 'y');
/** Each word for a rank, with the regions that it fits exactly. */
const RANKS: readonly [RegExp, (region: RegionNode) => boolean][] = [
  [
    rank(`province|prov\\.?|sheng|zizhiqu|sar|${AUTONOMOUS}region`),
    ({ level }) => level === PROVINCE,
  ],
  [rank('city|shi|municipality'), ({ name }) => name.endsWith('市')],
  [rank(`(?:${AUTONOMOUS})?prefecture|league|diqu|zizhizhou`), ({ level }) => level === CITY],
  [
    rank('district|dist\\.?|qu|new (?:area|district)|xin ?qu'),
    ({ level, name }) => level === DISTRICT && name.endsWith('区'),
  ],
  [rank(`(?:${AUTONOMOUS})?county|xian|banner`), ({ name }) => /[县旗]$/.test(name)],
  [rank('town|zhen|sub-?district|jiedao'), ({ name }) => /(?:镇|街道)$/.test(name)],
];

const WORD = /[ '-]?[a-z]{1,30}(?![a-z])/y;
const JOINED_RANK = /(?:sheng|shi|xinqu|qu|xian|zhen)$/;
const NAMESAKE = new RegExp(
  ` ${anyOf('east west south north middle central dong xi nan bei zhong \\d(?:st|nd|rd|th)')}? ?` +
    anyOf(`
      road rd street st avenue ave boulevard blvd lu jie dadao dajie hutong university hotel plaza
      (?:building|tower)(?!\\s[a-z]?\\d|\\s[a-z]\\b) garden park town village`) +
    '(?![a-z])',
  'y',
);

function mentionsOf(key: string, text: string, start: number, end: number): Mention[] {
  return regionsUnder(key).flatMap((region) => {
    const isSplit = text.slice(start, end).includes(' ') && !region.romanised.includes(' ');
    const found: Mention[] = [];
    for (const [pattern, fits] of RANKS) {
      const word = matchAt(pattern, text, end);
      // "Shaanxi Xian" is a province and its capital, and "Chang'an Town" is not 长安区.
      if (!word || (!fits(region) && /xian|town|zhen|sub|jiedao/.test(word))) continue;
      const form = fits(region) ? 'full' : 'reranked';
      found.push({ start, end: end + word.length, region, form, leadsInto: null });
    }
    if (/[a-z]/.test(text.charAt(end))) return found;
    const leadsInto = matchAt(NAMESAKE, text, end) ? 'namesake' : null;
    return [...found, { start, end, region, form: isSplit ? 'syllables' : 'short', leadsInto }];
  });
}

/** Every region whose pinyin or English name starts at this position. */
export function romanisedMentionsAt(text: string, start: number): Mention[] {
  if (/[a-z]/.test(text.charAt(start - 1))) return [];
  const found: Mention[] = [];
  let key = '';
  let end = start;
  for (let count = 0; count < MOST_WORDS; count++) {
    const word = matchAt(WORD, text, end);
    if (!word) break;
    key += word.replace(/^[ '-]/, '');
    end += word.length;
    if (key.length < 3) continue;
    found.push(...mentionsOf(key, text, start, end));
    const joined = JOINED_RANK.exec(word.slice(2))?.[0].length;
    if (joined) found.push(...mentionsOf(key.slice(0, -joined), text, start, end - joined));
  }
  return found;
}
