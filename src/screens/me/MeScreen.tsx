import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../app.json';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import Pill from '../../components/Pill';
import ProfileList from '../../components/ProfileList';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SignOutButton from '../../components/SignOutButton';
import Text from '../../components/Text';
import { useUser } from '../../hooks/useAccount';
import { useLevelName } from '../../hooks/useLevelName';
import { details } from '../../i18n/format';
export default function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const user = useUser();
  const levelName = useLevelName();
  const isHolder = !user.holderId;
  return (
    <Screen title={t('common.tabs.Me')}>
      <Card look="cream" flush>
        <Row
          leading={<Avatar name={user.name} size={56} />}
          title={user.name}
          detail={details(levelName(user), t('me.editProfile'))}
          onPress={() => navigate('EditProfile')}
        />
      </Card>
      <Rows>
        <Row
          icon="chartLine"
          title={t('revision.progress.title')}
          onPress={() => navigate('Progress')}
        />
        <Row
          icon="download"
          title={t('me.downloads.title')}
          onPress={() => navigate('Downloads')}
        />
        <Row
          icon="coins"
          title={t('money.credits')}
          value={<Pill tone="warning" label={String(user.creditBalance)} />}
          onPress={() => navigate('Credits')}
        />
        {isHolder && (
          <Row
            icon="gift"
            title={t('money.referrals.title')}
            onPress={() => navigate('Referrals')}
          />
        )}
        {isHolder && (
          <Row icon="users" title={t('family.title')} onPress={() => navigate('Family')} />
        )}
      </Rows>
      <Section title={t('me.settings')}>
        <Rows>
          <Row icon="personStanding" title={t('me.display')} onPress={() => navigate('Display')} />
          <Row icon="shieldCheck" title={t('me.security')} onPress={() => navigate('Security')} />
          <Row icon="circleQuestionMark" title={t('help.title')} onPress={() => navigate('Help')} />
          <Row
            icon="lock"
            title={t('legal.privacy.title')}
            onPress={() => navigate('Legal', { page: 'privacy' })}
          />
          <Row
            icon="fileText"
            title={t('legal.terms.title')}
            onPress={() => navigate('Legal', { page: 'terms' })}
          />
        </Rows>
      </Section>
      <ProfileList />
      {isHolder && <SignOutButton />}
      <Text variant="tag" color="muted" centered>
        {t('me.version', { version })}
      </Text>
    </Screen>
  );
}
