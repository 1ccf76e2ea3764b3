import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';

const STOPS = ['home', 'lesson', 'correction', 'guidance', 'id-card'];
const [WIDTH, HEIGHT, GAP] = [432, 888, 24];

const outline = paint =>
  Buffer.from(
    `<svg width="${WIDTH}" height="${HEIGHT}"><rect x="2" y="2" width="${WIDTH - 4}" height="${HEIGHT - 4}" rx="22" stroke="#001F3F" stroke-width="4" fill="${paint}"/></svg>`,
  );

/** The README's picture, from the files of the French tour by stop. */
export async function drawPoster(files) {
  const phones = await Promise.all(
    STOPS.map(async (name, index) => ({
      input: await sharp(files[name])
        .resize(WIDTH, HEIGHT)
        .composite([{ input: outline('white'), blend: 'dest-in' }, { input: outline('none') }])
        .toBuffer(),
      left: index * (WIDTH + GAP),
      top: 0,
    })),
  );
  const width = STOPS.length * (WIDTH + GAP) - GAP;
  await mkdir('docs/images', { recursive: true });
  await sharp({ create: { width, height: HEIGHT, channels: 4, background: 'transparent' } })
    .composite(phones)
    .png({ palette: true, dither: 0.5 })
    .toFile('docs/images/screens.png');
}
