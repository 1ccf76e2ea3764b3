import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SchoolLink } from '../../../contract/api/school';
import Button from '../../components/Button';
import CodeCard from '../../components/CodeCard';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import { details } from '../../i18n/format';
import UnlinkButton from './UnlinkButton';

/** A link that the school hasn't confirmed. */
export default function LinkRequest({ link }: { link: SchoolLink }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { schoolCode, studentNumber } = link;
  return (
    <Section title={link.schoolName} hint={details(t('school.studentNumber'), studentNumber)}>
      {link.status === 'pending' ? (
        <>
          <Notice tone="warning" message={t('school.link.pending')} />
          <CodeCard
            label={t('school.link.claimCode')}
            code={link.claimCode}
            hint={t('school.link.claimHint')}
          />
        </>
      ) : (
        <>
          <Notice
            tone="danger"
            message={details(t('school.link.rejected'), link.rejectionReason)}
          />
          <Button
            label={t('common.retry')}
            onPress={() => navigation.navigate('LinkSchool', { schoolCode, studentNumber })}
          />
        </>
      )}
      <UnlinkButton link={link} />
    </Section>
  );
}
