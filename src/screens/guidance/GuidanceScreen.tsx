import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CallToAction from '../../components/CallToAction';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import Tiles from '../../components/Tiles';
import { usePath } from '../../hooks/usePath';
import { subjectLooks } from '../../theme/subjects';
import StepProgress from './StepProgress';

export default function GuidanceScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [path] = usePath();
  const nextStep = path.find(step => !step.done);
  const { maths, history, science, english, physics, french } = subjectLooks;
  return (
    <Screen title={t('common.tabs.Guidance')}>
      {path.length > 0 && (
        <Card look="cream" onPress={() => navigate('Path')}>
          <Text variant="heading">{t('guidance.path.title')}</Text>
          {nextStep && <Text>{t('home.nextLesson', { title: nextStep.title })}</Text>}
          <StepProgress done={path.filter(step => step.done).length} total={path.length} />
        </Card>
      )}
      <CallToAction
        title={t('guidance.quiz.invitation')}
        hint={t('guidance.quiz.promise')}
        action={{
          icon: 'compass',
          label: t('guidance.quiz.title'),
          onPress: () => navigate('Questionnaire'),
        }}
      />
      <Rows>
        <Row
          icon="sparkles"
          tone="info"
          title={t('ai.coach.title')}
          detail={t('ai.coach.hint')}
          onPress={() => navigate('Coach')}
        />
        <Row
          icon="layers"
          tone="warning"
          title={t('ai.studio.title')}
          detail={t('ai.studio.hint')}
          onPress={() => navigate('Studio')}
        />
      </Rows>
      <Tiles
        tiles={[
          {
            label: t('guidance.tracks.title'),
            icon: 'signpost',
            ground: maths.ground,
            onPress: () => navigate('Tracks'),
          },
          {
            label: t('guidance.lists.career'),
            icon: 'hardHat',
            ground: history.ground,
            onPress: () => navigate('Sectors'),
          },
          {
            label: t('guidance.lists.job'),
            icon: 'briefcase',
            ground: science.ground,
            onPress: () => navigate('Opportunities', { type: 'job' }),
          },
          {
            label: t('guidance.lists.abroad'),
            icon: 'plane',
            ground: physics.ground,
            onPress: () => navigate('Opportunities', { type: 'abroad' }),
          },
          {
            label: t('guidance.types.vae'),
            icon: 'award',
            ground: english.ground,
            onPress: () => navigate('Opportunity', { id: 'vae' }),
          },
          {
            label: t('guidance.saved.title'),
            icon: 'bookmark',
            ground: french.ground,
            onPress: () => navigate('Saved'),
          },
        ]}
      />
      {path.length === 0 && (
        <Rows>
          <Row
            icon="route"
            tone="success"
            title={t('guidance.path.title')}
            detail={t('guidance.path.noneHint')}
            onPress={() => navigate('Path')}
          />
        </Rows>
      )}
    </Screen>
  );
}
