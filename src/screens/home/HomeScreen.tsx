import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { firstName } from '../../../contract/rules/text';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useAccount, useUser } from '../../hooks/useAccount';
import { classFilter } from '../../utils/schooling';
import ContinueLearning from './ContinueLearning';
import OutboxNotice from './OutboxNotice';

export default function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const user = useUser();
  return (
    <Screen
      title={t('home.hello', { name: firstName(user.name) })}
      actions={
        <Chip
          icon="coins"
          label={t('common.credits', { count: user.creditBalance })}
          onPress={() => navigation.navigate('Credits')}
        />
      }
      onRefresh={() => account.sync.run()}
    >
      <OutboxNotice />
      <ContinueLearning />
      <Card look="navy">
        <Text variant="heading" role="heading" color="white">
          {t('home.catalogue.title')}
        </Text>
        <Text color="white">{t('home.catalogue.hint')}</Text>
        <Button
          look="amber"
          icon="library"
          label={t('home.catalogue.open')}
          onPress={() => navigation.navigate('Catalogue', classFilter(user))}
        />
      </Card>
    </Screen>
  );
}
