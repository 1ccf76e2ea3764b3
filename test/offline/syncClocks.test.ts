import { afterEach, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../contract/time';
import { HeadlessPhone } from '../support/headlessPhone';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const wrongDates = [
  ['ahead', 365 * DAY],
  ['behind', -365 * DAY],
];
afterEach(HeadlessPhone.closeAll);

function anHourPasses(...phones) {
  server.skip(HOUR);
  for (const phone of phones) phone.clockOffset += HOUR;
}

async function reconnect(phone) {
  await expect(phone.sync()).rejects.toThrow('offline');
  phone.goOnline();
  await phone.sync();
}

async function twoPhones(error) {
  const awa = await server.signUp();
  const [wrong, right] = [await HeadlessPhone.of(server, awa), await HeadlessPhone.of(server, awa)];
  wrong.clockOffset = error;
  wrong.goOffline();
  return { awa, wrong, right };
}

test.each(wrongDates)(
  'A phone a year %s wins only the fields that it really edited last',
  async (_, error) => {
    const { awa, wrong, right } = await twoPhones(error);
    await wrong.account.editProfile({ name: 'Earlier', targetExam: 'BAC' });
    anHourPasses(wrong, right);
    await right.account.editProfile({ name: 'Later', grade: 10 });
    await right.sync();
    anHourPasses(wrong, right);
    await wrong.account.editProfile({ grade: 11 });
    await reconnect(wrong);
    await right.sync();

    for (const user of [wrong.account.user(), right.account.user()])
      expect(user).toMatchObject({ id: awa.id, name: 'Later', grade: 11, targetExam: 'BAC' });
  },
);

test.each(wrongDates)(
  'An edit dated a year %s loses to a later one, even if the date is put right before it is sent',
  async (_, error) => {
    const { wrong, right } = await twoPhones(error);
    await wrong.account.editProfile({ name: 'Earlier' });
    wrong.clockOffset = 0;
    anHourPasses(wrong, right);
    await right.account.editProfile({ name: 'Later' });
    await right.sync();
    await reconnect(wrong);
    expect(wrong.account.user().name).toBe('Later');
  },
);

test.each(wrongDates)('An attempt on a phone a year %s gets its true date', async (_, error) => {
  const phone = await HeadlessPhone.of(server, await server.signUp());
  await phone.account.downloader.download('maths-3e');
  phone.clockOffset = error;
  phone.goOffline();
  anHourPasses(phone);
  await phone.takeQuiz('maths-3e.racines-carrees.quiz');
  const takenAt = server.ctx.now();
  anHourPasses(phone);
  await reconnect(phone);
  const [{ submittedAt }] = phone.records('attempts');
  expect(Math.abs(Date.parse(submittedAt) - takenAt)).toBeLessThan(MINUTE);
});
