import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findCountry } from '../../../contract/countries';
import { useCountryOptions } from '../../hooks/useOptions';
import { space } from '../../theme';
import Chips from '../Chips';
import Field from '../Field';
import Icon from '../Icon';
import Sheet from '../Sheet';
import Stack from '../Stack';
import Text from '../Text';
import Touchable from '../Touchable';

export interface ContactDraft {
  kind: 'phone' | 'email';
  identifier: string;
  country: string;
}

interface Props {
  value: ContactDraft;
  problem?: string;
  onChange(value: ContactDraft): void;
  onSubmit(): void;
}

export default function ContactField({ value, problem, onChange, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const options = useCountryOptions();
  const country = findCountry(value.country);
  const shared = {
    value: value.identifier,
    problem,
    onChangeText: (identifier: string) => onChange({ ...value, identifier }),
    onSubmitEditing: () => onSubmit(),
  };

  if (value.kind === 'email') {
    return (
      <Field
        key="email"
        {...shared}
        label={t('account.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    );
  }
  const prefix = `${country?.code ?? ''} +${country?.dialCode ?? ''}`;
  const countryName = options.find(option => option.value === value.country)?.label;
  return (
    <>
      <Field
        {...shared}
        label={t('account.phone')}
        placeholder={country?.mobileExample}
        hint={country ? undefined : t('account.typeDialCode')}
        inputMode="tel"
        autoComplete="tel"
        leading={
          <Touchable
            aria-label={`${t('account.country')}, ${countryName}, ${prefix}`}
            onPress={() => setChoosing(true)}
            style={{ paddingLeft: space.md }}
          >
            <Stack row gap="xs">
              <Text variant="smallLabel">{prefix}</Text>
              <Icon name="chevronDown" size={16} />
            </Stack>
          </Touchable>
        }
      />
      {choosing && (
        <Sheet title={t('account.country')} onClose={() => setChoosing(false)}>
          <Chips
            label={t('account.country')}
            options={options}
            value={value.country}
            onChange={code => {
              setChoosing(false);
              onChange({ ...value, country: code });
            }}
          />
        </Sheet>
      )}
    </>
  );
}
