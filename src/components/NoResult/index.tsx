import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import EmptyState from '../EmptyState';

export default function NoResult({ onClear }: { onClear(): void }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('common.noResult'));
  return (
    <EmptyState
      icon="searchX"
      title={t('common.noResult')}
      hint={t('common.noResultHint')}
      action={{ label: t('common.clearFilters'), onPress: onClear }}
    />
  );
}
