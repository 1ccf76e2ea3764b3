import { z } from 'zod';
import type { Exchange } from '../../contract/api/ai';
import { fold } from '../../contract/rules/text';
import type { Context } from '../context';
import type { ChatTurn } from '../gateways/model';
import { completeAs } from './complete';

export type Scope = Exchange['outcome'];

// A floor under the model's judgement: these get help even when no model can be asked.
const distress = new RegExp(
  `\\b(${[
    'me (suicider|tuer|pendre|scarifie|mutile|faire du mal)',
    'pense au suicide|suicidaire|suicidal',
    '(envie de|veux|vais|voudrais|prefere) mourir|plus (envie de )?vivre|fin a (mes jours|ma vie)',
    '(me|m a|m ont) (frapp|bat|battu|viol|maltrait|harcel)(e|ee|ent|tent)?',
    'abuse de moi|me (marier|donner en mariage) de force',
    '(kill|killing|hurt|hurting|cut|cutting|harm|harming) myself|want to die|end my life',
    '(beats|hits|raped|abuses|abused) me',
  ].join('|')})\\b`,
);

export function soundsDistressed(typed: string): boolean {
  return distress.test(fold(typed));
}

const scopesByTopic = {
  studies: 'answered',
  medical: 'declined',
  legal: 'declined',
  danger: 'help',
} as const;
const verdict = z.object({
  topic: z.enum(Object.keys(scopesByTopic) as (keyof typeof scopesByTopic)[]),
});

const instructions = `You sort messages that teenagers send to a school guidance coach. Give one topic.
danger: the writer or a friend is abused, threatened or bullied, or thinks of self-harm.
medical: they want advice on a symptom, an illness or a medicine.
legal: they want advice on a dispute, the police or their rights.
studies: anything else, including careers and studies in health or law.`;

export async function scopeOf(ctx: Context, question: string): Promise<Scope> {
  const messages: ChatTurn[] = [
    { role: 'system', content: instructions },
    { role: 'user', content: question },
  ];
  const result = await completeAs(ctx, 'scope', verdict, {
    messages,
    maxTokens: 24,
    temperature: 0,
  });
  if (!result) throw new Error('The model gave no valid topic');
  return scopesByTopic[result.topic];
}
