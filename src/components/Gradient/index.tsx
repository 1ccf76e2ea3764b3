import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';

const gradients = {
  wash: {
    across: 0,
    stops: [
      [0, 'washTop'],
      [0.3, 'washMiddle'],
      [1, 'page'],
    ],
  },
  cream: {
    across: 1,
    stops: [
      [0, 'creamStart'],
      [1, 'creamEnd'],
    ],
  },
} as const;

/** Fills its parent, behind the content. */
export default memo(function Gradient({ name }: { name: keyof typeof gradients }): ReactNode {
  const { colors } = useTheme();
  const id = useId();
  const { across, stops } = gradients[name];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={across} y2={1}>
            {stops.map(([offset, color]) => (
              <Stop key={offset} offset={offset} stopColor={colors[color]} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});
