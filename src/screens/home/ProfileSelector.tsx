import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { firstName } from '../../../contract/rules/text';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import LevelFields from '../../components/ProfileFields/LevelFields';
import ProfileList from '../../components/ProfileList';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useAccount, useUser } from '../../hooks/useAccount';
import { showFailure } from '../../hooks/useAction';
import { useLevelName } from '../../hooks/useLevelName';
import { details } from '../../i18n/format';
import { radius, space, themedStyles } from '../../theme';

export default function ProfileSelector(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const account = useAccount();
  const user = useUser();
  const levelName = useLevelName();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={details(t('home.selector'), firstName(user.name), levelName(user))}
        onPress={() => setOpen(true)}
        style={styles.selector}
      >
        <Avatar name={user.name} size={32} />
        <Stack gap="none" style={styles.words}>
          <Text variant="smallLabel" numberOfLines={1}>
            {firstName(user.name)}
          </Text>
          <Text variant="tag" color="muted" numberOfLines={1}>
            {levelName(user) ?? t(`account.roles.${user.role ?? 'pupil'}`)}
          </Text>
        </Stack>
        <Icon name="chevronDown" size={18} />
      </Touchable>
      {open && (
        <Sheet title={t('home.selector')} onClose={() => setOpen(false)}>
          <ProfileList onChosen={() => setOpen(false)} />
          {!user.holderId && (
            <Button
              small
              look="outline"
              icon="users"
              label={t('family.title')}
              onPress={() => {
                setOpen(false);
                navigation.navigate('Family');
              }}
            />
          )}
          <LevelFields
            value={user}
            country={user.country}
            onChange={({ grade, lmdLevel, targetExam }) =>
              void account.editProfile({ grade, lmdLevel, targetExam }).catch(showFailure)
            }
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  selector: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  words: { flexShrink: 1, minWidth: 48 },
}));
