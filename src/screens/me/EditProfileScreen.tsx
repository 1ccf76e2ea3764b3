import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Chips from '../../components/Chips';
import LeaveGuard from '../../components/LeaveGuard';
import LevelFields from '../../components/ProfileFields/LevelFields';
import { isName } from '../../components/ProfileFields/NameField';
import PersonFields from '../../components/ProfileFields/PersonFields';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useAccount, useUser } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useCountryOptions } from '../../hooks/useOptions';
import type { ScreenProps } from '../../navigation/routes';
import { hasLevel, type ProfileDraft } from '../../utils/schooling';

export default function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [original] = useState<ProfileDraft>(useUser());
  const [draft, setDraft] = useState(original);
  const save = useAction(async () => {
    // Only what changed, so that another phone's edits to the rest stand.
    await account.editProfile(
      Object.fromEntries(
        Object.entries(draft).filter(
          ([field, value]) => value !== original[field as keyof ProfileDraft],
        ),
      ),
    );
    navigation.goBack();
  });

  return (
    <Screen
      title={t('me.editProfile')}
      footer={
        <Button
          label={t('common.save')}
          disabled={!isName(draft.name) || !hasLevel(draft)}
          busy={save.busy}
          onPress={save.run}
        />
      }
    >
      <PersonFields value={draft} onChange={setDraft} />
      <LevelFields
        value={draft}
        country={draft.country}
        onChange={schooling => setDraft({ ...draft, ...schooling })}
      />
      <Section title={t('account.country')} hint={t('me.countryHint')}>
        <Chips
          label={t('account.country')}
          options={useCountryOptions()}
          value={draft.country}
          onChange={country => setDraft({ ...draft, country })}
        />
      </Section>
      <LeaveGuard unsaved={draft !== original && !save.busy} />
    </Screen>
  );
}
