/** Chinese characters, for use inside a character class. */
export const HAN = '\\u3400-\\u9fff';

/** Covers text that an earlier stage has claimed, so that later patterns cannot match across it. */
export const CLAIMED = '\ufffc';

/** What stands between words, for use inside a character class. */
export const BREAKS = `\\s,;。!?|:"${CLAIMED}`;

/** A pattern for any of these space-separated alternatives. */
export const anyOf = (words: string): string => `(?:${words.trim().replace(/\s+/g, '|')})`;

/** The text that a sticky pattern matches at a position. */
export function matchAt(pattern: RegExp, text: string, position: number): string | undefined {
  pattern.lastIndex = position;
  return pattern.exec(text)?.[0];
}

const BREAK = new RegExp(`[${BREAKS}、/()[\\].]`);

/** Whether no word runs through this character. Both ends of the text count as breaks. */
export const isBreak = (character: string | undefined): boolean =>
  character === undefined || BREAK.test(character);

export const hasChinese = (word: string): boolean => /[^ -~]/.test(word);
