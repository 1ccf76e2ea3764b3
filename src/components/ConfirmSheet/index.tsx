import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import Button from '../Button';
import Notice from '../Notice';
import Sheet from '../Sheet';
import Stack from '../Stack';
import Text from '../Text';

interface Props extends PropsWithChildren {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
  disabled?: boolean;
  /** The sheet closes if this succeeds, and shows the reason if it fails. */
  onConfirm(): Promise<unknown>;
  onClose(): void;
}

export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  destructive,
  disabled,
  onConfirm,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useAction(() => onConfirm().then(onClose), 'inline');
  return (
    <Sheet title={title} onClose={onClose}>
      {message ? <Text>{message}</Text> : null}
      {children}
      <Notice tone="danger" message={confirm.problem} />
      <Stack gap="xs">
        <Button
          label={confirmLabel}
          look={destructive ? 'danger' : 'primary'}
          disabled={disabled}
          busy={confirm.busy}
          onPress={confirm.run}
        />
        <Button label={t('common.cancel')} look="plain" onPress={onClose} />
      </Stack>
    </Sheet>
  );
}
