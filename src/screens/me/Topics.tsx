import type { ReactNode } from 'react';
import Section from '../../components/Section';
import Text from '../../components/Text';

/** Headed paragraphs, in the order of their translation file. */
export default function Topics({
  topics,
}: {
  topics: Record<string, { title: string; text: string }>;
}): ReactNode {
  return Object.values(topics).map(({ title, text }) => (
    <Section key={title} title={title}>
      <Text>{text}</Text>
    </Section>
  ));
}
