import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';

export default function SupportButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      small
      icon="headset"
      label={t('chat.support')}
      onPress={() => navigation.navigate('Thread')}
    />
  );
}
