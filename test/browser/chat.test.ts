import { expect, onTestFinished, test } from 'vitest';
import { phonesForFile } from '../support/phonesForFile';
import { serverForFile } from '../support/serverForFile';
import { startServerProcess } from '../support/serverProcess';
import { TestSocket } from '../support/socket';
import { bodiesIn, fillThread, newGroup, supportThread } from '../support/socketThreads';
import { Staff } from '../support/staff';

const server = serverForFile();
const phones = phonesForFile(server);

async function inChat(user, entry) {
  const phone = await phones.of(user);
  await phone.tab('Chat');
  await phone.tap(entry);
  return phone;
}

async function write(phone, text) {
  await phone.type('Your message', text);
  await phone.tap(/^Send$/);
}

test('Acceptance 11: Support chat', async () => {
  const second = await startServerProcess(server);
  onTestFinished(() => second.stop());
  const desk = await (await Staff.enrol(server, 'agent')).openPage(phones.browser);
  await desk.goto(`${second.url}/console/inbox`);
  const answer = async text => {
    await desk.getByLabel('Reply').fill(text);
    await Promise.all([
      desk.waitForEvent('load'),
      desk.getByRole('button', { name: 'Send' }).click(),
    ]);
  };

  const phone = await inChat(await server.signUp({ name: 'Fanta Zongo' }), 'Talk to a human');
  await write(phone, 'Mon <b>bulletin</b> manque');
  await phone.see(/Sent$/);
  await desk.getByRole('link', { name: 'Fanta Zongo' }).click();
  await desk.getByText('Mon <b>bulletin</b> manque').waitFor();
  await write(phone, 'Celui de mars');
  await desk.getByText('Celui de mars').waitFor();
  await answer('Je regarde **tout de suite**');
  await phone.see('Je regarde **tout de suite**');
  await phone.see('Salif · Lonsira team');

  await phone.tap('Back');
  await answer('C’est réglé');
  await phone.see('C’est réglé');
  await phone.control(/^Chat.*1 unread message/, 'tab').waitFor();
});

test('Offline, chat says "Needs connection", and a draft survives a restart', async () => {
  const awa = await server.signUp();
  const phone = await inChat(awa, 'Talk to a human');
  await phone.type('Your message', 'Une longue question');
  await phone.goOffline();
  await phone.see('Needs connection');
  expect(await phone.control(/^Send$/).isDisabled()).toBe(true);

  await phone.goOnline();
  await phone.restart();
  await phone.tab('Chat');
  await phone.tap('Talk to a human');
  await phone.tap(/^Send$/);
  await phone.see(/Sent$/);
  expect(await bodiesIn(awa, await supportThread(awa))).toEqual(['Une longue question']);
});

test('Friends meet in a group, where links stay text and one can block, unblock and leave', async () => {
  const awa = await inChat(await server.signUp(), 'Create a group');
  await awa.type('Group name', 'Révisions');
  await awa.tap('Confirm');
  await awa.see('1 member');
  const [{ code }] = await server.sql("select code from threads where title = 'Révisions'");
  await awa.see(new RegExp([...code].join('\\W?')));
  await awa.tap('Back');
  await awa.tap('Révisions');

  const issa = await inChat(
    await server.signUp({ name: '<i>Issa</i> Kaboré' }),
    'Join with a code',
  );
  await issa.type('Invitation code', code.toLowerCase());
  await issa.tap('Confirm');
  const lure = '[Gagne](https://lots.example) https://lots.example';
  await write(issa, lure);
  await awa.see(lure);
  expect(await awa.page.getByRole('link').count()).toBe(0);

  await awa.tap('Report the message from <i>Issa</i>');
  await awa.tap('Block');
  await awa.seeNo(lure);
  await awa.tap('Back');
  await awa.tap('Blocked people');
  await awa.tap('Unblock');
  await awa.see('Nobody is blocked');

  await issa.tap('Group members');
  await issa.see('2 members');
  await issa.tap('Leave the group');
  await issa.see('You will no longer see its messages.');
  await issa.tap('Leave the group');
  await issa.see('Study groups');
  await issa.seeNo('Révisions');
});

test('A report takes the message off each of the reporter’s phones', async () => {
  const {
    id,
    people: [awa, issa],
  } = await newGroup(server, 'Awa', 'Issa');
  const devices = [await inChat(awa, 'Maths 3e'), await inChat(awa, 'Maths 3e')];
  onTestFinished(TestSocket.closeAll);
  await (await TestSocket.open(issa)).send(id, 'Donne ton numéro');
  for (const device of devices) await device.see('Donne ton numéro');
  await devices[0].tap('Report the message from Issa');
  await devices[0].choose('Insults or harassment');
  await devices[0].tap('Send the report');
  for (const device of devices) await device.seeNo('Donne ton numéro');
});

test('Scrolling up a long thread reaches its first message', async () => {
  const {
    id,
    people: [awa, issa],
  } = await newGroup(server, 'Awa', 'Issa');
  await fillThread(server, id, issa, 70);
  const phone = await inChat(awa, 'Maths 3e');
  await phone.text(/^n° 69$/).hover();
  await expect
    .poll(async () => {
      await phone.page.mouse.wheel(0, -1500);
      return phone.text(/^n° 1$/).count();
    })
    .toBe(1);
});
