import { createContext, use } from 'react';

export type Language = 'en' | 'zh';

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return use(LanguageContext);
}
