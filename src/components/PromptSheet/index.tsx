import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { useAction } from '../../hooks/useAction';
import Button from '../Button';
import Field from '../Field';
import Sheet from '../Sheet';

interface Props extends Pick<TextInputProps, 'autoCapitalize' | 'autoCorrect' | 'inputMode'> {
  title: string;
  label: string;
  hint?: string;
  onSubmit(text: string): Promise<unknown>;
  onClose(): void;
}

/** A sheet that asks for one line of text. */
export default function PromptSheet({ title, onSubmit, onClose, ...field }: Props): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const submit = useAction(() => onSubmit(text.trim()).then(onClose), 'inline');
  return (
    <Sheet title={title} onClose={onClose}>
      <Field {...field} autoFocus value={text} onChangeText={setText} problem={submit.problem} />
      <Button
        label={t('common.confirm')}
        disabled={!text.trim()}
        busy={submit.busy}
        onPress={submit.run}
      />
    </Sheet>
  );
}
