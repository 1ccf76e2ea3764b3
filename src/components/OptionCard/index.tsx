import type { PropsWithChildren, ReactNode } from 'react';
import { radius, space, themedStyles, useTheme } from '../../theme';
import type { IconName } from '../Icon';
import IconDisc from '../IconDisc';
import { useContentLanguage } from '../RichText/material';
import Stack from '../Stack';
import Text from '../Text';
import Tick from '../Tick';
import Touchable from '../Touchable';

interface Props extends PropsWithChildren {
  /** Drawn, unless children stand in its place. */
  label: string;
  detail?: string;
  icon?: IconName;
  selected: boolean;
  multiple?: boolean;
  /** The verdict on an option that has been marked. */
  tone?: 'success' | 'danger';
  disabled?: boolean;
  onPress(): void;
}

export default function OptionCard({
  label,
  detail,
  icon,
  selected,
  multiple,
  tone,
  disabled,
  onPress,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors, stacked } = useTheme();
  const language = useContentLanguage();
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      aria-label={children ? label : undefined}
      accessibilityLanguage={children ? language : undefined}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.card,
        selected && styles.selected,
        tone && { borderColor: colors[tone], backgroundColor: colors[`${tone}Soft`] },
      ]}
    >
      <Tick on={selected} round={!multiple} />
      <Stack grow gap="none">
        {children ?? <Text variant="label">{label}</Text>}
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {icon && !stacked && <IconDisc icon={icon} size={40} />}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    padding: space.md,
    borderWidth: 2,
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.chosenBorder, backgroundColor: colors.chosen },
}));
