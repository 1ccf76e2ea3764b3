import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isPaperId } from '../../../contract/rules/outline';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Cover from '../../components/Cover';
import Loaded from '../../components/Loaded';
import ModulePills from '../../components/ModuleCard/ModulePills';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useModuleDetail } from '../../hooks/queries/useModules';
import { useDownload } from '../../hooks/useDownloads';
import { useLocked } from '../../hooks/useLocked';
import { useLessonProgress } from '../../hooks/useProgress';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import DownloadPanel from './DownloadPanel';
import ModuleContents from './ModuleContents';
import TutoringEntry from './TutoringEntry';
import UnlockBar from './UnlockBar';

const coverStyle = { height: 124 };

export default function ModuleScreen({ route, navigation }: ScreenProps<'Module'>): ReactNode {
  const { t } = useTranslation();
  const { moduleId } = route.params;
  const detail = useModuleDetail(moduleId);
  const download = useDownload(moduleId);
  const outline = download ?? detail.data;
  const latest = detail.data?.module;
  // A module downloaded while it was free stays open. Only its newer versions are locked.
  const locked = useLocked(latest);
  const { done, next } = useLessonProgress(outline?.lessons ?? []);

  if (!outline)
    return (
      <Screen title={t('learning.module')}>
        <Loaded query={detail} />
      </Screen>
    );
  const { module } = outline;
  const paper = outline.quizzes.find(({ id }) => isPaperId(id));
  const onward = paper
    ? { label: t('exam.sit'), onPress: () => navigation.navigate('Exam', { quizId: paper.id }) }
    : next && {
        label: t(done ? 'common.continue' : 'common.start'),
        onPress: () => navigation.navigate('Lesson', { lessonId: next.id }),
      };
  return (
    <Screen
      title={module.title}
      onRefresh={detail.refetch}
      navyFooter
      footer={
        locked && latest ? (
          <UnlockBar module={latest} />
        ) : (
          onward && <Button look="amber" {...onward} />
        )
      }
    >
      <Card flush>
        <Cover subject={module.subject} iconSize={48} style={coverStyle} />
        <Stack style={{ padding: space.lg }}>
          <ModulePills module={module} />
          <Text>{module.summary}</Text>
          {!locked && <DownloadPanel moduleId={moduleId} latest={latest} />}
        </Stack>
      </Card>
      {module.kind === 'lmd' && !locked && <TutoringEntry moduleId={moduleId} />}
      <ModuleContents outline={outline} locked={locked && !download} />
    </Screen>
  );
}
