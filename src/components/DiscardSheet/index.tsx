import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../Button';
import Sheet from '../Sheet';
import Stack from '../Stack';
import Text from '../Text';

interface Props {
  onDiscard(): void;
  onClose(): void;
}

export default function DiscardSheet({ onDiscard, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('common.unsaved.question')} onClose={onClose}>
      <Text>{t('common.unsaved.effect')}</Text>
      <Stack gap="sm">
        <Button label={t('common.unsaved.stay')} onPress={onClose} />
        <Button look="danger" label={t('common.unsaved.leave')} onPress={onDiscard} />
      </Stack>
    </Sheet>
  );
}
