import type { Gateways } from '../../../server/gateways';
import { StandInModel } from './model';
import { StandInOperator } from './operator';
import { Outbox, type SentMessage } from './outbox';
import { StandInStore } from './store';

export class StandIns {
  readonly outbox: Outbox;
  readonly model = new StandInModel();
  readonly store = new StandInStore();
  readonly operator = new StandInOperator();

  constructor(onSend?: (message: SentMessage) => void) {
    this.outbox = new Outbox(onSend);
  }

  get gateways(): Gateways {
    return {
      mail: this.outbox,
      sms: this.outbox,
      stores: { google: this.store },
      payouts: this.operator,
      model: this.model,
    };
  }
}
