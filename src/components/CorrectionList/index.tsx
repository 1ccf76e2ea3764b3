import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { Question } from '../../../contract/api/modules';
import Card from '../Card';
import Correction from '../Correction';
import { useScrollProps } from '../Screen/useScrollProps';
import Text from '../Text';

interface Props {
  header: ReactElement;
  questions: Question[];
  choices: number[][];
}

/** The body of a `fixed` screen that goes over a finished quiz. */
export default function CorrectionList({ header, questions, choices }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <FlatList
      {...useScrollProps('lg')}
      data={questions}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <Card>
          <Text variant="smallLabel" role="heading" color="muted">
            {t('learning.quiz.place', { number: index + 1, total: questions.length })}
          </Text>
          <Correction question={item} choices={choices[index] ?? []} />
        </Card>
      )}
    />
  );
}
