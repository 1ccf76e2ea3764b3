import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import { useOutbox } from '../../hooks/useAccount';
import { useOnline } from '../../hooks/usePhone';

export default function OutboxNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outbox = useOutbox();
  const online = useOnline();
  const refused = outbox.filter(item => item.refusal).length;
  if (!refused && (online || outbox.length === 0)) return null;
  return (
    <Rows>
      <Row
        icon={refused ? 'triangleAlert' : 'cloudUpload'}
        tone={refused ? 'danger' : 'info'}
        title={
          refused
            ? t('me.unsent.refused', { count: refused })
            : t('me.unsent.waiting', { count: outbox.length })
        }
        onPress={() => navigation.navigate('UnsentWork')}
      />
    </Rows>
  );
}
