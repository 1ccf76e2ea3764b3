import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import BalanceCard from '../../components/BalanceCard';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useCreditHistory } from '../../hooks/queries/useMoney';
import { useAccount, useUser } from '../../hooks/useAccount';
import { details, formatDate } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';

export default function CreditsScreen({ navigation }: ScreenProps<'Credits'>): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const { creditBalance } = useUser();
  useEffect(() => sync.soon(), [sync]);
  return (
    <Screen fixed title={t('money.credits')}>
      <PagedList
        query={useCreditHistory()}
        header={
          <Stack gap="xl">
            <BalanceCard
              label={t('money.balance')}
              amount={t('common.credits', { count: creditBalance })}
            >
              <Button
                look="amber"
                label={t('money.buy.title')}
                onPress={() => navigation.navigate('BuyCredits')}
              />
            </BalanceCard>
            <Section title={t('money.history.title')} />
          </Stack>
        }
        empty={
          <EmptyState icon="coins" title={t('money.history.none')} hint={t('money.whatFor')} />
        }
      >
        {({ delta, reason, moduleTitle, createdAt }) => (
          <Rows>
            <Row
              icon={delta > 0 ? 'plus' : 'minus'}
              tone={delta > 0 ? 'success' : 'neutral'}
              title={t(`money.history.reasons.${reason}`)}
              detail={details(moduleTitle, formatDate(createdAt))}
              value={
                <Text variant="heading" color={delta > 0 ? 'success' : 'text'}>
                  {delta > 0 ? `+${delta}` : delta}
                </Text>
              }
            />
          </Rows>
        )}
      </PagedList>
    </Screen>
  );
}
