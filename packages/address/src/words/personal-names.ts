// How Chinese names and nicknames are built.
import { EVERYDAY_CHARACTERS, WORDS_LIKE_NAMES } from '../data/everyday.generated';
import { anyOf, HAN } from '../text/patterns';
import {
  COMMON_SURNAMES,
  COMPOUND_SURNAMES,
  FAVOURITE_CHARACTERS,
  GIVEN_NAME_CHARACTERS,
  RARE_SURNAMES,
  TALK_CHARACTERS,
  TRANSCRIPTION_CHARACTERS,
} from './name-characters';

const TITLE = anyOf(`
  先生 女士 小姐 老师 师傅 经理 同学 医生 老板娘? 太太 阿姨 叔叔 奶奶 爷爷 妈妈 爸爸 主任 大[哥姐] 姐姐 [姐哥总妈爸叔姨工生]`);
const TITLE_ALONE = new RegExp(`^${TITLE}$`);
export const TITLED = new RegExp(`^(?:[${HAN}]{1,3}|[a-z]{1,12})\\(?${TITLE}\\)?$`);
/** Dai names have no surname: 岩 opens a man's, and 玉 a woman's. */
const DAI_NAME = '[岩玉][罕叫香温应坎]{1,2}';
export const TRANSCRIBED = new RegExp(`^(?:[${TRANSCRIPTION_CHARACTERS}]{2,10}|${DAI_NAME})$`);
const COMPOUND_SURNAME = new RegExp(`^${anyOf(COMPOUND_SURNAMES)}`);

export function surnameLength(word: string): number {
  if (word.length > 2 && COMPOUND_SURNAME.test(word)) return 2;
  return COMMON_SURNAMES.includes(word.charAt(0)) ? 1 : 0;
}

/** Parts of addresses that are spelt with the characters of names. */
const NOT_A_NAME = /^单元|^路[东西南北]$|(?:[一二三四五六七九]栋|[华豪雅]庭|中心)$/;

export const isGivenName = (word: string): boolean =>
  [...word].every((each) => GIVEN_NAME_CHARACTERS.includes(each));

/** A usual surname with a usual given name or a title. */
export function isPersonalName(word: string): boolean {
  const surname = surnameLength(word);
  const given = word.slice(surname);
  if (surname === 0 || given.length === 0 || given.length > 2 || NOT_A_NAME.test(word))
    return false;
  return isGivenName(given) || TITLE_ALONE.test(given);
}

const NICKNAME = /^[小老阿大]..?$|(.)\1|[子仔儿宝妹妞君喵猫胖丫]$|[^\u3400-\u9fff](?!.*的$)/;

const UNLISTED_NAME = new RegExp(
  `^.[${GIVEN_NAME_CHARACTERS}${COMMON_SURNAMES}]?[${FAVOURITE_CHARACTERS}]$`,
);
const ONLY_IN_NAMES = /(?<![过灵美华])[伟芳娜敏丽磊娟涛霞萍玲芬彬鹏辉斌婷琳颖慧莉倩璐瑶]$/;

const ENDS_NO_NAME = new RegExp(`[${TALK_CHARACTERS}款码色货单件价装领袖腰绒品]$`);

/** Given names are spelt with a few hundred favourite characters, or else with rare ones. */
const suitsName = (character: string): boolean =>
  GIVEN_NAME_CHARACTERS.includes(character) ||
  !(EVERYDAY_CHARACTERS.includes(character) || TALK_CHARACTERS.includes(character));

const opensOrdinaryWord = (word: string): boolean =>
  WORDS_LIKE_NAMES.includes(` ${word.slice(0, 2)} `);

/** No list holds every surname, so in a name's own place it is enough to end like one: 税敏, 岩温香. */
export const endsLikeName = (word: string): boolean =>
  UNLISTED_NAME.test(word) && !opensOrdinaryWord(word);

/** Whether a word is built as names and nicknames are. 高领 and 方便面 only begin like one. */
export function isShapedLikeName(word: string): boolean {
  if (word.length < 4 && surnameLength(word) > 0) {
    if (word.length === 3 && isGivenName(word.slice(2))) return true;
    if (!ENDS_NO_NAME.test(word) && !opensOrdinaryWord(word)) return true;
  }
  const surname = surnameLength(word) || Number(RARE_SURNAMES.includes(word.charAt(0)));
  if (word.length - surname <= 3 && [...word.slice(surname)].every(suitsName)) return true;
  if (ONLY_IN_NAMES.test(word) && endsLikeName(word)) return true;
  return NICKNAME.test(word) || TITLED.test(word) || TRANSCRIBED.test(word);
}
