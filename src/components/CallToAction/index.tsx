import type { ReactNode } from 'react';
import Button, { type ButtonProps } from '../Button';
import Card from '../Card';
import Text from '../Text';

interface Props {
  title: string;
  hint: string;
  action: ButtonProps;
}

export default function CallToAction({ title, hint, action }: Props): ReactNode {
  return (
    <Card look="navy">
      <Text variant="heading" role="heading" color="white">
        {title}
      </Text>
      <Text color="white">{hint}</Text>
      <Button look="amber" {...action} />
    </Card>
  );
}
