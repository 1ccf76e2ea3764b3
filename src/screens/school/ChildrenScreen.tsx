import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import { useChildren } from '../../hooks/queries/useSchool';
import ChildSummary from './ChildSummary';

export default function ChildrenScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const children = useChildren();
  const add = { label: t('school.children.add'), onPress: () => navigation.navigate('AddChild') };
  return (
    <Screen title={t('common.tabs.Children')} onRefresh={children.refetch}>
      <Loaded query={children}>
        {items =>
          items.length === 0 ? (
            <EmptyState
              icon="users"
              title={t('school.children.none')}
              hint={t('school.children.intro')}
              action={add}
            />
          ) : (
            <Stack>
              {items.map(child => (
                <ChildSummary
                  key={child.id}
                  child={child}
                  onPress={() => navigation.navigate('Child', { childId: child.id })}
                />
              ))}
              <Button look="outline" icon="plus" {...add} />
            </Stack>
          )
        }
      </Loaded>
    </Screen>
  );
}
