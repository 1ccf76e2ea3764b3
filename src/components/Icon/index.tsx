import type { ReactNode } from 'react';
import { View } from 'react-native';
import * as icons from '../../assets/icons';
import { useTheme } from '../../theme';
import type { ColorName } from '../../theme/colors';

export type IconName = keyof typeof icons;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export default function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  const Drawing = icons[name];
  return (
    <View aria-hidden>
      <Drawing size={size} color={useTheme().colors[color]} />
    </View>
  );
}
