import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure } from '../../../contract/errors';
import { limits } from '../../../contract/limits';
import type { ReportReason } from '../../../contract/reports';
import { useAccount } from '../../hooks/useAccount';
import Button from '../Button';
import Field from '../Field';
import ReportSheet from '../ReportSheet';

/** Lets a learner report a mistake in a lesson or a question, even offline. */
export default function MistakeButton({ subjectId }: { subjectId: string }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [reporting, setReporting] = useState(false);
  const [note, setNote] = useState('');

  async function report(reason: ReportReason<'content'>): Promise<void> {
    if (note.length > limits.messageLength) throw new Failure('text_too_long');
    await account.queue({ kind: 'mistake', subjectId, reason, note }, []);
    setNote('');
  }

  return (
    <>
      <Button
        look="plain"
        label={t('chat.report.titles.content')}
        onPress={() => setReporting(true)}
      />
      {reporting && (
        <ReportSheet kind="content" onReport={report} onClose={() => setReporting(false)}>
          <Field multiline label={t('learning.mistakeNote')} value={note} onChangeText={setNote} />
        </ReportSheet>
      )}
    </>
  );
}
