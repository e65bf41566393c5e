// Words in one place of a paste that bear on the orders in others.
import { COUNT, parseCount, UNIT } from './vocabulary';

export interface CrossTalk {
  /** A count may be meant for everyone who wrote none: 每人两盒, 各3件. */
  sharesCount: boolean;
  /** A count has a line of its own, and may be meant for those who wrote no goods at all. */
  hasHeading: boolean;
  /** The positions, from 0, of the orders that a later line changes: 第一个不要了. */
  changed: number[];
}

const onLineOfItsOwn = (pattern: string): RegExp => new RegExp(`^(?!.*\\d{11})${pattern}`, 'm');
const SHARED_COUNT = onLineOfItsOwn(
  `(?:.{0,40}(?:每个?[人家单]|每个地址|一[人家]).{0,10}|各.?)${COUNT}${UNIT}`,
);
const HEADING = onLineOfItsOwn(`.{0,40}${COUNT}${UNIT}`);
const CHANGE = new RegExp(`第(${COUNT})[个单位].{0,8}?(?:[改换错退加]|不要|取消)`, 'g');

export const findCrossTalk = (folded: string): CrossTalk => ({
  sharesCount: SHARED_COUNT.test(folded),
  hasHeading: HEADING.test(folded),
  changed: [...folded.matchAll(CHANGE)].map(([, ordinal = '']) => parseCount(ordinal) - 1),
});
