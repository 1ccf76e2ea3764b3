import { expect, test } from 'vitest';
import { DAY } from '../../contract/time';
import { phonesForFile } from '../support/phonesForFile';
import { serverForFile } from '../support/serverForFile';
import { LMD_MODULE, photoBytes } from '../support/socketThreads';
import { Staff } from '../support/staff';

const server = serverForFile();
const phones = phonesForFile(server);

test('A student enrols, books a slot in her own time, sends her working and cancels', async () => {
  const tutor = await Staff.enrol(server, 'tutor', { name: 'Mariam Sanou' });
  const desk = await tutor.openPage(phones.browser, '/slots', { timezoneId: 'Africa/Lubumbashi' });
  const day = new Date(Date.now() + 3 * DAY).toISOString().slice(0, 10);
  await desk.getByLabel('Module').selectOption(LMD_MODULE);
  await desk.getByLabel('Start, in your time').fill(`${day}T11:30`);
  await desk.getByRole('button', { name: 'Add' }).click();
  await desk.getByRole('button', { name: 'Remove' }).waitFor();
  await desk.getByRole('link', { name: 'Inbox' }).click();

  const student = await server.signUp({
    role: 'higher_ed',
    lmdLevel: 'L',
    grade: null,
    targetExam: null,
  });
  const phone = await phones.of(student, { timezoneId: 'Africa/Douala' });
  await phone.tap('Open the catalogue');
  await phone.tap(/^Réussir à l.université/);
  await phone.tap('Enrol');
  await phone.tap('Tutoring');
  await phone.see(/10:30.*45 min/);
  await phone.tap('Book');

  await desk.getByRole('link', { name: 'Awa' }).click();
  await phone.tap('Send a photo');
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap('Take a photo'),
  ]);
  await chooser.setFiles({
    name: 'cahier.jpg',
    mimeType: 'image/jpeg',
    buffer: await photoBytes(),
  });
  for (const photo of [desk.getByAltText('Photo · Awa'), phone.control('Photo').locator('img')])
    await expect.poll(() => photo.evaluate(image => image.naturalWidth)).toBe(60);
  await desk.getByLabel('Reply').fill('Revois la deuxième ligne');
  await desk.getByRole('button', { name: 'Send' }).click();
  await phone.see('Revois la deuxième ligne');

  await phone.tap('Back');
  await phone.see(/^Booked$/);
  await phone.tap('Give up this slot');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Give up this slot' }).click();
  await phone.seeNo(/^Booked$/);
  expect(await server.sql('select booked_by from tutor_slots')).toEqual([{ booked_by: null }]);
});
