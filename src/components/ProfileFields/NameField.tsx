import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../contract/limits';
import Field from '../Field';

export function isName(typed: string): boolean {
  return typed.trim() !== '' && typed.trim().length <= limits.nameLength;
}

export default function NameField({
  value,
  onChange,
}: {
  value: string;
  onChange(name: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const problem = value.trim() && !isName(value) ? t('errors.name_too_long') : undefined;
  return (
    <Field
      label={t('account.name')}
      hint={t('account.nameHint')}
      problem={problem}
      value={value}
      onChangeText={onChange}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}
