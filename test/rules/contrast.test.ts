import { expect, test } from 'vitest';
import { palettes } from '../../src/theme/colors';
import { subjectLooks } from '../../src/theme/subjects';

const tones = ['success', 'danger', 'info', 'warning'];
const pages = [
  'page',
  'washTop',
  'washMiddle',
  'card',
  'creamStart',
  'creamEnd',
  'sunken',
  'chosen',
];
const softs = [...tones, 'neutral'].map(tone => `${tone}Soft`);

const groundsByInk = {
  text: [...pages, ...softs],
  muted: [...pages, ...softs],
  ...Object.fromEntries(tones.map(tone => [tone, [...pages, `${tone}Soft`]])),
  placeholder: ['card'],
  inverse: ['text'],
  black: ['honey', 'amber', 'orange'],
  white: ['navy', 'green', 'red'],
  gold: ['navy'],
};

function luminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const lights = pair.map(color => luminance(color) + 0.05);
  return Math.max(...lights) / Math.min(...lights);
}

test('Contrast is measured as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

test.each(Object.entries(palettes))(
  'Text reaches a contrast of 4.5 in the %s theme',
  (_, colors) => {
    const faint = Object.entries(groundsByInk).flatMap(([ink, grounds]) =>
      grounds
        .filter(ground => contrast(colors[ink], colors[ground]) < 4.5)
        .map(ground => `${ink} on ${ground}`),
    );
    expect(faint).toEqual([]);
  },
);

test('White reaches 4.5 on every subject’s colour', () => {
  const looks = Object.values(subjectLooks);
  expect(looks.filter(({ ground }) => contrast('#FFFFFF', ground) < 4.5)).toEqual([]);
});
