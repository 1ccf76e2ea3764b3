import { createStore } from 'zustand/vanilla';
import type { User } from '../../contract/api/accounts';
import { Failure } from '../../contract/errors';
import { HOUR, SECOND } from '../../contract/time';
import type { Clock } from '../device/clock';
import type { Keychain } from '../device/storage';
import { FORMAT } from '../offline/localStore';
import type { Replica } from '../offline/replica';
import type { Api } from './api';

interface Remembered {
  pinId: string;
  pin: string;
  misses: number;
}

interface PinParts {
  id: string;
  api: Api;
  clock: Clock;
  replica: Replica;
  user(): User;
}

const FREE_MISSES = 3;
const FIRST_WAIT = 30 * SECOND;

/** A profile's PIN. The server checks it once on each phone, and the keychain from then on. */
export class PinLock {
  /** The ids of the PINs entered or chosen since the lock last closed. */
  readonly state = createStore<{ openFor: (string | null)[] }>(() => ({ openFor: [] }));
  private readonly key: string;
  // On the ticking clock and from launch, so that neither a new date nor a restart shortens a wait.
  private missedAt: number;

  constructor(
    private readonly account: PinParts,
    private readonly keychain: Keychain,
  ) {
    this.key = `${FORMAT}.pin.${account.id}`;
    this.missedAt = account.clock.ticks();
  }

  isClosed(): boolean {
    const { pinId } = this.account.user();
    return !!pinId && !this.state.getState().openFor.includes(pinId);
  }

  close(): void {
    this.state.setState({ openFor: [] });
  }

  async open(pin: string): Promise<void> {
    const known = JSON.parse((await this.keychain.get(this.key)) ?? 'null') as Remembered | null;
    if (!known || known.pinId !== this.account.user().pinId) {
      return this.adopt(await this.account.api.call('POST /me/pin/check', { body: { pin } }), pin);
    }

    const wait =
      known.misses < FREE_MISSES
        ? 0
        : Math.min(FIRST_WAIT * 2 ** (known.misses - FREE_MISSES), HOUR);
    const seconds = Math.ceil((this.missedAt + wait - this.account.clock.ticks()) / SECOND);
    if (seconds > 0) throw new Failure('pin_wait', { seconds });

    const right = pin === known.pin;
    await this.keychain.set(
      this.key,
      JSON.stringify({ ...known, misses: right ? 0 : known.misses + 1 }),
    );
    if (right) return this.state.setState({ openFor: [known.pinId] });
    this.missedAt = this.account.clock.ticks();
    throw new Failure('pin_wrong');
  }

  async set(pin: string | null): Promise<void> {
    await this.adopt(await this.account.api.call('PUT /me/pin', { body: { pin } }), pin);
  }

  async reset(code: string): Promise<void> {
    await this.adopt(await this.account.api.call('POST /me/pin/reset', { body: { code } }), null);
  }

  forget(): Promise<void> {
    return this.keychain.remove(this.key);
  }

  private async adopt(user: User, pin: string | null): Promise<void> {
    const { pinId } = user;
    await (pin && pinId
      ? this.keychain.set(this.key, JSON.stringify({ pinId, pin, misses: 0 }))
      : this.forget());
    this.state.setState(({ openFor }) => ({ openFor: [...openFor, pinId] }));
    await this.account.replica.accept({ users: [user] });
  }
}
