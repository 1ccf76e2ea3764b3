import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message } from '../../../contract/api/chat';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import ReportSheet from '../../components/ReportSheet';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { showToast } from '../../store/toast';

export default function ReportMessageSheet({
  message,
  onClose,
}: {
  message: Message;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { api, chat } = useAccount();
  const { id, threadId, senderId, senderName: name } = message;
  const block = useAction(async (blockedId: string) => {
    await api.call('PUT /blocks/:id', { params: { id: blockedId } });
    showToast(t('chat.blocks.done', { name }));
    onClose();
  }, 'inline');

  return (
    <ReportSheet
      kind="message"
      onReport={reason => chat.line.emit('message:report', { threadId, id, reason })}
      onClose={onClose}
    >
      {senderId && (
        <Button
          small
          look="danger"
          icon="ban"
          label={t('chat.blocks.block', { name })}
          busy={block.busy}
          onPress={() => block.run(senderId)}
        />
      )}
      <Notice tone="danger" message={block.problem} />
    </ReportSheet>
  );
}
