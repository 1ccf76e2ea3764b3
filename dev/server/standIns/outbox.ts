import type { Mail } from '../../../server/gateways/mail';
import type { Sms } from '../../../server/gateways/sms';

export interface SentMessage {
  to: string;
  text: string;
}

/** Stands in for both mail and SMS, and keeps what was sent, newest first. */
export class Outbox implements Mail, Sms {
  items: SentMessage[] = [];

  constructor(private readonly onSend?: (message: SentMessage) => void) {}

  async send({ to, text }: SentMessage): Promise<void> {
    this.items = [{ to, text }, ...this.items.slice(0, 499)];
    this.onSend?.({ to, text });
  }
}
