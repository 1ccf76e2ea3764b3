import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import type { Message } from '../../../contract/api/chat';
import { Failure } from '../../../contract/errors';
import Button from '../../components/Button';
import Bubble from '../../components/ChatView/Bubble';
import Notice from '../../components/Notice';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useFile } from '../../hooks/queries/useFile';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { failureText } from '../../i18n';
import { details, formatShortDate, formatTime } from '../../i18n/format';
import type { OutgoingMessage } from '../../services/chat';
import { radius } from '../../theme';

const photoStyle = { width: 180, height: 180, borderRadius: radius.sm };

function Photo({ fileKey }: { fileKey: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uri = useFile(fileKey, true).data;
  const title = t('chat.photo');
  return (
    <Touchable
      aria-label={title}
      style={photoStyle}
      onPress={() =>
        navigation.navigate('File', { fileKey, title, mime: 'image/jpeg', keep: true })
      }
    >
      {uri ? (
        <Image source={{ uri }} style={photoStyle} />
      ) : (
        <Text color="white" centered>
          {title}
        </Text>
      )}
    </Touchable>
  );
}

export function SentBubble({
  message,
  onReport,
}: {
  message: Message;
  onReport(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { id, clock } = useAccount();
  const own = message.senderId === id;
  const today = dayjs(message.sentAt).isSame(clock.now(), 'day');
  return (
    <Bubble
      author={own ? undefined : details(message.senderName, !message.senderId && t('chat.staff'))}
      official={!message.senderId}
      text={message.body}
      status={details(
        !today && formatShortDate(message.sentAt),
        formatTime(message.sentAt),
        own && t('chat.sent'),
      )}
      onOptions={own ? undefined : onReport}
    >
      {message.fileKey && <Photo fileKey={message.fileKey} />}
    </Bubble>
  );
}

export function OutgoingBubble({ message }: { message: OutgoingMessage }): ReactNode {
  const { t } = useTranslation();
  const { chat } = useAccount();
  const discard = useAction(() => chat.discard(message.id));
  return (
    <Stack gap="xs">
      <Bubble text={message.body} status={t(message.failure ? 'chat.notSent' : 'chat.sending')} />
      {message.failure && (
        <Notice tone="danger" message={failureText(new Failure(message.failure))}>
          <Stack row wrap gap="sm">
            <Button
              small
              look="outline"
              label={t('common.retry')}
              onPress={() => void chat.deliver(message)}
            />
            <Button look="plain" label={t('common.delete')} onPress={discard.run} />
          </Stack>
        </Notice>
      )}
    </Stack>
  );
}
