import type { Input } from '../../contract/api';
import type { User } from '../../contract/api/accounts';
import { DAY } from '../../contract/time';
import { inBackground } from '../utils/inBackground';
import type { Account } from './account';
import type { Phone } from './phone';
import { withRequestId } from './requestId';

type NewProfile = Input<'POST /profiles'>['body'];

const CHECKED_AT = 'familyCheckedAt';

function profilesOn(phone: Phone, holder: Account): Account[] {
  return phone.roster.getState().accounts.filter(account => account.user().holderId === holder.id);
}

/** Brings in the profiles that this phone lacks. Those that went find out why by syncing. */
export async function matchFamily(phone: Phone, holder: Account, family: User[]): Promise<void> {
  for (const profile of profilesOn(phone, holder))
    if (!family.some(({ id }) => id === profile.id)) profile.sync.soon();
  await Promise.all(family.map(({ id }) => phone.fetchProfile(holder, id)));
}

/** The holder's count shows most changes. A daily look catches one profile replacing another. */
export async function gatherFamily(phone: Phone, holder: Account): Promise<void> {
  const { profileCount } = holder.user();
  const now = phone.clock.now();
  const checkedAt = (await holder.cache.get<number>(CHECKED_AT)) ?? 0;
  const lookDue = profileCount > 0 && Math.abs(now - checkedAt) > DAY;
  if (profilesOn(phone, holder).length === profileCount && !lookDue) return;
  const { items } = await holder.api.call('GET /profiles', {});
  await holder.cache.set({ [CHECKED_AT]: now });
  await matchFamily(phone, holder, items);
}

function isSamePerson(user: User, { name, role, grade = null }: NewProfile): boolean {
  const letters = (typed: string): string => typed.replace(/\s/g, '').normalize();
  return letters(user.name) === letters(name) && user.role === role && user.grade === grade;
}

/** Whatever became of a request, its reply included, this shows the family as it now stands. */
function reviewFamily(holder: Account): void {
  holder.sync.soon();
  inBackground(holder.refresh('GET /profiles'));
}

export async function addProfile(
  phone: Phone,
  holder: Account,
  profile: NewProfile,
): Promise<void> {
  try {
    // After a lost reply, trying again must not add the same person twice.
    const { items } = await holder.api.call('GET /profiles', {});
    if (items.some(user => isSamePerson(user, profile))) await matchFamily(phone, holder, items);
    else await phone.admit(await holder.api.call('POST /profiles', { body: profile }));
  } finally {
    reviewFamily(holder);
  }
}

export async function removeProfile(phone: Phone, holder: Account, id: string): Promise<void> {
  try {
    await holder.api.call('DELETE /profiles/:id', { params: { id } });
    const profile = phone.find(id);
    if (profile) await phone.forget(profile, 'erase');
  } finally {
    reviewFamily(holder);
  }
}

/** A gift is the same one for as long as it starts from the same balance. */
export async function giveCredits(
  holder: Account,
  id: string,
  expectedCost: number,
  balanceAtStart: number = holder.user().creditBalance,
): Promise<void> {
  const user = await withRequestId(
    holder,
    `gift ${id} ${expectedCost} of ${balanceAtStart}`,
    requestId =>
      holder.api.call('POST /profiles/:id/gift', {
        params: { id },
        body: { requestId, expectedCost },
      }),
  );
  await holder.replica.accept({ users: [user] });
  await holder.refresh('GET /profiles');
}
