import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountContext } from '../../hooks/useAccount';
import { showFailure } from '../../hooks/useAction';
import { useSchoolOptions } from '../../hooks/useOptions';
import { usePhone, usePreferences } from '../../hooks/usePhone';
import type { Preferences } from '../../store/preferences';
import Chips from '../Chips';
import Rows from '../Rows';
import Section from '../Section';
import SwitchRow from '../SwitchRow';

const aids = ['largeText', 'highContrast', 'audio', 'extraTime'] as const;

/** Language and accessibility. Each change applies at once, signed in or not. */
export default function ComfortFields(): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const account = use(AccountContext);
  const { language, a11y } = usePreferences();

  function change(fields: Partial<Pick<Preferences, 'language' | 'a11y'>>): void {
    (account?.editProfile(fields) ?? phone.setPreferences(fields)).catch(showFailure);
  }

  return (
    <>
      <Section title={t('common.language')}>
        <Chips
          label={t('common.language')}
          options={useSchoolOptions(null).language}
          value={language}
          onChange={chosen => change({ language: chosen })}
        />
      </Section>
      <Section title={t('account.accessibility')}>
        <Rows>
          {aids.map(aid => (
            <SwitchRow
              key={aid}
              title={t(`account.aids.${aid}`)}
              detail={t(`account.aidHints.${aid}`)}
              on={a11y[aid]}
              onChange={on => change({ a11y: { ...a11y, [aid]: on } })}
            />
          ))}
        </Rows>
      </Section>
    </>
  );
}
