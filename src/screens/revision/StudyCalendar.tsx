import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useTheme } from '../../theme';

const CALENDAR_DAYS = 28;
const COLUMNS = 14;
const CELL = 22;

/** The last four weeks, ending today, with a tick on each day studied. */
export default function StudyCalendar({
  studied,
  today,
}: {
  studied: ReadonlySet<number>;
  today: number;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const days = Array.from({ length: CALENDAR_DAYS }, (_, index) =>
    studied.has(today - CALENDAR_DAYS + 1 + index),
  );
  return (
    <Stack gap="sm">
      <View aria-hidden style={{ aspectRatio: COLUMNS ** 2 / CALENDAR_DAYS }}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${COLUMNS * CELL} ${(CALENDAR_DAYS / COLUMNS) * CELL}`}
        >
          {days.map((done, index) => (
            <G
              key={index}
              transform={`translate(${((index % COLUMNS) + 0.5) * CELL} ${(Math.floor(index / COLUMNS) + 0.5) * CELL})`}
            >
              <Circle
                r={9}
                fill={done ? colors.green : colors.neutralSoft}
                stroke={colors.border}
              />
              {done && <Path d="M-4 0l3 3l5-6" fill="none" stroke={colors.white} strokeWidth={2} />}
            </G>
          ))}
        </Svg>
      </View>
      <Text variant="tag" color="muted">
        {t('revision.progress.recentDays', { count: days.filter(Boolean).length })}
      </Text>
    </Stack>
  );
}
