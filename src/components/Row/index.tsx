import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '../../theme';
import type { Tone } from '../../theme/colors';
import Icon, { type IconName } from '../Icon';
import IconDisc from '../IconDisc';
import Stack from '../Stack';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props extends PropsWithChildren {
  title: string;
  detail?: string | null;
  icon?: IconName;
  /** Puts the icon on a disc of this tone. */
  tone?: Tone;
  leading?: ReactNode;
  /** A value or a pill. It moves under the title when text is large. */
  value?: ReactNode;
  /** A control of its own, at the row's end. */
  action?: ReactNode;
  onPress?(): void;
}

export default function Row({
  title,
  detail,
  icon,
  tone,
  leading,
  value,
  action,
  onPress,
  children,
}: Props): ReactNode {
  const { stacked } = useTheme();
  const Frame = onPress ? Touchable : View;
  return (
    <Stack row="ifRoom" gap="none">
      <Frame
        {...(onPress && { onPress: () => onPress() })}
        accessible
        style={[styles.main, stacked ? styles.tight : styles.wide]}
      >
        {!stacked &&
          (leading ??
            (icon && (tone ? <IconDisc icon={icon} tone={tone} /> : <Icon name={icon} />)))}
        <Stack grow gap="none">
          <Text variant={stacked ? 'smallLabel' : 'label'}>{title}</Text>
          {detail ? (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          ) : null}
          {stacked && value}
          {children ? <View style={styles.extra}>{children}</View> : null}
        </Stack>
        {!stacked && value ? <View>{value}</View> : null}
        {onPress && !action && <Icon name="chevronRight" color="muted" size={18} />}
      </Frame>
      {action ? <View style={styles.action}>{action}</View> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  wide: { flex: 1 },
  tight: { gap: space.xs, paddingHorizontal: space.md },
  extra: { marginTop: space.sm },
  action: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingVertical: space.sm,
    paddingRight: space.md,
  },
});
