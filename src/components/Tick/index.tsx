import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../../theme';
import Icon from '../Icon';

/** The mark of a checkbox, or of a radio button when `round`. */
export default function Tick({ on, round }: { on: boolean; round?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, round && styles.round, on && styles.on]}>
      {on && <Icon name="check" size={16} color="inverse" />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 6,
    borderColor: colors.fieldBorder,
  },
  round: { borderRadius: radius.round },
  on: { borderColor: colors.text, backgroundColor: colors.text },
}));
