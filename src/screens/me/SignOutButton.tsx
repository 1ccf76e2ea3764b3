import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import Notice from '../../components/Notice';
import { useAccount, useOutbox } from '../../hooks/useAccount';
import { usePhone } from '../../hooks/usePhone';

export default function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const account = useAccount();
  const unsent = useOutbox().length;
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        look="danger"
        icon="logOut"
        label={t('me.signOut.title')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          destructive
          title={t('me.signOut.question')}
          message={t('me.signOut.effect')}
          confirmLabel={t('me.signOut.title')}
          onConfirm={() => phone.signOut(account)}
          onClose={() => setAsking(false)}
        >
          {unsent > 0 && (
            <Notice tone="warning" message={t('me.signOut.unsent', { count: unsent })} />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
