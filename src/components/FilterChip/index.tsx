import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../Chip';
import Chips, { type Option } from '../Chips';
import Sheet from '../Sheet';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** A chip that shows one filter, and opens its options in a sheet. */
export default function FilterChip<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <Chip
        label={chosen?.label ?? label}
        hint={chosen && label}
        icon="chevronDown"
        selected={!!chosen}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Chips
            label={label}
            options={[{ value: undefined, label: t('common.all') }, ...options]}
            value={value}
            onChange={picked => {
              setOpen(false);
              onChange(picked);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
