import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import errors from '../../contract/errors/en.json';
import { serverForFile } from '../support/serverForFile';
import { Staff } from '../support/staff';

const server = serverForFile();
const { operator } = server.standIns;
const numbers = { mtn: '+2250512345678', orange: '+2250712345678' };
let admin;

beforeAll(async () => void (admin = await Staff.enrol(server, 'admin')));
beforeEach(async () => {
  operator.mood = 'pays';
  await admin.submit('/payouts/resume');
  await server.runJob('payouts');
  operator.paid.clear();
});

/** A request for 2,000 out of 5,000. MTN is paid through its API, and Orange by hand. */
async function requestThrough(wallet) {
  const user = await server.signUp({ country: 'CI', language: 'en', earnings: 5000 });
  const ask = requestId =>
    user.call('POST /withdrawals', {
      requestId,
      amount: 2000,
      operator: wallet,
      msisdn: numbers[wallet],
    });
  const { id } = await ask('first');
  return {
    id,
    user,
    ask,
    decide: (decision, form) => admin.fillIn('/payouts', `/payouts/${id}/${decision}`, form),
    async state() {
      const { items } = await user.call('GET /withdrawals');
      const { earnings } = await user.call('GET /referrals');
      return { ...items.find(item => item.id === id), earnings };
    },
  };
}

describe('through the operator’s API', () => {
  test('nothing is sent before approval, and then it goes under the withdrawal’s id', async () => {
    const { id, decide, state } = await requestThrough('mtn');
    await server.runJob('payouts');
    expect(operator.paid.size).toBe(0);
    await decide('approve');
    expect((await state()).status).toBe('processing');
    await server.runJob('payouts');
    expect([...operator.paid.values()]).toMatchObject([
      { id, amount: 2000, currency: 'XOF', msisdn: numbers.mtn },
    ]);
    expect(await state()).toMatchObject({ status: 'paid', earnings: 3000 });
  });

  test.each([
    ['pays but its reply times out', 'paysButTimesOut'],
    ['has yet to decide', 'staysPending'],
  ])(
    'when the operator %s, it stays processing, then is paid once with no refund',
    async (_, mood) => {
      const { id, decide, state } = await requestThrough('mtn');
      operator.mood = mood;
      await decide('approve');
      await Promise.allSettled([server.runJob('payouts')]);
      expect(await state()).toMatchObject({ status: 'processing', earnings: 3000 });
      expect((await decide('refuse', { reason: 'Too slow' })).text).toBe(errors.already_handled);
      expect((await decide('settle', { reference: 'By hand' })).text).toBe(errors.already_handled);

      operator.mood = 'pays';
      await server.runJob('payouts');
      expect(await state()).toMatchObject({ status: 'paid', earnings: 3000 });
      expect([...operator.paid.keys()]).toEqual([id]);
    },
  );

  test('a definite failure returns the money once, with its reason', async () => {
    const { ask, decide, state } = await requestThrough('mtn');
    operator.mood = 'findsNoWallet';
    await decide('approve');
    await Promise.allSettled([1, 2, 3].map(() => server.runJob('payouts')));
    expect(await state()).toMatchObject({
      status: 'failed',
      failureReason: errors.payout_no_wallet,
      earnings: 5000,
    });
    expect((await ask('second')).status).toBe('requested');
  });

  test('one payout that times out holds up no other', async () => {
    const requests = [await requestThrough('mtn'), await requestThrough('mtn')];
    for (const { decide } of requests) await decide('approve');
    operator.mood = 'paysButTimesOut';
    await expect(server.runJob('payouts')).rejects.toThrow();
    expect(operator.paid.size).toBe(2);
  });
});

describe('by hand', () => {
  test('an approved payout waits for the operator’s reference, and then is final', async () => {
    const { ask, decide, state } = await requestThrough('orange');
    await decide('approve');
    await server.runJob('payouts');
    expect((await decide('settle', { reference: ' ' })).status).toBe(400);
    expect((await state()).status).toBe('processing');

    await decide('settle', { reference: 'OM-1' });
    expect((await decide('refuse', { reason: 'Late' })).text).toBe(errors.already_handled);
    expect((await ask('first')).status).toBe('paid');
    expect((await state()).earnings).toBe(3000);
    expect(operator.paid.size).toBe(0);
  });

  test('a refusal needs a reason, returns the money once and can’t be approved later', async () => {
    const { decide, state } = await requestThrough('mtn');
    expect((await decide('refuse', { reason: '' })).status).toBe(400);
    await Promise.all([1, 2, 3].map(() => decide('refuse', { reason: 'Wrong name' })));
    expect((await decide('approve')).text).toBe(errors.already_handled);
    expect(await state()).toMatchObject({
      status: 'failed',
      failureReason: 'Wrong name',
      earnings: 5000,
    });
  });

  test('of two approvals at once only one is accepted, so only one person pays', async () => {
    const { decide } = await requestThrough('orange');
    const replies = await Promise.all([decide('approve'), decide('approve')]);
    expect(replies.map(({ status }) => status).sort()).toEqual([303, 409]);
  });

  test('settled and refused at once, it is either paid or returned', async () => {
    const { decide, state } = await requestThrough('orange');
    await decide('approve');
    await Promise.all([
      decide('settle', { reference: 'OM-2' }),
      decide('refuse', { reason: 'No' }),
    ]);
    const { status, earnings } = await state();
    expect(`${status} ${earnings}`).toBeOneOf(['paid 3000', 'failed 5000']);
  });
});

describe('in a restored database', () => {
  /** Makes the table anew from its rows, as loading a dump does. */
  const restore = () =>
    server.sql(`
      create table restored (like withdrawals including all);
      insert into restored overriding system value select * from withdrawals;
      drop table withdrawals;
      alter table restored rename to withdrawals;
      select setval(pg_get_serial_sequence('withdrawals', 'number'), max(number)) from withdrawals`);

  const record = user =>
    admin.post('/payouts/record', {
      userId: user.id,
      amount: '3 000 F',
      operator: 'Orange',
      msisdn: numbers.orange,
      reference: 'OM-3',
    });

  test('nothing is approved or sent until an admin resumes payouts', async () => {
    const [approved, waiting] = [await requestThrough('mtn'), await requestThrough('mtn')];
    await approved.decide('approve');
    await restore();
    await server.runJob('payouts');
    expect(operator.paid.size).toBe(0);
    expect((await waiting.decide('approve')).text).toBe(errors.payouts_paused);
    expect((await admin.get('/payouts')).text).toContain('Payouts are paused');

    await admin.submit('/payouts/resume');
    await server.runJob('payouts');
    expect([...operator.paid.keys()]).toEqual([approved.id]);
    expect((await admin.get('/payouts')).text).not.toContain('Payouts are paused');
  });

  test('payouts made since the backup are entered once, and can’t be withdrawn again', async () => {
    const { user, ask, decide, state } = await requestThrough('orange');
    await restore();
    await decide('settle', { reference: 'OM-4' });
    expect((await record(user)).status).toBe(303);
    expect((await record(user)).text).toBe(errors.already_handled);
    expect(await state()).toMatchObject({ status: 'paid', earnings: 0 });
    await expect(ask('again')).rejects.toThrow('amount_above_earnings');
  });

  test('a forgotten payout can be entered while an earlier one waits for the operator', async () => {
    const { user, decide, state } = await requestThrough('mtn');
    await decide('approve');
    await restore();
    expect(await record(user)).toMatchObject({ status: 303, text: '' });
    expect((await state()).earnings).toBe(0);
  });
});
