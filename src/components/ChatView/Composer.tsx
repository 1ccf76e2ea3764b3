import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { limits } from '../../../contract/limits';
import { useOnline } from '../../hooks/usePhone';
import { scaledType, space, themedStyles, TOUCH_TARGET, useTheme } from '../../theme';
import IconButton from '../IconButton';
import Notice from '../Notice';
import Stack from '../Stack';

const SHORT_LINE = 24;

interface Props {
  label: string;
  text: string;
  onChange(text: string): void;
  onSend(): void;
  onAttach?(): void;
  busy?: boolean;
}

export default function Composer({
  label,
  text,
  onChange,
  onSend,
  onAttach,
  busy,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, stacked, textScale } = useTheme();
  const online = useOnline();
  const tooLong = text.trim().length > limits.messageLength;
  return (
    <>
      {!online && <Notice tone="warning" message={t('errors.offline')} />}
      {tooLong && <Notice tone="danger" message={t('errors.text_too_long')} />}
      <Stack row gap="xs" align="flex-end">
        {onAttach && (
          <IconButton
            icon="camera"
            label={t('chat.sendPhoto')}
            disabled={!online}
            onPress={onAttach}
          />
        )}
        <TextInput
          aria-label={label}
          placeholder={stacked ? t('chat.write') : label}
          placeholderTextColor={colors.muted}
          allowFontScaling={false}
          multiline
          numberOfLines={text.includes('\n') || text.length * textScale > SHORT_LINE ? 4 : 1}
          value={text}
          onChangeText={onChange}
          style={styles.input}
        />
        <IconButton
          filled
          icon="sendHorizontal"
          label={t('chat.send')}
          disabled={!online || busy || tooLong || !text.trim()}
          onPress={onSend}
        />
      </Stack>
    </>
  );
}

const useStyles = themedStyles(({ colors, textScale }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: TOUCH_TARGET / 2,
    borderColor: colors.fieldBorder,
    fontSize: scaledType('message', textScale).fontSize,
    color: colors.text,
  },
}));
