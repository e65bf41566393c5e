/** The first is the default. */
export const LANGUAGES = ['zh', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The same words in each language. */
export type Phrase = Record<Language, string>;
