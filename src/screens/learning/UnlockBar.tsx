import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Module } from '../../../contract/api/modules';
import Button from '../../components/Button';
import CostSheet from '../../components/CostSheet';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useAccount, useUser } from '../../hooks/useAccount';
import { unlockModule } from '../../services/credits';
import { showToast } from '../../store/toast';

export default function UnlockBar({ module }: { module: Module }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { creditBalance } = useUser();
  const [confirming, setConfirming] = useState(false);
  const affordable = creditBalance >= module.creditCost;

  async function unlock(expectedCost: number): Promise<void> {
    await unlockModule(account, module.id, expectedCost);
    showToast(t('money.unlocked', { balance: account.user().creditBalance }));
  }

  return (
    <>
      <Stack row="ifRoom" gap="sm" justify="space-between">
        <Stack gap="none">
          <Text variant="title" color="white">
            {t('common.credits', { count: module.creditCost })}
          </Text>
          <Text variant="tag" color="white">
            {t('money.yourBalance', { balance: creditBalance })}
          </Text>
        </Stack>
        <Button
          look="amber"
          icon="lockOpen"
          label={t('money.unlock')}
          disabled={!affordable}
          onPress={() => setConfirming(true)}
        />
      </Stack>
      {!affordable && (
        <Button
          small
          look="amber"
          label={t('money.buy.title')}
          onPress={() => navigation.navigate('BuyCredits')}
        />
      )}
      {confirming && (
        <CostSheet
          item={module.title}
          cost={module.creditCost}
          onConfirm={unlock}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
