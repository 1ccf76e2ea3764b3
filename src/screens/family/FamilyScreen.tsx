import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../contract/api/accounts';
import { limits } from '../../../contract/limits';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chips from '../../components/Chips';
import ConfirmButton from '../../components/ConfirmButton';
import CostSheet from '../../components/CostSheet';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useProfiles } from '../../hooks/queries/useFamily';
import { useAccount } from '../../hooks/useAccount';
import { useLevelName } from '../../hooks/useLevelName';
import { usePhone } from '../../hooks/usePhone';
import { details } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { giveCredits, matchFamily, removeProfile } from '../../services/family';
import { useTheme } from '../../theme';
import { inBackground } from '../../utils/inBackground';

const giftSizes = [1, 2, 5, 10, 20];

function ProfileCard({ profile }: { profile: User }): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const holder = useAccount();
  const levelName = useLevelName();
  const [giving, setGiving] = useState(false);
  const [gift, setGift] = useState<{ size: number; balance: number }>();
  const { id, name } = profile;
  const credits = t('common.credits', { count: profile.creditBalance });

  return (
    <Card>
      <Stack row>
        {!useTheme().stacked && <Avatar name={name} />}
        <Stack grow gap="none">
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="muted">
            {details(levelName(profile), credits)}
          </Text>
        </Stack>
      </Stack>
      <Stack row wrap gap="sm">
        <Button
          small
          look="outline"
          icon="gift"
          label={t('family.give')}
          onPress={() => setGiving(!giving)}
        />
        <ConfirmButton
          small
          label={t('common.delete')}
          sheet={{
            title: t('family.removeTitle', { name }),
            message: t('family.removeEffect', { name, credits }),
            onConfirm: () => removeProfile(phone, holder, id),
          }}
        />
      </Stack>
      {giving && (
        <Chips
          label={t('family.give')}
          options={giftSizes.map(count => ({
            value: count,
            label: t('common.credits', { count }),
          }))}
          value={gift?.size}
          onChange={size => setGift({ size, balance: holder.user().creditBalance })}
        />
      )}
      {gift && (
        <CostSheet
          item={t('family.giftTo', { name })}
          cost={gift.size}
          onConfirm={cost => giveCredits(holder, id, cost, gift.balance)}
          onClose={() => setGift(undefined)}
        />
      )}
    </Card>
  );
}

export default function FamilyScreen({ navigation }: ScreenProps<'Family'>): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const holder = useAccount();
  const profiles = useProfiles();
  const family = profiles.data?.items;
  useEffect(() => {
    if (family) inBackground(matchFamily(phone, holder, family));
  }, [phone, holder, family]);
  const room = profiles.data && profiles.data.items.length < limits.profilesPerHolder;
  return (
    <Screen
      title={t('family.title')}
      footer={
        room && (
          <Button
            icon="plus"
            label={t('family.add')}
            onPress={() => navigation.navigate('AddProfile')}
          />
        )
      }
    >
      <Loaded query={profiles}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="users" title={t('family.promise')} hint={t('family.hint')} />
          ) : (
            <Stack>
              {items.map(profile => (
                <ProfileCard key={profile.id} profile={profile} />
              ))}
            </Stack>
          )
        }
      </Loaded>
    </Screen>
  );
}
