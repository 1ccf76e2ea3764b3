import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import { useStore } from 'zustand';
import type { Message, Thread } from '../../../contract/api/chat';
import ChatView from '../../components/ChatView';
import Composer from '../../components/ChatView/Composer';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import UploadSheet from '../../components/UploadSheet';
import { narrow } from '../../hooks/queries/loading';
import { useConversation, useThreads } from '../../hooks/queries/useChat';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDraft } from '../../hooks/useDraft';
import { details } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { OutgoingBubble, SentBubble } from './MessageBubble';
import ReportMessageSheet from './ReportMessageSheet';

/** Holds the draft apart from the messages, so that typing doesn't draw them again. */
function ThreadComposer({ id, onAttach }: { id: string; onAttach?(): void }): ReactNode {
  const { t } = useTranslation();
  const { chat, clock } = useAccount();
  const [draft, setDraft] = useDraft(id);
  const send = useAction(() => {
    const saving = chat.send(id, draft.trim(), clock.now());
    // At once, or a slow disk would wipe the start of the next message.
    setDraft('');
    return saving.catch((error: unknown) => {
      setDraft(draft);
      throw error;
    });
  });
  return (
    <Composer
      label={t('chat.yourMessage')}
      text={draft}
      onChange={setDraft}
      onSend={send.run}
      onAttach={onAttach}
    />
  );
}

function OpenThread({ thread: { id, kind, title } }: { thread: Thread }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, chat, id: myId } = useAccount();
  const conversation = useConversation(id);
  const outgoing = useStore(chat.state, state => state.outgoing);
  const [reporting, setReporting] = useState<Message>();
  const [photoId, setPhotoId] = useState<string>();

  const shown = narrow(conversation, messages => [
    ...messages,
    ...outgoing.filter(
      unsent => unsent.threadId === id && !messages.some(sent => sent.id === unsent.id),
    ),
  ]);
  const isGroup = kind === 'group';
  const latest = conversation.data?.at(-1);
  useAnnouncement(
    latest && latest.senderId !== myId
      ? details(latest.senderName, latest.body || t('chat.photo'))
      : undefined,
  );
  return (
    <Screen
      plain
      fixed
      title={title || t('chat.support')}
      actions={
        isGroup && (
          <IconButton
            icon="users"
            label={t('chat.groups.details')}
            onPress={() => navigation.navigate('Group', { threadId: id })}
          />
        )
      }
    >
      <ChatView
        query={shown}
        onTopReached={() => void chat.conversations.loadOlder(id)}
        welcome={
          <EmptyState
            icon="messageCircle"
            title={t('chat.firstMessage')}
            hint={t(`chat.hints.${kind}`)}
          />
        }
        composer={
          <ThreadComposer id={id} onAttach={isGroup ? undefined : () => setPhotoId(newId())} />
        }
      >
        {message =>
          'seq' in message ? (
            <SentBubble message={message} onReport={() => setReporting(message)} />
          ) : (
            <OutgoingBubble message={message} />
          )
        }
      </ChatView>
      {reporting && (
        <ReportMessageSheet message={reporting} onClose={() => setReporting(undefined)} />
      )}
      {photoId && (
        <UploadSheet
          title={t('chat.sendPhoto')}
          sources={['camera', 'library']}
          send={async (file, onProgress) =>
            chat.conversations.receive(
              await api.upload(
                'POST /threads/:id/photos',
                { params: { id } },
                { file, onProgress, fields: { id: photoId } },
              ),
            )
          }
          onClose={() => setPhotoId(undefined)}
        />
      )}
    </Screen>
  );
}

/** Without a thread's id, it opens the user's support thread. */
export default function ThreadScreen({ route: { params } }: ScreenProps<'Thread'>): ReactNode {
  const { t } = useTranslation();
  const thread = narrow(useThreads(), ({ items }) =>
    items.find(({ id, kind }) => (params ? id === params.threadId : kind === 'support')),
  );
  return thread.data ? (
    <OpenThread key={thread.data.id} thread={thread.data} />
  ) : (
    <Screen title={t('common.tabs.Chat')}>
      <Loaded query={thread} />
    </Screen>
  );
}
