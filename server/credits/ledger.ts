import type { DebitRequest } from '../../contract/api/credits';
import { Failure } from '../../contract/errors';
import type { Context } from '../context';
import { onDuplicate } from '../db/rows';
import type { UserRow } from '../db/schema/accounts';
import { creditTxns } from '../db/schema/credits';

type Movement = Omit<typeof creditTxns.$inferInsert, 'createdAt'>;

export async function moveCredits(ctx: Context, movement: Movement): Promise<void> {
  if (movement.delta !== 0)
    await ctx.db.insert(creditTxns).values({ ...movement, createdAt: ctx.now() });
}

/** Charges a user whom this transaction has locked, and only the price that they saw. */
export async function debit(
  tx: Context,
  user: UserRow,
  { requestId, expectedCost }: DebitRequest,
  { cost, ...movement }: { cost: number } & Pick<Movement, 'reason' | 'moduleTitle'>,
): Promise<void> {
  if (cost !== expectedCost) throw new Failure('price_changed', { cost });
  if (cost > user.creditBalance) throw new Failure('insufficient_credits');
  await moveCredits(tx, { ...movement, userId: user.id, delta: -cost, requestId }).catch(
    onDuplicate('request_id_taken'),
  );
}
