import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Thread } from '../../../contract/api/chat';
import CountBadge from '../../components/CountBadge';
import Loaded from '../../components/Loaded';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import { useRefetchOnFocus } from '../../hooks/queries/useApiQuery';
import { useThreads } from '../../hooks/queries/useChat';
import { useOnline } from '../../hooks/usePhone';
import GroupActions from './GroupActions';

const kindLooks = {
  support: { icon: 'headset', tone: 'warning' },
  tutoring: { icon: 'graduationCap', tone: 'info' },
  group: { icon: 'users', tone: 'success' },
} as const;
const PREVIEW_LENGTH = 60;

function ThreadRow({ id, kind, title, unread, lastMessage }: Thread): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const characters = [
    ...(lastMessage?.body.replace(/\s+/g, ' ') ||
      t(lastMessage ? 'chat.photo' : `chat.hints.${kind}`)),
  ];
  return (
    <Row
      {...kindLooks[kind]}
      title={title || t('chat.support')}
      detail={
        lastMessage && characters.length > PREVIEW_LENGTH
          ? `${characters.slice(0, PREVIEW_LENGTH).join('')}…`
          : characters.join('')
      }
      value={unread > 0 && <CountBadge count={unread} />}
      onPress={() => navigation.navigate('Thread', { threadId: id })}
    />
  );
}

/** Support first, then the latest. */
function placeOf({ kind, lastMessage }: Thread): string {
  return kind === 'support' ? 'z' : (lastMessage?.sentAt ?? 'y');
}

export default function ChatScreen(): ReactNode {
  const { t } = useTranslation();
  const threads = useRefetchOnFocus(useThreads());
  const online = useOnline();
  return (
    <Screen title={t('common.tabs.Chat')} onRefresh={threads.refetch}>
      <Loaded query={threads}>
        {({ items, schoolGroups }) => (
          <>
            {!online && <Notice tone="warning" message={t('errors.offline')} />}
            <Rows>
              {[...items]
                .sort((a, b) => (placeOf(a) < placeOf(b) ? 1 : -1))
                .map(thread => (
                  <ThreadRow key={thread.id} {...thread} />
                ))}
            </Rows>
            <GroupActions schoolGroups={schoolGroups} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
