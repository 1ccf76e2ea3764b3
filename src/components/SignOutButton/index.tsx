import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { sum } from '../../../contract/rules/numbers';
import { useAccount, useOutbox } from '../../hooks/useAccount';
import { usePhone } from '../../hooks/usePhone';
import ConfirmButton from '../ConfirmButton';
import Notice from '../Notice';

export default function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const account = useAccount();
  const profiles = useStore(phone.roster, roster => roster.accounts).filter(
    other => other.user().holderId === account.id,
  );
  const unsent = useOutbox().length + sum(profiles.map(({ replica }) => replica.pending().length));
  return (
    <ConfirmButton
      icon="logOut"
      label={t('me.signOut.title')}
      sheet={{
        title: t('me.signOut.question'),
        message: t(profiles.length > 0 ? 'me.signOut.familyEffect' : 'me.signOut.effect'),
        children: unsent > 0 && (
          <Notice tone="warning" message={t('me.signOut.unsent', { count: unsent })} />
        ),
        onConfirm: () => phone.signOut(account),
      }}
    />
  );
}
