import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import { useAccount, useRecords } from '../../hooks/useAccount';
import { showFailure } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { setSaved } from '../../services/guidance';

export default function SavedScreen({ navigation }: ScreenProps<'Saved'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const items = Object.values(useRecords('savedItems')).filter(item => item.saved);
  return (
    <Screen title={t('guidance.saved.title')}>
      {items.length === 0 ? (
        <EmptyState
          icon="bookmark"
          title={t('guidance.saved.none')}
          hint={t('guidance.saved.noneHint')}
          action={{
            label: t('guidance.discoverCareers'),
            onPress: () => navigation.navigate('Sectors'),
          }}
        />
      ) : (
        <Rows>
          {items.map(({ id, title, type }) => (
            <Row
              key={id}
              title={title}
              detail={t(`guidance.types.${type}`)}
              action={
                <IconButton
                  icon="x"
                  label={t('common.removeNamed', { name: title })}
                  onPress={() => setSaved(account, { id, title, type }, false).catch(showFailure)}
                />
              }
              onPress={() => navigation.navigate('Opportunity', { id })}
            />
          ))}
        </Rows>
      )}
    </Screen>
  );
}
