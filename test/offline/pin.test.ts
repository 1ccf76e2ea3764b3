import { afterEach, expect, test } from 'vitest';
import { DAY, SECOND } from '../../contract/time';
import { addProfileTo, PIN } from '../support/family';
import { HeadlessPhone } from '../support/headlessPhone';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
afterEach(HeadlessPhone.closeAll);

async function guardedPhone() {
  const awa = await server.signUp();
  const phone = await HeadlessPhone.of(server, awa);
  const issa = await phone.app.admit(await addProfileTo(awa, 'Issa'));
  await phone.account.pin.set(PIN);
  const enter = pin =>
    phone.account.pin.open(pin).then(
      () => 'open',
      ({ code, details }) => details?.seconds ?? code,
    );
  return { awa, issa, phone, enter };
}

test('A switch or a restart closes the lock, and the PIN opens it without a connection', async () => {
  const { issa, phone, enter } = await guardedPhone();
  const holder = phone.account;
  phone.goOffline();
  expect(holder.pin.isClosed()).toBe(false);
  await phone.app.switchTo(issa);
  await phone.app.switchTo(holder);
  expect([issa.pin.isClosed(), holder.pin.isClosed()]).toEqual([false, true]);
  expect([await enter(PIN), holder.pin.isClosed()]).toEqual(['open', false]);
  await phone.restart();
  expect(phone.account.pin.isClosed()).toBe(true);
});

test('A profile that leaves the phone hands it back to the holder locked', async () => {
  const { awa, issa, phone } = await guardedPhone();
  await phone.app.switchTo(issa);
  await phone.signOut();
  expect([phone.account.id, phone.account.pin.isClosed()]).toEqual([awa.id, true]);
});

test('Wrong PINs slow down, and neither a restart nor a new date shortens the wait', async () => {
  const { phone, enter } = await guardedPhone();
  let ticks = 0;
  phone.clock.ticks = () => ticks;
  phone.goOffline();
  await phone.restart();
  for (const pin of ['0000', '1111', '2222']) expect(await enter(pin)).toBe('pin_wrong');
  phone.clockOffset = DAY;
  await phone.restart();
  expect(await enter(PIN)).toBe(30);
  ticks += 30 * SECOND;
  expect([await enter('3333'), await enter(PIN)]).toEqual(['pin_wrong', 60]);
  ticks += 60 * SECOND;
  expect(await enter(PIN)).toBe('open');
});

test('A PIN changed on another phone locks this one, and the old PIN stops working', async () => {
  const { awa, phone, enter } = await guardedPhone();
  await awa.call('POST /me/pin/check', { pin: PIN });
  await awa.call('PUT /me/pin', { pin: '1397' });
  await phone.sync();
  expect(phone.account.pin.isClosed()).toBe(true);
  expect([await enter(PIN), await enter('1397')]).toEqual(['pin_wrong', 'open']);
});

test('After a reinstall that keeps the keychain, the PIN still opens the money', async () => {
  const { awa, phone, enter } = await guardedPhone();
  phone.kill();
  phone.device.disk.rows.clear();
  await phone.launch();
  await phone.signIn(awa);
  expect([phone.account.pin.isClosed(), await enter(PIN)]).toEqual([true, 'open']);
  expect((await phone.account.api.call('GET /referrals', {})).earnings).toBe(0);
});
