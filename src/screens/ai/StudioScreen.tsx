import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { studioCosts, studioKinds } from '../../../contract/studio';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useRecords } from '../../hooks/useAccount';
import { details, formatDate } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';

const kindIcons = { flashcards: 'layers', exercises: 'listChecks', drill: 'languages' } as const;

export default function StudioScreen({ navigation }: ScreenProps<'Studio'>): ReactNode {
  const { t } = useTranslation();
  const sets = Object.values(useRecords('studioSets')).sort((a, b) =>
    a.createdAt < b.createdAt ? 1 : -1,
  );
  return (
    <Screen title={t('ai.studio.title')}>
      <Section title={t('ai.studio.create')}>
        <Rows>
          {studioKinds.map(kind => (
            <Row
              key={kind}
              icon={kindIcons[kind]}
              tone="warning"
              title={t(`ai.studio.kinds.${kind}`)}
              value={<Pill tone="info" label={t('common.credits', { count: studioCosts[kind] })} />}
              onPress={() => navigation.navigate('StudioOrder', { kind })}
            />
          ))}
        </Rows>
      </Section>
      <Section title={t('ai.studio.mine')} hint={t('ai.studio.mineHint')}>
        {sets.length > 0 && (
          <Rows>
            {sets.map(({ id, kind, title, createdAt }) => (
              <Row
                key={id}
                icon={kindIcons[kind]}
                tone="info"
                title={title}
                detail={details(t(`ai.studio.kinds.${kind}`), formatDate(createdAt))}
                onPress={() => navigation.navigate('StudioSet', { id })}
              />
            ))}
          </Rows>
        )}
      </Section>
    </Screen>
  );
}
