import { createParser } from 'eventsource-parser';
import type { Input, Reply, RouteName } from '../../contract/api';
import { Failure, type ErrorReply } from '../../contract/errors';
import type { Api } from './api';
import { bodyOf, failureIn } from './transport';

/** Calls a streamed route. React Native's `fetch` can't stream, so it reads the text as it grows. */
export async function callStreamed<Name extends RouteName>(
  api: Api,
  name: Name,
  input: Input<Name>,
  onText?: (soFar: string) => void,
): Promise<Reply<Name>> {
  let ending: { event?: string; data: string } | undefined;
  let written = '';
  let read = 0;
  const parser = createParser({
    onEvent(event) {
      if (event.event === 'delta') written += (JSON.parse(event.data) as { text: string }).text;
      else ending = event;
    },
  });

  function feed(received: unknown): void {
    if (typeof received !== 'string') return;
    parser.feed(received.slice(read));
    read = received.length;
    onText?.(written);
  }

  const reply = await api.send(name, input, {
    responseType: 'text',
    onDownloadProgress({ event }) {
      const { status, responseText } =
        (event as { target?: { status: number; responseText: string } }).target ?? {};
      if (status === 200) feed(responseText);
    },
  });
  feed(bodyOf(reply));

  if (!ending) throw new Failure('offline');
  if (ending.event === 'error') throw failureIn(JSON.parse(ending.data) as ErrorReply);
  return JSON.parse(ending.data) as Reply<Name>;
}
