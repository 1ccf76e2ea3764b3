import type { Db } from '../db/connect';
import { modules } from '../db/schema/modules';
import { publishGuidance } from './guidance/publish';
import { readGuidance } from './guidance/read';
import { ContentError } from './problems';
import { publishCurriculum, type Publication } from './publish';
import { readCurriculum } from './read';

/** Publishes the whole folder, or throws a `ContentError` and changes nothing. */
export async function loadContent(db: Db, folder: string): Promise<Publication> {
  const rows = await db.select({ fingerprint: modules.fingerprint }).from(modules);
  const curriculum = await readCurriculum(folder, new Set(rows.map(row => row.fingerprint)));
  const guidance = readGuidance(folder, curriculum.problems);
  if (curriculum.problems.length) throw new ContentError(curriculum.problems);
  return db.transaction(async tx => {
    const publication = await publishCurriculum(tx, curriculum.modules);
    if (guidance) await publishGuidance(tx, guidance);
    return publication;
  });
}
