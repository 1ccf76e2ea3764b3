import { and, desc, eq, getTableColumns, gte, ne, not, sql, sum, type SQL } from 'drizzle-orm';
import type { guidanceRoutes, OpportunityDetail, Track } from '../../contract/api/guidance';
import type { Language } from '../../contract/schooling';
import type { Context } from '../context';
import { eqIfGiven, one } from '../db/rows';
import { articles, offerCounts, sectors } from '../db/schema/guidance';
import type { Handlers } from '../http/handlers';
import { isOlderThan, newestFirst, type Page } from '../http/paging';
import { localDay } from '../localDay';
import { articleIn, isOpenOn, matchesSearch } from './articles';

const RECENT_ARTICLES = 1500;

/**
 * Reading from the newest down soon fills a page for common words, but would read every article
 * for words that seldom meet. So it stops early, and the index of words takes over.
 */
async function findOpportunities(
  ctx: Context,
  filter: SQL | undefined,
  { language, q, cursor }: { language: Language; q?: string; cursor?: number },
): Promise<Page<{ article: OpportunityDetail }>> {
  const matches = matchesSearch(q);
  const number = sql`number`.mapWith(Number);
  const pageFrom = (source: SQL, by: SQL): ReturnType<typeof findOpportunities> =>
    newestFirst(
      ctx.db
        .select({ number, article: articleIn<OpportunityDetail>(language) })
        .from(source)
        .$dynamic(),
      { where: and(filter, matches), by, numberOf: row => row.number, cursor },
    );
  const all = sql`${articles}`;
  if (!matches) return pageFrom(all, number);

  const candidate = and(filter, isOlderThan(number, cursor));
  // Given a limit that it cannot see, PostgreSQL plans to stop early rather than to sort.
  const recent = await pageFrom(
    sql`(select * from ${all} where ${candidate} order by number desc limit (select ${RECENT_ARTICLES}::int)) as ${all}`,
    number,
  );
  // Adding zero keeps PostgreSQL from walking an index of numbers.
  return recent.nextCursor ? recent : pageFrom(all, sql`number + 0`);
}

export const guidanceHandlers: Handlers<typeof guidanceRoutes> = {
  async 'GET /tracks'(ctx, { user, query: { language = user.language, q } }) {
    const rows = await ctx.db
      .select({ track: articleIn<Track & { type: 'track' }>(language) })
      .from(articles)
      .where(and(eq(articles.type, 'track'), not(articles.withdrawn), matchesSearch(q)))
      .orderBy(desc(articles.number));
    return { items: rows.map(row => row.track) };
  },

  async 'GET /sectors'(ctx, { user, query: { language = user.language } }) {
    const stillOpen = gte(offerCounts.deadline, localDay(ctx, user.country));
    const rows = await ctx.db
      .select({ ...getTableColumns(sectors), offers: sum(offerCounts.offers) })
      .from(sectors)
      .leftJoin(offerCounts, and(eq(offerCounts.sector, sectors.id), stillOpen))
      .groupBy(sectors.id)
      .orderBy(sectors.number);
    return {
      items: rows.map(row => ({
        ...row,
        title: row.name[language],
        summary: row.summary[language],
        openOffers: Number(row.offers),
      })),
    };
  },

  async 'GET /opportunities'(
    ctx,
    { user, query: { language = user.language, type, sector, country, q, cursor } },
  ) {
    const filter = and(
      type ? eq(articles.type, type) : ne(articles.type, 'track'),
      eqIfGiven(articles.sector, sector),
      eqIfGiven(articles.country, country),
      isOpenOn(localDay(ctx, user.country)),
    );
    const { items, nextCursor } = await findOpportunities(ctx, filter, { language, q, cursor });
    return { items: items.map(row => row.article), nextCursor };
  },

  async 'GET /opportunities/:id'(ctx, { user, params, query: { language = user.language } }) {
    const { article, open } = await ctx.db
      .select({
        article: articleIn<OpportunityDetail>(language),
        open: isOpenOn(localDay(ctx, user.country)),
      })
      .from(articles)
      .where(and(eq(articles.id, params.id), ne(articles.type, 'track'), not(articles.withdrawn)))
      .then(one);
    return { ...article, open };
  },
};
