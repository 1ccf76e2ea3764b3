import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportCard } from '../../../contract/api/school';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Figures, { type KeyFigure } from '../../components/Figures';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { details, formatNumber } from '../../i18n/format';
import { space } from '../../theme';
import { formatMark, termName } from './terms';

export default function ReportCardView({
  card,
  own,
}: {
  card: ReportCard;
  own: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { average, scale, rank, classSize, remark, fileKey } = card;
  const title = details(termName(card), card.year);
  const figures: KeyFigure[] = [
    {
      icon: 'award',
      tone: 'warning',
      value: formatMark(average, scale),
      label: t('school.average'),
    },
  ];
  if (rank)
    figures.push({
      icon: 'users',
      tone: 'info',
      value: classSize ? `${rank}/${classSize}` : rank,
      label: t('school.rank'),
    });

  return (
    <Section title={title}>
      <Card>
        <Figures figures={figures} />
        {remark ? <Text variant="message">{remark}</Text> : null}
      </Card>
      <Rows>
        <Stack
          aria-hidden
          row
          justify="space-between"
          style={{ paddingHorizontal: space.lg, paddingVertical: space.sm }}
        >
          <Text variant="tag" color="muted">
            {t('common.subject')}
          </Text>
          <Text variant="tag" color="muted">
            {t('school.mark')}
          </Text>
        </Stack>
        {card.subjects.map((subject, index) => (
          <Row
            key={index}
            title={subject.name}
            detail={details(
              t('school.coefficient', { value: formatNumber(subject.coefficient) }),
              subject.remark,
            )}
            value={
              subject.mark === null ? (
                <Pill label={t('school.noMark')} />
              ) : (
                <Text variant="label" color={subject.mark * 2 < subject.scale ? 'danger' : 'text'}>
                  {formatMark(subject.mark, subject.scale)}
                </Text>
              )
            }
          />
        ))}
      </Rows>
      {fileKey && (
        <Button
          look="outline"
          icon="fileText"
          label={t('school.openPdf')}
          onPress={() =>
            navigation.navigate('File', { fileKey, title, mime: 'application/pdf', keep: own })
          }
        />
      )}
    </Section>
  );
}
