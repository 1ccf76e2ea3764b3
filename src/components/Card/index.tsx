import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, shadow, space, themedStyles } from '../../theme';
import Gradient from '../Gradient';
import Touchable from '../Touchable';

interface Props extends PropsWithChildren {
  look?: 'white' | 'cream' | 'navy';
  /** For content that reaches the edges. */
  flush?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export default function Card({
  look = 'white',
  flush,
  onPress,
  style,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      {...(onPress && { onPress: () => onPress() })}
      style={[styles.card, look === 'navy' && styles.navy, !flush && styles.padded, style]}
    >
      {look === 'cream' && <Gradient name="cream" />}
      {children}
    </Frame>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    justifyContent: 'flex-start',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.lg,
    boxShadow: shadow,
    overflow: 'hidden',
  },
  navy: { backgroundColor: colors.navy, borderColor: colors.navy },
  padded: { padding: space.lg, gap: space.md },
}));
