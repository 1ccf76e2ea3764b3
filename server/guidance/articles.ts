import { sql, type SQL } from 'drizzle-orm';
import { searchTerms } from '../../contract/rules/text';
import type { Language } from '../../contract/schooling';
import type { Db } from '../db/connect';
import { articles, type Article } from '../db/schema/guidance';

/** Accents and plurals are folded by `searchTerms`, so PostgreSQL needs no extension. */
function weighted(texts: (string | undefined)[], weight: 'A' | 'B' | 'C' | 'D'): SQL {
  return sql`setweight(to_tsvector('simple', ${[...new Set(searchTerms(texts.join(' ')))].join(' ')}), ${weight})`;
}

function wordsOf(versions: Article[], keywords: string): SQL {
  const names = versions.flatMap(article =>
    article.type === 'track' ? [] : [article.employer, article.place],
  );
  return sql.join(
    [
      weighted(
        versions.map(article => article.title),
        'A',
      ),
      weighted([keywords, ...names], 'B'),
      weighted(
        versions.map(article => article.summary),
        'C',
      ),
      weighted(
        versions.flatMap(article => article.sections.flatMap(section => section.lines)),
        'D',
      ),
    ],
    sql` || `,
  );
}

export async function saveArticle(
  db: Db,
  { fr, en, keywords }: { fr: Article; en?: Article; keywords: string },
): Promise<void> {
  const { sector = null, country = null, deadline = null } = fr.type === 'track' ? {} : fr;
  const row = {
    id: fr.id,
    type: fr.type,
    sector,
    country,
    deadline,
    fr,
    en,
    withdrawn: false,
    words: wordsOf(en ? [fr, en] : [fr], keywords),
  };
  await db.insert(articles).values(row).onConflictDoUpdate({ target: articles.id, set: row });
}

export function articleIn<Kind extends Article>(language: Language): SQL<Kind> {
  return sql`coalesce(${articles[language]}, ${articles.fr})`;
}

/** An offer stays open until the end of its last day. */
export function isOpenOn(day: string): SQL<boolean> {
  return sql`(not ${articles.withdrawn} and (${articles.deadline} is null or ${articles.deadline} >= ${day}))`;
}

export function matchesSearch(typed: string = ''): SQL | undefined {
  const query = searchTerms(typed)
    .map(term => `${term}:*`)
    .join(' & ');
  return query ? sql`${articles.words} @@ ${query}::tsquery` : undefined;
}
