import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OTHER_COUNTRY } from '../../../contract/countries';
import { offerTypes } from '../../../contract/guidance';
import Chips from '../../components/Chips';
import FilterChip from '../../components/FilterChip';
import Stack from '../../components/Stack';
import { useOpportunities, useSectors } from '../../hooks/queries/useGuidance';
import { useCountryOptions } from '../../hooks/useOptions';
import type { StackRoutes } from '../../navigation/routes';

export type Filter = StackRoutes['Opportunities'] & { country?: string };

interface Props {
  filter: Filter;
  onChange(filter: Filter): void;
}

const workTypes = ['career', ...offerTypes] as const;

export function WorkFilters({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const sectors =
    useSectors().data?.items.map(({ id, title }) => ({ value: id, label: title })) ?? [];
  const countries = useCountryOptions().filter(({ value }) => value !== OTHER_COUNTRY);
  return (
    <>
      <Chips
        label={t('guidance.type')}
        options={workTypes.map(value => ({ value, label: t(`guidance.types.${value}`) }))}
        value={filter.type}
        onChange={type =>
          onChange({ ...filter, type, country: type === 'career' ? undefined : filter.country })
        }
      />
      <Stack row wrap gap="sm">
        <FilterChip
          label={t('guidance.sector')}
          options={sectors}
          value={filter.sector}
          onChange={sector => onChange({ ...filter, sector })}
        />
        {filter.type !== 'career' && (
          <FilterChip
            label={t('account.country')}
            options={countries}
            value={filter.country}
            onChange={country => onChange({ ...filter, country })}
          />
        )}
      </Stack>
    </>
  );
}

export function DestinationFilter({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const destinations =
    useOpportunities({ type: 'abroad' }).data?.map(({ country, title }) => ({
      value: country,
      label: title,
    })) ?? [];
  return (
    <Stack row>
      <FilterChip
        label={t('guidance.destination')}
        options={destinations}
        value={filter.country}
        onChange={country => onChange({ ...filter, country })}
      />
    </Stack>
  );
}
