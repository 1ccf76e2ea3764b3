import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListedModule } from '../../../contract/api/modules';
import { hasCode } from '../../../contract/errors';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import ProgressBar from '../../components/ProgressBar';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDownload, useDownloadProgress } from '../../hooks/useDownloads';
import { usePreferences } from '../../hooks/usePhone';
import { failureText } from '../../i18n';
import { details, formatBytes } from '../../i18n/format';
import { downloadBytes, isComplete } from '../../offline/library';

export default function DownloadPanel({
  moduleId,
  latest,
}: {
  moduleId: string;
  latest?: ListedModule;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { downloader } = useAccount();
  const { textOnly } = usePreferences();
  const download = useDownload(moduleId);
  const progress = useDownloadProgress(moduleId);
  const outdated = download && latest && latest.version > download.module.version;
  const complete = download && isComplete(download);
  const fetch = useMutation({
    mutationFn: () => (outdated ? downloader.update(moduleId) : downloader.download(moduleId)),
  });

  useAnnouncement(fetch.isSuccess && complete ? t('learning.download.complete') : undefined);

  if (progress !== undefined) {
    const stage = t(progress === 0 ? 'learning.download.text' : 'learning.download.figures');
    return (
      <Stack gap="sm">
        <ProgressBar fraction={progress} label={stage} />
        <Text variant="caption" color="muted">
          {stage}
        </Text>
      </Stack>
    );
  }

  const step = !download ? 'start' : outdated ? 'update' : !complete && !textOnly && 'resume';
  return (
    <Stack gap="sm">
      {download && (
        <Notice
          tone={complete ? 'success' : 'info'}
          message={t(complete ? 'learning.download.complete' : 'learning.download.partial')}
        />
      )}
      {step && fetch.error && (
        <Notice tone="danger" message={failureText(fetch.error)}>
          {hasCode(fetch.error, 'storage_full') && (
            <Button
              small
              look="outline"
              label={t('learning.download.manage')}
              onPress={() => navigation.navigate('Downloads')}
            />
          )}
        </Notice>
      )}
      {step && (
        <Button
          look="strong"
          icon="download"
          label={details(
            t(`learning.download.${step}`),
            step !== 'resume' && latest && formatBytes(downloadBytes(latest, textOnly)),
          )}
          onPress={fetch.mutate}
        />
      )}
    </Stack>
  );
}
