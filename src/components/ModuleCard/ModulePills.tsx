import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Module } from '../../../contract/api/modules';
import { examName } from '../../../contract/countries';
import { useUser } from '../../hooks/useAccount';
import { useDownload } from '../../hooks/useDownloads';
import { useLocked } from '../../hooks/useLocked';
import { isComplete } from '../../offline/library';
import Pill from '../Pill';
import Stack from '../Stack';

export default function ModulePills({ module }: { module: Module }): ReactNode {
  const { t } = useTranslation();
  const { country } = useUser();
  const download = useDownload(module.id);
  const locked = useLocked(module);
  return (
    <Stack row wrap gap="xs">
      {!locked ? (
        <Pill tone="success" label={t(module.creditCost ? 'learning.unlocked' : 'learning.free')} />
      ) : (
        <Pill tone="info" icon="lock" label={t('common.credits', { count: module.creditCost })} />
      )}
      {module.exam && <Pill label={examName(module.exam, country)} />}
      {module.adapted && <Pill label={t('learning.adapted')} />}
      {download && isComplete(download) && (
        <Pill icon="download" label={t('learning.downloaded')} />
      )}
    </Stack>
  );
}
