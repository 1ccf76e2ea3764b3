import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme';
import Text from '../Text';

const RADIUS = 45;
const ROUND = 2 * Math.PI * RADIUS;

export default function ScoreRing({
  fraction,
  text,
}: {
  fraction: number;
  text: string;
}): ReactNode {
  const { colors } = useTheme();
  const ring = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: 8 };
  return (
    <View style={styles.frame}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}
      >
        <Circle {...ring} stroke={colors.neutralSoft} fill={colors.card} />
        {fraction > 0 && (
          <Circle
            {...ring}
            stroke={colors.success}
            strokeLinecap="round"
            strokeDasharray={[fraction * ROUND, ROUND]}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <Text variant="title">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 164,
    height: 164,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
