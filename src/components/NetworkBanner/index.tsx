import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { usePhone } from '../../hooks/usePhone';
import { space, useTheme } from '../../theme';
import Icon from '../Icon';
import Stack from '../Stack';
import Text from '../Text';

export default function NetworkBanner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { reach } = useStore(usePhone().network);
  if (reach === 'online') return null;
  return (
    <Stack
      row
      gap="sm"
      justify="center"
      role="status"
      style={{
        paddingHorizontal: space.lg,
        paddingVertical: space.xs,
        backgroundColor: colors.orange,
      }}
    >
      <Icon name="wifiOff" size={16} color="black" />
      <Text variant="tag" color="black">
        {t(`common.network.${reach}`)}
      </Text>
    </Stack>
  );
}
