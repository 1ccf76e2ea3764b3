import type { ReactNode } from 'react';
import { space } from '../../theme';
import type { Tone } from '../../theme/colors';
import Button, { type ButtonProps } from '../Button';
import Card from '../Card';
import type { IconName } from '../Icon';
import IconDisc from '../IconDisc';
import Stack from '../Stack';
import Text from '../Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint: string;
  action?: ButtonProps;
}

export default function EmptyState({ icon, tone, title, hint, action }: Props): ReactNode {
  return (
    <Card style={{ paddingVertical: space.xl }}>
      <Stack align="center">
        <IconDisc icon={icon} tone={tone} size={88} />
      </Stack>
      <Text variant="heading" role="heading" centered>
        {title}
      </Text>
      <Text color="muted" centered>
        {hint}
      </Text>
      {action && <Button {...action} />}
    </Card>
  );
}
