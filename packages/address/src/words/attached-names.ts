// Names written with nothing between them and the address: 文三路100号张三, "1 Example Road Li Ming".
import { HAN } from '../text/patterns';
import { ENGLISH_PLACE_NOUN } from './detail-likeness';
import { nameLikeness } from './name-likeness';
import { isGivenName, isPersonalName, surnameLength } from './personal-names';
import { COMMON_SURNAMES } from './name-characters';

interface Split {
  /** Where the word comes apart. */
  at: number;
  side: 'head' | 'tail';
  asName: number;
}

/** Enough to fill the name, yet less than a name that stands by itself beside the phone. */
const LIKELY = 1.9;
/** Only enough to be offered. */
const POSSIBLE = 1;

const ENOUGH_EVIDENCE = 3;
const FREQUENT_SURNAMES = 110;

export const RECEIVES = /[ (]{0,2}收\)?$/;
const AFTER_NUMBER =
  /(?:[\da-z)]|[\da-z一二三四五六七八九十](?:[号室楼栋幢层座组房户队班]|单元|号楼)|电联)$/;
const AFTER_PLACE =
  /[路街道巷镇乡村屯庄组号楼室区苑园厂店馆院局所站场湾城府部科处口门旁厦寓库司学校心面近边柜市台行]$/;
const SET_OFF = new RegExp(`[-/、+.(\\[_~](?=[${HAN}a-z·]{2,8}$)`);
const ENGLISH_TAIL = new RegExp(
  `(?<=\\d[a-z]?|\\b${ENGLISH_PLACE_NOUN}\\.?|\\d ?hao) (?!(?<=\\d )hao [a-z]+ )(?=[a-z]{2,12}(?: [a-z]{2,12}){1,2}$)`,
  'g',
);
const ENGLISH_HEAD =
  /^[a-z.]{2,12}(?: [a-z]{2,12}){1,2}?(?= (?:\d|(?:room|rm|no|apt|unit|flat|suite)\b))/;

function splitEnglish(word: string): Split | null {
  const head = ENGLISH_HEAD.exec(word)?.[0] ?? '';
  if (nameLikeness(head) > 0 && !/ (?:lu|jie)$/.test(head)) {
    return { at: head.length, side: 'head', asName: LIKELY };
  }
  for (const { index } of word.matchAll(ENGLISH_TAIL)) {
    const likeness = nameLikeness(word.slice(index + 1));
    if (likeness > 0) return { at: index, side: 'tail', asName: likeness > 2 ? LIKELY : POSSIBLE };
  }
  return null;
}

/** Evidence that a name starts here: from the name itself, and from how the address would end. */
function evidenceAt(word: string, at: number): number {
  const tail = word.slice(at);
  const likeness = nameLikeness(tail);
  const ending = word.slice(Math.max(0, at - 3), at);
  const afterNumber =
    AFTER_NUMBER.test(ending) && !/^(?:[\da-z号室楼栋幢层座组房户班]|单元)/.test(tail);
  if (likeness < 2 || (surnameLength(tail) === 0 && (!afterNumber || tail.length > 3))) return 0;
  const ofName = isPersonalName(tail) ? Math.min(tail.length, 3) : likeness - 1.5;
  if (afterNumber) return ofName + 2;
  if (AFTER_PLACE.test(ending)) return ofName + 1.2;
  // With nothing to mark the address's end, a rarer surname is more likely part of a firm's name.
  return COMMON_SURNAMES.indexOf(tail.charAt(0)) < FREQUENT_SURNAMES ? ofName : ofName - 1;
}

/**
 * Where a name would come off a word that is part of an address.
 * @param meetsPhone Whether a phone follows with no space, as it does after a name.
 */
export function splitOffName(whole: string, meetsPhone: boolean): Split | null {
  const word = whole.replace(RECEIVES, '');
  if (/^[ -~]+$/.test(word)) return splitEnglish(word);

  const mark = SET_OFF.exec(word.replace(/[)\]]$/, ''));
  const setOff = mark ? nameLikeness(mark.input.slice(mark.index + 1)) : 0;
  if (mark && setOff >= 2) return { at: mark.index, side: 'tail', asName: LIKELY };

  let best = { at: 0, evidence: 0 };
  for (let at = Math.max(2, word.length - 5); at <= word.length - 2; at++) {
    const evidence = evidenceAt(word, at);
    if (evidence > best.evidence) best = { at, evidence };
  }
  if (best.evidence === 0) {
    // 收 follows a name, even one whose surname is in no list.
    const isAddressed = word !== whole && word.length > 5 && isGivenName(word.slice(-2));
    return isAddressed ? { at: word.length - 3, side: 'tail', asName: POSSIBLE } : null;
  }
  const evidence = best.evidence + (meetsPhone ? 1.2 : 0) + (word === whole ? 0 : 2);
  return { at: best.at, side: 'tail', asName: evidence >= ENOUGH_EVIDENCE ? LIKELY : POSSIBLE };
}
