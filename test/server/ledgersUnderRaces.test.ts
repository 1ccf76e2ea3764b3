import fc from 'fast-check';
import { expect, test } from 'vitest';
import { operatorMoods } from '../../dev/server/standIns/operator';
import { serverForFile } from '../support/serverForFile';
import { Staff } from '../support/staff';

const server = serverForFile();
const { store, operator } = server.standIns;
const prices = [
  ['statistique-licence', 4],
  ['econometrie-master', 6],
  ['bepc-blanc-2', 3],
];
const start = { credits: 5, earnings: 3000 };

const receipt = (user, choice) => `dev:${user.id}:credits_10:${choice}`;

async function decide({ user, admin }, decision) {
  const [latest] = (await user.call('GET /withdrawals')).items;
  return (
    latest &&
    admin.fillIn('/payouts', `/payouts/${latest.id}/${decision}`, {
      reference: latest.id,
      reason: 'No',
    })
  );
}

/** Each has three variants, so the same request often comes twice. */
const operations = {
  unlock({ user }, choice) {
    const [id, expectedCost] = prices[choice];
    return user.try(`POST /modules/${id}/unlock`, { requestId: id, expectedCost });
  },
  buy: ({ user }, choice) =>
    user.try('POST /credits/verify', {
      store: 'google',
      productId: 'credits_10',
      transactionId: receipt(user, choice),
    }),
  storeRefund({ user }, choice) {
    store.refunded.push(receipt(user, choice));
    return server.runJob('storeRefunds');
  },
  finishLesson: ({ invitees }, choice) =>
    invitees[choice % 2].sync({ kind: 'completion', lessonId: 'maths-3e.racines-carrees' }),
  withdraw: ({ user }, choice) =>
    user.try('POST /withdrawals', {
      requestId: `w${choice}`,
      amount: 1000 + 750 * choice,
      operator: choice ? 'mtn' : 'wave',
      msisdn: '05 12 34 56 78',
    }),
  approve: cast => decide(cast, 'approve'),
  close: (cast, choice) => decide(cast, choice ? 'refuse' : 'settle'),
  pay: () => Promise.allSettled([server.runJob('payouts')]),
};

async function expectSoundBooks(user) {
  const total = async (amount, table, which = 'true') =>
    (
      await server.sql(
        `select coalesce(sum(${amount}), 0)::int as sum from ${table} where user_id = $1 and ${which}`,
        user.id,
      )
    )[0].sum;
  const { creditBalance } = await user.call('GET /me');
  const { earnings, invitees } = await user.call('GET /referrals');
  const rewards = 250 * invitees.filter(({ status }) => status !== 'signed_up').length;

  expect(Math.min(creditBalance, earnings)).toBeGreaterThanOrEqual(0);
  expect(creditBalance).toBe(await total('delta', 'credit_txns'));
  expect(earnings).toBe(await total('delta', 'earning_txns'));
  expect(creditBalance).toBe(
    start.credits +
      (await total('credits', 'purchases')) -
      (await total('credits', 'unlocks')) +
      (await total('delta', 'credit_txns', "reason = 'store_refund'")),
  );
  expect(earnings).toBe(
    start.earnings + rewards - (await total('amount', 'withdrawals', "status <> 'failed'")),
  );
  const paidTwice = await server.sql(
    "select id from withdrawals where id = any($1) and (status = 'failed' or not automatic)",
    [...operator.paid.keys()],
  );
  expect(paidTwice).toEqual([]);
}

test('whatever is done at once or twice, each balance equals its ledger and is never negative', async () => {
  const admin = await Staff.enrol(server, 'admin');
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(operations)),
    fc.nat(2),
    fc.integer({ min: 1, max: 2 }),
  );
  const burst = fc.record({
    mood: fc.constantFrom(...operatorMoods),
    steps: fc.array(step, { minLength: 4, maxLength: 7 }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(burst, { minLength: 4, maxLength: 6 }), async bursts => {
      store.refunded.length = 0;
      const user = await server.signUp({ country: 'CI', ...start });
      const { referralCode } = user.user;
      const cast = {
        user,
        admin,
        invitees: await Promise.all([1, 2].map(() => server.signUp({ referralCode }))),
      };
      for (const { mood, steps } of bursts) {
        operator.mood = mood;
        const replies = await Promise.all(
          steps.flatMap(([name, choice, times]) =>
            Array.from({ length: times }, () => operations[name](cast, choice)),
          ),
        );
        expect(replies.filter(reply => reply?.status >= 500)).toEqual([]);
        await expectSoundBooks(user);
      }
    }),
    { numRuns: 15, endOnFailure: true },
  );

  const exercised = await server.sql(
    'select reason from credit_txns union select reason from earning_txns order by 1',
  );
  expect(exercised.map(({ reason }) => reason).join(' ')).toBe(
    'grant purchase referral return store_refund unlock withdrawal',
  );
  expect(operator.paid.size).toBeGreaterThan(0);
});
