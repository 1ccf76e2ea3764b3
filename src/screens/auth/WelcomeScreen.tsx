import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findCountry } from '../../../contract/countries';
import Button from '../../components/Button';
import ContactField, { type ContactDraft } from '../../components/ContactField';
import Field from '../../components/Field';
import IconButton from '../../components/IconButton';
import Logo from '../../components/Logo';
import ComfortFields from '../../components/ProfileFields/ComfortFields';
import Screen from '../../components/Screen';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useLanguage } from '../../hooks/useOptions';
import { usePhone } from '../../hooks/usePhone';
import type { ScreenProps } from '../../navigation/routes';
import Doodles from './Doodles';

// Phones sold in the region are often set to France or the United States.
const USUAL_COUNTRY = 'BF';

export default function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const { api, device } = usePhone();
  const language = useLanguage();
  const [contact, setContact] = useState<ContactDraft>({
    kind: 'phone',
    identifier: '',
    country: findCountry(device.locale.region)?.code ?? USUAL_COUNTRY,
  });
  const [referralCode, setReferralCode] = useState<string>();
  const [adjusting, setAdjusting] = useState(false);
  const otherKind = contact.kind === 'phone' ? 'email' : 'phone';
  const typed = contact.identifier.trim() !== '';

  const send = useAction(async () => {
    if (!typed) return;
    const sent = await api.call('POST /auth/request-code', {
      body: { identifier: contact.identifier, country: contact.country, language },
    });
    navigation.navigate('Code', { ...sent, referralCode: referralCode ?? '' });
  }, 'inline');

  function edit(draft: ContactDraft): void {
    send.clearProblem();
    setContact(draft);
  }

  return (
    <Screen
      actions={
        <IconButton
          icon="personStanding"
          label={t('account.comfort')}
          onPress={() => setAdjusting(true)}
        />
      }
    >
      <Stack align="center">
        <Doodles>
          <Logo size={88} />
        </Doodles>
        <Text variant="title" role="heading" centered>
          {t('account.welcome.title')}
        </Text>
        <Text color="muted" centered>
          {t('account.welcome.promise')}
        </Text>
      </Stack>
      <Stack gap="lg">
        <ContactField value={contact} problem={send.problem} onChange={edit} onSubmit={send.run} />
        {referralCode !== undefined && (
          <Field
            label={t('account.welcome.referralCode')}
            value={referralCode}
            onChangeText={setReferralCode}
            autoCapitalize="characters"
            autoCorrect={false}
            autoFocus
          />
        )}
        <Button
          label={t('account.sendCode')}
          disabled={!typed}
          busy={send.busy}
          onPress={send.run}
        />
        <Stack gap="none">
          <Button
            look="plain"
            label={t(`account.welcome.use.${otherKind}`)}
            onPress={() => edit({ ...contact, kind: otherKind, identifier: '' })}
          />
          {referralCode === undefined && (
            <Button
              look="plain"
              label={t('account.welcome.haveReferral')}
              onPress={() => setReferralCode('')}
            />
          )}
        </Stack>
      </Stack>
      <Stack row wrap gap="none" justify="center" style={{ marginTop: 'auto' }}>
        {(['terms', 'privacy'] as const).map(page => (
          <Button
            key={page}
            look="plain"
            label={t(`legal.${page}.title`)}
            onPress={() => navigation.navigate('Legal', { page })}
          />
        ))}
      </Stack>
      {adjusting && (
        <Sheet title={t('account.comfort')} onClose={() => setAdjusting(false)}>
          <ComfortFields />
        </Sheet>
      )}
    </Screen>
  );
}
