import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../contract/limits';
import { SECOND } from '../../../contract/time';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { showToast } from '../../store/toast';
import Button from '../Button';
import DigitCells from '../DigitCells';
import Notice from '../Notice';
import Stack from '../Stack';
import Text from '../Text';

interface Props {
  sentTo: string;
  onCode(code: string): Promise<unknown>;
  onResend(): Promise<unknown>;
}

export default function CodeEntry({ sentTo, onCode, onResend }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow(SECOND);
  const [sentAt, setSentAt] = useState(now);
  const wait = limits.resendSeconds - Math.floor(Math.abs(now - sentAt) / SECOND);
  const check = useAction(onCode, 'inline');
  const resend = useAction(async () => {
    await onResend();
    setSentAt(now);
    check.clearProblem();
    showToast(t('account.code.resent'));
  }, 'inline');

  return (
    <Stack gap="xl">
      <Text centered>{t('account.code.sentTo', { sentTo })}</Text>
      <DigitCells
        label={t('account.code.label')}
        digits={limits.codeDigits}
        problem={check.problem}
        onFilled={check.run}
      />
      <Notice tone="danger" message={resend.problem} />
      <Button
        look="outline"
        label={
          check.busy
            ? t('account.code.checking')
            : wait > 0
              ? t('account.code.resendIn', { count: wait })
              : t('account.code.resend')
        }
        disabled={wait > 0}
        busy={check.busy || resend.busy}
        onPress={resend.run}
      />
    </Stack>
  );
}
