import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { examName } from '../../../contract/countries';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Section from '../../components/Section';
import { useUpcomingExams } from '../../hooks/queries/useExamDates';
import { useUser } from '../../hooks/useAccount';
import { details, formatDate } from '../../i18n/format';

export default function UpcomingExams(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { country, lmdLevel } = useUser();
  const upcoming = useUpcomingExams();
  if (upcoming.length === 0 || lmdLevel) return null;
  return (
    <Section title={t('home.upcomingExams')}>
      <Rows>
        {upcoming.map(({ exam, date, daysLeft }) => (
          <Row
            key={exam}
            icon="calendarClock"
            tone="danger"
            title={examName(exam, country)}
            detail={details(formatDate(date), t('home.inDays', { count: daysLeft }))}
            onPress={() => navigation.navigate('Catalogue', { exam })}
          />
        ))}
      </Rows>
    </Section>
  );
}
