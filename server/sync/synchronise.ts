import type { SyncOutcome, SyncRequest } from '../../contract/api/sync';
import type { SignedIn } from '../accounts/sessions';
import { inTransaction, type Context } from '../context';
import { pull } from './pull';
import { push } from './push';

export async function synchronise(
  ctx: Context,
  caller: SignedIn,
  request: SyncRequest,
): Promise<SyncOutcome> {
  const { user, results, added } =
    request.items.length > 0
      ? await inTransaction(ctx, tx => push(tx, caller, request))
      : { user: caller.user, results: [] };
  return { results, ...(await pull(ctx, user, request.cursor, added)) };
}
