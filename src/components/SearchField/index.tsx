import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space, useTheme } from '../../theme';
import Field from '../Field';
import Icon from '../Icon';
import IconButton from '../IconButton';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
}

export default function SearchField({ label, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Field
      label={label}
      labelHidden
      placeholder={useTheme().stacked ? t('guidance.search') : label}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={{ paddingLeft: space.md }}>
          <Icon name="search" color="muted" />
        </View>
      }
      trailing={
        value ? (
          <IconButton icon="x" label={t('common.clearSearch')} onPress={() => onChange('')} />
        ) : null
      }
    />
  );
}
