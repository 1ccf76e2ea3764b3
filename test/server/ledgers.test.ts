import { beforeAll, describe, expect, test } from 'vitest';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const [CHECK, UNIQUE] = ['23514', '23505'];

beforeAll(async () => {
  const awa = await server.signUp({ earnings: 5000 });
  await awa.call('POST /credits/verify', {
    store: 'google',
    productId: 'credits_10',
    transactionId: `dev:${awa.id}:credits_10:1`,
  });
  await awa.call('POST /modules/statistique-licence/unlock', { requestId: 'a', expectedCost: 4 });
  await awa.call('POST /withdrawals', {
    requestId: 'b',
    amount: 2000,
    operator: 'wave',
    msisdn: awa.user.phone,
  });
});

describe('the database itself forbids', () => {
  test.each([
    [
      'a negative credit balance',
      CHECK,
      `insert into credit_txns (user_id, delta, reason, created_at)
       select id, -7, 'unlock', now() from users`,
    ],
    [
      'negative earnings',
      CHECK,
      `insert into earning_txns (user_id, delta, currency, reason, created_at)
       select id, -3001, 'XOF', 'withdrawal', now() from users`,
    ],
    [
      'a second unlock',
      UNIQUE,
      `insert into unlocks (id, user_id, seq, credits, created_at)
       select id, user_id, seq + 1, credits, now() from unlocks`,
    ],
    [
      'a second debit for one request',
      UNIQUE,
      `insert into credit_txns (user_id, delta, reason, request_id, created_at)
       select id, -1, 'unlock', 'a', now() from users`,
    ],
    [
      'a second open withdrawal',
      UNIQUE,
      `insert into withdrawals (user_id, request_id, amount, currency, country, operator, msisdn, status, created_at)
       select user_id, 'c', amount, currency, country, operator, msisdn, 'processing', now() from withdrawals`,
    ],
    [
      'returning one withdrawal twice',
      UNIQUE,
      `insert into earning_txns (user_id, delta, currency, reason, source_id, created_at)
       select user_id, amount, currency, 'return', id, now() from withdrawals, generate_series(1, 2)`,
    ],
    ['a withdrawal of nothing', CHECK, 'update withdrawals set amount = 0'],
    [
      'a store transaction used twice, even by another user',
      UNIQUE,
      `insert into purchases (store, transaction_id, product_id, user_id, credits)
       select store, transaction_id, 'credits_30', gen_random_uuid(), 30 from purchases`,
    ],
  ])('%s', async (_, code, statement) => {
    await expect(server.sql(statement)).rejects.toMatchObject({ code });
  });

  test.each(['credit_txns', 'earning_txns'])(
    'changing or removing the rows of %s',
    async ledger => {
      for (const statement of [
        `update ${ledger} set delta = 1`,
        `delete from ${ledger}`,
        `truncate ${ledger}`,
      ])
        await expect(server.sql(statement)).rejects.toThrow('append-only');
    },
  );
});
