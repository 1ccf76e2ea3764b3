import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LinkedChild } from '../../../contract/api/school';
import Card from '../../components/Card';
import Figures from '../../components/Figures';
import Icon from '../../components/Icon';
import Listen from '../../components/Listen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { details, formatNumber } from '../../i18n/format';
import { useTheme } from '../../theme';
import Portrait from './Portrait';
import { formatMark, standing } from './terms';

const trendLooks = {
  first: { icon: 'award', tone: 'info' },
  up: { icon: 'arrowUpRight', tone: 'success' },
  level: { icon: 'arrowRight', tone: 'info' },
  down: { icon: 'arrowDownRight', tone: 'danger' },
} as const;

/** What a parent who reads little can take in: a face, an average, an arrow and the absences. */
export default function ChildSummary({
  child: { name, schoolName, records },
  onPress,
}: {
  child: LinkedChild;
  onPress?(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { stacked } = useTheme();
  const latest = standing(records.reportCards);
  const trend = latest?.trend ?? 'first';
  const { absent } = records.attendance;
  const average =
    latest &&
    t('family.summary.average', {
      average: formatNumber(latest.average),
      scale: latest.scale,
      trend: t(`school.children.trend.${trend}`),
    });
  return (
    <Stack gap="sm">
      <Card onPress={onPress}>
        <Stack row="ifRoom">
          <Portrait name={name} photoKey={records.card?.photoKey} size={64} keep={false} />
          <Stack gap="none" grow={!stacked}>
            <Text variant="heading">{name}</Text>
            <Text variant="caption" color="muted">
              {details(records.card?.className, schoolName)}
            </Text>
          </Stack>
          {onPress && !stacked && <Icon name="chevronRight" color="muted" />}
        </Stack>
        <Figures
          figures={[
            {
              ...trendLooks[trend],
              value: formatMark(latest?.average ?? null, latest?.scale ?? 20),
              label: t(`school.children.trend.${trend}`),
            },
            {
              icon: absent ? 'calendarX' : 'calendarCheck',
              tone: absent ? 'warning' : 'success',
              value: absent,
              label: t('school.attendance.absent', { count: absent }),
            },
          ]}
        />
      </Card>
      <Listen
        always
        parts={[name, average ?? '', t('family.summary.absences', { count: absent })]}
      />
    </Stack>
  );
}
