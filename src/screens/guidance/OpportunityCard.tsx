import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Opportunity } from '../../../contract/api/guidance';
import { findCountry } from '../../../contract/countries';
import Card from '../../components/Card';
import Pill from '../../components/Pill';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useLanguage } from '../../hooks/useOptions';
import { details, formatDate } from '../../i18n/format';

export default function OpportunityCard({
  item,
  onPress,
  children,
}: PropsWithChildren<{ item: Opportunity; onPress?(): void }>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title, summary, employer, place, country, level, deadline } = item;
  return (
    <Card look="cream" onPress={onPress}>
      <Text variant={onPress ? 'heading' : 'title'} role={onPress ? undefined : 'heading'}>
        {title}
      </Text>
      <Text variant={onPress ? 'caption' : 'body'}>
        {summary ?? details(employer, place, findCountry(country)?.name[language])}
      </Text>
      {level && deadline && (
        <Stack row wrap gap="xs">
          <Pill tone="info" icon="graduationCap" label={t(`guidance.levels.${level}`)} />
          <Pill
            icon="calendarClock"
            label={t('guidance.deadline', { date: formatDate(deadline) })}
          />
        </Stack>
      )}
      {children}
    </Card>
  );
}
