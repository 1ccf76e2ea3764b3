import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/useAction';
import { useLevelName } from '../../hooks/useLevelName';
import { usePhone } from '../../hooks/usePhone';
import type { Account } from '../../services/account';
import Avatar from '../Avatar';
import Row from '../Row';
import Rows from '../Rows';
import Section from '../Section';

function ProfileRow({ account, onChosen }: { account: Account; onChosen?(): void }): ReactNode {
  const phone = usePhone();
  const levelName = useLevelName();
  const user = useStore(account.replica.state, () => account.user());
  const choose = useAction(async () => {
    onChosen?.();
    await phone.switchTo(account);
  });
  return (
    <Row
      leading={<Avatar name={user.name} />}
      title={user.name}
      detail={levelName(user)}
      onPress={choose.run}
    />
  );
}

/** The other people on this phone. A tap hands it to one of them. */
export default function ProfileList({ onChosen }: { onChosen?(): void }): ReactNode {
  const { t } = useTranslation();
  const { accounts, active } = useStore(usePhone().roster);
  const others = accounts.filter(account => account !== active);
  if (others.length === 0) return null;
  return (
    <Section title={t('family.switch')}>
      <Rows>
        {others.map(account => (
          <ProfileRow key={account.id} account={account} onChosen={onChosen} />
        ))}
      </Rows>
    </Section>
  );
}
