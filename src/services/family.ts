import type { Input } from '../../contract/api';
import { inBackground } from '../utils/inBackground';
import { Account } from './account';
import { Phone } from './phone';
import { withRequestId } from './requestId';

export async function addProfile(
  phone: Phone,
  holder: Account,
  profile: Input<'POST /profiles'>['body'],
): Promise<void> {
  try {
    await phone.admit(await holder.api.call('POST /profiles', { body: profile }));
  } finally {
    // If only the reply was lost, the holder's new count brings the profile in.
    holder.sync.soon();
    inBackground(holder.refresh('GET /profiles'));
  }
}

export async function removeProfile(phone: Phone, holder: Account, id: string): Promise<void> {
  await holder.api.call('DELETE /profiles/:id', { params: { id } });
  const profile = phone.find(id);
  if (profile) await phone.forget(profile, 'erase');
  holder.sync.soon();
  await holder.refresh('GET /profiles');
}

export async function giveCredits(
  holder: Account,
  id: string,
  expectedCost: number,
): Promise<void> {
  // Once the holder has seen the balance move, the same gift again is a new one.
  const user = await withRequestId(
    holder,
    `gift ${id} ${expectedCost} of ${holder.user().creditBalance}`,
    requestId =>
      holder.api.call('POST /profiles/:id/gift', {
        params: { id },
        body: { requestId, expectedCost },
      }),
  );
  await holder.replica.accept({ users: [user] });
  await holder.refresh('GET /profiles');
}
