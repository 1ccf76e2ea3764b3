import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Module, ModuleFilter } from '../../../contract/api/modules';
import { hasCode } from '../../../contract/errors';
import { catalogueWords, filterCatalogue } from '../../../contract/rules/catalogue';
import ModuleCard from '../../components/ModuleCard';
import NoResult from '../../components/NoResult';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import Stack from '../../components/Stack';
import { useCatalogue } from '../../hooks/queries/useModules';
import { useDebounced } from '../../hooks/useDebounced';
import { useDownloads } from '../../hooks/useDownloads';
import type { ScreenProps } from '../../navigation/routes';
import type { Download } from '../../offline/library';
import CatalogueFilters from './CatalogueFilters';

function searchDownloads(downloads: Download[], filter: ModuleFilter): Module[] {
  return filterCatalogue(
    downloads.map(({ module, lessons }) => ({ module, words: catalogueWords(module, lessons) })),
    filter,
  );
}

export default function CatalogueScreen({ route }: ScreenProps<'Catalogue'>): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<ModuleFilter>();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim()) || undefined;
  // A search looks beyond the class that the screen opened on, unless the user set filters.
  const filter = chosen ?? (q ? {} : (route.params ?? {}));
  const catalogue = useCatalogue({ ...filter, q });
  const downloads = useDownloads();

  function clear(): void {
    setChosen({});
    setTyped('');
  }

  return (
    <Screen title={t('learning.catalogue.title')} fixed>
      <PagedList<Module>
        query={catalogue}
        fallback={
          hasCode(catalogue.error, 'offline')
            ? searchDownloads(downloads, { ...filter, q })
            : undefined
        }
        header={
          <Stack>
            <SearchField label={t('learning.catalogue.search')} value={typed} onChange={setTyped} />
            <CatalogueFilters
              filter={filter}
              onChange={change => setChosen({ ...filter, ...change })}
            />
          </Stack>
        }
        empty={<NoResult onClear={clear} />}
      >
        {module => <ModuleCard module={module} />}
      </PagedList>
    </Screen>
  );
}
