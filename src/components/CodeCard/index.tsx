import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { usePhone } from '../../hooks/usePhone';
import Button from '../Button';
import Card from '../Card';
import Stack from '../Stack';
import Text from '../Text';

interface Props extends PropsWithChildren {
  label: string;
  code: string;
  hint?: string;
  /** The message to share, if the code is meant to be sent. */
  invitation?: string;
}

/** A code to read out or pass on. */
export default function CodeCard({ label, code, hint, invitation, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { device } = usePhone();
  const share = useAction((message: string) => device.share.text(message));
  return (
    <Card look="cream">
      <Stack gap="xs">
        <Text variant="smallLabel" centered>
          {label}
        </Text>
        <Text variant="title" centered selectable style={{ letterSpacing: 3 }}>
          {code}
        </Text>
      </Stack>
      {hint ? (
        <Text variant="caption" centered>
          {hint}
        </Text>
      ) : null}
      {invitation ? (
        <Button
          look="strong"
          icon="share2"
          label={t('common.share')}
          onPress={() => share.run(invitation)}
        />
      ) : null}
      {children}
    </Card>
  );
}
