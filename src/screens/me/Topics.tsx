import type { ReactNode } from 'react';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Text from '../../components/Text';

/** Headed texts in the order of their translation file, a sentence at a time for slow readers. */
export default function Topics({
  topics,
}: {
  topics: Record<string, { title: string; text: string }>;
}): ReactNode {
  return Object.values(topics).map(({ title, text }) => (
    <Section key={title} title={title}>
      <Stack gap="sm">
        {text.split(/(?<=\.) /).map(sentence => (
          <Text key={sentence}>{sentence}</Text>
        ))}
      </Stack>
    </Section>
  ));
}
