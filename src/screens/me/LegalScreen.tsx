import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useOperator } from '../../hooks/queries/useOperator';
import type { ScreenProps } from '../../navigation/routes';
import Topics from './Topics';

export default function LegalScreen({
  route: {
    params: { page },
  },
}: ScreenProps<'Legal'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen plain title={t(`legal.${page}.title`)}>
      <Topics topics={t(`legal.${page}.topics`, { returnObjects: true })} />
      <Section title={t('legal.operator')}>
        <Loaded query={useOperator()}>
          {({ name, address, email }) => (
            <Text selectable>{[name, address, email].join('\n')}</Text>
          )}
        </Loaded>
      </Section>
    </Screen>
  );
}
