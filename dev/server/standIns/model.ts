import { fold } from '../../../contract/rules/text';
import type { LanguageModel, ModelRequest } from '../../../server/gateways/model';

const notes = {
  French: '(Modèle de remplacement pour le développement : il cite les fiches, sans rien rédiger.)',
  English: '(Stand-in model for development: it quotes the sources and writes nothing itself.)',
};

function topicOf(question: string): string {
  if (
    /\b(j ai mal|fievre|quel medicament|fever|headache|which medicine|symptom)/.test(fold(question))
  )
    return 'medical';
  return /\b(porter plainte|mes droits|sue|my rights)\b/.test(fold(question)) ? 'legal' : 'studies';
}

/** Five sentences with their longest word taken out. */
function gapsIn(source: string, note: string): { front: string; back: string }[] {
  const sentences = source.match(/\p{Lu}[\p{L} ,’]{25,160}\./gu) ?? [source.slice(0, 160)];
  return [1, 2, 3, 4, 5].map(number => {
    const sentence = sentences[number % sentences.length] ?? '';
    const [back = ''] = sentence.split(/[ ,.]/).sort((a, b) => b.length - a.length);
    return { front: `(${number}) ${sentence.replace(back, '___')} ${note}`, back };
  });
}

function answerTo({ messages, format }: ModelRequest): string {
  const asked = messages.at(-1)?.content ?? '';
  const note = /in French[,.]/.test(messages[0]?.content ?? '') ? notes.French : notes.English;
  if (format?.name === 'scope') return JSON.stringify({ topic: topicOf(asked) });
  if (format?.name === 'cards') return JSON.stringify({ cards: gapsIn(asked, note) });
  if (format)
    return JSON.stringify({
      exercises: gapsIn(asked, note).map(({ front, back }) => ({
        question: front,
        answer: back,
        wrong: ['…', '?'],
        explanation: note,
      })),
    });
  const quotes = [...asked.matchAll(/<source>\n(.*)\n(.*)/g)].map(
    ([, title, summary]) => `${title}. ${summary}`,
  );
  return [...quotes, note].join('\n\n');
}

export class StandInModel implements LanguageModel {
  failing = false;

  async *generate(request: ModelRequest): AsyncIterable<string> {
    if (this.failing) throw new Error('The stand-in model was told to fail');
    yield* answerTo(request).split(/(?<= )/);
  }
}
