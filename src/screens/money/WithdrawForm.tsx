import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Currency } from '../../../contract/countries';
import { Failure } from '../../../contract/errors';
import { limits } from '../../../contract/limits';
import {
  checkWithdrawalAmount,
  formatMoney,
  parseAmount,
  toMinor,
} from '../../../contract/rules/money';
import { walletsIn, type Wallet } from '../../../contract/wallets';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import Field from '../../components/Field';
import LeaveGuard from '../../components/LeaveGuard';
import OptionCard from '../../components/OptionCard';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import { useAccount, useUser } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { failureText } from '../../i18n';
import { withdraw } from '../../services/earnings';

interface Props {
  country: string;
  currency: Currency;
  earnings: number;
  latestId?: string;
}

export default function WithdrawForm({ country, currency, earnings, latestId }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const account = useAccount();
  const [typedAmount, setTypedAmount] = useState('');
  const [wallet, setWallet] = useState<Wallet>();
  const [msisdn, setMsisdn] = useState(useUser().phone ?? '');
  const [amount, setAmount] = useState<number>();
  const [numberProblem, setNumberProblem] = useState<string>();
  const money = (minor: number): string => formatMoney(minor, currency, i18n.language);

  const review = useAction(async () => {
    const parsed = parseAmount(typedAmount, currency);
    checkWithdrawalAmount(parsed, currency, earnings);
    setNumberProblem(undefined);
    setAmount(parsed);
  }, 'inline');

  /** Only the server can judge a number. Its reason closes the sheet and shows beside the field. */
  function refused(error: unknown): void {
    if (!(error instanceof Failure && /^(phone|payout_number)_/.test(error.code))) throw error;
    setNumberProblem(failureText(error));
  }

  return (
    <Stack gap="lg">
      <Section title={t('money.withdraw.operator')}>
        <Stack gap="sm" role="radiogroup" aria-label={t('money.withdraw.operator')}>
          {walletsIn(country).map(option => (
            <OptionCard
              key={option.id}
              label={option.name}
              selected={option === wallet}
              onPress={() => setWallet(option)}
            />
          ))}
        </Stack>
      </Section>
      <Field
        label={t('money.withdraw.number')}
        hint={t('money.withdraw.numberHint')}
        problem={numberProblem}
        value={msisdn}
        onChangeText={setMsisdn}
        inputMode="tel"
      />
      <Field
        label={t('money.withdraw.amount')}
        hint={t('money.withdraw.minimum', {
          minimum: money(toMinor(limits.smallestWithdrawal, currency)),
        })}
        problem={review.problem}
        value={typedAmount}
        onChangeText={setTypedAmount}
        inputMode="numeric"
      />
      <Button
        label={t('common.continue')}
        disabled={!wallet || !msisdn.trim() || !typedAmount.trim()}
        onPress={review.run}
      />
      <LeaveGuard unsaved={typedAmount !== ''} />
      {wallet && amount !== undefined && (
        <ConfirmSheet
          title={t('money.withdraw.check')}
          message={t('money.withdraw.final')}
          confirmLabel={t('common.confirm')}
          onConfirm={() =>
            withdraw(account, { amount, operator: wallet.id, msisdn }, latestId).catch(refused)
          }
          onClose={() => setAmount(undefined)}
        >
          <Rows>
            <Row title={money(amount)} detail={t('money.withdraw.amount')} />
            <Row title={wallet.name} detail={t('money.withdraw.operator')} />
            <Row title={msisdn} detail={t('money.withdraw.number')} />
          </Rows>
        </ConfirmSheet>
      )}
    </Stack>
  );
}
