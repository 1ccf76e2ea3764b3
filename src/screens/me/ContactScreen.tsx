import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reply } from '../../../contract/api';
import { OTHER_COUNTRY } from '../../../contract/countries';
import Button from '../../components/Button';
import CodeEntry from '../../components/CodeEntry';
import ContactField, { type ContactDraft } from '../../components/ContactField';
import LeaveGuard from '../../components/LeaveGuard';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useAccount, useUser } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';

export default function ContactScreen({
  route: {
    params: { kind },
  },
  navigation,
}: ScreenProps<'Contact'>): ReactNode {
  const { t } = useTranslation();
  const { api, replica } = useAccount();
  const { country, language, holderId } = useUser();
  const [contact, setContact] = useState<ContactDraft>({
    kind,
    identifier: '',
    country: country ?? OTHER_COUNTRY,
  });
  const [sent, setSent] = useState<Reply<'POST /auth/request-code'>>();
  const requestCode = async (): Promise<void> =>
    setSent(await api.call('POST /auth/request-code', { body: { ...contact, language } }));
  const send = useAction(requestCode, 'inline');

  async function confirm(code: string): Promise<void> {
    await replica.accept({
      users: [await api.call('PUT /me/contact', { body: { ...contact, code } })],
    });
    navigation.goBack();
  }

  return (
    <Screen title={t(`account.${kind}`)}>
      {sent?.membersOnly && <Notice tone="warning" message={t('me.noSmsToday')} />}
      {sent ? (
        <CodeEntry sentTo={sent.sentTo} onCode={confirm} onResend={requestCode} />
      ) : (
        <>
          <Text>{t(holderId ? 'family.leave' : 'me.contactHint')}</Text>
          <ContactField
            value={contact}
            problem={send.problem}
            onChange={setContact}
            onSubmit={send.run}
          />
          <Button
            label={t('account.sendCode')}
            disabled={!contact.identifier.trim()}
            busy={send.busy}
            onPress={send.run}
          />
          <LeaveGuard unsaved={contact.identifier !== ''} />
        </>
      )}
    </Screen>
  );
}
