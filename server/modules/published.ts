import { and, eq } from 'drizzle-orm';
import { remember, type Context } from '../context';
import { one } from '../db/rows';
import { markingKeys, packs } from '../db/schema/modules';

export function publishedPack(
  ctx: Context,
  moduleId: string,
  version: number,
): Promise<typeof packs.$inferSelect> {
  return remember(ctx, `pack ${moduleId} ${version}`, () =>
    ctx.db
      .select()
      .from(packs)
      .where(and(eq(packs.moduleId, moduleId), eq(packs.version, version)))
      .then(one),
  );
}

export function markingKey(
  ctx: Context,
  quizId: string,
  version: number,
): Promise<typeof markingKeys.$inferSelect> {
  return remember(ctx, `key ${quizId} ${version}`, () =>
    ctx.db
      .select()
      .from(markingKeys)
      .where(and(eq(markingKeys.quizId, quizId), eq(markingKeys.version, version)))
      .then(one),
  );
}
