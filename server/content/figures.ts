import { createHash } from 'node:crypto';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { extname, join } from 'node:path';
import { listFolder, readText } from './files';
import type { Problem } from './problems';
import { measureSvg, type Size } from './svgFigure';

const MAX_KILOBYTES = 200;
const mimes: Record<string, string> = {
  '.svg': 'image/svg+xml',
  '.png': 'image/png',
  '.jpg': 'image/jpeg',
  '.jpeg': 'image/jpeg',
  '.webp': 'image/webp',
};

export interface Figure extends Size {
  key: string;
  mime: string;
  bytes: Buffer;
}

type Picture = Size & { bytes: Buffer };

/** A module's figures by the path that its Markdown uses. A broken one is there, undefined. */
export async function readFigures(
  moduleFolder: string,
  problems: Problem[],
): Promise<Map<string, Figure | undefined>> {
  const folder = join(moduleFolder, 'figures');
  const figures = new Map<string, Figure | undefined>();
  for (const { name } of existsSync(folder) ? listFolder(folder) : []) {
    figures.set(`figures/${name.normalize()}`, await readFigure(join(folder, name), problems));
  }
  return figures;
}

async function readFigure(file: string, problems: Problem[]): Promise<Figure | undefined> {
  const extension = extname(file).toLowerCase();
  const mime = mimes[extension];
  if (!mime || statSync(file).size > MAX_KILOBYTES * 1000) {
    const message = `A figure is an SVG, PNG, JPG or WebP file of ${MAX_KILOBYTES} kB at most`;
    problems.push({ file, line: 1, message });
    return;
  }
  const picture =
    extension === '.svg' ? readSvg(file, problems) : await readBitmap(file, mime, problems);
  if (!picture) return;
  const hash = createHash('sha256').update(picture.bytes).digest('hex');
  return { ...picture, mime, key: hash.slice(0, 12) + extension };
}

function readSvg(file: string, problems: Problem[]): Picture | undefined {
  const source = readText(file, problems);
  if (source === undefined) return;
  const size = measureSvg(file, source, problems);
  return size && { ...size, bytes: Buffer.from(source.trim()) };
}

async function readBitmap(
  file: string,
  mime: string,
  problems: Problem[],
): Promise<Picture | undefined> {
  const { default: sharp } = await import('sharp');
  const bytes = readFileSync(file);
  const found =
    bytes.length &&
    (await sharp(bytes)
      .metadata()
      .catch(() => undefined));
  if (found && `image/${found.format}` === mime) {
    return { ...found.autoOrient, bytes };
  }
  problems.push({ file, line: 1, message: `The file is not the ${mime} that its name says` });
}
