import { afterEach, expect, test } from 'vitest';
import { moveStep, orderedSteps, removeStep, tryTrack } from '../../contract/rules/path';
import { DAY, HOUR } from '../../contract/time';
import { unlockModule } from '../../src/services/credits';
import { checkVaeItem, editPath, setSaved } from '../../src/services/guidance';
import { HeadlessPhone } from '../support/headlessPhone';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
afterEach(HeadlessPhone.closeAll);

const track = { id: 'lycee', steps: ['Ask', 'Visit', 'Enrol'] };
const pathOf = phone => orderedSteps(phone.records('pathSteps'));
const shown = phone => pathOf(phone).map(({ title, done }) => (done ? `${title} ✓` : title));
const tryOn = phone => editPath(phone.account, tryTrack(pathOf(phone), track));
const move = (phone, from, to) => editPath(phone.account, moveStep(pathOf(phone), from, to));
const remove = (phone, place) => editPath(phone.account, removeStep(pathOf(phone)[place]));
const tick = (phone, place) =>
  editPath(phone.account, [{ id: pathOf(phone)[place].id, fields: { done: true } }]);

async function reconnect(phone) {
  await expect(phone.sync()).rejects.toThrow('offline');
  phone.goOnline();
  await phone.sync();
}

async function pupilOnTrack(profile) {
  const awa = await server.signUp(profile);
  const phone = await HeadlessPhone.of(server, awa);
  await tryOn(phone);
  await phone.sync();
  return { awa, phone };
}

test('A track tried on two phones appears once, and keeps its ticks', async () => {
  const awa = await server.signUp();
  const [first, second] = [
    await HeadlessPhone.of(server, awa),
    await HeadlessPhone.of(server, awa),
  ];
  second.goOffline();
  await tryOn(first);
  await tick(first, 0);
  await first.sync();
  await tryOn(second);
  await tick(second, 2);
  await reconnect(second);
  await first.sync();
  for (const phone of [first, second]) expect(shown(phone)).toEqual(['Ask ✓', 'Visit', 'Enrol ✓']);
});

test('Moving or ticking a step that another phone has deleted does not bring it back', async () => {
  const { awa, phone } = await pupilOnTrack();
  const other = await HeadlessPhone.of(server, awa);
  other.goOffline();
  await remove(phone, 0);
  await phone.sync();
  await tick(other, 0);
  await move(other, 0, 2);
  await reconnect(other);
  expect([shown(other), other.outbox]).toEqual([['Visit', 'Enrol'], []]);
});

test('A replacement phone gets back progress, path, unlocks and balance', async () => {
  const { awa, phone: lost } = await pupilOnTrack({ credits: 10 });
  const { lessons } = await awa.call('GET /modules/maths-3e/pack');
  await awa.sync({ kind: 'completion', lessonId: lessons[0].id });
  await unlockModule(lost.account, 'statistique-licence', 4);
  await lost.takeQuiz('maths-3e.racines-carrees.quiz');
  await tick(lost, 2);
  await move(lost, 2, 0);
  await remove(lost, 1);
  await setSaved(lost.account, { id: 'macon', type: 'career', title: 'Maçon' }, true);
  await checkVaeItem(lost.account, 'vae-conseil', true);
  await lost.sync();
  lost.close();

  const phone = await HeadlessPhone.of(server, awa);
  phone.goOffline();
  await phone.restart();
  expect(shown(phone)).toEqual(['Enrol ✓', 'Visit']);
  expect(phone.account.user().creditBalance).toBe(6);
  expect(phone.records('unlocks')).toMatchObject([{ id: 'statistique-licence' }]);
  expect(phone.records('completions')).toMatchObject([{ id: lessons[0].id }]);
  expect(phone.records('attempts')).toMatchObject([{ quizId: 'maths-3e.racines-carrees.quiz' }]);
  expect(phone.records('savedItems')).toMatchObject([{ id: 'macon', saved: true }]);
  expect(phone.records('vaeChecks')).toEqual([{ id: 'vae-conseil', done: true }]);
});

test.each([-365, 365])(
  'A move on a replacement phone is kept when its date, %i days out, is put right before it syncs',
  async days => {
    const { awa } = await pupilOnTrack();
    server.skip(HOUR);
    const phone = await HeadlessPhone.of(server, awa);
    phone.goOffline();
    phone.clockOffset = days * DAY;
    await move(phone, 2, 0);
    phone.clockOffset = 0;
    await reconnect(phone);
    expect(shown(phone)).toEqual(['Enrol', 'Ask', 'Visit']);
  },
);
