export const variants = {
  fr: { language: 'fr', aids: [] },
  en: { language: 'en', aids: ['audio'] },
  dark: { language: 'fr', aids: [], screen: { colorScheme: 'dark' } },
  contrast: { language: 'fr', aids: ['highContrast'] },
  large: {
    language: 'fr',
    aids: ['audio', 'extraTime'],
    screen: { textScale: 2, viewport: { width: 320, height: 640 } },
  },
};
