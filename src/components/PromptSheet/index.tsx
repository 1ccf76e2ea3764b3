import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { useAction } from '../../hooks/useAction';
import Button from '../Button';
import DiscardSheet from '../DiscardSheet';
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
  const [leaving, setLeaving] = useState(false);
  const submit = useAction(() => onSubmit(text.trim()).then(onClose), 'inline');
  return (
    <Sheet title={title} onClose={text.trim() ? () => setLeaving(true) : onClose}>
      <Field {...field} autoFocus value={text} onChangeText={setText} problem={submit.problem} />
      <Button
        label={t('common.confirm')}
        disabled={!text.trim()}
        busy={submit.busy}
        onPress={submit.run}
      />
      {leaving && <DiscardSheet onDiscard={onClose} onClose={() => setLeaving(false)} />}
    </Sheet>
  );
}
