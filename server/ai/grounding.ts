import { and, inArray, sql, type SQL } from 'drizzle-orm';
import { offerTypes } from '../../contract/guidance';
import type { Context } from '../context';
import type { UserRow } from '../db/schema/accounts';
import { articles, type Article } from '../db/schema/guidance';
import { articleIn, isOpenOn, stemKey } from '../guidance/articles';
import { stemOf } from '../guidance/stems';
import { localDay } from '../localDay';
import { readQuestion, type Reading } from './topics';

const PASSAGES = 3;
const RECENT_OFFERS = 1500;
const RANKED_OFFERS = 200;
const LAST_GRADE_BEFORE_BEPC = 9;
/** A source that scores under this share of the best one is noise. */
const WEAKEST_SHARE = 0.4;

async function select(ctx: Context, user: UserRow, from: SQL): Promise<Article[]> {
  const { rows } = await ctx.db.execute<{ article: Article }>(
    sql`select ${articleIn(user.language)} as article from ${from} limit ${PASSAGES}`,
  );
  return rows.map(row => row.article);
}

/** Those with a topic in their title or keywords. Rare words count most. */
function guidesAbout({ topics }: Reading): SQL {
  const keys = topics.map(topic => stemKey(topic));
  return sql`(
    with named as materialized (
      select id, ts_filter(words, '{a,b,c}') as words from articles
      where deadline is null and not withdrawn
        and words @@ ${keys.map(key => `${key}:AB`).join(' | ')}::tsquery
    ), hits as (
      select id, ts_rank('{0,0.2,0.7,1}', words, key) / count(*) over (partition by key) ^ 0.5 as score
      from named join unnest(${sql.param(keys)}::tsquery[]) as key on words @@ key
    )
    select id, sum(score) / max(sum(score)) over () as share from hits group by id
  ) as scored join articles using (id)
  where share >= ${WEAKEST_SHARE} order by share desc, id`;
}

/** For "what can I do after the BEPC?": a track of each kind. */
function tracksAhead({ cues }: Reading, { grade }: UserRow): SQL {
  const nextExam = grade && grade <= LAST_GRADE_BEFORE_BEPC ? 'BEPC' : 'BAC';
  const exam = cues.find(cue => cue === 'BEPC' || cue === 'BAC') ?? nextExam;
  return sql`articles where type = 'track' and not withdrawn and fr ->> 'after' = ${exam}
    order by row_number() over (partition by fr ->> 'kind' order by id desc), id desc`;
}

function asksWhatNext({ cues }: Reading): boolean {
  return cues.includes('future') && (cues.includes('BEPC') || cues.includes('BAC'));
}

function asksForDirection({ cues, topics }: Reading): boolean {
  return cues.includes('track') || (cues.includes('future') && topics.length === 0);
}

function asksForOffers({ cues }: Reading): boolean {
  return cues.some(cue => cue === 'offer' || cue === 'job' || cue === 'internship');
}

/**
 * A common word is found among the newest offers, and a rare one through the index, so the time
 * taken hardly grows with the table. The subquery keeps the planner from scanning it all instead.
 */
function offersAbout(reading: Reading, country: string, today: string): SQL {
  const anyOf = (stems: string[], weight: string = ''): string =>
    stems.map(stem => stemKey(stem, country) + weight).join(' | ');
  const named = offerTypes.filter(type => reading.cues.includes(type));
  const types = anyOf((named.length > 0 ? named : offerTypes).map(stemOf));
  const topics = anyOf(reading.topics) || types;
  return sql`(
    select distinct number from (
      select number from (select number, words from articles order by number desc limit ${RECENT_OFFERS}) as recent
      where words @@ ${topics}::tsquery
      union all
      select number from articles where words @@ (select ${topics}::tsquery)
      limit ${RANKED_OFFERS}
    ) as matches
  ) as candidates join articles using (number)
  where ${isOpenOn(today)} and words @@ ${asksForOffers(reading) ? topics : anyOf(reading.topics, ':A')}::tsquery
  order by words @@ ${types}::tsquery desc, ts_rank(words, ${topics}::tsquery) desc, number desc`;
}

function stillOpen(ids: string[], today: string): SQL {
  return sql`articles where ${and(inArray(articles.id, ids), isOpenOn(today))}
    order by array_position(${sql.param(ids)}::text[], id)`;
}

/**
 * The tracks, careers, guides and open offers that best match a question. A follow-up such as
 * "and how long does it take?" goes on with the sources of the answer `before` it.
 */
export async function findPassages(
  ctx: Context,
  user: UserRow,
  question: string,
  before: { id: string }[] = [],
): Promise<Article[]> {
  const reading = readQuestion(question);
  const today = localDay(ctx, user.country);
  const hasTopic = reading.topics.length > 0;
  const wantsOffers = asksForOffers(reading);
  const { country } = user;
  const followsUp = reading.refersBack || !(hasTopic || wantsOffers || asksWhatNext(reading));
  const earlierIds = followsUp ? before.map(({ id }) => id) : [];

  const [guides, offers, earlier] = await Promise.all([
    hasTopic ? select(ctx, user, guidesAbout(reading)) : [],
    country && (hasTopic || wantsOffers)
      ? select(ctx, user, offersAbout(reading, country, today))
      : [],
    earlierIds.length > 0 ? select(ctx, user, stillOpen(earlierIds, today)) : [],
  ]);
  const [first, second] = wantsOffers ? [offers, guides] : [guides, offers];
  const ranked = [...first.slice(0, 2), ...earlier.slice(0, 1), ...second, ...first, ...earlier];
  if (ranked.length === 0 && (asksForDirection(reading) || asksWhatNext(reading)))
    return select(ctx, user, tracksAhead(reading, user));
  return [...new Map(ranked.map(article => [article.id, article])).values()].slice(0, PASSAGES);
}
