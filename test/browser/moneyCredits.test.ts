import { afterEach, expect, test } from 'vitest';
import { phonesForFile } from '../support/phonesForFile';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const phones = phonesForFile(server);

const reprice = cost =>
  server.sql("update modules set credit_cost = $1 where id = 'statistique-licence'", cost);
const deltasOf = async client =>
  (await client.call('GET /credits/history')).items.map(({ delta }) => delta);
afterEach(() => reprice(4));

async function atPaidModule(credits) {
  const awa = await server.signUp({
    credits,
    role: 'higher_ed',
    grade: null,
    targetExam: null,
    lmdLevel: 'L',
  });
  const phone = await phones.of(awa);
  await phone.tap('Open the catalogue');
  await phone.tap(/Statistique en licence/);
  await phone.see(`Your balance: ${credits}`);
  return { awa, phone };
}

/** That request meets the fault, and from then on no other gets through. */
function runOutOfDataAt(phone, path, fault) {
  let others;
  phone.network.fault = line => {
    if (!line.endsWith(path)) return others;
    others = 'drop';
    return fault;
  };
}

test('Acceptance 2: Cost shown before unlock', async () => {
  const { awa, phone } = await atPaidModule(10);
  await phone.tap('Unlock');
  await phone.see('4 credits, balance 10 → 6');
  expect(await deltasOf(awa)).toEqual([10]);
  await phone.tap('Confirm');
  await phone.see('Module unlocked. Balance: 6');
  await phone.tap(/Lesson 1/);
  await phone.control('Mark complete').waitFor();

  for (let screens = 0; screens < 3; screens++) await phone.tap('Back');
  await phone.tap('6 credits');
  await phone.see(/^-4$/);
  expect(await deltasOf(awa)).toEqual([-4, 10]);
});

test('Acceptance 3: Insufficient credits', async () => {
  const { phone } = await atPaidModule(2);
  expect(await phone.control('Unlock').isDisabled()).toBe(true);
  await phone.tap('Buy credits');
  await phone.control('10 credits', 'radio').waitFor();
});

test('a pack bought at the store’s price can be spent at once', async () => {
  const { awa, phone } = await atPaidModule(2);
  await phone.tap('Buy credits');
  await phone.choose('30 credits');
  await phone.tap(/Pay 1\s500\sF\sCFA/);
  await phone.see('Credits added. Balance: 32');
  await phone.tap('Unlock');
  await phone.see('4 credits, balance 32 → 28');
  expect(await deltasOf(awa)).toEqual([30, 2]);
});

test.each([
  ['never reaches the server', 'drop'],
  ['is checked but not answered', 'loseReply'],
])('a paid pack whose receipt %s is credited once the connection is back', async (_, fault) => {
  const awa = await server.signUp();
  const phone = await phones.of(awa);
  await phone.tap('0 credits');
  await phone.tap('Buy credits');
  await phone.choose('10 credits');
  runOutOfDataAt(phone, '/verify', fault);
  await phone.tap('Pay');
  await phone.see('The store has your payment.');
  await phone.goOnline();
  await phone.tap('Back');
  await phone.see(/^10 credits$/);
  expect(await deltasOf(awa)).toEqual([10]);
});

async function atChangedPrice(cost) {
  const visit = await atPaidModule(10);
  await visit.phone.tap('Unlock');
  await reprice(cost);
  await visit.phone.tap('Confirm');
  await visit.phone.see('The price has changed, and nothing was charged.');
  return visit;
}

test('a changed price charges nothing until the new one is confirmed', async () => {
  const { awa, phone } = await atChangedPrice(7);
  await phone.see('7 credits, balance 10 → 3');
  expect(await deltasOf(awa)).toEqual([10]);
  await phone.tap('Confirm');
  await phone.see('Module unlocked. Balance: 3');
});

test('a price that has risen beyond the balance offers credits, in the sheet and behind it', async () => {
  const { phone } = await atChangedPrice(12);
  await phone.see('12 credits, but your balance is 10');
  expect(await phone.control('Confirm').isDisabled()).toBe(true);
  await phone.tap('Close');
  await phone.see(/^12 credits$/);
  await phone.control('Buy credits').waitFor();
});

test('an unlock whose reply is lost is paid once, through a retry and a restart', async () => {
  const { awa, phone } = await atPaidModule(10);
  await phone.tap('Unlock');
  runOutOfDataAt(phone, '/unlock', 'loseReply');
  for (const tries of [1, 2]) {
    await phone.tap('Confirm');
    await expect
      .poll(() => phone.network.requests.filter(line => line.endsWith('/unlock')).length)
      .toBe(tries);
    await phone.see('Needs connection');
  }
  await phone.restart();
  await phone.goOnline();
  await phone.control('6 credits').waitFor();
  await phone.tap('Open the catalogue');
  await phone.see('Unlocked');
  expect(await deltasOf(awa)).toEqual([-4, 10]);
});
