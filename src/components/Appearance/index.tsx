import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StatusBar, useColorScheme } from 'react-native';
import { usePhone, usePreferences } from '../../hooks/usePhone';
import i18n from '../../i18n';
import { ThemeContext, type Theme } from '../../theme';
import { palettes } from '../../theme/colors';
import { LanguageContext } from '../RichText/material';

const LARGE_TEXT = 1.3;

function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}

/** Applies the language, colours and text size of whoever is using the phone. */
export default function Appearance({ children }: PropsWithChildren): ReactNode {
  const { language, appearance, a11y } = usePreferences();
  const { useFontScale } = usePhone().device;
  const systemDark = useColorScheme() === 'dark';
  const reducedMotion = useReducedMotion();
  const chosen = appearance === 'system' ? (systemDark ? 'dark' : 'light') : appearance;
  const palette = a11y.highContrast ? 'highContrast' : chosen;
  const textScale = Math.min(Math.max(useFontScale(), 1) * (a11y.largeText ? LARGE_TEXT : 1), 2);

  const theme = useMemo<Theme>(
    () => ({
      colors: palettes[palette],
      dark: palette === 'dark',
      textScale,
      stacked: textScale > 1.4,
      reducedMotion,
    }),
    [palette, textScale, reducedMotion],
  );
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <LanguageContext value={language}>{children}</LanguageContext>
    </ThemeContext>
  );
}
