import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Question } from '../../../contract/api/modules';
import Listen from '../Listen';
import OptionCard from '../OptionCard';
import RichText from '../RichText';
import { useSpoken } from '../RichText/material';
import Stack from '../Stack';
import Text from '../Text';

interface Props {
  question: Question;
  choices: number[];
  /** Without it, the question is shown marked. */
  onChange?(choices: number[]): void;
}

export default function QuestionView({ question, choices, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const spoken = useSpoken();
  const multiple = question.type === 'multi';

  function toggle(option: number): void {
    if (!multiple) return onChange?.([option]);
    onChange?.(
      choices.includes(option) ? choices.filter(other => other !== option) : [...choices, option],
    );
  }

  function verdictOn(option: number): 'success' | 'danger' | undefined {
    if (onChange) return undefined;
    if (question.correct.includes(option)) return 'success';
    return choices.includes(option) ? 'danger' : undefined;
  }

  return (
    <Stack>
      {onChange && (
        <Listen
          parts={[
            question.prompt,
            ...question.options.map((option, index) => `${index + 1} : ${option}`),
          ]}
        />
      )}
      <RichText>{question.prompt}</RichText>
      {onChange && (
        <Text variant="caption" color="muted">
          {t(`learning.quiz.${question.type}`)}
        </Text>
      )}
      <Stack
        gap="sm"
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={t(`learning.quiz.${question.type}`)}
      >
        {question.options.map((markdown, option) => {
          const tone = verdictOn(option);
          const verdict = tone && t(`learning.quiz.option.${tone}`);
          return (
            <OptionCard
              key={option}
              label={[spoken(markdown), verdict].filter(Boolean).join(', ')}
              selected={choices.includes(option)}
              multiple={multiple}
              tone={tone}
              disabled={!onChange}
              onPress={() => toggle(option)}
            >
              <RichText>{markdown}</RichText>
              {tone && (
                <Text variant="tag" color={tone}>
                  {verdict}
                </Text>
              )}
            </OptionCard>
          );
        })}
      </Stack>
    </Stack>
  );
}
