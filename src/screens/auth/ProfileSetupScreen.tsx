import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findCountry, OTHER_COUNTRY } from '../../../contract/countries';
import Button from '../../components/Button';
import Chips from '../../components/Chips';
import DiscardSheet from '../../components/DiscardSheet';
import IconButton from '../../components/IconButton';
import ComfortFields from '../../components/ProfileFields/ComfortFields';
import LevelFields from '../../components/ProfileFields/LevelFields';
import { isName } from '../../components/ProfileFields/NameField';
import PersonFields from '../../components/ProfileFields/PersonFields';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useAccount, useUser } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useCountryOptions } from '../../hooks/useOptions';
import { usePhone } from '../../hooks/usePhone';
import type { ScreenProps } from '../../navigation/routes';
import { blankProfile, hasLevel } from '../../utils/schooling';

const STEPS = 3;

/** Each step is pushed with the answers so far, so that going back works as it does everywhere. */
export default function ProfileSetupScreen({
  route,
  navigation,
}: ScreenProps<'ProfileSetup'>): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const account = useAccount();
  const user = useUser();
  const countries = useCountryOptions();
  const step = route.params?.step ?? 1;
  const likelyCountry =
    findCountry(user.country ?? phone.device.locale.region)?.code ??
    (user.country && OTHER_COUNTRY);
  const [draft, setDraft] = useState(route.params?.draft ?? blankProfile(likelyCountry));

  const [leaving, setLeaving] = useState(false);
  const signOut = useAction(() => phone.signOut(account));
  const proceed = useAction(async () => {
    if (step < STEPS) navigation.push('ProfileSetup', { step: step + 1, draft });
    else if (hasLevel(draft) && draft.country)
      await account.editProfile({ ...draft, name: draft.name.trim(), country: draft.country });
  });
  const answered = step === 1 ? isName(draft.name) && draft.role : draft.country && hasLevel(draft);

  return (
    <Screen
      title={t('account.setup.title')}
      actions={
        step === 1 && (
          <IconButton
            icon="logOut"
            label={t('me.signOut.title')}
            onPress={draft.name ? () => setLeaving(true) : signOut.run}
          />
        )
      }
      footer={
        <Button
          label={step < STEPS ? t('common.continue') : t('account.setup.finish')}
          disabled={!answered}
          busy={proceed.busy}
          onPress={proceed.run}
        />
      }
    >
      <ProgressBar
        fraction={step / STEPS}
        label={t('account.setup.step', { step, steps: STEPS })}
      />
      {step === 1 && <PersonFields value={draft} onChange={setDraft} />}
      {step === 2 && (
        <>
          <Section title={t('account.country')} hint={t('account.setup.countryHint')}>
            <Chips
              label={t('account.country')}
              options={countries}
              value={draft.country}
              onChange={country => setDraft({ ...draft, country })}
            />
          </Section>
          <LevelFields
            value={draft}
            country={draft.country}
            onChange={schooling => setDraft({ ...draft, ...schooling })}
          />
        </>
      )}
      {step === 3 && <ComfortFields />}
      {leaving && <DiscardSheet onDiscard={signOut.run} onClose={() => setLeaving(false)} />}
    </Screen>
  );
}
