import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconDisc from '../../components/IconDisc';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { usePlan } from '../../hooks/useRevision';
import { details, formatDuration } from '../../i18n/format';
import { SECONDS_PER_ITEM } from '../../offline/revision/plan';
import { useTheme } from '../../theme';

export default function RevisionCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, nextLesson, lessonsPerWeek } = usePlan();
  return (
    <Card>
      <Stack row>
        {!useTheme().stacked && (
          <IconDisc icon={items.length > 0 ? 'brain' : 'circleCheck'} tone="success" />
        )}
        <Stack grow gap="none">
          <Text variant="heading" role="heading">
            {t('revision.title')}
          </Text>
          <Text variant="caption" color="muted">
            {items.length > 0
              ? details(
                  t('learning.questions', { count: items.length }),
                  formatDuration(items.length * SECONDS_PER_ITEM),
                )
              : t('revision.done')}
          </Text>
        </Stack>
      </Stack>
      {!!lessonsPerWeek && (
        <Text variant="caption">{t('revision.pace', { count: lessonsPerWeek })}</Text>
      )}
      <Stack gap="none">
        {items.length > 0 ? (
          <Button
            label={t('revision.start')}
            onPress={() => navigation.navigate('Revision', { items })}
          />
        ) : (
          nextLesson && (
            <Button
              small
              look="outline"
              label={t('home.nextLesson', { title: nextLesson.title })}
              onPress={() => navigation.navigate('Lesson', { lessonId: nextLesson.id })}
            />
          )
        )}
        <Button
          look="plain"
          icon="chartLine"
          label={t('revision.progress.title')}
          onPress={() => navigation.navigate('Progress')}
        />
      </Stack>
    </Card>
  );
}
