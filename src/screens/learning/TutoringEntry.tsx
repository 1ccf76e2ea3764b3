import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import { useAccount, useRecords } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { formatDate } from '../../i18n/format';

export default function TutoringEntry({ moduleId }: { moduleId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, replica } = useAccount();
  const enrolment = useRecords('enrolments')[moduleId];
  const enrol = useAction(async () =>
    replica.accept({
      enrolments: [await api.call('POST /modules/:id/enrolment', { params: { id: moduleId } })],
    }),
  );
  return (
    <Rows>
      {enrolment ? (
        <Row
          icon="graduationCap"
          tone="info"
          title={t('chat.tutoring.title')}
          detail={t('chat.tutoring.enrolledOn', { date: formatDate(enrolment.createdAt) })}
          onPress={() => navigation.navigate('Tutoring', { moduleId })}
        />
      ) : (
        <Row
          title={t('chat.tutoring.distance')}
          detail={t('chat.tutoring.enrolHint')}
          action={
            <Button small label={t('chat.tutoring.enrol')} busy={enrol.busy} onPress={enrol.run} />
          }
        />
      )}
    </Rows>
  );
}
