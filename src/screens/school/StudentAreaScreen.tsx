import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import OwnDocuments from '../../components/OwnDocuments';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useWatchedSchoolLinks } from '../../hooks/queries/useSchool';
import { useAccount } from '../../hooks/useAccount';
import LinkedSchool from './LinkedSchool';
import LinkRequest from './LinkRequest';

export default function StudentAreaScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const linkSchool = (): void => navigation.navigate('LinkSchool');
  return (
    <Screen
      title={t('common.tabs.School')}
      onRefresh={() => account.refresh('GET /school-links', 'GET /documents')}
    >
      <Loaded query={useWatchedSchoolLinks()}>
        {({ items }) => (
          <>
            {items.length === 0 && (
              <EmptyState
                icon="school"
                title={t('school.link.none')}
                hint={t('school.link.noneHint')}
                action={{ label: t('school.link.enterCode'), onPress: linkSchool }}
              />
            )}
            {items.map(link =>
              link.records ? (
                <LinkedSchool key={link.id} link={link} records={link.records} />
              ) : (
                <LinkRequest key={link.id} link={link} />
              ),
            )}
            <Section title={t('files.mine')} hint={t('files.mineHint')}>
              <OwnDocuments />
            </Section>
            {items.length > 0 && (
              <Button look="plain" label={t('school.link.another')} onPress={linkSchool} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
