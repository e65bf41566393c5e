import type { Language } from '@huoyuan/domain/language';
import { createContext, use } from 'react';

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return use(LanguageContext);
}
