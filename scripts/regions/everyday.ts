// What tells ordinary words from people's names.
import dictionary from '@pinyin-pro/data/modern';
import { COMMON_SURNAMES, GIVEN_NAME_CHARACTERS } from '@huoyuan/address/words/name-characters';

const WORDS = Object.keys(dictionary).filter((word) => /^[\u4e00-\u9fff]+$/.test(word));
const WORDS_OF_AN_EVERYDAY_CHARACTER = 12;

export function everydayCharacters(): string {
  const counts = new Map<string, number>();
  for (const character of WORDS.join('')) counts.set(character, (counts.get(character) ?? 0) + 1);
  return [...counts]
    .filter(([, count]) => count >= WORDS_OF_AN_EVERYDAY_CHARACTER)
    .map(([character]) => character)
    .join('');
}

/** Words that begin with a surname (常温), each between spaces. Those that are names too (高峰) are left out. */
export function wordsLikeNames(): string {
  const words = WORDS.filter(
    (word) =>
      word.length === 2 &&
      COMMON_SURNAMES.includes(word.charAt(0)) &&
      !GIVEN_NAME_CHARACTERS.includes(word.charAt(1)),
  );
  return ` ${words.join(' ')} `;
}
