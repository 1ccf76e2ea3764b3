import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportCard, StudentRecords } from '../../../contract/api/school';
import Card from '../../components/Card';
import DocumentRow from '../../components/DocumentRow';
import Figures from '../../components/Figures';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Section from '../../components/Section';
import Text from '../../components/Text';
import TrendChart from '../../components/TrendChart';
import { details, formatDay } from '../../i18n/format';
import { formatMark, standing, termName } from './terms';

interface Props {
  records: StudentRecords;
  /** The pupil's own records may stay on the phone. A parent's may not. */
  own: boolean;
  onOpen(reportCard: Pick<ReportCard, 'year' | 'term'>): void;
}

function Trend({ reportCards }: Pick<StudentRecords, 'reportCards'>): ReactNode {
  const scale = standing(reportCards)?.scale ?? 20;
  const points = reportCards.flatMap(card =>
    card.average === null ? [] : [{ label: card.term, value: (card.average / card.scale) * scale }],
  );
  return points.length > 1 && <TrendChart points={points} scale={scale} />;
}

export default function RecordSections({
  records: { reportCards, attendance, documents },
  own,
  onOpen,
}: Props): ReactNode {
  const { t } = useTranslation();
  const notYet = t('school.nothingSent');
  const daysRecorded = attendance.present + attendance.absent + attendance.late;
  return (
    <>
      <Section title={t('school.reportCards')} hint={reportCards.length > 0 ? undefined : notYet}>
        {reportCards.length > 0 && (
          <Rows>
            {[...reportCards].reverse().map(card => (
              <Row
                key={card.year + card.term}
                icon="clipboardList"
                tone="warning"
                title={termName(card)}
                detail={card.year}
                value={<Text variant="label">{formatMark(card.average, card.scale)}</Text>}
                onPress={() => onOpen({ year: card.year, term: card.term })}
              />
            ))}
          </Rows>
        )}
        <Trend reportCards={reportCards} />
      </Section>
      <Section
        title={t('school.attendance.title')}
        hint={daysRecorded > 0 ? t('school.attendance.period') : notYet}
      >
        {daysRecorded > 0 && (
          <Card>
            <Figures
              figures={[
                {
                  icon: 'calendarCheck',
                  tone: 'success',
                  value: attendance.present,
                  label: t('school.attendance.present', { count: attendance.present }),
                },
                {
                  icon: 'calendarX',
                  tone: 'danger',
                  value: attendance.absent,
                  label: t('school.attendance.absent', { count: attendance.absent }),
                },
                {
                  icon: 'clock',
                  tone: 'warning',
                  value: attendance.late,
                  label: t('school.attendance.late', { count: attendance.late }),
                },
              ]}
            />
            {attendance.latestMisses.map(({ date, status }) => (
              <Text key={date} variant="caption">
                {details(formatDay(date), t(`school.attendance.${status}`, { count: 1 }))}
              </Text>
            ))}
          </Card>
        )}
      </Section>
      <Section title={t('school.documents')} hint={documents.length > 0 ? undefined : notYet}>
        {documents.length > 0 && (
          <Rows>
            {documents.map((document, index) => (
              <DocumentRow key={index} document={document} keep={own} />
            ))}
          </Rows>
        )}
      </Section>
    </>
  );
}
