import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { radius, typography, useTheme } from '../../theme';
import Text from '../Text';

const MOST_SHOWN = 99;

export default function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: ViewStyle;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View
      role="img"
      aria-label={t('chat.unread', { count })}
      style={[
        {
          alignSelf: 'flex-start',
          minWidth: 20,
          paddingHorizontal: 6,
          paddingVertical: 2,
          borderRadius: radius.round,
          backgroundColor: colors.red,
        },
        style,
      ]}
    >
      <Text color="white" centered style={typography.tag}>
        {Math.min(count, MOST_SHOWN)}
      </Text>
    </View>
  );
}
