import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../../contract/rules/money';
import BalanceCard from '../../components/BalanceCard';
import Button from '../../components/Button';
import CodeCard from '../../components/CodeCard';
import Loaded from '../../components/Loaded';
import Notice from '../../components/Notice';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useReferrals } from '../../hooks/queries/useMoney';
import type { ScreenProps } from '../../navigation/routes';

const statusTones = { signed_up: 'neutral', qualified: 'success', paid: 'info' } as const;

function Invitees({ cursor }: { cursor?: string }): ReactNode {
  const { t, i18n } = useTranslation();
  const [extended, setExtended] = useState(false);
  return (
    <Loaded query={useReferrals(cursor)}>
      {({ invitees, payout, nextCursor }) => (
        <>
          <Rows>
            {invitees.map(({ id, name, status, reward }) => (
              <Row
                key={id}
                title={name || t('money.referrals.unnamed')}
                detail={
                  status === 'signed_up'
                    ? t('money.referrals.waiting')
                    : payout && `+${formatMoney(reward, payout.currency, i18n.language)}`
                }
                value={
                  <Pill tone={statusTones[status]} label={t(`money.referrals.status.${status}`)} />
                }
              />
            ))}
          </Rows>
          {nextCursor &&
            (extended ? (
              <Invitees cursor={nextCursor} />
            ) : (
              <Button look="plain" label={t('common.more')} onPress={() => setExtended(true)} />
            ))}
        </>
      )}
    </Loaded>
  );
}

export default function ReferralsScreen({ navigation }: ScreenProps<'Referrals'>): ReactNode {
  const { t, i18n } = useTranslation();
  const referrals = useReferrals();
  return (
    <Screen title={t('money.referrals.title')} onRefresh={referrals.refetch}>
      <Loaded query={referrals}>
        {({ code, earnings, payout, invitees }) => (
          <>
            {payout ? (
              <BalanceCard
                label={t('money.referrals.earnings')}
                amount={formatMoney(earnings, payout.currency, i18n.language)}
              >
                <Button
                  look="amber"
                  label={t('money.withdraw.title')}
                  onPress={() => navigation.navigate('Withdraw')}
                />
              </BalanceCard>
            ) : (
              <Notice message={t('errors.withdrawal_country_unsupported')} />
            )}
            <CodeCard
              label={t('money.referrals.code')}
              code={code}
              hint={
                payout &&
                t('money.referrals.terms', {
                  reward: formatMoney(payout.reward, payout.currency, i18n.language),
                })
              }
              invitation={t('money.referrals.invitation', { code })}
            />
            <Section
              title={t('money.referrals.invitees')}
              hint={invitees.length > 0 ? undefined : t('money.referrals.none')}
            >
              {invitees.length > 0 && <Invitees />}
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
