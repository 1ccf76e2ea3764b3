import type { Context } from '../context';
import { onDuplicate } from '../db/rows';
import type { UserRow } from '../db/schema/accounts';
import { markContactUsed } from '../earnings/referrals';
import type { Contact } from './contact';
import { updateUser } from './users';

/** A contact that belongs to another account is refused: accounts are never merged. */
export async function attachContact(
  tx: Context,
  userId: string,
  contact: Contact,
): Promise<UserRow> {
  await markContactUsed(tx, userId, contact);
  return updateUser(tx, userId, {
    [contact.kind]: contact.address,
    formerPhone: null,
    // Or a long-idle profile would find its new number dormant.
    activeAt: tx.now(),
  }).catch(onDuplicate('contact_taken'));
}
