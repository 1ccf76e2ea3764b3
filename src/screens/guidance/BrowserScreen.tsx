import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { usePhone } from '../../hooks/usePhone';
import type { ScreenProps } from '../../navigation/routes';

export default function BrowserScreen({ route }: ScreenProps<'Browser'>): ReactNode {
  const { t } = useTranslation();
  const { WebPage } = usePhone().device.viewers;
  const [failed, setFailed] = useState(false);
  const { url } = route.params;
  const host = url.replace(/^https:\/\/(?:[^/]*@)?([^/]*).*/, '$1');
  return (
    <Screen
      plain
      fixed={!failed}
      title={host}
      footer={
        <Text variant="tag" color="muted" centered>
          {t('guidance.outsideSite')}
        </Text>
      }
    >
      {failed ? (
        <EmptyState
          icon="wifiOff"
          title={t('common.cannotShow')}
          hint={t('guidance.siteFailed')}
          action={{ label: t('common.retry'), onPress: () => setFailed(false) }}
        />
      ) : (
        <WebPage uri={url} label={host} onError={() => setFailed(true)} />
      )}
    </Screen>
  );
}
