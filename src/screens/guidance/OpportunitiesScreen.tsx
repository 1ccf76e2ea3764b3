import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import NoResult from '../../components/NoResult';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import Stack from '../../components/Stack';
import { useOpportunities } from '../../hooks/queries/useGuidance';
import { useDebounced } from '../../hooks/useDebounced';
import type { ScreenProps } from '../../navigation/routes';
import OpportunityCard from './OpportunityCard';
import { DestinationFilter, WorkFilters, type Filter } from './OpportunityFilters';

export default function OpportunitiesScreen({
  route,
  navigation,
}: ScreenProps<'Opportunities'>): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<Filter>(route.params);
  const { type, sector, country } = filter;
  const [typed, setTyped] = useState('');
  const found = useOpportunities({ ...filter, q: useDebounced(typed.trim()) || undefined });
  const Filters = type === 'abroad' ? DestinationFilter : WorkFilters;

  function clear(): void {
    setFilter({ type });
    setTyped('');
  }

  return (
    <Screen fixed title={t(`guidance.lists.${type === 'internship' ? 'job' : type}`)}>
      <PagedList
        query={found}
        header={
          <Stack>
            <SearchField label={t('guidance.search')} value={typed} onChange={setTyped} />
            <Filters filter={filter} onChange={setFilter} />
          </Stack>
        }
        empty={
          typed || sector || country ? (
            <NoResult onClear={clear} />
          ) : (
            <EmptyState
              icon="briefcase"
              title={t('guidance.noOffers')}
              hint={t('guidance.noOffersHint')}
              action={{
                label: t('guidance.discoverCareers'),
                onPress: () => setFilter({ type: 'career' }),
              }}
            />
          )
        }
      >
        {item => (
          <OpportunityCard
            item={item}
            onPress={() => navigation.navigate('Opportunity', { id: item.id })}
          />
        )}
      </PagedList>
    </Screen>
  );
}
