import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { HOUR } from '../../contract/time';
import { phonesForFile } from '../support/phonesForFile';
import { linkedFamily, reportCard, School } from '../support/school';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const phones = phonesForFile(server);

async function studentAreaOf(pupil, options) {
  const phone = await phones.of(pupil, options);
  await phone.tab('Student area');
  return phone;
}

async function scan(phone) {
  await phone.control('QR code', 'img').scrollIntoViewIfNeeded();
  const { data, info } = await sharp(await phone.page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test('a report card shows each mark on its scale, the weights, the average and the rank', async () => {
  const { school, pupil } = await linkedFamily(server);
  const subjects = [
    { name: 'Dictée', mark: 8, scale: 10 },
    { name: 'Calcul', mark: 10, coefficient: 2, remark: '<b>Bien</b>' },
    { name: 'Dessin', mark: 0, coefficient: 0 },
    { name: 'Sport', mark: 'absent' },
  ];
  await school.send('report-cards', reportCard({ subjects, rank: 9, classSize: 62 }));
  const phone = await studentAreaOf(pupil);
  await phone.tap('Term 1');
  await phone.see('Dictée');
  const shown = (await phone.page.locator('body').innerText()).replace(/\s+/g, ' ');
  expect(shown).toContain('12/20 Average 9/62 Rank');
  expect(shown).toContain(
    'Dictée Weight 1 8/10 Calcul Weight 2 · <b>Bien</b> 10/20 Dessin Weight 0 0/20 Sport Weight 1 No mark',
  );
});

test.each([
  ['00417', 'light'],
  ['BF_26/É-007', 'dark'],
])('the QR code of %s is read from a screenshot in %s mode', async (studentNumber, colorScheme) => {
  const [school, pupil] = [await School.open(server), await server.signUp()];
  await school.sendRecords({ studentNumber });
  await school.linkPupil(pupil, studentNumber);
  const phone = await studentAreaOf(pupil, { colorScheme });
  await phone.tap(/Student ID/);
  expect(await scan(phone)).toBe(studentNumber);
});

test('a card past its date says that it has expired', async () => {
  const { school, pupil } = await linkedFamily(server);
  const card = { studentNumber: '00417', name: 'Awa', className: 'CP1', validUntil: '2001-08-31' };
  await school.send('student-cards', card);
  const phone = await studentAreaOf(pupil);
  await phone.tap(/Student ID/);
  expect(await phone.text('Expired on').textContent()).toMatch(/31.*2001/);
});

test('report cards and the ID open after a cold start offline, with an expired token', async () => {
  const { pupil } = await linkedFamily(server);
  const phone = await studentAreaOf(pupil);
  const openPdf = async () => {
    await phone.tap('Term 1');
    await phone.see('Mathématiques');
    await phone.tap('Open the PDF');
    await phone.page.getByTitle('Term 1').waitFor();
  };
  await phone.control('Awa Traoré', 'img').waitFor();
  await openPdf();

  await phone.goOffline();
  server.skip(2 * HOUR);
  await phone.context.clock.setSystemTime(server.ctx.now());
  expect((await pupil.try('GET /me')).status).toBe(401);
  await phone.restart();

  await phone.tab('Student area');
  await phone.see('Offline');
  await phone.tap(/Student ID/);
  await phone.see('Valid until');
  await phone.control('Awa Traoré', 'img').waitFor();
  expect(await scan(phone)).toBe('00417');
  await phone.tap('Back');
  await openPdf();
});
