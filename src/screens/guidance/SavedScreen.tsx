import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import { useRecords } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';

export default function SavedScreen({ navigation }: ScreenProps<'Saved'>): ReactNode {
  const { t } = useTranslation();
  const items = Object.values(useRecords('savedItems')).filter(item => item.saved);
  return (
    <Screen title={t('guidance.saved.title')}>
      {items.length === 0 ? (
        <EmptyState
          icon="bookmark"
          title={t('guidance.saved.none')}
          hint={t('guidance.saved.noneHint')}
        />
      ) : (
        <Rows>
          {items.map(({ id, title, type }) => (
            <Row
              key={id}
              title={title}
              detail={t(`guidance.types.${type}`)}
              onPress={() => navigation.navigate('Opportunity', { id })}
            />
          ))}
        </Rows>
      )}
    </Screen>
  );
}
