import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import type { IconName } from '../../components/Icon';
import Loaded from '../../components/Loaded';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import { useSectors } from '../../hooks/queries/useGuidance';
import type { ScreenProps } from '../../navigation/routes';

const sectorIcons: Record<string, IconName> = {
  agriculture: 'wheat',
  food: 'utensils',
  construction: 'hardHat',
  energy: 'zap',
  mechanics: 'wrench',
  digital: 'cpu',
  health: 'heartPulse',
  education: 'school',
  commerce: 'store',
  finance: 'banknote',
  public: 'landmark',
  creative: 'palette',
};

export default function SectorsScreen({ navigation }: ScreenProps<'Sectors'>): ReactNode {
  const { t } = useTranslation();
  const sectors = useSectors();
  const open = (sector?: string): void =>
    navigation.navigate('Opportunities', { type: 'career', sector });
  return (
    <Screen title={t('guidance.lists.career')} onRefresh={sectors.refetch}>
      <Button look="outline" icon="search" label={t('guidance.searchCareers')} onPress={open} />
      <Loaded query={sectors}>
        {({ items }) => (
          <Rows>
            {items.map(({ id, title, summary, openOffers }) => (
              <Row
                key={id}
                icon={sectorIcons[id] ?? 'briefcase'}
                tone="warning"
                title={title}
                detail={summary}
                onPress={() => open(id)}
              >
                {openOffers > 0 && (
                  <Pill tone="success" label={t('guidance.openOffers', { count: openOffers })} />
                )}
              </Row>
            ))}
          </Rows>
        )}
      </Loaded>
    </Screen>
  );
}
