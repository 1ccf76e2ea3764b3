import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GuideSection } from '../../../contract/api/guidance';
import Card from '../../components/Card';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Text from '../../components/Text';

export default function GuideSections({ sections }: { sections: GuideSection[] }): ReactNode {
  const { t } = useTranslation();
  return sections.map(({ heading, lines }) => (
    <Section key={heading} title={t(`guidance.headings.${heading}`)}>
      <Card>
        {lines.map((line, index) => (
          <Stack key={index} row gap="sm" align="flex-start">
            {lines.length > 1 && (
              <View aria-hidden>
                <Text variant="message">{heading === 'steps' ? `${index + 1}.` : '•'}</Text>
              </View>
            )}
            <Text variant="message">{line}</Text>
          </Stack>
        ))}
      </Card>
    </Section>
  ));
}
