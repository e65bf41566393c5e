// 地址同上 means the address of the person before.
import { anyOf, HAN } from '../text/patterns';
import { has } from '../tokens/token';
import { SAME } from './detail';
import type { Person } from './read-person';

/** Only as a phrase by itself: 不是同一个地址 and 颜色：同上 say something else. */
const DITTO = new RegExp(
  `(?<![${HAN}])` +
    anyOf(`
      (?:收[货件])?地址[也:：\\s]{0,2}(?:[和跟]上面)?${SAME} (?<![色码量品格款][:：\\s]{1,2})同上
      (?:也?[寄发]到?)?同一个?地址`) +
    `(?![${HAN}?？])`,
);
const POINTS_ELSEWHERE = /上一?[次回]|[之以]前|不是|不一样|[和跟与](?!上面)/;

export function withDitto(person: Person, before: Person | undefined): Person {
  const { recipient } = person;
  if (!before || recipient.province || recipient.detail) return person;
  if (!DITTO.test(recipient.source) || POINTS_ELSEWHERE.test(recipient.leftover)) return person;
  // Where the person before has changed address, either may be meant.
  if (has(before.leftover, 'place')) return person;

  const { province, city, district, detail, missing, candidates } = before.recipient;
  const isOwn = (field: string): boolean => field === 'name' || field === 'phone';
  return {
    ...person,
    recipient: {
      ...recipient,
      province,
      city,
      district,
      detail,
      missing: [...recipient.missing.filter(isOwn), ...missing.filter((field) => !isOwn(field))],
      candidates: { ...recipient.candidates, region: candidates.region },
    },
  };
}
