import type { ReactNode } from 'react';
import { radius, space, themedStyles } from '../../theme';
import Icon, { type IconName } from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props {
  label: string;
  /** For screen readers, where the label alone doesn't say what the chip sets. */
  hint?: string;
  selected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  onPress(): void;
}

export default function Chip({
  label,
  hint,
  selected = false,
  role = 'button',
  icon,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'inverse' : 'text';
  return (
    <Touchable
      role={role}
      accessibilityHint={hint}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      <Text variant="smallLabel" color={ink}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={16} color={ink} />}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.sm,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
}));
