import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnDocument } from '../../../contract/api/files';
import type { PickedFile } from '../../device/pickers';
import { keptPath } from '../../hooks/queries/useFile';
import { useDocuments } from '../../hooks/queries/useSchool';
import { useAccount } from '../../hooks/useAccount';
import { usePhone } from '../../hooks/usePhone';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import DocumentRow from '../DocumentRow';
import IconButton from '../IconButton';
import Rows from '../Rows';
import Stack from '../Stack';
import UploadSheet from '../UploadSheet';

/** The user's uploads, or their evidence for one item of the VAE checklist. */
export default function OwnDocuments({ vaeItemId }: { vaeItemId?: string }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { files } = usePhone().device;
  const [adding, setAdding] = useState(false);
  const [removing, setRemoving] = useState<OwnDocument>();
  const documents =
    useDocuments().data?.items.filter(document => document.vaeItemId === (vaeItemId ?? null)) ?? [];
  const addLabel = t(vaeItemId ? 'files.addEvidence' : 'files.add');

  async function add(file: PickedFile, onProgress: (fraction: number) => void): Promise<void> {
    await account.api.upload(
      'POST /documents',
      {},
      { file, onProgress, fields: vaeItemId ? { kind: 'vae_evidence', vaeItemId } : {} },
    );
    await account.refresh('GET /documents');
  }

  async function remove({ id }: OwnDocument): Promise<void> {
    await account.api.call('DELETE /documents/:id', { params: { id } });
    await Promise.all([account.refresh('GET /documents'), files.remove(keptPath(account, id))]);
  }

  return (
    <Stack gap="sm">
      {documents.length > 0 && (
        <Rows>
          {documents.map(document => (
            <DocumentRow
              key={document.id}
              document={document}
              keep
              action={
                <IconButton
                  icon="trash2"
                  label={t('common.removeNamed', { name: document.title })}
                  onPress={() => setRemoving(document)}
                />
              }
            />
          ))}
        </Rows>
      )}
      <Button small look="outline" icon="plus" label={addLabel} onPress={() => setAdding(true)} />
      {adding && (
        <UploadSheet
          title={addLabel}
          sources={['camera', 'library', 'document']}
          send={add}
          onClose={() => setAdding(false)}
        />
      )}
      {removing && (
        <ConfirmSheet
          destructive
          title={removing.title}
          message={t('files.deleteEffect')}
          confirmLabel={t('common.delete')}
          onConfirm={() => remove(removing)}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Stack>
  );
}
