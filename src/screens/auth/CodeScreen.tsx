import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure, hasCode } from '../../../contract/errors';
import CodeEntry from '../../components/CodeEntry';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { showFailure } from '../../hooks/useAction';
import { usePhone, usePreferences } from '../../hooks/usePhone';
import type { ScreenProps } from '../../navigation/routes';
import DormantSheet from './DormantSheet';

export default function CodeScreen({ route, navigation }: ScreenProps<'Code'>): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const { language, a11y } = usePreferences();
  const { sentTo, membersOnly, referralCode } = route.params;
  const contact = { identifier: sentTo, language };
  const [dormantCode, setDormantCode] = useState<string>();

  async function signIn(code: string, startFresh: boolean): Promise<void> {
    const reply = await phone.api.call('POST /auth/verify', {
      body: { ...contact, code, referralCode, startFresh, deviceName: phone.device.name },
    });
    const account = await phone.signIn(reply);
    if (reply.referralRefusal) showFailure(new Failure(reply.referralRefusal));
    // Aids turned on to get this far are still needed afterwards.
    if (Object.values(a11y).includes(true) && reply.isNew) await account.editProfile({ a11y });
  }

  async function check(code: string): Promise<void> {
    try {
      await signIn(code, false);
    } catch (error) {
      if (!hasCode(error, 'account_dormant')) throw error;
      setDormantCode(code);
    }
  }

  return (
    <Screen>
      <Text variant="title" role="heading" centered>
        {t('account.code.title')}
      </Text>
      <CodeEntry
        sentTo={sentTo}
        onCode={check}
        onResend={() => phone.api.call('POST /auth/request-code', { body: contact })}
      />
      {membersOnly && <Notice tone="warning" message={t('account.code.membersOnly')} />}
      {dormantCode && (
        <DormantSheet onStartFresh={() => signIn(dormantCode, true)} onClose={navigation.goBack} />
      )}
    </Screen>
  );
}
