import type { Tokens } from '../../contract/api/accounts';
import { Failure, hasCode } from '../../contract/errors';
import { limits } from '../../contract/limits';
import { MINUTE } from '../../contract/time';
import type { Clock } from '../device/clock';
import type { Keychain } from '../device/storage';
import { FORMAT } from '../offline/localStore';
import { bodyOf, exchange, type Transport } from './transport';

interface HeldTokens extends Tokens {
  obtainedAt: number;
}

const RENEW_AFTER = (limits.accessTokenMinutes - 2) * MINUTE;

/** The one owner of a user's tokens. */
export class Session {
  private held?: HeldTokens;
  private renewal?: Promise<string>;
  private readonly key: string;
  ended = false;

  constructor(
    userId: string,
    private readonly parts: {
      transport: Transport;
      keychain: Keychain;
      clock: Clock;
      onRefused(): void;
    },
  ) {
    this.key = `${FORMAT}.tokens.${userId}`;
  }

  async keep({ accessToken, refreshToken }: Tokens): Promise<void> {
    if (this.ended) throw new Failure('session_ended');
    const held = { accessToken, refreshToken, obtainedAt: this.parts.clock.now() };
    // Saved before use: using a refresh token retires the one before it.
    await this.parts.keychain.set(this.key, JSON.stringify(held));
    this.held = held;
  }

  /** Pass a token that the server refused to get a newer one. Callers share one renewal. */
  async accessToken(refused?: string): Promise<string> {
    try {
      const { accessToken, refreshToken, obtainedAt } = await this.read();
      const fresh = Math.abs(this.parts.clock.now() - obtainedAt) < RENEW_AFTER;
      if (fresh && accessToken !== refused) return accessToken;
      this.renewal ??= this.renew(refreshToken).finally(() => (this.renewal = undefined));
      return await this.renewal;
    } catch (error) {
      if (hasCode(error, 'session_ended') && !this.ended) this.parts.onRefused();
      throw error;
    }
  }

  async end(): Promise<void> {
    this.ended = true;
    await this.parts.keychain.remove(this.key);
  }

  private async read(): Promise<HeldTokens> {
    if (!this.held) {
      const saved = await this.parts.keychain.get(this.key);
      if (saved) this.held ??= JSON.parse(saved) as HeldTokens;
    }
    if (!this.held || this.ended) throw new Failure('session_ended');
    return this.held;
  }

  private async renew(refreshToken: string): Promise<string> {
    const reply = await exchange(this.parts.transport, {
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken },
    });
    const tokens = bodyOf(reply) as Tokens;
    await this.keep(tokens);
    return tokens.accessToken;
  }
}
