import type { ReactNode } from 'react';
import Stack from '../Stack';
import Text from '../Text';
import Tick from '../Tick';
import Touchable from '../Touchable';

interface Props {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export default function CheckRow({ label, checked, onChange }: Props): ReactNode {
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)}>
      <Stack row>
        <Tick on={checked} />
        <Text variant="label" color={checked ? 'muted' : 'text'}>
          {label}
        </Text>
      </Stack>
    </Touchable>
  );
}
