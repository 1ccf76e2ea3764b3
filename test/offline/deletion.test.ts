import { afterEach, expect, test } from 'vitest';
import { unlockModule } from '../../src/services/credits';
import { removeProfile } from '../../src/services/family';
import { deleteAccount, shareExport } from '../../src/services/privacy';
import { namesOn, newFamily, PIN, tracesOn } from '../support/family';
import { HeadlessPhone } from '../support/headlessPhone';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const loseDeletionReply = line => (line.startsWith('DELETE') ? 'loseReply' : undefined);
afterEach(HeadlessPhone.closeAll);

/** Each of the three has a PIN, a file, a draft and refused work in the outbox. */
async function usedPhone() {
  const family = await newFamily(server, { credits: 50 });
  const phone = await HeadlessPhone.of(server, family.awa);
  await expect.poll(() => namesOn(phone)).toHaveLength(3);
  const { accounts } = phone.app.roster.getState();
  for (const account of accounts) {
    await account.drafts.set({ 'typed/coach': 'Mon secret' });
    await account.queue({ kind: 'unknown' }, []);
    await account.sync.run();
    await account.pin.set(PIN);
    await shareExport(phone.device, account);
  }
  return { ...family, phone, ids: accounts.map(({ id }) => id) };
}

test('Deleting the account wipes the whole family from the phone, but not free downloads', async () => {
  const { phone, ids } = await usedPhone();
  const [paid] = await server.sql('select * from modules where credit_cost > 0 limit 1');
  await unlockModule(phone.account, paid.id, paid.credit_cost);
  for (const id of [paid.id, 'maths-3e']) await phone.account.downloader.download(id);
  expect(tracesOn(phone, 'outbox')).toHaveLength(3);
  await deleteAccount(phone.app, phone.account);
  await expect.poll(() => tracesOn(phone, ...ids)).toEqual([]);
  expect(Object.keys(phone.app.library.state.getState())).toEqual(['maths-3e']);
});

test('A deletion whose reply is lost still wipes the phone', async () => {
  const { phone, ids } = await usedPhone();
  phone.network.fault = loseDeletionReply;
  await expect(deleteAccount(phone.app, phone.account)).rejects.toThrow('offline');
  await expect.poll(() => tracesOn(phone, ...ids)).toEqual([]);
});

test('A removal whose reply is lost wipes that profile, and no other', async () => {
  const { issa, fanta, phone } = await usedPhone();
  const before = tracesOn(phone, fanta.id);
  phone.network.fault = loseDeletionReply;
  await expect(removeProfile(phone.app, phone.account, issa.id)).rejects.toThrow('offline');
  await expect.poll(() => tracesOn(phone, issa.id)).toEqual([]);
  expect(tracesOn(phone, fanta.id)).toEqual(before);
});

test.each([
  ['signed in', () => {}],
  ['signed out', phone => phone.signOut()],
])('A phone left %s is wiped when it next opens after a deletion elsewhere', async (_, leave) => {
  const { awa, phone, ids } = await usedPhone();
  await leave(phone);
  expect(tracesOn(phone, 'Mon secret')).toHaveLength(3);
  await awa.call('POST /me/pin/check', { pin: PIN });
  await awa.call('DELETE /me');
  await phone.restart();
  await expect.poll(() => tracesOn(phone, ...ids)).toEqual([]);
});
