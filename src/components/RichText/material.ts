import { createContext, use, useCallback } from 'react';
import type { Language } from '../../../contract/schooling';
import { useLanguage } from '../../hooks/useOptions';
import type { Material } from '../../offline/library';
import { spokenText } from '../../utils/spokenText';

/** The formulas and figures of the module on screen. AI text has none. */
export const MaterialContext = createContext<Material | undefined>(undefined);

/** The language of text that belongs to no module, where it may differ from the user's. */
export const LanguageContext = createContext<Language | undefined>(undefined);

export function useContentLanguage(): Language {
  const ownLanguage = useLanguage();
  return use(MaterialContext)?.module.language ?? use(LanguageContext) ?? ownLanguage;
}

/** Gives a function that words Markdown as it should be heard. */
export function useSpoken(): (markdown: string) => string {
  const material = use(MaterialContext);
  const language = useContentLanguage();
  return useCallback(
    markdown => spokenText(markdown, language, material?.maths),
    [material, language],
  );
}
