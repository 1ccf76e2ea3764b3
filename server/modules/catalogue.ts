import { eq, sql } from 'drizzle-orm';
import type { ListedModule, ModuleFilter } from '../../contract/api/modules';
import { limits } from '../../contract/limits';
import { catalogueWords, filterCatalogue } from '../../contract/rules/catalogue';
import { lmdLevels, subjects } from '../../contract/schooling';
import { remember, type Context } from '../context';
import { one, prepared } from '../db/rows';
import { modules } from '../db/schema/modules';
import { pageOf, type Page } from '../http/paging';

type ModuleRow = typeof modules.$inferSelect;

export function listingOf({ id, version, creditCost, listing }: ModuleRow): ListedModule {
  return { ...listing, id, version, creditCost };
}

export function readModule(ctx: Context, id: string): Promise<ModuleRow> {
  return ctx.db.select().from(modules).where(eq(modules.id, id)).then(one);
}

/** Up the school ladder, then by subject. */
function shelfPlace({ grade, lmdLevel, adapted, subject }: ListedModule): number {
  const level = grade ?? (lmdLevel ? 13 + lmdLevels.indexOf(lmdLevel) : 16);
  return level * 100 + (adapted ? 50 : 0) + subjects.indexOf(subject);
}

// Changes whenever a module is published, retired or restored.
const currentEdition = prepared(db =>
  db
    .select({ edition: sql<string>`sum(hashtext(${modules.id} || ${modules.version}))` })
    .from(modules)
    .where(sql`not ${modules.retired}`)
    .prepare('catalogue_edition'),
);

export async function listModules(
  ctx: Context,
  { cursor, ...filter }: ModuleFilter & { cursor?: string },
): Promise<Page<ListedModule>> {
  const { edition } = await currentEdition(ctx.db).execute().then(one);
  const catalogue = await remember(ctx, `catalogue ${edition}`, async () => {
    const rows = await ctx.db
      .select()
      .from(modules)
      .where(sql`not ${modules.retired}`)
      .orderBy(modules.id);
    return rows
      .map(row => ({
        module: listingOf(row),
        words: catalogueWords(listingOf(row), row.outline.lessons),
      }))
      .sort((a, b) => shelfPlace(a.module) - shelfPlace(b.module));
  });
  const found = filterCatalogue(catalogue, filter);
  const start = found.findIndex(module => module.id === cursor) + 1;
  return pageOf(found.slice(start), limits.pageSize, module => module.id);
}
