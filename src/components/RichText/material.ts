import { createContext, use, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Material } from '../../offline/library';
import { spokenText } from '../../utils/spokenText';

/** The formulas and figures of the module on screen. AI text has none. */
export const MaterialContext = createContext<Material | undefined>(undefined);

/** Gives a function that words Markdown as it should be heard. */
export function useSpoken(): (markdown: string) => string {
  const material = use(MaterialContext);
  const { language } = useTranslation().i18n;
  return useCallback(
    markdown => spokenText(markdown, material?.module.language ?? language, material?.maths),
    [material, language],
  );
}
