import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { withRole, type ProfileDraft } from '../../utils/schooling';
import Section from '../Section';
import NameField from './NameField';
import RoleField from './RoleField';

export default function PersonFields({
  value,
  onChange,
}: {
  value: ProfileDraft;
  onChange(value: ProfileDraft): void;
}): ReactNode {
  return (
    <>
      <NameField value={value.name} onChange={name => onChange({ ...value, name })} />
      <Section title={useTranslation().t('account.role')}>
        <RoleField
          value={value.role}
          onChange={role => onChange({ ...value, ...withRole(value, role) })}
        />
      </Section>
    </>
  );
}
