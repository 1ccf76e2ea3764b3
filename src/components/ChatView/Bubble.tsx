import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, space, themedStyles, useTheme } from '../../theme';
import Avatar from '../Avatar';
import IconButton from '../IconButton';
import Logo from '../Logo';
import Stack from '../Stack';
import Text from '../Text';

interface Props extends PropsWithChildren {
  /** Who wrote it, unless the user did. */
  author?: string;
  /** Staff carry the logo, which no user's name can imitate. */
  official?: boolean;
  text?: string;
  status?: string;
  /** Opens what can be done with someone else's message. */
  onOptions?(): void;
}

/** Text is drawn as typed: neither markup nor links come alive. */
export default function Bubble({
  author,
  official,
  text,
  status,
  onOptions,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { stacked } = useTheme();
  const own = author === undefined;
  return (
    <Stack row gap="xs" align="flex-end" justify={own ? 'flex-end' : 'flex-start'}>
      {!own && !stacked && (official ? <Logo size={32} /> : <Avatar name={author} size={32} />)}
      <Stack gap="xs" style={[styles.bubble, own && styles.own]}>
        {official && stacked && <Logo size={32} />}
        {!own && (
          <Text variant="tag" color="info">
            {author}
          </Text>
        )}
        {text ? (
          <Text variant="message" color={own ? 'white' : 'text'} selectable>
            {text}
          </Text>
        ) : null}
        {children}
        {status ? (
          <Text variant="tag" color={own ? 'white' : 'muted'} style={styles.status}>
            {status}
          </Text>
        ) : null}
      </Stack>
      {onOptions && (
        <IconButton
          icon="flag"
          label={t('chat.report.message', { name: author })}
          onPress={onOptions}
          faint
        />
      )}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bubble: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  own: { maxWidth: '85%', backgroundColor: colors.navy },
  status: { alignSelf: 'flex-end' },
}));
