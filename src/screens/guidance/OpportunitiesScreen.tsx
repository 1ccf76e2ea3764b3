import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OTHER_COUNTRY } from '../../../contract/countries';
import { offerTypes } from '../../../contract/guidance';
import Chips from '../../components/Chips';
import EmptyState from '../../components/EmptyState';
import FilterChip from '../../components/FilterChip';
import NoResult from '../../components/NoResult';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import Stack from '../../components/Stack';
import { useOpportunities, useSectors } from '../../hooks/queries/useGuidance';
import { useDebounced } from '../../hooks/useDebounced';
import { useCountryOptions } from '../../hooks/useOptions';
import type { ScreenProps } from '../../navigation/routes';
import OpportunityCard from './OpportunityCard';

const workTypes = ['career', ...offerTypes] as const;

export default function OpportunitiesScreen({
  route,
  navigation,
}: ScreenProps<'Opportunities'>): ReactNode {
  const { t } = useTranslation();
  const [{ type, sector, country }, setFilter] = useState<
    typeof route.params & { country?: string }
  >(route.params);
  const [typed, setTyped] = useState('');
  const found = useOpportunities({
    type,
    sector,
    country,
    q: useDebounced(typed.trim()) || undefined,
  });
  const sectors =
    useSectors().data?.items.map(({ id, title }) => ({ value: id, label: title })) ?? [];
  const countries = useCountryOptions().filter(({ value }) => value !== OTHER_COUNTRY);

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
            {type !== 'abroad' && (
              <>
                <Chips
                  label={t('guidance.type')}
                  options={workTypes.map(value => ({ value, label: t(`guidance.types.${value}`) }))}
                  value={type}
                  onChange={chosen =>
                    setFilter({
                      type: chosen,
                      sector,
                      country: chosen === 'career' ? undefined : country,
                    })
                  }
                />
                <Stack row wrap gap="sm">
                  <FilterChip
                    label={t('guidance.sector')}
                    options={sectors}
                    value={sector}
                    onChange={chosen => setFilter({ type, sector: chosen, country })}
                  />
                  {type !== 'career' && (
                    <FilterChip
                      label={t('account.country')}
                      options={countries}
                      value={country}
                      onChange={chosen => setFilter({ type, sector, country: chosen })}
                    />
                  )}
                </Stack>
              </>
            )}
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
