import { expect, test } from 'vitest';
import { phonesForFile } from '../support/phonesForFile';
import { serverForFile } from '../support/serverForFile';
import { Staff } from '../support/staff';

const server = serverForFile();
const phones = phonesForFile(server);

/** An admin at the payout desk, before a request for 2,000 out of 5,000. */
async function atRequestOf(name) {
  const user = await server.signUp({ name, earnings: 5000 });
  const { id } = await user.call('POST /withdrawals', {
    requestId: 'first',
    amount: 2000,
    operator: 'orange',
    msisdn: user.user.phone,
  });
  const page = await (await Staff.enrol(server, 'admin')).openPage(phones.browser, '/payouts');
  const row = page.getByRole('row', { name });
  return {
    id,
    page,
    row,
    press: button => row.getByRole('button', { name: button }).click(),
    state: async () => [
      (await user.call('GET /withdrawals')).items[0].status,
      (await user.call('GET /referrals')).earnings,
    ],
  };
}

test('an admin approves a payout, settles it by hand and finds both in the audit trail', async () => {
  const { page, row, press, state } = await atRequestOf('Awa Traoré');
  await press('Approve');
  await row.getByLabel('Operator’s reference').fill('OM-2027');
  expect(await state()).toEqual(['processing', 3000]);
  await press('Mark as paid');
  await row.waitFor({ state: 'detached' });
  expect(await state()).toEqual(['paid', 3000]);

  await page.getByRole('link', { name: 'Audit' }).click();
  await page.getByRole('row', { name: /payout\.settle.*OM-2027/ }).waitFor();
  await page
    .getByRole('row', { name: /payout\.approve/ })
    .first()
    .waitFor();
});

test('a refusal asks for a reason, returns the money and keeps the reason as text', async () => {
  const { page, row, press, state } = await atRequestOf('Issa Kaboré');
  await row.getByLabel('Reason').fill(' ');
  await press('Refuse');
  await row
    .getByRole('alert')
    .getByText(/reason/i)
    .waitFor();
  await row.getByLabel('Reason').fill('<b>Wrong name</b>');
  await press('Refuse');
  await row.waitFor({ state: 'detached' });
  expect(await state()).toEqual(['failed', 5000]);

  await page.getByRole('link', { name: 'Audit' }).click();
  await page.getByText('<b>Wrong name</b>').waitFor();
});

test('a page opened before a colleague’s approval can’t return the money that they are paying', async () => {
  const { id, page, row, press, state } = await atRequestOf('Fatou Sow');
  const colleague = await Staff.enrol(server, 'admin');
  await colleague.submit(`/payouts/${id}/approve`);
  await row.getByLabel('Reason').fill('Looks farmed');
  await Promise.all([page.waitForResponse(/refuse$/), press('Refuse')]);
  expect(await state()).toEqual(['processing', 3000]);
});
