import type { ReactNode } from 'react';
import { radius, useTheme } from '../../theme';
import Icon, { type IconName } from '../Icon';
import Touchable from '../Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  filled?: boolean;
  /** For an action that is rarely needed. */
  faint?: boolean;
  disabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  filled,
  faint,
  disabled,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        { alignItems: 'center', borderRadius: radius.round },
        filled && { backgroundColor: colors.honey },
        disabled && { opacity: 0.35 },
      ]}
    >
      <Icon
        name={icon}
        size={faint ? 16 : 22}
        color={filled ? 'black' : faint ? 'muted' : 'text'}
      />
    </Touchable>
  );
}
