import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { subjects, type Subject } from '../../../contract/schooling';
import { subjectLooks } from '../../theme/subjects';
import Icon from '../Icon';

// Bands after the region's woven and stamped cloths: zigzag, diamonds, arches and steps.
const motifs = ['l8-8l8 8', 'l8-7l8 7l-8 7l-8-7m16 0', 'a8 8 0 0 1 16 0', 'v-7h8v7h8'];

interface Props {
  subject: Subject;
  iconSize: number;
  style: ViewStyle;
}

export default memo(function Cover({ subject, iconSize, style }: Props): ReactNode {
  const { icon, ground, accent } = subjectLooks[subject];
  const band = motifs[subjects.indexOf(subject) % motifs.length]?.repeat(20);
  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: ground }, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 320 120"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        {[34, 66, 104].map(r => (
          <Circle key={r} cx={160} cy={60} r={r} fill="white" opacity={0.07} />
        ))}
        <Path
          d={`M0 16${band}M0 110${band}`}
          fill="none"
          stroke={accent}
          strokeWidth={2}
          opacity={0.85}
        />
      </Svg>
      <Icon name={icon} size={iconSize} color="white" />
    </View>
  );
});

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
