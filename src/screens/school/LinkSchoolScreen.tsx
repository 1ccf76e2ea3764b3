import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import TwoCodesForm from './TwoCodesForm';

export default function LinkSchoolScreen({
  route: { params },
}: ScreenProps<'LinkSchool'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <TwoCodesForm
      title={t('school.link.title')}
      intro={t('school.link.intro')}
      secondLabel={t('school.studentNumber')}
      secondHint={t('school.studentNumberHint')}
      initial={params && [params.schoolCode, params.studentNumber]}
      onSubmit={async (schoolCode, studentNumber) => {
        await account.api.call('POST /school-links', { body: { schoolCode, studentNumber } });
        await account.refresh('GET /school-links');
      }}
    />
  );
}
