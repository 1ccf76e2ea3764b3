import { useEffect, useRef, type ReactNode } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { radius, space, themedStyles, typography, useTheme } from '../../theme';
import Notice from '../Notice';
import Stack from '../Stack';

interface Props {
  label: string;
  digits: number;
  secret?: boolean;
  /** A new problem empties the cells for another try. */
  problem?: string;
  onFilled(digits: string): void;
}

export default function DigitCells({ label, digits, secret, problem, onFilled }: Props): ReactNode {
  const styles = useStyles();
  const input = useRef<OtpInputRef>(null);
  useEffect(() => {
    if (problem) input.current?.clear();
  }, [problem]);

  return (
    <Stack>
      <OtpInput
        ref={input}
        numberOfDigits={digits}
        secureTextEntry={secret}
        hideStick
        focusColor={useTheme().colors.honey}
        onFilled={onFilled}
        textProps={{ allowFontScaling: false }}
        textInputProps={{
          'aria-label': label,
          // Keeps VoiceOver off the cells, which only draw the digits.
          accessibilityViewIsModal: true,
          // A pasted code may come with spaces, or with its whole message.
          maxLength: undefined,
          onChangeText: typed => input.current?.setValue(typed.replace(/\D/g, '')),
          ...(secret && { autoComplete: 'off', textContentType: 'none' }),
        }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: styles.cell,
          pinCodeTextStyle: styles.digit,
        }}
      />
      <Notice tone="danger" message={problem} />
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cells: { gap: space.sm, justifyContent: 'center' },
  cell: {
    flex: 1,
    maxWidth: 52,
    height: 56,
    borderWidth: 0,
    borderBottomWidth: 3,
    borderRadius: 0,
    borderTopLeftRadius: radius.sm,
    borderTopRightRadius: radius.sm,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.sunken,
  },
  digit: { ...typography.title, color: colors.text },
}));
