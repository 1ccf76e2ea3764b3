import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import Stack from '../../components/Stack';
import { useAccount, useRecords, useUser } from '../../hooks/useAccount';
import { useStudiedModuleIds } from '../../hooks/useProgress';
import { space, useTheme } from '../../theme';
import CatalogueEntry from './CatalogueEntry';
import ContinueLearning from './ContinueLearning';
import OpenPapers from './OpenPapers';
import OutboxNotice from './OutboxNotice';
import ProfileSelector from './ProfileSelector';
import RevisionCard from './RevisionCard';
import UpcomingExams from './UpcomingExams';

export default function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { role, creditBalance } = useUser();
  const hasBegun = useStudiedModuleIds().length + Object.keys(useRecords('studioSets')).length > 0;
  // The plan replays the whole answer history, which the rest of Home doesn't wait for.
  const drawn = useDeferredValue(true, false);
  const { stacked } = useTheme();
  const balance = (
    <Chip
      icon="coins"
      label={t('common.credits', { count: creditBalance })}
      onPress={() => navigation.navigate('Credits')}
    />
  );
  return (
    <Screen
      title={<ProfileSelector />}
      actions={!stacked && <Stack style={{ marginRight: space.sm }}>{balance}</Stack>}
      onRefresh={() =>
        Promise.all([account.sync.run(), account.refresh('GET /exam-dates', 'GET /modules')])
      }
    >
      {stacked && balance}
      {role === 'parent' && (
        <Rows>
          <Row
            icon="users"
            tone="success"
            title={t('home.children')}
            detail={t('home.childrenHint')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Children' })}
          />
        </Rows>
      )}
      <OpenPapers />
      <OutboxNotice />
      {hasBegun && (drawn ? <RevisionCard /> : <Skeleton rows={2} />)}
      <ContinueLearning />
      <UpcomingExams />
      <CatalogueEntry />
    </Screen>
  );
}
