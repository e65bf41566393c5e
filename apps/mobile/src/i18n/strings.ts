import type { Language } from '@huoyuan/domain/language';
import { useLanguage } from './language';

export type Strings<Phrases> = Record<Language, Phrases>;

/**
 * A feature's phrases in both languages. English sets the shape, so a missing or misspelt Chinese
 * phrase does not compile. A phrase that holds a number or a name is a function.
 */
export function defineStrings<Phrases extends object>(strings: {
  en: Phrases;
  zh: NoInfer<Phrases>;
}): Strings<Phrases> {
  return strings;
}

export function useStrings<Phrases>(strings: Strings<Phrases>): Phrases {
  return strings[useLanguage()];
}

/** "1 order", "3 orders". For English phrases: Chinese has no plural. */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}
