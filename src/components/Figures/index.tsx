import type { ReactNode } from 'react';
import { radius, space, useTheme } from '../../theme';
import { inkOf, type Tone } from '../../theme/colors';
import Icon, { type IconName } from '../Icon';
import Stack from '../Stack';
import Text from '../Text';

export interface KeyFigure {
  icon: IconName;
  tone: Tone;
  value: string | number;
  label: string;
}

/** A few large numbers side by side, each with its icon. */
export default function Figures({ figures }: { figures: KeyFigure[] }): ReactNode {
  const { colors, stacked } = useTheme();
  return (
    <Stack row="ifRoom" gap="sm" align="stretch">
      {figures.map(({ icon, tone, value, label }) => (
        <Stack
          key={label}
          accessible
          grow={!stacked}
          gap="none"
          align="center"
          style={{
            padding: space.sm,
            borderRadius: radius.md,
            backgroundColor: colors[`${tone}Soft`],
          }}
        >
          <Icon name={icon} size={28} color={inkOf(tone)} />
          <Text variant="title" color={inkOf(tone)}>
            {value}
          </Text>
          <Text variant="tag" color={inkOf(tone)} centered>
            {label}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}
