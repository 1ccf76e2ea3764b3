import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpload, type FileSource } from '../../hooks/useUpload';
import Button from '../Button';
import Notice from '../Notice';
import ProgressBar from '../ProgressBar';
import Row from '../Row';
import Rows from '../Rows';
import Sheet from '../Sheet';
import Text from '../Text';

const sourceIcons = { camera: 'camera', library: 'image', document: 'fileText' } as const;

interface Props {
  title: string;
  sources: FileSource[];
  send: Parameters<typeof useUpload>[0];
  onClose(): void;
}

export default function UploadSheet({ title, sources, send, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const upload = useUpload((file, onProgress) => send(file, onProgress).then(onClose));
  return (
    <Sheet title={title} onClose={onClose}>
      {upload.busy ? (
        <ProgressBar fraction={upload.progress} label={t('files.sending')} />
      ) : (
        <Rows>
          {sources.map(source => (
            <Row
              key={source}
              icon={sourceIcons[source]}
              tone="info"
              title={t(`files.sources.${source}`)}
              onPress={() => upload.run(source)}
            />
          ))}
        </Rows>
      )}
      <Notice tone="danger" message={upload.problem}>
        {upload.canRetry && (
          <Button
            small
            look="outline"
            label={t('common.retry')}
            onPress={() => upload.run('again')}
          />
        )}
      </Notice>
      <Text variant="caption" color="muted">
        {t(upload.busy ? 'files.sending' : 'files.limit')}
      </Text>
    </Sheet>
  );
}
