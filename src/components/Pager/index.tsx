import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button, { type ButtonProps } from '../Button';
import IconButton from '../IconButton';
import Stack from '../Stack';

export default function Pager({
  onPrevious,
  forward,
}: {
  onPrevious?(): void;
  forward: ButtonProps;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack row>
      <IconButton
        icon="arrowLeft"
        label={t('common.previous')}
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <Stack grow>
        <Button {...forward} />
      </Stack>
    </Stack>
  );
}
