import { expect, test } from 'vitest';
import { phonesForFile } from '../support/phonesForFile';
import { linkedFamily, storedOn } from '../support/school';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const phones = phonesForFile(server);

async function openReportCard() {
  const { school, parent, parentLink, reportKey, photoKey } = await linkedFamily(server);
  const phone = await phones.of(parent);
  await phone.tap(/Awa Traoré/);
  await phone.control('Term 1').waitFor();
  await phone.control('Awa Traoré', 'img').waitFor();
  await phone.tap('Term 1');
  await phone.see('Mathématiques');
  const traces = {
    name: 'Awa Traoré',
    marks: 'Mathématiques',
    school: school.name,
    reportKey,
    photoKey,
  };
  return {
    phone,
    reportKey,
    viewer: phone.page.getByTitle('Term 1'),
    /** Coming back to the app makes its next request. */
    async revokeAndReturn() {
      await school.call(`DELETE /school/parent-links/${parentLink.id}`);
      await phone.leaveAndReturn();
    },
    async tracesLeft() {
      const stored = await storedOn(phone);
      return Object.keys(traces).filter(trace => stored.includes(traces[trace]));
    },
  };
}

test('a revocation empties an open report card, and nothing of the child stays on the phone', async () => {
  const { phone, viewer, revokeAndReturn, tracesLeft } = await openReportCard();
  await phone.tap('Open the PDF');
  await viewer.waitFor();
  expect(await tracesLeft()).toEqual(['reportKey', 'photoKey']);
  expect(await phone.text('Save or share').count()).toBe(0);
  await Promise.all([phone.page.waitForResponse(/\/children$/), phone.tap('Back')]);
  await phone.see('Mathématiques');

  await revokeAndReturn();
  await phone.see('no longer available');
  expect(await phone.page.locator('body').textContent()).not.toMatch(/Awa|Mathématiques|12\/20/);
  await expect.poll(tracesLeft).toEqual([]);
});

test('a revocation closes an open PDF too', async () => {
  const { phone, viewer, revokeAndReturn, tracesLeft } = await openReportCard();
  await phone.tap('Open the PDF');
  await viewer.waitFor();
  await revokeAndReturn();
  await expect.poll(tracesLeft).toEqual([]);
  expect(await viewer.count()).toBe(0);
});

test('a PDF that arrives after the parent has left its screen is not kept', async () => {
  const { phone, reportKey, revokeAndReturn, tracesLeft } = await openReportCard();
  const download = new RegExp(`${reportKey}\\?token`);
  let release;
  const held = new Promise(resolve => (release = resolve));
  phone.network.fault = line => download.test(line) && held;
  const [request] = await Promise.all([
    phone.page.waitForRequest(download),
    phone.tap('Open the PDF'),
  ]);
  await Promise.all([phone.page.waitForResponse(/\/children$/), phone.tap('Back')]);
  release();
  await (await request.response())?.finished();

  await revokeAndReturn();
  await phone.see('no longer available');
  await expect.poll(tracesLeft).toEqual([]);
});

test('a parent’s phone has no offline copy, even if the app was killed on an open PDF', async () => {
  const { phone, viewer, tracesLeft } = await openReportCard();
  await phone.tap('Open the PDF');
  await viewer.waitFor();
  await phone.goOffline();
  await phone.restart();
  await phone.see('Needs connection');
  expect(await phone.text('Awa').count()).toBe(0);
  await expect.poll(tracesLeft).toEqual([]);
});

test('a parent’s phone fetches the child’s photo small', async () => {
  const { phone } = await openReportCard();
  const downloads = phone.network.requests.filter(line => line.includes('?token='));
  expect(new Set(downloads.map(line => line.split('&')[1]))).toEqual(new Set(['size=portrait']));
});
