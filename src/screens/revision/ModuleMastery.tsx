import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sum } from '../../../contract/rules/numbers';
import { quizIdOf } from '../../../contract/rules/outline';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ProgressBar from '../../components/ProgressBar';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useModuleOutline } from '../../hooks/queries/useModules';
import type { Knowledge } from '../../hooks/useRevision';
import { masteryOf } from '../../offline/revision/memory';

function MasteryBar({ title, mastery }: { title: string; mastery: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Stack row="ifRoom" gap="xs" justify="space-between">
        <Text variant="caption">{title}</Text>
        <View>
          <Text variant="smallLabel">
            {t('revision.progress.percent', { value: Math.round(mastery * 100) })}
          </Text>
        </View>
      </Stack>
      <ProgressBar fraction={mastery} label={title} />
    </Stack>
  );
}

export default function ModuleMastery({
  moduleId,
  knowledge: { memories, today },
}: {
  moduleId: string;
  knowledge: Knowledge;
}): ReactNode {
  const { t } = useTranslation();
  const outline = useModuleOutline(moduleId);

  const [open, setOpen] = useState(false);
  if (!outline?.lessons.length) return null;

  const questionIds = (quizId: string): string[] =>
    outline.quizzes.find(({ id }) => id === quizId)?.questionIds ?? [];
  const lessons = outline.lessons.map(lesson => ({
    ...lesson,
    mastery: masteryOf(questionIds(quizIdOf(lesson.id)), memories, today),
  }));

  return (
    <Card>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)}>
        <Stack row justify="space-between">
          <Text variant="label">{outline.module.title}</Text>
          <Icon name={open ? 'chevronUp' : 'chevronDown'} />
        </Stack>
      </Touchable>
      <MasteryBar
        title={t(`common.subjects.${outline.module.subject}`)}
        mastery={sum(lessons.map(lesson => lesson.mastery)) / lessons.length}
      />
      {open && lessons.map(lesson => <MasteryBar key={lesson.id} {...lesson} />)}
    </Card>
  );
}
