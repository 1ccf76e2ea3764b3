import { afterEach, expect, test } from 'vitest';
import { DAY } from '../../contract/time';
import { unlockModule } from '../../src/services/credits';
import { addProfile, giveCredits } from '../../src/services/family';
import {
  addProfileTo,
  balanceOf,
  changeContact,
  namesOn,
  newFamily,
  profileNames,
} from '../support/family';
import { HeadlessPhone } from '../support/headlessPhone';
import { serverForFile } from '../support/serverForFile';
import { newNumber } from '../support/testServer';

const QUIZ = 'maths-3e.racines-carrees.quiz';
const EVERYONE = ['Awa Traoré', 'Issa', 'Fanta'];
const server = serverForFile();
const handTo = (phone, { id }) => phone.app.switchTo(phone.app.find(id));
const attemptsOf = ({ id }) => server.sql('select id from attempts where user_id = $1', id);
afterEach(HeadlessPhone.closeAll);

async function familyPhone(fields) {
  const family = await newFamily(server, fields);
  const phone = await HeadlessPhone.of(server, family.awa);
  await expect.poll(() => namesOn(phone)).toEqual(EVERYONE);
  return { ...family, phone };
}

test('A replacement phone gets every profile back from one sign-in, each with its progress', async () => {
  const { awa, issa, phone } = await familyPhone();
  await handTo(phone, issa);
  const { id } = await phone.takeQuiz(QUIZ);
  await phone.sync();

  const { app } = await HeadlessPhone.of(server, awa);
  const attemptIds = ({ replica }) => Object.keys(replica.state.getState().records.attempts ?? {});
  await expect.poll(() => app.roster.getState().accounts.map(attemptIds)).toEqual([[], [id], []]);
});

test('A suspended profile keeps no other off a new phone', async () => {
  const { awa, issa } = await newFamily(server);
  await server.sql('update users set suspended_at = now() where id = $1', issa.id);
  const phone = await HeadlessPhone.of(server, awa);
  await expect.poll(() => namesOn(phone)).toEqual(['Awa Traoré', 'Fanta']);
});

test('A profile’s unsent work survives the holder signing out, and goes out under its author', async () => {
  const { awa, issa, phone } = await familyPhone();
  await phone.account.downloader.download('maths-3e');
  phone.goOffline();
  await handTo(phone, issa);
  const { id } = await phone.takeQuiz(QUIZ);
  await handTo(phone, awa);
  await phone.signOut();
  phone.goOnline();
  await phone.restart();
  expect(namesOn(phone)).toEqual([]);

  await phone.signIn(awa);
  await expect.poll(() => attemptsOf(issa)).toEqual([{ id }]);
  expect(await attemptsOf(awa)).toEqual([]);
  expect(phone.requestsTo('/pack')).toHaveLength(1);
});

test('A reply that arrives after a switch lands with who asked, as does their paid module', async () => {
  const { issa, phone } = await familyPhone({ credits: 50 });
  const [paid] = await server.sql('select * from modules where credit_cost > 0 limit 1');
  const holder = phone.account;

  const unlocking = unlockModule(holder, paid.id, paid.credit_cost);
  await handTo(phone, issa);
  await unlocking;
  await holder.downloader.download(paid.id);

  expect(holder.user().creditBalance).toBe(50 - paid.credit_cost);
  expect(phone.records('users')).toMatchObject([{ id: issa.id, creditBalance: 0 }]);
  expect([phone.records('unlocks'), phone.account.downloader.find(paid.id)]).toEqual([
    [],
    undefined,
  ]);
});

test('The theme is each person’s own, and the text-only switch is the phone’s', async () => {
  const { awa, issa, phone } = await familyPhone();
  await phone.app.setPreferences({ appearance: 'dark' });
  await phone.app.setPreferences({ textOnly: true });
  await handTo(phone, issa);
  await phone.restart();
  expect(phone.app.preferences.getState()).toMatchObject({ appearance: 'system', textOnly: true });
  await handTo(phone, awa);
  expect(phone.app.preferences.getState()).toMatchObject({ appearance: 'dark', textOnly: true });
});

test('Adding a profile again after a lost reply adds it once', async () => {
  const { awa, phone } = await familyPhone();
  const add = () =>
    addProfile(phone.app, phone.account, { name: 'Salif ', role: 'pupil', grade: 5 });
  phone.network.fault = line => (line === 'POST /profiles' ? 'loseReply' : undefined);
  await expect(add()).rejects.toThrow('offline');
  phone.network.comeBack();
  await add();
  expect(await profileNames(awa)).toEqual(['Issa', 'Fanta', 'Salif']);
  expect(namesOn(phone)).toEqual([...EVERYONE, 'Salif']);
});

test('Confirming a gift again after a lost reply gives once, even if the balance has synced', async () => {
  const { issa, phone } = await familyPhone({ credits: 10 });
  phone.network.fault = () => 'loseReply';
  await expect(giveCredits(phone.account, issa.id, 2, 10)).rejects.toThrow('offline');
  phone.network.comeBack();
  await expect.poll(() => phone.sync().then(() => phone.account.user().creditBalance)).toBe(8);
  await giveCredits(phone.account, issa.id, 2, 10);
  expect(await balanceOf(issa)).toBe(2);
  await giveCredits(phone.account, issa.id, 2);
  expect(await balanceOf(issa)).toBe(4);
});

test('A profile replaced on another phone is replaced here within a day', async () => {
  const { awa, issa, phone } = await familyPhone();
  await phone.app.find(issa.id).sync.run();
  await awa.call(`DELETE /profiles/${issa.id}`);
  await addProfileTo(awa, 'Salif');
  phone.clockOffset = DAY + 1;
  await phone.sync();
  await expect.poll(() => namesOn(phone)).toEqual(['Awa Traoré', 'Fanta', 'Salif']);
});

test('Someone who has left the family stays on the phone when the holder signs out', async () => {
  const { issa, phone } = await familyPhone();
  await changeContact(server, issa, newNumber());
  await phone.sync();
  await expect.poll(() => phone.app.find(issa.id).user().holderId).toBeNull();
  await phone.signOut();
  await phone.sync();
  expect(namesOn(phone)).toEqual(['Issa']);
});
