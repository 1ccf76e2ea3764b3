import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import type { Pack } from '../../contract/api/modules';
import type { SourceModule } from './read';

export async function buildPack(source: SourceModule, version: number): Promise<Pack> {
  const { id, fields, lessons, quizzes, figures, formulas } = source;
  // MathJax is slow to load, and a load that finds nothing changed never gets here.
  const { typeset } = await import('./maths/typeset');
  const questionCount = quizzes.flatMap(quiz => quiz.questions).length;
  return {
    module: { id, version, ...fields, lessonCount: lessons.length, questionCount },
    lessons,
    quizzes,
    media: figures.map(({ key, bytes, width, height }) => ({
      key,
      sizeBytes: bytes.length,
      width,
      height,
    })),
    maths: await typeset(formulas, fields.language),
  };
}

export async function compressPack(pack: Pack): Promise<{ gzip: Buffer; brotli: Buffer }> {
  const json = JSON.stringify(pack);
  return {
    gzip: await promisify(gzip)(json, { level: 9 }),
    brotli: await promisify(brotliCompress)(json),
  };
}
