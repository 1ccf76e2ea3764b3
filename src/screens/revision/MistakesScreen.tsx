import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import RichText from '../../components/RichText';
import { MaterialContext } from '../../components/RichText/material';
import Screen from '../../components/Screen';
import { useScrollProps } from '../../components/Screen/useScrollProps';
import Skeleton from '../../components/Skeleton';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useItem } from '../../hooks/queries/useItem';
import { useMistakes } from '../../hooks/useRevision';
import type { ScreenProps } from '../../navigation/routes';
import { DAILY_ITEMS, type Item, type PlannedItem } from '../../offline/revision/plan';

function MistakeCard({ item, onRetry }: { item: Item; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const content = useItem(item).data;
  if (!content) return <Skeleton rows={1} />;
  const material = 'material' in content ? content.material : undefined;
  return (
    <Card onPress={onRetry}>
      <Stack row justify="space-between">
        <Text variant="tag" color="muted">
          {material?.module.title ?? t('ai.studio.title')}
        </Text>
        <Icon name="chevronRight" color="muted" size={18} />
      </Stack>
      <MaterialContext value={material}>
        <RichText>{'card' in content ? content.card.front : content.question.prompt}</RichText>
      </MaterialContext>
    </Card>
  );
}

export default function MistakesScreen({ navigation }: ScreenProps<'Mistakes'>): ReactNode {
  const { t } = useTranslation();
  const mistakes = useMistakes();
  const retry = (items: PlannedItem[]): void => navigation.navigate('Revision', { items });
  return (
    <Screen
      fixed
      title={t('revision.notebook.title')}
      footer={
        mistakes.length > 0 && (
          <Button
            label={t('revision.notebook.retry')}
            onPress={() => retry(mistakes.slice(0, DAILY_ITEMS))}
          />
        )
      }
    >
      <FlatList
        {...useScrollProps('md')}
        data={mistakes}
        renderItem={({ item }) => <MistakeCard item={item} onRetry={() => retry([item])} />}
        ListEmptyComponent={
          <EmptyState
            icon="circleCheck"
            tone="success"
            title={t('revision.notebook.none')}
            hint={t('revision.notebook.noneHint')}
          />
        }
      />
    </Screen>
  );
}
