import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import errors from '../../contract/errors/en.json';
import { serverForFile } from '../support/serverForFile';
import { Staff } from '../support/staff';

const server = serverForFile();
let admin;
beforeEach(async () => void (admin = await Staff.enrol(server, 'admin')));

const withdraw = (client, msisdn = client.user.phone) =>
  client.call('POST /withdrawals', {
    requestId: randomUUID(),
    amount: 1000,
    operator: 'orange',
    msisdn,
  });
const grant = (client, form) =>
  admin.post(`/users/${client.id}/grant`, {
    requestId: randomUUID(),
    credits: 5,
    reason: 'Prize',
    ...form,
  });
const search = async typed => (await admin.get(`/users?q=${encodeURIComponent(typed)}`)).text;
const trail = () =>
  server.sql(
    'select action, user_id, detail from audit_entries where staff_id = $1 order by id',
    admin.id,
  );

describe('the payout desk', () => {
  const rowOf = async ({ id }) =>
    (await admin.get('/payouts')).text.split('<tr>').find(row => row.includes(id));

  test('shows what to pay, and no sign against an ordinary request', async () => {
    const awa = await server.signUp({ earnings: 1000 });
    await server.signUp({ referralCode: awa.user.referralCode });
    const row = await rowOf(await withdraw(awa));
    expect(row).toMatch(/Awa Traoré.*1,000\sF\sCFA.*Orange Money/);
    expect(row).toContain(awa.user.phone);
    expect(row).not.toContain('badge');
  });

  test('counts the other accounts that are paid to a number or sign in with it', async () => {
    const [owner, first, second] = await Promise.all(
      [1, 2, 3].map(() => server.signUp({ earnings: 1000 })),
    );
    await withdraw(first, owner.user.phone);
    expect(await rowOf(await withdraw(second, owner.user.phone.slice(4)))).toContain(
      'Other accounts on this number · 2',
    );
  });

  test('points out a burst of invitees, and those who stopped at one lesson', async () => {
    const farmer = await server.signUp();
    for (let count = 0; count < 5; count++) {
      const invitee = await server.signUp({ referralCode: farmer.user.referralCode });
      await invitee.sync({ kind: 'completion', lessonId: 'maths-3e.racines-carrees' });
    }
    expect(await rowOf(await withdraw(farmer))).toMatch(
      /Invitees in one hour · 5.*Idle invitees · 5/,
    );
  });

  test('warns that an account has been suspended since its request', async () => {
    const farmer = await server.signUp({ earnings: 1000 });
    const withdrawal = await withdraw(farmer);
    await admin.submit(`/users/${farmer.id}/suspend`, { reason: 'Made-up invitees' });
    expect(await rowOf(withdrawal)).toMatch(/suspended/i);
  });
});

test('a user is found by any spelling of a contact, code or id, and never by name', async () => {
  const awa = await server.signUp({ identifier: '+22670112233', name: 'Awa Zongo' });
  await server.signUp({ identifier: 'issa@lonsira.example', name: 'Issa Kaboré' });
  for (const typed of [
    '70 11 22 33',
    '00226 70112233',
    awa.user.referralCode.toLowerCase(),
    awa.id,
  ])
    expect(await search(typed)).toContain('Awa Zongo');
  expect(await search(' Issa@Lonsira.example')).toContain('Issa Kaboré');
  for (const typed of ['Zongo', '70 11', '%'])
    expect(await search(typed)).toContain('No account matches.');
});

describe('a credit grant', () => {
  test('sent twice is given once', async () => {
    const awa = await server.signUp();
    const form = { requestId: randomUUID() };
    const replies = await Promise.all([grant(awa, form), grant(awa, form)]);
    expect(replies.map(({ text }) => text).sort()).toEqual(['', errors.already_handled]);
    expect((await awa.call('GET /credits/history')).items).toMatchObject([
      { delta: 5, reason: 'grant' },
    ]);
  });

  test.each([
    { credits: -5 },
    { credits: '' },
    { credits: 2.5 },
    { credits: 1001 },
    { reason: ' ' },
  ])('with %j is refused', async form => {
    const awa = await server.signUp({ credits: 10 });
    expect((await grant(awa, form)).status).toBe(400);
    expect((await awa.call('GET /me')).creditBalance).toBe(10);
  });
});

describe('the audit trail', () => {
  test('holds who did what to whom, and nothing that was refused', async () => {
    const awa = await server.signUp({ earnings: 2000 });
    await admin.get(`/users/${awa.id}`);
    await grant(awa);
    const paid = await withdraw(awa);
    for (const decision of ['approve', 'approve', 'settle'])
      await admin.fillIn('/payouts', `/payouts/${paid.id}/${decision}`, { reference: 'OM-77' });
    await admin.fillIn('/payouts', `/payouts/${(await withdraw(awa)).id}/refuse`, {
      reason: 'Wrong name',
    });
    await admin.submit('/staff', { name: 'Ali', email: 'ali@lonsira.example', role: 'tutor' });

    const about = (action, detail) => ({
      action,
      user_id: awa.id,
      detail: expect.stringContaining(detail),
    });
    expect(await trail()).toMatchObject([
      { action: 'staff.sign_in' },
      about('user.view', ''),
      about('credits.grant', '+5: Prize'),
      about('payout.approve', paid.id),
      about('payout.settle', 'OM-77'),
      about('payout.refuse', 'Wrong name'),
      { action: 'staff.add', detail: 'ali@lonsira.example: tutor' },
    ]);
    expect((await admin.get('/audit')).text).toMatch(/Salif admin.*staff\.add.*Wrong name.*OM-77/);
  });

  test('holds a search that showed a child’s name and number', async () => {
    const awa = await server.signUp();
    expect(await search(awa.user.referralCode)).toContain(awa.user.phone);
    expect((await trail()).map(entry => entry.user_id)).toContain(awa.id);
  });
});

test('markup in names, reasons and searches stays text on every page', async () => {
  const markup = '"><img src=x onerror=alert(1)>';
  const query = encodeURIComponent(markup);
  const awa = await server.signUp({ name: markup, earnings: 1000 });
  await Staff.enrol(server, 'agent', { name: markup });
  await admin.fillIn('/payouts', `/payouts/${(await withdraw(awa)).id}/refuse`, { reason: markup });
  await withdraw(awa);

  for (const path of [
    '/payouts',
    `/users/${awa.id}`,
    `/users?q=${awa.id}`,
    `/users?q=${query}`,
    `/sign-in?email=${query}`,
    '/staff',
    '/audit',
  ]) {
    const { text, headers } = await admin.get(path);
    expect(text, path).toContain('&quot;&gt;&lt;img src=x');
    expect(text, path).not.toContain('<img src=x');
    expect(headers.get('content-security-policy')).toContain("default-src 'self'");
    expect(headers.get('cache-control')).toBe('no-store');
  }
});

test('the console speaks French unless the browser prefers English', async () => {
  const inLanguage = async language =>
    (await admin.get('/payouts', { 'accept-language': language })).text;
  expect(await inLanguage('de')).toContain('Retraits à traiter');
  expect(await inLanguage('en-GB,fr;q=0.8')).toContain('Open withdrawals');
});
