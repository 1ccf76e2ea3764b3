import { and, eq } from 'drizzle-orm';
import { gunzipSync } from 'node:zlib';
import type { StudioOrder } from '../../contract/api/ai';
import type { DebitRequest } from '../../contract/api/credits';
import type { Pack, Question } from '../../contract/api/modules';
import { Failure } from '../../contract/errors';
import { moduleIdOf } from '../../contract/rules/outline';
import type { Language } from '../../contract/schooling';
import { studioCosts } from '../../contract/studio';
import type { Context } from '../context';
import { one } from '../db/rows';
import type { UserRow } from '../db/schema/accounts';
import { studioSets } from '../db/schema/ai';
import { openVersion } from '../modules/access';
import { publishedPack } from '../modules/published';
import { nextSeq } from '../sync/stamp';
import { anonymise } from './anonymise';
import { languageNames } from './coachPrompt';
import { charge, fulfil } from './generations';
import { soundsDistressed } from './scope';
import { draftSet, type Brief } from './studioPrompt';

type StoredSet = typeof studioSets.$inferSelect;

const drillTitles: Record<Language, string> = { fr: 'Français', en: 'English' };
const frameworkLevels = { beginner: 'A1', intermediate: 'B1', advanced: 'B2' };

async function briefFor(ctx: Context, user: UserRow, order: StudioOrder): Promise<Brief> {
  if (order.kind === 'drill') {
    const level = frameworkLevels[order.level];
    return {
      ...order,
      title: `${drillTitles[order.language]} ${level}`,
      subject: `${languageNames[order.language]} grammar and vocabulary at level ${level}. Each question is an everyday sentence with ___ to fill.`,
    };
  }
  const { kind, lessonId, topic = '' } = order;
  if (!lessonId) {
    if (soundsDistressed(topic)) throw new Failure('topic_needs_help');
    return { kind, language: user.language, title: topic, subject: anonymise(topic, user) };
  }
  const moduleId = moduleIdOf(lessonId);
  const { gzip } = await publishedPack(ctx, moduleId, await openVersion(ctx, user.id, moduleId));
  const { module, lessons } = JSON.parse(gunzipSync(gzip).toString()) as Pack;
  const { title, bodyMarkdown } = one(lessons.filter(({ id }) => id === lessonId));
  return { kind, language: module.language, title, subject: title, lessonText: bodyMarkdown };
}

/** Questions are drawn as Markdown, where "> 5" would lose its sign. A blank, ___, stays one. */
function literally(text: string): string {
  return text
    .replace(/[\\`*~]|\[(?=.*][(:])|(?<!_)__?(?!_)/g, marks => marks.replace(/./g, '\\$&'))
    .replace(/(?<=^ *)(?:>|[-+#](?=[-#]*(?: |$)))|(?<=^ *\d+)[.)](?= |$)/gm, '\\$&');
}

function asWritten({ prompt, options, explanation, ...question }: Question): Question {
  return {
    ...question,
    prompt: literally(prompt),
    options: options.map(literally),
    explanation: literally(explanation),
  };
}

/** Settles the price. A refusal is thrown from here, before anything is streamed. */
export async function acceptOrder(
  ctx: Context,
  user: UserRow,
  { order, ...request }: DebitRequest & { order: StudioOrder },
): Promise<() => Promise<StoredSet>> {
  const brief = await briefFor(ctx, user, order);
  const charged = await charge(ctx, user.id, request, 'studio', studioCosts[order.kind]);
  const { id, userId } = charged.generation;

  return async () => {
    await fulfil(ctx, charged, async () => {
      const items =
        (await draftSet(ctx, user, id, brief)) ?? (await draftSet(ctx, user, id, brief));
      if (!items) throw new Error('The model wrote no valid set in two tries');
      return {
        store: async tx =>
          tx.db.insert(studioSets).values({
            ...brief,
            cards: items.cards,
            questions: items.questions.map(asWritten),
            id,
            userId,
            seq: await nextSeq(tx, userId),
            createdAt: tx.now(),
          }),
      };
    });
    return ctx.db
      .select()
      .from(studioSets)
      .where(and(eq(studioSets.userId, userId), eq(studioSets.id, id)))
      .then(one);
  };
}
