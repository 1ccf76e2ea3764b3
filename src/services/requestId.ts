import { v4 as newId } from 'uuid';
import { Failure, isPassing } from '../../contract/errors';
import type { Account } from './account';

/**
 * Sends a request that moves money. Its id is saved first and kept until the server gives a
 * verdict, so trying the same `purpose` again, even after a restart, can't pay twice.
 */
export async function withRequestId<T>(
  { drafts }: Pick<Account, 'drafts'>,
  purpose: string,
  send: (requestId: string) => Promise<T>,
): Promise<T> {
  const key = `requests/${purpose}`;
  const requestId = (await drafts.get<string>(key)) ?? newId();
  await drafts.set({ [key]: requestId });
  try {
    const result = await send(requestId);
    await drafts.remove([key]);
    return result;
  } catch (error) {
    if (error instanceof Failure && !isPassing(error)) await drafts.remove([key]);
    throw error;
  }
}
