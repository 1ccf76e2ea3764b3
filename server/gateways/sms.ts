import { limits } from '../../contract/limits';
import { SECOND } from '../../contract/time';

export interface Sms {
  /** The text must fit one GSM-7 message: Kannel silently mangles or cuts any other. */
  send(message: { to: string; text: string }): Promise<void>;
}

/** `sendUrl` is Kannel's `sendsms` address, with the account's `username`, `password` and `from`. */
export function kannelSms(sendUrl: string): Sms {
  return {
    async send({ to, text }) {
      const url = new URL(sendUrl);
      url.searchParams.set('to', to);
      url.searchParams.set('text', text);
      url.searchParams.set('charset', 'UTF-8');
      url.searchParams.set('validity', String(limits.codeMinutes));
      const reply = await fetch(url, { signal: AbortSignal.timeout(10 * SECOND) });
      const outcome = await reply.text();
      if (reply.status !== 202) throw new Error(`Kannel answered ${reply.status}: ${outcome}`);
    },
  };
}
