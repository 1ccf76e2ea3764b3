import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { creditPacks } from '../../../contract/creditPacks';
import { hasCode, isPassing } from '../../../contract/errors';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import Notice from '../../components/Notice';
import OptionCard from '../../components/OptionCard';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import type { StoreProduct } from '../../device/billing';
import { useLocalQuery } from '../../hooks/queries/useApiQuery';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOnline, usePhone } from '../../hooks/usePhone';
import type { ScreenProps } from '../../navigation/routes';
import { redeemPurchase } from '../../services/credits';
import { showToast } from '../../store/toast';
import { inBackground } from '../../utils/inBackground';

export default function BuyCreditsScreen({ navigation }: ScreenProps<'BuyCredits'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { billing } = usePhone().device;
  const online = useOnline();
  const [chosen, setChosen] = useState<StoreProduct>();
  const [outcome, setOutcome] = useState<'pending' | 'cancelled' | 'unconfirmed'>();

  // The server is asked first, so that nobody pays a store that it can't check.
  const products = useLocalQuery(['packs'], async () => {
    if (!billing) return [];
    const { stores } = await account.api.call('GET /credits/stores', {});
    return stores.includes(billing.store) ? billing.products([...creditPacks.keys()]) : [];
  });

  const buy = useAction(async () => {
    if (!billing || !chosen) return;
    setOutcome(undefined);
    const purchase = await billing.buy(chosen.productId, account.id);
    if (typeof purchase === 'string') return setOutcome(purchase);
    try {
      await redeemPurchase(account, billing, purchase);
    } catch (error) {
      if (isPassing(error) || hasCode(error, 'store_unavailable')) return setOutcome('unconfirmed');
      throw error;
    }
    showToast(t('money.buy.done', { balance: account.user().creditBalance }));
    inBackground(account.refresh('GET /credits/history'));
    navigation.goBack();
  }, 'inline');

  const news = outcome && t(`money.buy.${outcome}`);
  useAnnouncement(news);

  const label = !online
    ? t('errors.offline')
    : chosen
      ? t('money.buy.pay', { price: chosen.price })
      : t('money.buy.choose');
  return (
    <Screen
      title={t('money.buy.title')}
      footer={
        !!products.data?.length && (
          <Button label={label} disabled={!chosen || !online} busy={buy.busy} onPress={buy.run} />
        )
      }
    >
      <Loaded query={products}>
        {packs =>
          packs.length === 0 ? (
            <EmptyState
              icon="coins"
              title={t('money.buy.unavailable')}
              hint={t('money.buy.unavailableHint')}
            />
          ) : (
            <>
              <Text>{t('money.whatFor')}</Text>
              <Stack gap="sm" role="radiogroup" aria-label={t('money.buy.choose')}>
                {packs.map(pack => (
                  <OptionCard
                    key={pack.productId}
                    icon="coins"
                    label={t('common.credits', { count: creditPacks.get(pack.productId) })}
                    detail={pack.price}
                    selected={pack.productId === chosen?.productId}
                    onPress={() => setChosen(pack)}
                  />
                ))}
              </Stack>
            </>
          )
        }
      </Loaded>
      <Notice message={news} />
      <Notice tone="danger" message={buy.problem} />
    </Screen>
  );
}
