import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../../theme';

export default function ProgressBar({
  fraction,
  label,
}: {
  fraction: number;
  label: string;
}): ReactNode {
  const styles = useStyles();
  const percent = Math.round((fraction || 0) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    height: 10,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.success },
}));
