import { describe, expect, onTestFinished, test } from 'vitest';
import { serverForFile } from '../support/serverForFile';
import { Staff } from '../support/staff';
import { newNumber } from '../support/testServer';

const server = serverForFile({ settings: { REFERRAL_REWARD_XOF: '600' } });
const lesson = { kind: 'completion', lessonId: 'maths-3e.racines-carrees' };

const invite = (referrer, profile) =>
  server.signUp({ referralCode: referrer.user.referralCode, ...profile });
const refusalOf = async (identifier, referrer) =>
  (await server.signIn(identifier, { referralCode: referrer.user.referralCode })).referralRefusal;

async function standingOf(referrer) {
  const { earnings, invitees } = await referrer.call('GET /referrals');
  return [earnings, ...invitees.map(({ status }) => status).reverse()];
}

describe('a reward', () => {
  test('goes to earnings, not credits, when the invitee’s first lesson syncs', async () => {
    const awa = await server.signUp();
    const issa = await invite(awa, { name: 'Issa Kaboré' });
    expect(await standingOf(awa)).toEqual([0, 'signed_up']);
    await issa.sync(lesson);
    expect(await awa.call('GET /referrals')).toEqual({
      code: awa.user.referralCode,
      earnings: 600,
      payout: { country: 'BF', currency: 'XOF', reward: 600 },
      invitees: [{ id: expect.any(Number), name: 'Issa', status: 'qualified', reward: 600 }],
    });
    expect((await awa.call('GET /me')).creditBalance).toBe(0);
    expect(await standingOf(issa)).toEqual([0]);
  });

  test('is given once for each invitee, however many lessons arrive at once', async () => {
    const awa = await server.signUp();
    const invitees = [await invite(awa), await invite(awa)];
    await Promise.all(
      invitees.flatMap(invitee => [1, 2, 3].map(() => invitee.sync(lesson, lesson))),
    );
    expect(await standingOf(awa)).toEqual([1200, 'qualified', 'qualified']);
  });

  test('is not earned by a lesson that doesn’t exist', async () => {
    const awa = await server.signUp();
    await (await invite(awa)).sync({ ...lesson, lessonId: 'maths-3e.made-up' });
    expect(await standingOf(awa)).toEqual([0, 'signed_up']);
  });

  test.each([
    ['CM', 250],
    ['GN', 3500],
    ['CD', 100_000],
    ['FR', 0],
  ])(
    'for a referrer who signed up in %s is %i minor units, wherever they move',
    async (country, reward) => {
      const referrer = await server.signUp({ country });
      await referrer.call('PATCH /me', { country: 'BF' });
      await (await invite(referrer)).sync(lesson);
      expect(await standingOf(referrer)).toEqual([reward, 'qualified']);
    },
  );

  test('becomes paid, oldest first, as paid withdrawals cover it', async () => {
    const [awa, admin] = [await server.signUp(), await Staff.enrol(server, 'admin')];
    for (let count = 0; count < 4; count++) await (await invite(awa)).sync(lesson);
    async function withdraw(requestId, decision) {
      const { id } = await awa.call('POST /withdrawals', {
        requestId,
        amount: 1000,
        operator: 'orange',
        msisdn: awa.user.phone,
      });
      if (decision === 'settle') await admin.submit(`/payouts/${id}/approve`);
      await admin.fillIn('/payouts', `/payouts/${id}/${decision}`, {
        reference: requestId,
        reason: 'No',
      });
      return standingOf(awa);
    }
    expect(await withdraw('a', 'settle')).toEqual([
      1400,
      'paid',
      'qualified',
      'qualified',
      'qualified',
    ]);
    expect(await withdraw('b', 'refuse')).toEqual([
      1400,
      'paid',
      'qualified',
      'qualified',
      'qualified',
    ]);
    expect(await withdraw('c', 'settle')).toEqual([400, 'paid', 'paid', 'paid', 'qualified']);
  });
});

describe('a referral code', () => {
  test('may be typed in lower case, with spaces and a dash', async () => {
    const awa = await server.signUp();
    await server.signUp({
      referralCode: awa.user.referralCode.toLowerCase().replace(/^..../, ' $& - '),
    });
    expect(await standingOf(awa)).toEqual([0, 'signed_up']);
  });

  test('that is unknown is reported, and doesn’t block the sign-in', async () => {
    const issa = await server.signIn(newNumber(), { referralCode: 'NOBODY42' });
    expect(issa.referralRefusal).toBe('referral_unknown');
    expect((await issa.call('GET /me')).id).toBe(issa.id);
  });

  test('is refused to its owner, under any spelling of their mailbox', async () => {
    const awa = await server.signUp({ identifier: 'awa.traore@gmail.com' });
    for (const address of [
      'awa.traore@gmail.com',
      'awa.traore+2@gmail.com',
      'a.watraore@googlemail.com',
    ])
      expect(await refusalOf(address, awa)).toBe('referral_own');
    expect(await standingOf(awa)).toEqual([0]);
  });

  test('counts once for a mailbox, whatever its +tag', async () => {
    const awa = await server.signUp();
    await invite(awa, { identifier: 'issa+1@lonsira.example' });
    expect(await refusalOf('issa+2@lonsira.example', awa)).toBe('referral_not_new');
    expect(await standingOf(awa)).toEqual([0, 'signed_up']);
  });

  test('binds only when the account is created', async () => {
    const [awa, issa] = [await server.signUp(), await server.signUp()];
    expect(await refusalOf(issa.user.phone, awa)).toBe('referral_not_new');
    await issa.sync(lesson);
    expect(await standingOf(awa)).toEqual([0]);
  });

  test('binds no existing account after the server’s secret is changed', async () => {
    const [awa, issa] = [await server.signUp(), await server.signUp()];
    const { settings } = server.ctx;
    const { SECRET } = settings;
    onTestFinished(() => void (settings.SECRET = SECRET));
    settings.SECRET = `${SECRET}, changed`;
    expect(await refusalOf(issa.user.phone, awa)).toBe('referral_not_new');
  });

  test('earns nothing from the number of a purged account, of which only a hash is kept', async () => {
    const awa = await server.signUp();
    const issa = await invite(awa);
    await issa.sync(lesson);
    await server.sql('delete from users where id = $1', issa.id);
    const again = await invite(awa, { identifier: issa.user.phone });
    await again.sync(lesson);
    expect(again).toMatchObject({ isNew: true, referralRefusal: 'referral_not_new' });
    expect(await standingOf(awa)).toEqual([600, 'qualified']);
    expect(JSON.stringify(await server.sql('select * from used_contacts'))).not.toContain(
      issa.user.phone.slice(4),
    );
  });
});
