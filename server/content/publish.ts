import { inArray, sql } from 'drizzle-orm';
import { sum } from '../../contract/rules/numbers';
import { outlineOf } from '../../contract/rules/outline';
import type { Db } from '../db/connect';
import { markingKeys, media, modules, packs } from '../db/schema/modules';
import { buildPack, compressPack } from './pack';
import type { SourceModule } from './read';

/** The ids of modules, by what became of them. */
export type Publication = Record<'published' | 'unchanged' | 'restored' | 'retired', string[]>;

/** Makes the catalogue match `sources`. What phones may hold of earlier versions is kept. */
export function publishCurriculum(db: Db, sources: SourceModule[]): Promise<Publication> {
  return db.transaction(async tx => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('curriculum'))`);
    const { id, version, fingerprint, retired } = modules;
    const rows = await tx.select({ id, version, fingerprint, retired }).from(modules);
    const gone = rows.filter(row => !row.retired && !sources.some(source => source.id === row.id));
    const outcome: Publication = {
      published: [],
      unchanged: [],
      restored: [],
      retired: gone.map(row => row.id),
    };

    for (const source of sources) {
      const current = rows.find(row => row.id === source.id);
      if (current?.fingerprint === source.fingerprint) {
        outcome[current.retired ? 'restored' : 'unchanged'].push(source.id);
      } else {
        await publishVersion(tx, source, (current?.version ?? 0) + 1);
        outcome.published.push(source.id);
      }
    }
    await tx.update(modules).set({ retired: false }).where(inArray(id, outcome.restored));
    await tx.update(modules).set({ retired: true }).where(inArray(id, outcome.retired));
    return outcome;
  });
}

async function publishVersion(tx: Db, source: SourceModule, next: number): Promise<void> {
  const pack = await buildPack(source, next);
  const compressed = await compressPack(pack);
  const { id: moduleId, version, creditCost, ...listed } = pack.module;
  const mediaBytes = sum(pack.media.map(medium => medium.sizeBytes));
  const row = {
    version,
    creditCost,
    listing: { ...listed, mediaBytes, sizeBytes: compressed.gzip.length + mediaBytes },
    outline: outlineOf(pack),
    fingerprint: source.fingerprint,
    retired: false,
  };

  await tx
    .insert(modules)
    .values({ id: moduleId, ...row })
    .onConflictDoUpdate({ target: modules.id, set: row });
  await tx.insert(packs).values({ moduleId, version, ...compressed });
  await tx.insert(markingKeys).values(
    pack.quizzes.map(quiz => ({
      paid: creditCost > 0,
      moduleId,
      version,
      quizId: quiz.id,
      questions: quiz.questions.map(({ id, correct }) => ({ id, correct })),
    })),
  );
  for (const { key, mime, bytes } of source.figures) {
    await tx.insert(media).values({ moduleId, key, mime, bytes }).onConflictDoNothing();
  }
}
