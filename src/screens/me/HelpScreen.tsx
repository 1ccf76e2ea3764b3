import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import Topics from './Topics';

export default function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen plain title={t('help.title')}>
      <Card look="cream" flush>
        <Row
          icon="headset"
          tone="info"
          title={t('chat.support')}
          detail={t('chat.hints.support')}
          onPress={() => navigation.navigate('Thread')}
        />
      </Card>
      <Topics topics={t('help.topics', { returnObjects: true })} />
    </Screen>
  );
}
