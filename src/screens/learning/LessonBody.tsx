import { memo, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { Lesson } from '../../../contract/api/modules';
import { splitLesson, type LessonBlock } from '../../../contract/rules/markup';
import type { Language } from '../../../contract/schooling';
import Callout from '../../components/Callout';
import MistakeButton from '../../components/MistakeButton';
import RichText from '../../components/RichText';
import { useScrollProps } from '../../components/Screen/useScrollProps';
import Text from '../../components/Text';
import i18n from '../../i18n';
import { details } from '../../i18n/format';

const boxLooks = {
  aim: { tone: 'info', icon: 'target' },
  example: { tone: 'warning', icon: 'pencilLine' },
  mistake: { tone: 'danger', icon: 'triangleAlert' },
  summary: { tone: 'success', icon: 'bookmarkCheck' },
} as const;

export function boxTitle(
  { kind, title }: Required<LessonBlock>['box'],
  language: Language,
): string {
  return details(i18n.t(`learning.boxes.${kind}`, { lng: language }), title);
}

function Block({ box, markdown, language }: LessonBlock & { language: Language }): ReactNode {
  const text = <RichText>{markdown}</RichText>;
  return box ? (
    <Callout {...boxLooks[box.kind]} title={boxTitle(box, language)}>
      {text}
    </Callout>
  ) : (
    text
  );
}

/** A list, so that the top of a long lesson shows before the rest is laid out. */
export default memo(function LessonBody({
  lesson,
  language,
}: {
  lesson: Lesson;
  language: Language;
}): ReactNode {
  return (
    <FlatList
      {...useScrollProps('xl')}
      data={splitLesson(lesson.bodyMarkdown)}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      ListHeaderComponent={
        <Text variant="title" role="heading" accessibilityLanguage={language}>
          {lesson.title}
        </Text>
      }
      ListFooterComponent={<MistakeButton subjectId={lesson.id} />}
      renderItem={({ item }) => <Block {...item} language={language} />}
    />
  );
});
