import type { Gateways } from '../../../server/gateways';
import { Outbox, type SentMessage } from './outbox';

export class StandIns {
  readonly outbox: Outbox;

  constructor(onSend?: (message: SentMessage) => void) {
    this.outbox = new Outbox(onSend);
  }

  get gateways(): Gateways {
    return { mail: this.outbox, sms: this.outbox };
  }
}
