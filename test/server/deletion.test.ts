import { afterEach, expect, test, vi } from 'vitest';
import { DAY } from '../../contract/time';
import { samplePdf } from '../../dev/server/demo/sampleFiles';
import { newFamily, withdraw } from '../support/family';
import { childrenOf, formOf, linkedFamily } from '../support/school';
import { serverForFile } from '../support/serverForFile';
import { TestSocket } from '../support/socket';
import { enrolledStudent, lockWaits, newGroup, newSlot } from '../support/socketThreads';
import { Staff } from '../support/staff';

const server = serverForFile();
const purge = () => server.runJob('purge');
const has = async (table, id) =>
  (await server.sql(`select from ${table} where id = $1`, id)).length > 0;
afterEach(TestSocket.closeAll);
afterEach(() => vi.restoreAllMocks());

test('The old phones of a deleted family can write nothing back, before or after the purge', async () => {
  const { awa, issa } = await newFamily(server);
  const line = await TestSocket.open(issa);
  await (await server.signIn(awa.user.phone)).call('DELETE /me');
  await expect.poll(() => line.socket.connected).toBe(false);

  const again = await server.signIn(awa.user.phone);
  expect(again).toMatchObject({ isNew: true, user: { name: '', profileCount: 0 } });
  for (const next of [purge, () => {}]) {
    for (const old of [awa, issa]) {
      await expect(old.sync({ kind: 'profile', fields: { name: 'Awa' } })).rejects.toThrow(
        'unauthorized',
      );
      await expect(server.renew(old)).rejects.toThrow('session_ended');
    }
    const ids = [awa.id, issa.id];
    expect(await server.anyone.call('POST /auth/deleted', { ids: [...ids, again.id] })).toEqual({
      ids,
    });
    await next();
  }
});

test('Links and bookings end at once, and a new account can take them up', async () => {
  const { school, pupil, parent } = await linkedFamily(server);
  await pupil.call('DELETE /me');
  expect(await childrenOf(parent)).toEqual([]);
  await school.linkPupil(await server.signUp());

  const booking = `POST /slots/${await newSlot(await Staff.enrol(server, 'tutor'))}/booking`;
  const student = await enrolledStudent(server);
  await student.call(booking);
  await student.call('DELETE /me');
  expect(await (await enrolledStudent(server)).refusal(booking)).toBeUndefined();
});

test('Deleting a family while one of them joins the holder’s group does not deadlock', async () => {
  const { awa, issa } = await newFamily(server);
  const { id, code } = await newGroup(server, 'Salif');
  await awa.call('POST /groups/join', { code });
  const other = await server.database.pool.connect();
  await other.query(`begin; select from threads where id = '${id}' for update`);
  const deleting = awa.refusal('DELETE /me');
  await expect.poll(() => lockWaits(server)).toBe(1);
  const joining = issa.refusal('POST /groups/join', { code });
  await expect.poll(() => lockWaits(server)).toBe(2);
  other.release(true);
  expect(await Promise.all([deleting, joining])).toEqual([undefined, 'not_found']);
});

test('A purge that the file store interrupts holds up nobody else, and resumes', async () => {
  const [awa, issa] = [await server.signUp(), await server.signUp()];
  const file = await awa.call('POST /documents', formOf({ file: samplePdf('Diplome') }));
  const remove = vi.spyOn(server.ctx.gateways.files, 'remove').mockRejectedValue(new Error('Down'));
  await awa.call('DELETE /me');
  await issa.call('DELETE /me');
  await expect(purge()).rejects.toThrow('Down');
  expect([await has('users', awa.id), await has('users', issa.id)]).toEqual([true, false]);

  remove.mockRestore();
  await purge();
  expect([await has('users', awa.id), await has('files', file.id)]).toEqual([false, false]);
});

test('An open payout still settles, then loses its number', async () => {
  const msisdn = '+2250512345678';
  const admin = await Staff.enrol(server, 'admin');
  const awa = await server.signUp({ country: 'CI', earnings: 5000 });
  const { id } = (await withdraw(awa, { operator: 'mtn', msisdn })).body;
  await awa.call('DELETE /me');
  await purge();

  await admin.fillIn('/payouts', `/payouts/${id}/approve`);
  await server.runJob('payouts');
  expect(server.standIns.operator.paid.get(id)).toMatchObject({ amount: 1000, msisdn });
  await purge();
  expect(
    await server.sql('select status, amount, msisdn from withdrawals where id = $1', id),
  ).toEqual([{ status: 'paid', amount: 1000, msisdn: '' }]);
  expect(await server.sql('select from audit_entries where user_id = $1', awa.id)).toEqual([]);
});

test('An emptied group stays while its report waits, and goes once staff have ruled', async () => {
  const { id, people } = await newGroup(server, 'Awa', 'Issa');
  const [awa, issa] = await Promise.all(people.map(person => TestSocket.open(person)));
  await awa.report((await issa.send(id, 'Nulle')).message);
  for (const person of people) await person.call(`DELETE /groups/${id}/members/${person.id}`);
  await purge();
  expect(await has('threads', id)).toBe(true);

  const [report] = await server.sql('select id from reports where thread_id = $1', id);
  await (await Staff.enrol(server, 'agent')).submit(`/moderation/${report.id}/dismiss`);
  await purge();
  expect(await has('threads', id)).toBe(false);
});

test.each([
  [729, 'referral_not_new'],
  [731, undefined],
])('%i days after a deletion, a referral of that mailbox meets: %s', async (days, refusal) => {
  const { referralCode } = (await server.signUp()).user;
  await (await server.signUp({ identifier: `awa${days}@example.com` })).call('DELETE /me');
  await purge();
  server.skip(days * DAY);
  await purge();
  const again = await server.signIn(`awa${days}+again@example.com`, { referralCode });
  expect([again.isNew, again.referralRefusal]).toEqual([true, refusal]);
});
