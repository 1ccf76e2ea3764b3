import { and, desc, eq, not } from 'drizzle-orm';
import type { CoachQuestion, Exchange } from '../../contract/api/ai';
import { limits } from '../../contract/limits';
import { HOUR, MINUTE } from '../../contract/time';
import type { Context } from '../context';
import { countUse, uncountUse } from '../counters';
import { one } from '../db/rows';
import type { UserRow } from '../db/schema/accounts';
import { coachExchanges } from '../db/schema/ai';
import { pathSteps } from '../db/schema/guidance';
import { anonymise } from './anonymise';
import { ANSWER_TOKENS, coachMessages } from './coachPrompt';
import { complete } from './complete';
import { fixedAnswers } from './fixedAnswers';
import { charge, fulfil, waiveCharge, type Charge } from './generations';
import { findPassages } from './grounding';
import { scopeOf, soundsDistressed, type Scope } from './scope';

const RECALLED_EXCHANGES = 6;
const NEXT_STEPS = 3;
/** Until the stream starts, the phone hears nothing, and it gives up after 30 s of that. */
const UNSTREAMED_WAIT_SECONDS = 20;

type Reply = Pick<Exchange, 'answer' | 'outcome' | 'sources'>;
type Speak = (text: string) => void;

async function groundedReply(
  ctx: Context,
  user: UserRow,
  question: string,
  speak: Speak,
): Promise<Reply> {
  const [history, steps] = await Promise.all([
    ctx.db
      .select()
      .from(coachExchanges)
      .where(and(eq(coachExchanges.userId, user.id), eq(coachExchanges.outcome, 'answered')))
      .orderBy(desc(coachExchanges.number))
      .limit(RECALLED_EXCHANGES),
    ctx.db
      .select()
      .from(pathSteps)
      .where(and(eq(pathSteps.userId, user.id), not(pathSteps.deleted), not(pathSteps.done)))
      .orderBy(pathSteps.order)
      .limit(NEXT_STEPS),
  ]);
  const passages = await findPassages(ctx, user, question, history[0]?.sources);
  // With nothing to go on, a model makes things up whatever it is told, so it isn't asked.
  if (passages.length === 0) {
    const answer = fixedAnswers.noSource[user.language];
    speak(answer);
    return { outcome: 'answered', answer, sources: [] };
  }

  const messages = coachMessages(ctx, user, {
    question,
    passages,
    history,
    nextSteps: steps.map(step => step.title),
  });
  const written = await complete(
    ctx,
    { messages, maxTokens: ANSWER_TOKENS, temperature: 0.3 },
    speak,
  );
  return {
    outcome: 'answered',
    answer: written,
    sources: passages.map(({ id, type, title }) => ({ id, type, title })),
  };
}

/** A question that can't be charged for is still read, because it may be a call for help. */
async function scopeWithoutCharge(ctx: Context, user: UserRow, question: string): Promise<Scope> {
  const { gateways, settings } = ctx;
  if (
    !gateways.model ||
    (await countUse(ctx, `screening:${user.id}`, HOUR)) > limits.unpaidReadingsPerHour
  )
    return 'answered';
  try {
    if ((await countUse(ctx, 'screenings under way', MINUTE)) > settings.MODEL_CONCURRENCY)
      return 'answered';
    const MODEL_STALL_SECONDS = Math.min(settings.MODEL_STALL_SECONDS, UNSTREAMED_WAIT_SECONDS);
    return await scopeOf(
      { ...ctx, settings: { ...settings, MODEL_STALL_SECONDS } },
      question,
    ).catch(() => 'answered');
  } finally {
    await uncountUse(ctx, 'screenings under way');
  }
}

/** Settles the price. A refusal is thrown from here, before anything is streamed. */
export async function acceptQuestion(
  ctx: Context,
  user: UserRow,
  request: CoachQuestion,
): Promise<(speak: Speak) => Promise<Exchange>> {
  const question = anonymise(request.text, user);
  let scope: Scope | undefined = soundsDistressed(request.text) ? 'help' : undefined;
  const waive = (): Promise<Charge> => waiveCharge(ctx, user.id, request.requestId);

  const charged = await (scope
    ? waive()
    : charge(ctx, user.id, request, 'coach', limits.questionCost).catch(
        async (refusal: unknown) => {
          scope = await scopeWithoutCharge(ctx, user, question);
          if (scope === 'answered') throw refusal;
          return waive();
        },
      ));

  const { id, cost } = charged.generation;
  return async speak => {
    let spoken = false;
    await fulfil(ctx, charged, async () => {
      const outcome = scope ?? (await scopeOf(ctx, question));
      spoken = outcome === 'answered';
      const reply =
        outcome === 'answered'
          ? await groundedReply(ctx, user, question, speak)
          : { outcome, answer: fixedAnswers[outcome][user.language], sources: [] };
      return {
        free: outcome !== 'answered' || (cost > 0 && reply.sources.length === 0),
        store: tx =>
          tx.db
            .insert(coachExchanges)
            .values({ ...reply, id, userId: user.id, question: request.text, createdAt: tx.now() }),
      };
    });
    const stored = await ctx.db
      .select()
      .from(coachExchanges)
      .where(eq(coachExchanges.id, id))
      .then(one);
    if (!spoken) speak(stored.answer);
    return stored;
  };
}
