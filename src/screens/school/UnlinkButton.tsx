import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SchoolLink } from '../../../contract/api/school';
import ConfirmButton from '../../components/ConfirmButton';
import { useAccount } from '../../hooks/useAccount';

export default function UnlinkButton({ link }: { link: SchoolLink }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const linked = link.status === 'linked';

  async function unlink(): Promise<void> {
    await account.api.call('DELETE /school-links/:id', { params: { id: link.id } });
    await account.refresh('GET /school-links');
  }

  return (
    <ConfirmButton
      look="plain"
      label={t(linked ? 'school.link.unlink' : 'school.link.withdraw')}
      sheet={{
        title: link.schoolName,
        message: linked ? t('school.link.unlinkEffect') : undefined,
        onConfirm: unlink,
      }}
    />
  );
}
