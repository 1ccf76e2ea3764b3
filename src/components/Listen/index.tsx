import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showFailure } from '../../hooks/useAction';
import { usePhone, usePreferences } from '../../hooks/usePhone';
import { formatNumber } from '../../i18n/format';
import { pageWidth, space } from '../../theme';
import Button from '../Button';
import { useContentLanguage, useSpoken } from '../RichText/material';
import Stack from '../Stack';

const rates = [1, 1.25, 1.5, 0.75];

interface Props {
  /** Pieces of Markdown, read in turn. */
  parts: string[];

  /** Shows even without the audio aid. */
  always?: boolean;
  /** Stands above a list that scrolls, so that Pause stays in reach. */
  docked?: boolean;
}

function Controls({ parts, docked }: Props): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const { reader } = phone;
  const { speechRate } = usePreferences();
  const language = useContentLanguage();
  const text = parts.map(useSpoken()).join('\n');
  const playing = useStore(reader.state, reading => reading.playing && reading.text === text);
  useFocusEffect(
    useCallback(() => {
      return function pauseOnLeaving(): void {
        if (reader.state.getState().text === text) reader.pause();
      };
    }, [reader, text]),
  );

  const toggle = (): void =>
    playing ? reader.pause() : void reader.play(text, language).catch(showFailure);
  const changeRate = (): void =>
    void phone
      .setPreferences({ speechRate: rates[(rates.indexOf(speechRate) + 1) % rates.length] })
      .catch(showFailure);
  return (
    <Stack
      row
      wrap
      gap="sm"
      style={docked && [pageWidth, { paddingHorizontal: space.lg, paddingVertical: space.sm }]}
    >
      <Button
        small
        look="outline"
        icon={playing ? 'pause' : 'volume2'}
        label={t(playing ? 'common.pause' : 'common.listen')}
        onPress={toggle}
      />
      {playing && (
        <Button
          small
          look="outline"
          label={t('common.speed', { rate: formatNumber(speechRate) })}
          onPress={changeRate}
        />
      )}
    </Stack>
  );
}

export default function Listen(props: Props): ReactNode {
  return (usePreferences().a11y.audio || props.always) && <Controls {...props} />;
}
