import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmButton from '../../components/ConfirmButton';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import { useChild } from '../../hooks/queries/useSchool';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import ChildSummary from './ChildSummary';
import RecordSections from './RecordSections';

export default function ChildScreen({ route, navigation }: ScreenProps<'Child'>): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { childId } = route.params;
  const query = useChild(childId);
  const unfollow = (): Promise<void> =>
    api.call('DELETE /parent-links/:id', { params: { id: childId } }).then(navigation.goBack);
  return (
    <Screen title={query.data?.name ?? t('common.tabs.Children')} onRefresh={query.refetch}>
      <Loaded query={query}>
        {child => (
          <>
            <ChildSummary child={child} />
            <RecordSections
              own={false}
              records={child.records}
              onOpen={period => navigation.navigate('ChildReportCard', { childId, ...period })}
            />
            <ConfirmButton
              look="plain"
              label={t('school.children.unfollow')}
              sheet={{
                title: child.name,
                message: t('school.children.unfollowEffect'),
                onConfirm: unfollow,
              }}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
