import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useAccount, useUser } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { usePhone } from '../../hooks/usePhone';
import type { ScreenProps } from '../../navigation/routes';
import { shareExport } from '../../services/privacy';

export default function SecurityScreen({ navigation }: ScreenProps<'Security'>): ReactNode {
  const { t } = useTranslation();
  const { device } = usePhone();
  const account = useAccount();
  const user = useUser();
  const exportData = useAction(() => shareExport(device, account));
  return (
    <Screen title={t('me.security')}>
      <Rows>
        <Row
          icon="smartphone"
          title={t('account.phone')}
          detail={user.phone ?? t('me.notSet')}
          onPress={() => navigation.navigate('Contact', { kind: 'phone' })}
        />
        <Row
          icon="mail"
          title={t('account.email')}
          detail={user.email ?? t('me.notSet')}
          onPress={() => navigation.navigate('Contact', { kind: 'email' })}
        />
        <Row
          icon="keyRound"
          title={t('family.pin.title')}
          detail={t(user.pinId ? 'family.pin.on' : 'me.notSet')}
          onPress={() => navigation.navigate('Pin')}
        />
        <Row
          icon="tabletSmartphone"
          title={t('me.devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
      </Rows>
      <Section title={t('me.myData')}>
        <Button
          look="outline"
          icon="download"
          label={t('me.export')}
          busy={exportData.busy}
          onPress={exportData.run}
        />
        <Button
          look="danger"
          icon="trash2"
          label={t('me.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Section>
    </Screen>
  );
}
