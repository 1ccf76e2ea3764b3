import { sql, type SQL } from 'drizzle-orm';
import { searchTerms } from '../../contract/rules/text';
import type { Language } from '../../contract/schooling';
import type { Db } from '../db/connect';
import { articles, type Article } from '../db/schema/guidance';
import { stemOf, wordsIn } from './stems';

// PostgreSQL refuses a longer one.
const LONGEST_WORD = 2046;

/**
 * The coach searches by stem. The mark keeps stems apart from the whole words that the search box
 * matches, and each country's offers apart from the guides.
 */
export function stemKey(stem: string, offerCountry: string = ''): string {
  return `~${offerCountry}${stem}`;
}

/** Accents, plurals and spellings are folded here, so PostgreSQL needs no extension. */
function wordsOf(versions: Article[], keywords: string, offerCountry?: string): SQL {
  const titles = versions.map(article => article.title);
  const names = versions.flatMap(article =>
    article.type === 'track' ? [] : [article.employer, article.place],
  );
  const summaries = versions.map(article => article.summary);
  const lines = versions.flatMap(article => article.sections.flatMap(section => section.lines));
  const stems = (texts: (string | undefined)[], place: string): string[] =>
    wordsIn(texts.join(', ')).map(word => `${stemKey(stemOf(word), offerCountry)}:${place}`);
  const words = new Set([
    ...searchTerms([...titles, keywords, ...names, ...summaries, ...lines].join(' ')),
    ...stems(titles, '1A'),
    ...stems([keywords, ...names], '2B'),
    ...stems(summaries, '3C'),
  ]);
  return sql`${[...words].filter(word => word.length <= LONGEST_WORD).join(' ')}::tsvector`;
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
    words: wordsOf(en ? [fr, en] : [fr], keywords, deadline && country ? country : undefined),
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
