import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { tryTrack } from '../../../contract/rules/path';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { narrow } from '../../hooks/queries/loading';
import { useTracks } from '../../hooks/queries/useGuidance';
import { showFailure } from '../../hooks/useAction';
import { usePath } from '../../hooks/usePath';
import type { ScreenProps } from '../../navigation/routes';
import GuideSections from './GuideSections';
import { TrackPills } from './TrackCard';

export default function TrackScreen({ route, navigation }: ScreenProps<'Track'>): ReactNode {
  const { t } = useTranslation();
  const [path, editPath] = usePath();
  const query = narrow(useTracks(), ({ items }) => items.find(({ id }) => id === route.params.id));
  const track = query.data;
  if (!track)
    return (
      <Screen title={t('guidance.types.track')}>
        <Loaded query={query} />
      </Screen>
    );

  const additions = tryTrack(path, track);
  function openPath(): void {
    editPath(additions).then(() => navigation.navigate('Path'), showFailure);
  }

  return (
    <Screen
      title={t('guidance.types.track')}
      navyFooter
      footer={
        <Button
          look="amber"
          icon="route"
          label={t(additions.length > 0 ? 'guidance.tracks.try' : 'guidance.path.see')}
          onPress={openPath}
        />
      }
    >
      <Card look="cream">
        <Text variant="title" role="heading">
          {track.title}
        </Text>
        <Text>{track.summary}</Text>
        <TrackPills {...track} />
      </Card>
      <GuideSections sections={[...track.sections, { heading: 'steps', lines: track.steps }]} />
      <Section title={t('guidance.tracks.careers')}>
        <Rows>
          {track.careers.map(({ id, title }) => (
            <Row key={id} title={title} onPress={() => navigation.push('Opportunity', { id })} />
          ))}
        </Rows>
      </Section>
    </Screen>
  );
}
