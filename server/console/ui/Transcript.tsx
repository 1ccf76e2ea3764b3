import type { JSX } from 'hono/jsx/jsx-runtime';
import type { MessageRow } from '../../db/schema/chat';
import { localTime } from './blocks';

interface Props {
  messages: MessageRow[];
  /** Where this page may fetch a message's photo. */
  photoAt(message: MessageRow): string;
  flaggedId?: string;
}

export function Transcript({ messages, photoAt, flaggedId }: Props): JSX.Element {
  return (
    <ol class="transcript">
      {messages.map(message => (
        <li class={message.id === flaggedId ? 'flagged' : message.staffId ? 'ours' : undefined}>
          <small>
            {message.senderName} · {localTime(message.sentAt)}
          </small>
          {message.removed ? <del>{message.body}</del> : message.body}
          {message.fileKey && !message.removed && (
            <a href={photoAt(message)}>
              <img src={photoAt(message)} alt={`Photo · ${message.senderName}`} />
            </a>
          )}
        </li>
      ))}
    </ol>
  );
}
