import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import Card from '../../components/Card';
import Cover from '../../components/Cover';
import ProgressBar from '../../components/ProgressBar';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useModuleOutline } from '../../hooks/queries/useModules';
import { useAccount } from '../../hooks/useAccount';
import { useDownloads } from '../../hooks/useDownloads';
import { useLessonProgress, useStudiedModuleIds } from '../../hooks/useProgress';
import { pageWidth, space } from '../../theme';

const MOST_CARDS = 5;
const PEEK = 30;

function ContinueCard({ moduleId, width }: { moduleId: string; width: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outline = useModuleOutline(moduleId);
  const { done, next } = useLessonProgress(outline?.lessons ?? []);
  if (!outline) return null;

  const { title, subject, lessonCount, questionCount } = outline.module;
  const progress = lessonCount
    ? t('learning.lessonsDone', { count: done, total: lessonCount })
    : t('learning.questions', { count: questionCount });
  return (
    <Card
      look="cream"
      flush
      style={{ width }}
      onPress={() => navigation.navigate('Module', { moduleId })}
    >
      <Cover subject={subject} iconSize={40} style={styles.cover} />
      <Stack gap="sm" style={styles.words}>
        <Text variant="label">{title}</Text>
        {next && <Text variant="caption">{t('home.nextLesson', { title: next.title })}</Text>}
        {lessonCount > 0 && <ProgressBar fraction={done / lessonCount} label={progress} />}
        <Text variant="tag" color="muted">
          {progress}
        </Text>
      </Stack>
    </Card>
  );
}

export default function ContinueLearning(): ReactNode {
  const { t } = useTranslation();
  const { id } = useAccount();
  const downloaded = useDownloads().filter(download => download.holders.includes(id));
  const moduleIds = [
    ...new Set([...useStudiedModuleIds(), ...downloaded.map(({ module }) => module.id)]),
  ].slice(0, MOST_CARDS);
  const room = Math.min(useWindowDimensions().width, pageWidth.maxWidth) - 2 * space.lg;
  if (moduleIds.length === 0) return null;
  return (
    <Section title={t('home.continue')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {moduleIds.map(moduleId => (
          <ContinueCard
            key={moduleId}
            moduleId={moduleId}
            width={moduleIds.length > 1 ? Math.min(room - PEEK, 320) : room}
          />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -space.lg },
  cards: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
  cover: { height: 104 },
  words: { padding: space.md },
});
