const light = {
  page: '#FFFFFF',
  washTop: '#FFF176',
  washMiddle: '#FFF9C4',
  card: '#FFFFFF',
  creamStart: '#FFFACD',
  creamEnd: '#FFE4B5',
  sunken: '#F5F5F5',
  border: '#E0E0E0',
  rule: '#EBDC62',
  fieldBorder: '#767676',
  text: '#000000',
  muted: '#5C5C5C',
  placeholder: '#767676',
  chosen: '#FFFACD',
  chosenBorder: '#F6B432',
  /** Text on a fill of `text`. */
  inverse: '#FFFFFF',
  success: '#256B29',
  successSoft: '#E8F5E9',
  danger: '#B71C1C',
  dangerSoft: '#FFEBEE',
  info: '#0D4C92',
  infoSoft: '#E3F2FD',
  warning: '#7A4A00',
  warningSoft: '#FFF3E0',
  neutralSoft: '#F0F0F0',

  // These stay the same in every theme. Yellows go only beneath `black`.
  black: '#000000',
  white: '#FFFFFF',
  navy: '#001F3F',
  honey: '#F6B432',
  gold: '#FFD700',
  amber: '#FFC107',
  orange: '#FF9800',
  green: '#2E7D32',
  red: '#C62828',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  page: '#121212',
  washTop: '#121212',
  washMiddle: '#121212',
  card: '#1E1E1E',
  creamStart: '#2B2718',
  creamEnd: '#33291A',
  sunken: '#181818',
  border: '#333333',
  rule: '#333333',
  fieldBorder: '#8A8A8A',
  text: '#FFFFFF',
  muted: '#B0B0B0',
  placeholder: '#8A8A8A',
  chosen: '#2B2718',
  inverse: '#000000',
  success: '#8BD48F',
  successSoft: '#17301A',
  danger: '#FF9C94',
  dangerSoft: '#3B1A1A',
  info: '#9CCBFF',
  infoSoft: '#14283D',
  warning: '#FFCC80',
  warningSoft: '#38290F',
  neutralSoft: '#2C2C2C',
};

const highContrast: Colors = {
  ...light,
  washTop: '#FFFFFF',
  washMiddle: '#FFFFFF',
  creamStart: '#FFFFFF',
  creamEnd: '#FFFFFF',
  sunken: '#FFFFFF',
  border: '#000000',
  rule: '#000000',
  fieldBorder: '#000000',
  muted: '#000000',
  chosen: '#FFF176',
  chosenBorder: '#000000',
  success: '#0B4010',
  danger: '#7F0000',
  info: '#001F3F',
  warning: '#402600',
  green: '#0B4010',
  red: '#7F0000',
};

export const palettes = { light, dark, highContrast };

/** A meaning, drawn in its own colour on its soft one. */
export type Tone = 'success' | 'danger' | 'info' | 'warning' | 'neutral';

export function inkOf(tone: Tone): ColorName {
  return tone === 'neutral' ? 'text' : tone;
}
