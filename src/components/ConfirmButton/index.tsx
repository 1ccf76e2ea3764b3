import { useState, type ComponentProps, type ReactNode } from 'react';
import Button, { type ButtonProps } from '../Button';
import ConfirmSheet from '../ConfirmSheet';

type Props = Omit<ButtonProps, 'onPress'> & {
  sheet: Omit<ComponentProps<typeof ConfirmSheet>, 'onClose' | 'confirmLabel'>;
};

/** A button for something that can't be undone, which asks first. */
export default function ConfirmButton({ sheet, ...button }: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button look="danger" {...button} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          destructive
          {...sheet}
          confirmLabel={button.label}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
