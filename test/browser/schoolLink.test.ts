import { expect, test } from 'vitest';
import { demoSchool } from '../../dev/server/demo/schoolPlatform';
import { createSchool } from '../../server/schools/schools';
import { phonesForFile } from '../support/phonesForFile';
import {
  childrenOf,
  linkedFamily,
  linksOf,
  School,
  signUpParent,
  storedOn,
} from '../support/school';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const phones = phonesForFile(server);

async function askForLink(pupil, schoolCode, studentNumber) {
  const phone = await phones.of(pupil);
  await phone.tab('Student area');
  await phone.tap('Enter school code');
  await phone.type('School code', schoolCode);
  await phone.type('Student number', studentNumber);
  await phone.tap('Confirm');
  return phone;
}

async function lookAgain(phone) {
  await phone.tab('Me');
  await phone.tab('Student area');
}

test('Acceptance 7: Unknown school code', async () => {
  const pupil = await server.signUp();
  const phone = await askForLink(pupil, 'NOWHERE', '00417');
  await phone.see('School not found');
  expect(await phone.control('Student number', 'textbox').inputValue()).toBe('00417');
  expect(await linksOf(pupil)).toEqual([]);
});

test('a request is pending, rejected, retried, linked and unlinked', async () => {
  const [school, pupil] = [await School.open(server), await server.signUp()];
  await school.sendRecords();
  const phone = await askForLink(pupil, ` ${school.code.toLowerCase()} `, '417');
  await phone.see('Pending');
  const [first] = await linksOf(pupil);
  await phone.see(first.claimCode);

  await school.call(`POST /school/links/${first.id}/reject`, { reason: 'Il manque les zéros' });
  await lookAgain(phone);
  await phone.see(/rejected the request.*Il manque les zéros/);
  await phone.tap('Try again');
  expect(await phone.control('School code', 'textbox').inputValue()).toBe(school.code);
  await phone.type('Student number', '00417');
  await phone.tap('Confirm');
  await phone.see('Pending');
  expect(await phone.text('12/20').count()).toBe(0);

  await school.confirm((await linksOf(pupil))[0]);
  await lookAgain(phone);
  await phone.see('12/20');

  await phone.tap('Unlink this school');
  await phone.see('The school keeps them');
  await phone.tap('Unlink this school');
  await phone.see('Enter school code');
  expect(await linksOf(pupil)).toEqual([]);
});

test('once the school ends a link, its records and files leave the phone', async () => {
  const { school, pupil, link, photoKey } = await linkedFamily(server);
  const phone = await phones.of(pupil);
  await phone.tab('Student area');
  await phone.control('Awa Traoré', 'img').waitFor();
  const held = async () => {
    const stored = await storedOn(phone);
    return { marks: stored.includes('coefficient'), photo: stored.includes(`/${photoKey}`) };
  };
  await expect.poll(held).toEqual({ marks: true, photo: true });
  await school.call(`DELETE /school/links/${link.id}`);
  await lookAgain(phone);
  await phone.see('Enter school code');
  await expect.poll(held).toEqual({ marks: false, photo: false });
});

test('the dev page plays the school, from rejecting a request to ending the link', async () => {
  await createSchool(server.ctx, demoSchool);
  const [pupil, parent] = [await server.signUp(), await signUpParent(server)];
  const phone = await askForLink(pupil, 'demo', '0099');
  await phone.see('Pending');
  const desk = await phones.browser.newPage();
  const press = name => desk.getByRole('button', { name }).click();
  await desk.goto(`${server.url}/dev`);
  await press('Reject');
  await desk.getByText('0099 · rejected').waitFor();

  await lookAgain(phone);
  await phone.tap('Try again');
  await phone.tap('Confirm');
  await phone.see('Pending');
  await desk.reload();
  await desk.getByLabel('Claim code').fill(await phone.text(/^[A-Z0-9]{5}$/).textContent());
  await press('Confirm');
  await desk.getByText('0099 · linked').waitFor();
  await desk.waitForLoadState();
  await press('Send sample records');
  await desk.getByText('Sent', { exact: true }).waitFor();
  await lookAgain(phone);
  await phone.control(/^T2, [\d.]+\/20 ; T3, .* ; T1, /, 'img').waitFor();

  await press('Issue a child link code');
  const childLinkCode = await desk.getByText(/^[A-Z0-9]{8}$/).textContent();
  await parent.call('POST /children', { schoolCode: 'DEMO', childLinkCode });
  expect(await childrenOf(parent)).toMatchObject([{ name: 'Awa Traoré' }]);

  await press('End the link');
  await desk.getByText('No pupil has asked').waitFor();
  expect(await linksOf(pupil)).toEqual([]);
});
