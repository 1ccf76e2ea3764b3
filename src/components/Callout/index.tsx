import type { PropsWithChildren, ReactNode } from 'react';
import { radius, space, useTheme } from '../../theme';
import { inkOf, type Tone } from '../../theme/colors';
import Icon, { type IconName } from '../Icon';
import Stack from '../Stack';
import Text from '../Text';

interface Props extends PropsWithChildren {
  title: string;
  icon: IconName;
  tone: Tone;
}

export default function Callout({ title, icon, tone, children }: Props): ReactNode {
  return (
    <Stack
      gap="sm"
      style={{
        padding: space.md,
        borderRadius: radius.md,
        backgroundColor: useTheme().colors[`${tone}Soft`],
      }}
    >
      <Stack row gap="sm">
        <Icon name={icon} size={18} color={inkOf(tone)} />
        <Text variant="smallLabel" role="heading" color={inkOf(tone)}>
          {title}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}
