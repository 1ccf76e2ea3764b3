import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../../contract/rules/money';
import ConfirmButton from '../../components/ConfirmButton';
import Loaded from '../../components/Loaded';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useLocalQuery } from '../../hooks/queries/useApiQuery';
import { useAccount } from '../../hooks/useAccount';
import { usePhone } from '../../hooks/usePhone';
import { deleteAccount } from '../../services/privacy';

export default function DeleteAccountScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const phone = usePhone();
  const account = useAccount();

  // Asked of the server, so that what the user gives up is named as it stands now.
  const losses = useLocalQuery(['losses'], async () => {
    const { creditBalance, holderId } = await account.api.call('GET /me', {});
    const credits = t('common.credits', { count: creditBalance });
    if (holderId) return [credits];
    const [{ earnings, payout }, { items }] = await Promise.all([
      account.api.call('GET /referrals', { query: {} }),
      account.api.call('GET /profiles', {}),
    ]);
    return [
      credits,
      ...(payout
        ? [
            t('me.deletion.earnings', {
              amount: formatMoney(earnings, payout.currency, i18n.language),
            }),
          ]
        : []),
      ...items.map(({ name }) => t('me.deletion.profile', { name })),
    ];
  });

  const sheet = {
    title: t('me.deletion.question'),
    message: t('me.deletion.final', { losses: losses.data?.join(', ') }),
    onConfirm: () => deleteAccount(phone, account),
  };
  return (
    <Screen
      title={t('me.deletion.title')}
      footer={losses.data && <ConfirmButton label={t('me.deletion.title')} sheet={sheet} />}
    >
      <Loaded query={losses}>
        {named => (
          <Section title={t('me.deletion.losses')}>
            <Rows>
              {[t('me.deletion.records'), ...named].map((loss, index) => (
                <Row key={index} icon="x" title={loss.charAt(0).toUpperCase() + loss.slice(1)} />
              ))}
            </Rows>
            <Notice message={t('me.deletion.stays')} />
          </Section>
        )}
      </Loaded>
    </Screen>
  );
}
