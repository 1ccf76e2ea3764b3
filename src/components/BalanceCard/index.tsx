import type { PropsWithChildren, ReactNode } from 'react';
import Card from '../Card';
import Stack from '../Stack';
import Text from '../Text';

interface Props extends PropsWithChildren {
  label: string;
  amount: string;
}

export default function BalanceCard({ label, amount, children }: Props): ReactNode {
  return (
    <Card look="navy">
      <Stack gap="none" accessible>
        <Text variant="smallLabel" color="white">
          {label}
        </Text>
        <Text variant="display" color="white">
          {amount}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}
