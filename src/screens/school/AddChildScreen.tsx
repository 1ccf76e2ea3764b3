import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import TwoCodesForm from './TwoCodesForm';

export default function AddChildScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  return (
    <TwoCodesForm
      title={t('school.children.add')}
      intro={t('school.children.intro')}
      secondLabel={t('school.parents.code')}
      secondHint={t('school.children.codeHint')}
      onSubmit={async (schoolCode, childLinkCode) => {
        await api.call('POST /children', { body: { schoolCode, childLinkCode } });
      }}
    />
  );
}
