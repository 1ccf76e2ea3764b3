import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { roles, type Role } from '../../../contract/schooling';
import OptionCard from '../OptionCard';
import Stack from '../Stack';

const icons = {
  pupil: 'backpack',
  candidate: 'target',
  higher_ed: 'graduationCap',
  parent: 'users',
} as const;

export default function RoleField({
  value,
  onChange,
}: {
  value: Role | null;
  onChange(role: Role): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" role="radiogroup" aria-label={t('account.role')}>
      {roles.map(role => (
        <OptionCard
          key={role}
          label={t(`account.roles.${role}`)}
          detail={t(`account.roleHints.${role}`)}
          icon={icons[role]}
          selected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </Stack>
  );
}
