import { and, eq, lt, sql } from 'drizzle-orm';
import { Failure } from '../../contract/errors';
import { limits } from '../../contract/limits';
import { cleanCode } from '../../contract/rules/text';
import { DAY, MINUTE } from '../../contract/time';
import { fromNow, inTransaction, type Context } from '../context';
import { signInCodes } from '../db/schema/accounts';
import { keyedHash, randomCode } from '../secrets';

/** Earlier codes stay valid, because an SMS can arrive after its successor. */
export async function issueCode(
  ctx: Context,
  destination: string,
  deliver: (code: string) => Promise<void>,
): Promise<void> {
  const code = randomCode(limits.codeDigits, '0123456789');
  // Unsent codes count against no limit, so they must never be valid.
  await deliver(code);
  await ctx.db.insert(signInCodes).values({
    destinationHash: keyedHash(ctx, 'destination', destination),
    codeHash: keyedHash(ctx, destination, code),
    expiresAt: fromNow(ctx, limits.codeMinutes * MINUTE),
  });
}

/** Checks a code, then spends it in one transaction with the work that it allows. */
export async function withCode<T>(
  ctx: Context,
  destination: string,
  typed: string,
  work: (ctx: Context) => Promise<T>,
): Promise<T> {
  const forDestination = eq(
    signInCodes.destinationHash,
    keyedHash(ctx, 'destination', destination),
  );
  const codeHash = keyedHash(ctx, destination, cleanCode(typed));
  // Counted before it is judged, so guesses sent together can't exceed the limit.
  const codes = await ctx.db
    .update(signInCodes)
    .set({ guesses: sql`${signInCodes.guesses} + (${signInCodes.codeHash} <> ${codeHash})::int` })
    .where(forDestination)
    .returning();

  const match = codes.find(code => code.codeHash === codeHash);
  if (!match) {
    const allSpent = codes.length > 0 && codes.every(code => code.guesses >= limits.codeGuesses);
    throw new Failure(allSpent ? 'too_many_code_guesses' : 'code_wrong');
  }
  if (match.used) throw new Failure('code_used');
  if (match.guesses >= limits.codeGuesses) throw new Failure('too_many_code_guesses');
  if (match.expiresAt <= ctx.now()) throw new Failure('code_expired');

  return inTransaction(ctx, async tx => {
    const spent = await tx.db
      .update(signInCodes)
      .set({ used: true })
      .where(and(forDestination, eq(signInCodes.used, false)))
      .returning();
    if (!spent.some(code => code.id === match.id)) throw new Failure('code_used');
    return work(tx);
  });
}

export async function dropOldCodes(ctx: Context): Promise<void> {
  await ctx.db.delete(signInCodes).where(lt(signInCodes.expiresAt, fromNow(ctx, -DAY)));
}
