// Words in one place of a paste that bear on the orders in others.
import { COUNT, parseCount, UNIT } from './vocabulary';

export interface CrossTalk {
  /** A count may be meant for everyone who wrote none: 每人两盒, 各3件. */
  sharesCount: boolean;
  /** A count heads a list, and may be meant for those who wrote no goods at all. */
  hasHeading: boolean;
  /** The positions, from 0, of the orders that a later line changes: 第一个不要了. */
  changed: number[];
}

const WITHOUT_PHONE = '^(?!.*\\d{11})';
const SHARED_COUNT = new RegExp(
  `${WITHOUT_PHONE}(?:.{0,40}(?:每个?[人家单]|每个地址|一[人家]|以[上下]).{0,10}|[各都].?)${COUNT}${UNIT}`,
  'm',
);
const HEADING = new RegExp(`${WITHOUT_PHONE}.{0,40}${COUNT}${UNIT}|${COUNT}${UNIT}(?:的:?|:)\\n`);
const ANY_COUNT = new RegExp(COUNT + UNIT);
const CHANGE = new RegExp(`第(${COUNT})[个单位].{0,8}?(?:[改换错退加]|不要|取消)`, 'g');

/** @param title What stands before the first person. */
export const findCrossTalk = (folded: string, title: string): CrossTalk => ({
  sharesCount: SHARED_COUNT.test(folded),
  hasHeading: HEADING.test(folded) || ANY_COUNT.test(title),
  changed: [...folded.matchAll(CHANGE)].map(([, ordinal = '']) => parseCount(ordinal) - 1),
});
