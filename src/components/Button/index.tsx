import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import type { ColorName } from '../../theme/colors';
import Icon, { type IconName } from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

interface Look {
  ink: ColorName;
  fill?: ColorName;
  outline?: ColorName;
}

const looks = {
  primary: { ink: 'black', fill: 'honey' },
  amber: { ink: 'black', fill: 'amber' },
  success: { ink: 'white', fill: 'green' },
  strong: { ink: 'inverse', fill: 'text' },
  outline: { ink: 'text', fill: 'card', outline: 'fieldBorder' },
  danger: { ink: 'danger', fill: 'dangerSoft' },
  plain: { ink: 'text' },
} satisfies Record<string, Look>;

const disabledLook: Look = { ink: 'muted', fill: 'neutralSoft' };

export interface ButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof looks;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export default function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  small,
  busy,
  disabled,
}: ButtonProps): ReactNode {
  const { colors, stacked } = useTheme();
  const { ink, fill, outline }: Look = disabled ? disabledLook : looks[look];
  const compact = small || look === 'plain';
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        !compact && styles.tall,
        fill && { backgroundColor: colors[fill] },
        outline && { borderWidth: 1, borderColor: colors[outline] },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && !stacked && <Icon name={icon} color={ink} size={compact ? 18 : 20} />
      )}
      <Text
        variant={compact ? 'smallLabel' : 'label'}
        color={ink}
        centered
        style={look === 'plain' && (!icon || stacked) && styles.link}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
  tall: { minHeight: 54, borderRadius: radius.md },
  link: { textDecorationLine: 'underline' },
});
