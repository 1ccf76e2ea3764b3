import { expect, test } from 'vitest';
import errors from '../../contract/errors/en.json';
import { phonesForFile } from '../support/phonesForFile';
import { serverForFile } from '../support/serverForFile';
import { Staff } from '../support/staff';
import { newNumber } from '../support/testServer';

const server = serverForFile();
const phones = phonesForFile(server);

const requestsOf = async client =>
  (await client.call('GET /withdrawals')).items.map(({ amount, status }) => `${amount} ${status}`);

async function atReferrals(earnings) {
  const awa = await server.signUp({ earnings });
  const phone = await phones.of(awa);
  await phone.tab('Me');
  await phone.tap('Referrals');
  return { awa, phone };
}

async function askFor(phone, amount) {
  await phone.choose('Orange Money');
  await phone.type('Amount', amount);
  await phone.tap('Continue');
}

async function reopen(phone, screen) {
  await phone.tap('Back');
  await phone.tap(screen);
}

test('Acceptance 9: Qualified referral', async () => {
  const { awa, phone } = await atReferrals();
  await phone.see('Nobody yet.');

  const friend = await phones.fresh();
  await friend.tap('I have a referral code');
  await friend.type('Referral code', awa.user.referralCode);
  await friend.signIn(newNumber());
  await friend.type('First name and surname', 'Issa Kaboré');
  await friend.choose('Pupil');
  await friend.tap('Continue');
  await friend.choose(/3e/);
  for (const button of [
    'Continue',
    'Finish',
    'Open the catalogue',
    /Math.*lessons/,
    'Start',
    'Mark complete',
  ])
    await friend.tap(button);
  await expect.poll(async () => (await awa.call('GET /referrals')).earnings).toBe(250);

  await reopen(phone, 'Referrals');
  for (const text of [/^Issa$/, /^qualified$/, /^250\sF\sCFA$/]) await phone.see(text);
});

test('Acceptance 10: Withdrawal limits', async () => {
  const { awa, phone } = await atReferrals(5000);
  await phone.tap('Withdraw');
  await askFor(phone, '6000');
  await phone.see(errors.amount_above_earnings);

  await askFor(phone, '2 000');
  const sheet = await phone.page.getByRole('dialog').last().innerText();
  expect(sheet).toMatch(/2,000\sF\sCFA.*Orange Money/s);
  expect(sheet.replace(/\s/g, '')).toContain(awa.user.phone);
  expect(await requestsOf(awa)).toEqual([]);
  await phone.tap('Confirm');
  for (const text of [/^requested$/, /^3,000\sF\sCFA$/, errors.withdrawal_open])
    await phone.see(text);
  expect(await phone.control('Amount', 'textbox').count()).toBe(0);
  expect(await requestsOf(awa)).toEqual(['2000 requested']);
});

test('each bad amount or number gets its own message, and what was typed stays', async () => {
  const { awa, phone } = await atReferrals(5000);
  await phone.tap('Withdraw');
  for (const [amount, message] of [
    ['-2000', errors.amount_negative],
    ['2000,5', errors.amount_fractional],
    ['99999999999', errors.amount_huge],
    ['999', errors.amount_below_minimum],
  ]) {
    await askFor(phone, amount);
    await phone.see(message);
  }
  await phone.type('Mobile Money number', '+225 07 12 34 56 78');
  await askFor(phone, '2000 F');
  await phone.tap('Confirm');
  await phone.see(errors.payout_number_abroad);
  expect(await phone.control('Amount', 'textbox').inputValue()).toBe('2000 F');
  expect(await requestsOf(awa)).toEqual([]);
});

test('after a withdrawal whose reply was lost has ended, the same amount can be asked again', async () => {
  const { awa, phone } = await atReferrals(5000);
  await phone.tap('Withdraw');
  await askFor(phone, '1000');
  phone.network.fault = line => line === 'POST /withdrawals' && 'loseReply';
  await phone.tap('Confirm');
  await phone.see(/^requested$/);
  phone.network.comeBack();

  const [{ id }] = (await awa.call('GET /withdrawals')).items;
  const admin = await Staff.enrol(server, 'admin');
  await admin.fillIn('/payouts', `/payouts/${id}/refuse`, { reason: 'The wallet is full' });
  await reopen(phone, 'Withdraw');
  await phone.see(/The wallet is full\s+The amount is back in your earnings/);

  await askFor(phone, '1000');
  await phone.tap('Confirm');
  await phone.seeNo('Check the withdrawal');
  expect(await requestsOf(awa)).toEqual(['1000 requested', '1000 failed']);
});
