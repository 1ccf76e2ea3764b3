import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { trackKinds } from '../../../contract/guidance';
import { nextCrossroads } from '../../../contract/rules/interests';
import Chips from '../../components/Chips';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import { useTracks } from '../../hooks/queries/useGuidance';
import { useUser } from '../../hooks/useAccount';
import TrackCard, { afterExam } from './TrackCard';

export default function TracksScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const [after, setAfter] = useState(nextCrossroads(user));
  const options = (['BEPC', 'BAC'] as const).map(value => ({
    value,
    label: afterExam(value, user.country),
  }));
  return (
    <Screen title={t('guidance.tracks.title')}>
      <Stack>
        <Chips
          label={t('guidance.tracks.title')}
          options={options}
          value={after}
          onChange={setAfter}
        />
        <Loaded query={useTracks()}>
          {({ items }) =>
            trackKinds
              .flatMap(kind => items.filter(track => track.after === after && track.kind === kind))
              .map(track => <TrackCard key={track.id} track={track} />)
          }
        </Loaded>
      </Stack>
    </Screen>
  );
}
