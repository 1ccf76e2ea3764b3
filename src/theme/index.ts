import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { palettes, type Colors } from './colors';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { sm: 8, md: 12, lg: 16, xl: 20, round: 999 } as const;
export const shadow = '0 2px 4px rgba(0, 0, 0, 0.1)';
export const TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 70;
/** Keeps lines readable on a tablet. */
export const pageWidth = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

/** Metropolis lacks ², → and ɛ, so content and users' own text use the system font. */
export const typography = {
  display: { fontFamily: 'Metropolis-ExtraBold', fontSize: 36, lineHeight: 46 },
  title: { fontFamily: 'Metropolis-Bold', fontSize: 26, lineHeight: 33 },
  heading: { fontFamily: 'Metropolis-Bold', fontSize: 18, lineHeight: 24 },
  label: { fontFamily: 'Metropolis-SemiBold', fontSize: 16, lineHeight: 21 },
  smallLabel: { fontFamily: 'Metropolis-SemiBold', fontSize: 14, lineHeight: 18 },
  tag: { fontFamily: 'Metropolis-SemiBold', fontSize: 12, lineHeight: 16 },
  body: { fontFamily: 'Metropolis-Regular', fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: 'Metropolis-Medium', fontSize: 13, lineHeight: 18 },
  reading: { fontSize: 17, lineHeight: 26 },
  readingTitle: { fontSize: 20, lineHeight: 27, fontWeight: '700' },
  message: { fontSize: 15, lineHeight: 22 },
} as const;

export type TextVariant = keyof typeof typography;

const beyondMetropolis = /[^\s -~«°·»À-ÿŒœ–—‘’“”•…€−]/;

/** A name such as Sɛnami is set whole in the system font, or its ɛ alone would look borrowed. */
export function fontFor(text: string, variant: TextVariant): TextStyle | undefined {
  const { fontFamily }: TextStyle = typography[variant];
  if (!fontFamily || !beyondMetropolis.test(text)) return undefined;
  return { fontFamily: 'System', fontWeight: fontFamily.endsWith('Bold') ? '700' : '400' };
}

export interface Theme {
  colors: Colors;
  dark: boolean;
  /** From 1 to 2: the phone's text size together with the user's own. */
  textScale: number;
  /** Text is so large that what stood side by side must be stacked. */
  stacked: boolean;
  reducedMotion: boolean;
}

export const ThemeContext = createContext<Theme>({
  colors: palettes.light,
  dark: false,
  textScale: 1,
  stacked: false,
  reducedMotion: false,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** As in Android and iOS, text that is already large grows less. */
export function scaledType(
  variant: TextVariant,
  textScale: number,
): { fontSize: number; lineHeight: number } {
  const style = typography[variant];
  const scale = 1 + (textScale - 1) * Math.min(1, (17 / style.fontSize) ** 3);
  return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
}

/** Gives a hook for styles that depend on the theme, built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
