import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import { useUser } from '../../hooks/useAccount';
import SignOutButton from './SignOutButton';

export default function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  return (
    <Screen title={t('common.tabs.Me')}>
      <Rows>
        <Row icon="user" tone="warning" title={user.name} detail={user.phone ?? user.email} />
        <Row
          icon="history"
          title={t('learning.attempts.title')}
          onPress={() => navigation.navigate('Attempts', {})}
        />
        <Row
          icon="download"
          title={t('me.downloads.title')}
          onPress={() => navigation.navigate('Downloads')}
        />
        <Row
          icon="coins"
          title={t('money.credits')}
          onPress={() => navigation.navigate('Credits')}
        />
        <Row
          icon="gift"
          title={t('money.referrals.title')}
          onPress={() => navigation.navigate('Referrals')}
        />
      </Rows>
      <SignOutButton />
    </Screen>
  );
}
