import type { PropsWithChildren, ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, space, useTheme } from '../../theme';
import Icon from '../Icon';
import Stack from '../Stack';
import Text from '../Text';

const icons = {
  info: 'info',
  success: 'circleCheck',
  warning: 'triangleAlert',
  danger: 'circleAlert',
} as const;

interface Props extends PropsWithChildren {
  /** Without one, nothing is drawn. */
  message: string | undefined;
  tone?: keyof typeof icons;
}

export default function Notice({ message, tone = 'info', children }: Props): ReactNode {
  const { colors, stacked } = useTheme();
  useAnnouncement(tone === 'danger' ? message : undefined);
  if (!message) return null;
  return (
    <Stack
      gap="sm"
      role={tone === 'danger' ? 'alert' : undefined}
      style={{ padding: space.md, borderRadius: radius.md, backgroundColor: colors[`${tone}Soft`] }}
    >
      <Stack row gap="sm" align="flex-start">
        {!stacked && <Icon name={icons[tone]} color={tone} size={18} />}
        <Text variant="caption" color={tone}>
          {message}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}
