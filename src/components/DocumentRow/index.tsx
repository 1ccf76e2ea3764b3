import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { StoredDocument } from '../../../contract/api/files';
import { details, formatBytes, formatDate } from '../../i18n/format';
import Row from '../Row';

interface Props {
  document: StoredDocument;
  /** Whether the file may stay on the phone, and be saved or shared from it. */
  keep: boolean;
  action?: ReactNode;
}

export default function DocumentRow({
  document: { fileKey, title, mime, sizeBytes, createdAt },
  keep,
  action,
}: Props): ReactNode {
  const navigation = useNavigation();
  const isImage = mime.startsWith('image/');
  return (
    <Row
      icon={isImage ? 'image' : 'fileText'}
      tone={isImage ? 'success' : 'info'}
      title={title}
      detail={details(formatBytes(sizeBytes), formatDate(createdAt))}
      action={action}
      onPress={() => navigation.navigate('File', { fileKey, title, mime, keep })}
    />
  );
}
