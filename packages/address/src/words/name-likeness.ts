// How much a word looks like a person's name.
import { HAN } from '../text/patterns';
import { isSureDetail, PLACE_ENDING } from './detail-likeness';
import { PINYIN_SURNAMES, RARE_SURNAMES } from './name-characters';
import { isPersonalName, surnameLength, TITLED, TRANSCRIBED } from './personal-names';
import { ALLUSION, isChatter, isMerchandise, readsAsTalk } from './talk';

export const NAME_LENGTH = { min: 2, max: 20 };

const CHINESE = new RegExp(`^[${HAN}\\ud840-\\ud8bf\\udc00-\\udfff]+$`);
const DOTTED = new RegExp(`^[${HAN}]{1,9}(?:[·.][${HAN}]{1,9}){1,2}$`);
const PINYIN = new Set(PINYIN_SURNAMES.trim().split(/\s+/));

function hasPinyinSurname(name: string): boolean {
  const words = name.split(/[^a-z]/);
  return PINYIN.has(words[0] ?? '') || PINYIN.has(words.at(-1) ?? '');
}

function chineseNameLikeness(word: string): number {
  // What ends in a rank and is not in the table is a misspelt region: 安微省.
  if (ALLUSION.test(word) || /..[省市县]$/.test(word)) return 0.3;
  if (PLACE_ENDING.test(word))
    return /^..?[园苑城楼科]$/.test(word) && surnameLength(word) > 0 ? 1.2 : 0.3;
  const surname = surnameLength(word);
  if (surname > 0 && word.length - surname <= 2) return 2.5;
  if (TRANSCRIBED.test(word)) return word.length > 2 ? 2.5 : 2;
  if (word.length < 4 && `小老阿${RARE_SURNAMES}`.includes(word.charAt(0))) return 2;
  if (readsAsTalk(word)) return 0.3;
  return word.length < 4 || (word.length === 4 && surname > 0) ? 1.5 : 0.9;
}

/** From 3 for a usual name, through about 1 for a nickname, to 0 for what cannot be one. */
export function nameLikeness(word: string): number {
  if (word.length < NAME_LENGTH.min || word.length > NAME_LENGTH.max) return 0;
  if (isPersonalName(word)) return 3;
  if (isSureDetail(word) || isChatter(word) || isMerchandise(word)) return 0;
  if (DOTTED.test(word)) return 3;
  if (TITLED.test(word)) return 2.2;
  if (CHINESE.test(word)) return chineseNameLikeness(word);
  if (/^[a-z][a-z .'-]+$/.test(word)) return hasPinyinSurname(word) ? 2.7 : 1.6;
  if (surnameLength(word) > 0 && /^..?[x*]{1,3}.?$/.test(word)) return 2.5;
  return /^[\d\W]{0,20}[a-z]?[\d -/]{0,20}$/.test(word) && word < '\u3400' ? 0 : 0.9;
}
