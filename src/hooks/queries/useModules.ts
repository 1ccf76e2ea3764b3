import type { UseQueryResult } from '@tanstack/react-query';
import type { Reply } from '../../../contract/api';
import type { Lesson, ListedModule, ModuleFilter } from '../../../contract/api/modules';
import { moduleIdOf } from '../../../contract/rules/outline';
import { DAY, MINUTE } from '../../../contract/time';
import type { Material } from '../../offline/library';
import { useAccount } from '../useAccount';
import { useDownload } from '../useDownloads';
import { useApiList, useApiQuery, useLocalQuery, type ListQuery } from './useApiQuery';

export function useCatalogue(
  { adapted, ...filter }: ModuleFilter,
  staleTime: number = 10 * MINUTE,
): ListQuery<ListedModule> {
  return useApiList(
    'GET /modules',
    { query: { ...filter, adapted: adapted?.toString() } },
    { keep: !filter.q, staleTime },
  );
}

export function useModuleDetail(id: string): UseQueryResult<Reply<'GET /modules/:id'>> {
  return useApiQuery('GET /modules/:id', { params: { id } }, { keep: true });
}

export type ModuleOutline = Omit<Reply<'GET /modules/:id'>, 'module'> & Pick<Material, 'module'>;

/** A module's titles: from its download if there is one, and else rarely from the server. */
export function useModuleOutline(id: string): ModuleOutline | undefined {
  const download = useDownload(id);
  const { data } = useApiQuery(
    'GET /modules/:id',
    { params: { id } },
    { keep: true, enabled: !download, staleTime: 7 * DAY },
  );
  return download ?? data;
}

export function useLesson(lessonId: string): UseQueryResult<{ part: Lesson; material: Material }> {
  const { downloader, library } = useAccount();
  return useLocalQuery(['lesson', lessonId], async () => {
    const { module } = await downloader.open(moduleIdOf(lessonId));
    return library.read<Lesson>(lessonId, module.version);
  });
}
