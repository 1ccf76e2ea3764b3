import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode } from '../../../contract/errors';
import { useAccount, useUser } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import Button from '../Button';
import Card from '../Card';
import Notice from '../Notice';
import Sheet from '../Sheet';
import Text from '../Text';

interface Props {
  /** What the credits pay for. */
  item: string;
  cost: number;
  /** Is given the price that the user has just seen. */
  onConfirm(expectedCost: number): Promise<unknown>;
  onClose(): void;
}

/** Every debit in the app goes through this sheet. */
export default function CostSheet({
  item,
  cost: listedCost,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useAccount();
  const balance = useUser().creditBalance;
  const [cost, setCost] = useState(listedCost);
  useEffect(() => sync.soon(), [sync]);

  const confirm = useAction(async () => {
    try {
      await onConfirm(cost);
      onClose();
    } catch (error) {
      if (hasCode(error, 'price_changed')) setCost(Number(error.details?.cost));
      if (hasCode(error, 'insufficient_credits')) sync.soon();
      throw error;
    }
  }, 'inline');

  function buyCredits(): void {
    onClose();
    navigation.navigate('BuyCredits');
  }

  const affordable = cost <= balance;
  const figures = { cost: t('common.credits', { count: cost }), balance, after: balance - cost };
  return (
    <Sheet title={t('money.cost.title')} onClose={onClose}>
      <Text numberOfLines={3}>{item}</Text>
      <Card look="cream">
        <Text variant="readingTitle" centered>
          {t(affordable ? 'money.cost.figures' : 'money.cost.short', figures)}
        </Text>
      </Card>
      <Notice tone="danger" message={confirm.problem} />
      <Button
        label={t('common.confirm')}
        disabled={!affordable}
        busy={confirm.busy}
        onPress={confirm.run}
      />
      {!affordable && <Button look="strong" label={t('money.buy.title')} onPress={buyCredits} />}
    </Sheet>
  );
}
