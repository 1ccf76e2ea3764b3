import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode } from '../../../contract/errors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { failureText } from '../../i18n';
import EmptyState from '../EmptyState';

export default function FailureState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}): ReactNode {
  const { t } = useTranslation();
  const reason = failureText(error);
  const action = { label: t('common.retry'), onPress: onRetry };
  useAnnouncement(reason);
  return hasCode(error, 'offline') ? (
    <EmptyState icon="wifiOff" title={reason} hint={t('common.offlineHint')} action={action} />
  ) : (
    <EmptyState
      icon="circleAlert"
      tone="danger"
      title={t('common.cannotShow')}
      hint={reason}
      action={action}
    />
  );
}
