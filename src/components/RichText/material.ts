import { createContext, use, useCallback } from 'react';
import type { Language } from '../../../contract/schooling';
import type { Material } from '../../offline/library';
import { spokenText } from '../../utils/spokenText';

/** The formulas and figures of the module on screen. AI text has none. */
export const MaterialContext = createContext<Material | undefined>(undefined);

/** The language of text that belongs to no module: the user's, or that of a studio set. */
export const LanguageContext = createContext<Language>('fr');

export function useContentLanguage(): Language {
  return use(MaterialContext)?.module.language ?? use(LanguageContext);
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
