import { Failure } from '../../contract/errors';
import { HOUR } from '../../contract/time';
import type { SignedIn } from '../accounts/sessions';
import type { Context } from '../context';

/** Anyone at the shared phone can get a sign-in code, so a sign-in alone doesn't prove who it is. */
export function requirePin({ user, session }: SignedIn): void {
  if (user.pinId && session.pinId !== user.pinId) throw new Failure('pin_locked');
}

export function requireHolder(caller: SignedIn): void {
  if (caller.user.holderId) throw new Failure('holder_only');
}

export function requireNoPause(ctx: Context, { user }: Pick<SignedIn, 'user'>): void {
  const hours = Math.ceil(((user.pausedUntil?.getTime() ?? 0) - ctx.now().getTime()) / HOUR);
  if (hours > 0) throw new Failure('account_paused', { hours });
}
