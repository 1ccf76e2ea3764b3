import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import Icon from '../Icon';
import Stack from '../Stack';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props {
  title: string;
  detail?: string;
  on: boolean;
  onChange(on: boolean): void;
}

export default function SwitchRow({ title, detail, on, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={on} onPress={() => onChange(!on)} style={styles.row}>
      <Stack gap="none" style={styles.words}>
        <Text variant="label">{title}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={styles.thumb}>{on && <Icon name="check" size={14} color="green" />}</View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, stacked }) => ({
  row: {
    flexDirection: stacked ? 'column' : 'row',
    alignItems: stacked ? 'stretch' : 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: stacked ? {} : { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.fieldBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.green },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.white,
  },
}));
