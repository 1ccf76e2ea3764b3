import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudioOrder } from '../../../contract/api/ai';
import { limits } from '../../../contract/limits';
import { drillLevels } from '../../../contract/studio';
import Button from '../../components/Button';
import Chips from '../../components/Chips';
import Field from '../../components/Field';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import { useSchoolOptions } from '../../hooks/useOptions';
import LessonPicker from './LessonPicker';

interface Props<Order> {
  order: Order;
  onChange(order: StudioOrder): void;
}

export function DrillFields({
  order,
  onChange,
}: Props<Extract<StudioOrder, { kind: 'drill' }>>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('common.language')}>
        <Chips
          label={t('common.language')}
          options={useSchoolOptions(null).language}
          value={order.language}
          onChange={language => onChange({ ...order, language })}
        />
      </Section>
      <Section title={t('ai.studio.level')}>
        <Chips
          label={t('ai.studio.level')}
          options={drillLevels.map(value => ({ value, label: t(`ai.studio.levels.${value}`) }))}
          value={order.level}
          onChange={level => onChange({ ...order, level })}
        />
      </Section>
    </>
  );
}

export function TopicFields({
  order: { kind, topic = '', lessonId },
  onChange,
}: Props<Exclude<StudioOrder, { kind: 'drill' }>>): ReactNode {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  return (
    <Stack>
      <Field
        label={t('ai.studio.topic')}
        hint={t(lessonId ? 'ai.studio.fromLesson' : 'ai.studio.topicHint')}
        problem={topic.trim().length > limits.topicLength ? t('errors.topic_too_long') : undefined}
        value={topic}
        onChangeText={typed => onChange({ kind, topic: typed })}
      />
      <Button
        look="outline"
        icon="bookOpen"
        label={t('ai.studio.pickLesson')}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <LessonPicker
          onPick={({ id, title }) => {
            setPicking(false);
            onChange({ kind, topic: title, lessonId: id });
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Stack>
  );
}
