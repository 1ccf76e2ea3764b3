import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import LeaveGuard from '../../components/LeaveGuard';
import LevelFields from '../../components/ProfileFields/LevelFields';
import { isName } from '../../components/ProfileFields/NameField';
import PersonFields from '../../components/ProfileFields/PersonFields';
import Screen from '../../components/Screen';
import { useAccount, useUser } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { usePhone } from '../../hooks/usePhone';
import type { ScreenProps } from '../../navigation/routes';
import { addProfile } from '../../services/family';
import { blankProfile, hasLevel } from '../../utils/schooling';

export default function AddProfileScreen({ navigation }: ScreenProps<'AddProfile'>): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const holder = useAccount();
  const { country, pinId, profileCount } = useUser();
  const [isFirst] = useState(profileCount === 0);
  const [draft, setDraft] = useState(blankProfile(country));

  const add = useAction(async () => {
    if (!hasLevel(draft)) return;
    await addProfile(phone, holder, { ...draft, country: undefined });
    // From now on others use this phone, and the holder's profile has the money.
    if (isFirst && !pinId) navigation.replace('Pin');
    else navigation.goBack();
  });

  return (
    <Screen
      title={t('family.add')}
      footer={
        <Button
          label={t('family.add')}
          disabled={!isName(draft.name) || !hasLevel(draft)}
          busy={add.busy}
          onPress={add.run}
        />
      }
    >
      <PersonFields value={draft} onChange={setDraft} />
      <LevelFields
        value={draft}
        country={country}
        onChange={schooling => setDraft({ ...draft, ...schooling })}
      />
      <LeaveGuard unsaved={draft.name !== '' && !add.busy} />
    </Screen>
  );
}
