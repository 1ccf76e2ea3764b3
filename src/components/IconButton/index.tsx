import type { ReactNode } from 'react';
import { radius, useTheme } from '../../theme';
import Icon, { type IconName } from '../Icon';
import Touchable from '../Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  filled?: boolean;
  disabled?: boolean;
}

export default function IconButton({ icon, label, onPress, filled, disabled }: Props): ReactNode {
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
      <Icon name={icon} size={22} color={filled ? 'black' : 'text'} />
    </Touchable>
  );
}
