import { and, desc, eq, getTableColumns, gte, ne, not } from 'drizzle-orm';
import { guidanceRoutes, type OpportunityDetail, type Track } from '../../contract/api/guidance';
import { eqIfGiven, one } from '../db/rows';
import { articles, sectors } from '../db/schema/guidance';
import type { Handlers } from '../http/handlers';
import { newestFirst } from '../http/paging';
import { localDay } from '../localDay';
import { articleIn, isOpenOn, matchesSearch } from './articles';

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
    const openOffers = ctx.db.$count(
      articles,
      and(
        eq(articles.sector, sectors.id),
        not(articles.withdrawn),
        gte(articles.deadline, localDay(ctx, user.country)),
      ),
    );
    const rows = await ctx.db
      .select({ ...getTableColumns(sectors), openOffers })
      .from(sectors)
      .orderBy(sectors.number);
    return {
      items: rows.map(row => ({
        ...row,
        title: row.name[language],
        summary: row.summary[language],
      })),
    };
  },

  async 'GET /opportunities'(
    ctx,
    { user, query: { language = user.language, type, sector, country, q, cursor } },
  ) {
    const { items, nextCursor } = await newestFirst(
      ctx.db
        .select({ number: articles.number, article: articleIn<OpportunityDetail>(language) })
        .from(articles)
        .$dynamic(),
      {
        where: and(
          type ? eq(articles.type, type) : ne(articles.type, 'track'),
          eqIfGiven(articles.sector, sector),
          eqIfGiven(articles.country, country),
          isOpenOn(localDay(ctx, user.country)),
          matchesSearch(q),
        ),
        by: articles.number,
        numberOf: row => row.number,
        cursor,
      },
    );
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
