import { language as languageSchema } from '@huoyuan/contract/fields';
import type { Language } from '@huoyuan/domain/language';
import { createContext, type ReactNode, useEffect, useState } from 'react';
import { usePorts } from '../../data/ports';
import { useProvided } from '../../data/use-provided';
import { LanguageContext, useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { LANGUAGE_KEY } from './storage-keys';

/** Each in its own words, so that it can be found from the other. */
export const languageNames: Record<Language, string> = { zh: '简体中文', en: 'English' };

const ChooseContext = createContext<((language: Language) => Promise<void>) | null>(null);

/** Provides the language: the device's, until the user chooses. It outlives a sign-out. */
export function LanguageSetting({ children }: { children: ReactNode }): ReactNode {
  const { storage, deviceLanguage } = usePorts();
  const [language, setLanguage] = useState<Language>();

  useEffect(() => {
    const ofDevice = deviceLanguage().startsWith('zh') ? 'zh' : 'en';
    storage.get(LANGUAGE_KEY).then(
      (chosen) => setLanguage(languageSchema.catch(ofDevice).parse(chosen)),
      () => setLanguage(ofDevice),
    );
  }, [storage, deviceLanguage]);

  function choose(chosen: Language): Promise<void> {
    setLanguage(chosen);
    return storage.set(LANGUAGE_KEY, chosen);
  }

  if (!language) return null;
  return (
    <ChooseContext value={choose}>
      <LanguageContext value={language}>{children}</LanguageContext>
    </ChooseContext>
  );
}

export function useChooseLanguage(): (language: Language) => Promise<void> {
  return useProvided(ChooseContext);
}

/** For the screens that come before Settings can be reached. */
export function OtherLanguageButton(): ReactNode {
  const other = useLanguage() === 'zh' ? 'en' : 'zh';
  const choose = useChooseLanguage();
  return <Button variant="text" label={languageNames[other]} onPress={() => choose(other)} />;
}
