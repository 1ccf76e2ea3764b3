import type { ReactNode } from 'react';
import Chip from '../Chip';
import Stack from '../Stack';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** One choice among short options. */
export default function Chips<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  return (
    <Stack row wrap gap="sm" role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Stack>
  );
}
