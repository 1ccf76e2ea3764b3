import type { ReactNode } from 'react';
import { radius, useTheme } from '../../theme';
import { inkOf, type Tone } from '../../theme/colors';
import Icon, { type IconName } from '../Icon';
import Stack from '../Stack';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export default function IconDisc({ icon, tone = 'warning', size = 44 }: Props): ReactNode {
  const backgroundColor = useTheme().colors[`${tone}Soft`];
  return (
    <Stack
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radius.round, backgroundColor }}
    >
      <Icon name={icon} size={size * 0.48} color={inkOf(tone)} />
    </Stack>
  );
}
