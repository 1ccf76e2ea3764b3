import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ScoreCard from '../../components/ScoreCard';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import RevisionStep from './RevisionStep';

export default function RevisionScreen({ route, navigation }: ScreenProps<'Revision'>): ReactNode {
  const { t } = useTranslation();
  const [items, setItems] = useState(route.params.items);
  const [verdicts, setVerdicts] = useState<boolean[]>([]);
  const item = items[verdicts.length];
  if (item)
    return (
      <RevisionStep
        key={item.id}
        item={item}
        index={verdicts.length}
        total={items.length}
        onDone={right => setVerdicts([...verdicts, right])}
        onGone={() => setItems(items.filter(other => other !== item))}
      />
    );
  return (
    <Screen
      title={t('revision.title')}
      footer={<Button label={t('common.continue')} onPress={navigation.goBack} />}
    >
      {items.length > 0 ? (
        <ScoreCard right={verdicts.filter(Boolean).length} total={items.length}>
          <Text variant="caption" centered>
            {t('revision.comeBack')}
          </Text>
        </ScoreCard>
      ) : (
        <Text centered>{t('revision.done')}</Text>
      )}
    </Screen>
  );
}
