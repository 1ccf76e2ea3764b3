import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

/** The app's icon: a road through an open book, towards the sun. */
export default function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill={colors.navy} />
        <Circle cx={48} cy={26} r={11} fill={colors.gold} />
        <Path
          fill={colors.honey}
          d="M16 37C27 35 37 37 44 43L35 77C29 73 23 72 16 73ZM80 37C69 35 59 37 52 43L61 77C67 73 73 72 80 73Z"
        />
        <Path
          fill={colors.gold}
          d="M47 48H49L49.4 54H46.6ZM46.4 58H49.6L50 66H46ZM45.8 70H50.2L50.8 81H45.2Z"
        />
      </Svg>
    </View>
  );
}
