import { useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { radius, scaledType, space, themedStyles, useTheme } from '../../theme';
import Notice from '../Notice';
import Stack from '../Stack';
import Text from '../Text';

interface Props extends TextInputProps {
  label: string;
  /** For a field whose placeholder already says what it is. */
  labelHidden?: boolean;
  hint?: string;
  problem?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export default function Field({
  label,
  labelHidden,
  hint,
  problem,
  leading,
  trailing,
  ...input
}: Props): ReactNode {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Stack gap="sm">
      {!labelHidden && (
        <Text variant="smallLabel" aria-hidden>
          {label}
        </Text>
      )}
      <Stack
        row
        wrap
        gap="none"
        style={[styles.frame, focused && styles.focused, !!problem && styles.wrong]}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={problem ?? hint}
          allowFontScaling={false}
          placeholderTextColor={useTheme().colors.placeholder}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, input.multiline && styles.tall]}
          {...input}
        />
        {trailing}
      </Stack>
      {hint && !problem ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
      <Notice tone="danger" message={problem} />
    </Stack>
  );
}

const useStyles = themedStyles(({ colors, textScale, stacked }) => ({
  frame: {
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.text, boxShadow: `0 0 0 2px ${colors.honey}` },
  wrong: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: stacked ? '60%' : 0,
    minHeight: 52,
    padding: space.md,
    fontSize: scaledType('reading', textScale).fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: 104, textAlignVertical: 'top' },
}));
