import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Withdrawal } from '../../../contract/api/earnings';
import { formatMoney } from '../../../contract/rules/money';
import { findWallet } from '../../../contract/wallets';
import BalanceCard from '../../components/BalanceCard';
import Card from '../../components/Card';
import FilterChip from '../../components/FilterChip';
import Loaded from '../../components/Loaded';
import Notice from '../../components/Notice';
import PagedList from '../../components/PagedList';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useReferrals, useWithdrawals } from '../../hooks/queries/useMoney';
import { useAccount } from '../../hooks/useAccount';
import { details, formatDate } from '../../i18n/format';
import WithdrawForm from './WithdrawForm';

const statusTones = {
  requested: 'warning',
  processing: 'info',
  paid: 'success',
  failed: 'danger',
} as const;

const statuses = Object.keys(statusTones) as Withdrawal['status'][];

export default function WithdrawScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const account = useAccount();
  const referrals = useReferrals();
  const withdrawals = useWithdrawals();
  const [wanted, setWanted] = useState<Withdrawal['status']>();
  const listed = useWithdrawals(wanted);
  const { payout, earnings = 0 } = referrals.data ?? {};
  const oneIsOpen = withdrawals.data?.some(
    ({ status }) => status === 'requested' || status === 'processing',
  );

  if (!payout)
    return (
      <Screen title={t('money.withdraw.title')}>
        <Loaded query={referrals} />
      </Screen>
    );
  return (
    <Screen fixed title={t('money.withdraw.title')}>
      <PagedList
        query={listed}
        onRefresh={() => account.refresh('GET /referrals', 'GET /withdrawals')}
        header={
          <Stack gap="xl">
            <BalanceCard
              label={t('money.referrals.earnings')}
              amount={formatMoney(earnings, payout.currency, i18n.language)}
            />
            {oneIsOpen ? (
              <Notice message={t('errors.withdrawal_open')} />
            ) : (
              <WithdrawForm {...payout} earnings={earnings} latestId={withdrawals.data?.[0]?.id} />
            )}
            <Stack row wrap justify="space-between">
              <Section title={t('money.withdraw.requests')} />
              <FilterChip
                label={t('money.withdraw.byStatus')}
                options={statuses.map(value => ({
                  value,
                  label: t(`money.withdraw.status.${value}`),
                }))}
                value={wanted}
                onChange={setWanted}
              />
            </Stack>
          </Stack>
        }
        empty={<Text color="muted">{t('money.withdraw.none')}</Text>}
      >
        {({ amount, currency, operator, msisdn, status, failureReason, createdAt }) => (
          <Card>
            <Stack row="ifRoom" justify="space-between">
              <Text variant="heading">{formatMoney(amount, currency, i18n.language)}</Text>
              <Pill tone={statusTones[status]} label={t(`money.withdraw.status.${status}`)} />
            </Stack>
            <Text variant="caption" color="muted">
              {details(findWallet(payout.country, operator)?.name, msisdn, formatDate(createdAt))}
            </Text>
            {failureReason ? (
              <Notice
                tone="warning"
                message={`${failureReason}\n${t('money.withdraw.returned')}`}
              />
            ) : null}
          </Card>
        )}
      </PagedList>
    </Screen>
  );
}
