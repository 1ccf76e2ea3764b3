import type { UseQueryResult } from '@tanstack/react-query';
import type { Flashcard } from '../../../contract/api/ai';
import type { Question, Quiz } from '../../../contract/api/modules';
import { Failure } from '../../../contract/errors';
import { moduleIdOf } from '../../../contract/rules/outline';
import type { Language } from '../../../contract/schooling';
import type { Material } from '../../offline/library';
import type { Item } from '../../offline/revision/plan';
import { useAccount, useRecords } from '../useAccount';
import { useLocalQuery } from './useApiQuery';

export type ItemContent =
  { card: Flashcard; language: Language } | { question: Question; material: Material };

/** Reads a question from its download, or a flashcard from its set. */
export function useItem({ id, parentId }: Item): UseQueryResult<ItemContent> {
  const { library, downloader } = useAccount();
  const set = useRecords('studioSets')[parentId];
  return useLocalQuery(['item', id], async () => {
    const card = set?.cards.find(candidate => candidate.id === id);
    if (set && card) return { card, language: set.language };
    const download = downloader.find(moduleIdOf(id));
    if (!download) throw new Failure('not_found');
    const { part, material } = await library.read<Quiz>(parentId, download.module.version);
    const question = part.questions.find(candidate => candidate.id === id);
    if (!question) throw new Failure('not_found');
    return { question, material };
  });
}
