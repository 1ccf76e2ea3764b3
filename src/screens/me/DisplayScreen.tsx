import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Chips from '../../components/Chips';
import ComfortFields from '../../components/ProfileFields/ComfortFields';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { showFailure } from '../../hooks/useAction';
import { usePhone, usePreferences } from '../../hooks/usePhone';

const appearances = ['system', 'light', 'dark'] as const;

export default function DisplayScreen(): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  return (
    <Screen title={t('me.display')}>
      <ComfortFields />
      <Section title={t('me.theme')}>
        <Chips
          label={t('me.theme')}
          options={appearances.map(value => ({ value, label: t(`me.themes.${value}`) }))}
          value={usePreferences().appearance}
          onChange={appearance => void phone.setPreferences({ appearance }).catch(showFailure)}
        />
      </Section>
    </Screen>
  );
}
