import { sql } from 'drizzle-orm';
import { searchTerms } from '../../contract/rules/text';
import type { Context } from '../context';
import type { UserRow } from '../db/schema/accounts';
import type { Article } from '../db/schema/guidance';
import { articleIn } from '../guidance/articles';
import { localDay } from '../localDay';

const PASSAGES = 3;
const MOST_TERMS = 24;
const RECENT_OFFERS = 40;

/** The tracks, careers, guides and open offers that best match a question. Rare words count most. */
export async function findPassages(
  ctx: Context,
  user: UserRow,
  question: string,
): Promise<Article[]> {
  const terms = [...new Set(searchTerms(question))]
    .filter(term => term.length > 2)
    .slice(0, MOST_TERMS);
  if (terms.length === 0) return [];
  const { rows } = await ctx.db.execute<{ article: Article }>(sql`
    with candidates as (
      select id, words from articles where deadline is null
      union all
      (select id, words from articles
        where deadline >= ${localDay(ctx, user.country)} and not withdrawn and country = ${user.country}
          and words @@ ${terms.map(term => `${term}:A`).join(' | ')}::tsquery
        order by number desc limit ${RECENT_OFFERS})
    ), hits as (
      select id, ts_rank(words, term) / count(*) over (partition by term) ^ 0.5 as score
      from candidates join unnest(${sql.param(terms)}::tsquery[]) as term on words @@ term
    )
    select ${articleIn(user.language)} as article
    from (select id, sum(score) as score from hits group by id) as scored join articles using (id)
    where score > 0.1 order by score desc limit ${PASSAGES}`);
  return rows.map(row => row.article);
}
