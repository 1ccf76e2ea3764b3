import type { PropsWithChildren, ReactNode } from 'react';
import Stack from '../Stack';
import Text from '../Text';

interface Props extends PropsWithChildren {
  title: string;
  hint?: string;
}

export default function Section({ title, hint, children }: Props): ReactNode {
  return (
    <Stack>
      <Stack gap="none">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}
