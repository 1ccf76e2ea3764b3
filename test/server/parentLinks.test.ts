import { expect, test } from 'vitest';
import { DAY, HOUR } from '../../contract/time';
import { samplePdf } from '../../dev/server/demo/sampleFiles';
import {
  childrenOf,
  formOf,
  linkedFamily,
  linksOf,
  recordsOf,
  School,
  signedUrl,
  signUpParent,
} from '../support/school';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const refusalOfNewParent = async invitation =>
  (await signUpParent(server)).refusal('POST /children', invitation);

test('a pupil’s code links a parent, however it is typed, and she sees who is linked', async () => {
  const { school, pupil, link } = await linkedFamily(server);
  const father = await server.signUp({ role: 'parent', name: 'Salif Traoré' });
  const { code } = await pupil.call(`POST /school-links/${link.id}/child-link-code`);
  const { id } = await father.call('POST /children', {
    schoolCode: ` ${school.code.toLowerCase()}`,
    childLinkCode: ` ${code.slice(0, 4)}-${code.slice(4).toLowerCase()} `,
  });
  expect(await childrenOf(father)).toMatchObject([{ name: 'Awa Traoré' }]);
  expect((await linksOf(pupil))[0].parents).toContainEqual({ id, name: 'Salif Traoré' });
});

test('a parent sees that child’s school records and nothing else', async () => {
  const { school, pupil, parent, parentLink } = await linkedFamily(server);
  const classmate = await school.sendRecords({ studentNumber: '00418', name: 'Issa Zongo' });
  const own = await pupil.call('POST /documents', formOf({ file: samplePdf('Journal') }));
  const records = await recordsOf(pupil);
  expect(records.documents).toHaveLength(1);
  expect(await childrenOf(parent)).toEqual([
    { id: parentLink.id, name: 'Awa Traoré', schoolName: school.name, records },
  ]);
  for (const fileKey of [own.fileKey, ...Object.values(classmate)])
    expect(await parent.refusal(`GET /files/${fileKey}/link`)).toBe('not_found');
});

test('a parent can neither invite another nor revoke one', async () => {
  const { school, parent, link } = await linkedFamily(server);
  const other = await school.linkParent(await signUpParent(server));
  expect(await parent.refusal(`POST /school-links/${link.id}/child-link-code`)).toBe('not_found');
  expect(await parent.refusal(`DELETE /parent-links/${other.id}`)).toBe('not_found');
});

test('a code entered by four people at once links one', async () => {
  const invitation = await (await School.open(server)).invitation();
  const parents = await Promise.all(Array.from({ length: 4 }, () => signUpParent(server)));
  const refusals = await Promise.all(
    parents.map(parent => parent.refusal('POST /children', invitation)),
  );
  expect(refusals.sort()).toEqual([...Array(3).fill('child_code_used'), undefined]);
});

test('a repeated request or a second code adds no second child', async () => {
  const [school, parent] = [await School.open(server), await signUpParent(server)];
  const invitation = await school.invitation();
  const first = await parent.call('POST /children', invitation);
  expect(await parent.call('POST /children', invitation)).toEqual(first);
  expect(await parent.refusal('POST /children', await school.invitation())).toBe(
    'already_following',
  );
  expect(await childrenOf(parent)).toHaveLength(1);
});

test('a code works only with its own school’s code', async () => {
  const invitation = await (await School.open(server)).invitation();
  const schoolCode = (await School.open(server)).code;
  expect(await refusalOfNewParent({ ...invitation, schoolCode })).toBe('child_code_wrong');
});

test('a code works for seven days and no longer', async () => {
  const school = await School.open(server);
  const [early, late] = [await school.invitation('1'), await school.invitation('2')];
  server.skip(7 * DAY - HOUR);
  expect(await refusalOfNewParent(early)).toBeUndefined();
  server.skip(HOUR);
  expect(await refusalOfNewParent(late)).toBe('child_code_expired');
});

test('of twelve wrong codes at once ten are tried, and then the right one waits too', async () => {
  const invitation = await (await School.open(server)).invitation();
  const parent = await signUpParent(server);
  const guess = () => parent.refusal('POST /children', { ...invitation, childLinkCode: 'WRONG' });
  const refusals = await Promise.all(Array.from({ length: 12 }, guess));
  expect(refusals.filter(code => code === 'child_code_wrong')).toHaveLength(10);
  expect(await parent.refusal('POST /children', invitation)).toBe('too_many_guesses');
});

test.each([
  [
    'the pupil revokes',
    ({ pupil, parentLink }) => pupil.call(`DELETE /parent-links/${parentLink.id}`),
  ],
  [
    'the parent leaves',
    ({ parent, parentLink }) => parent.call(`DELETE /parent-links/${parentLink.id}`),
  ],
  [
    'the school revokes',
    ({ school, parentLink }) => school.call(`DELETE /school/parent-links/${parentLink.id}`),
  ],
  [
    'the school ends the pupil’s link',
    ({ school, link }) => school.call(`DELETE /school/links/${link.id}`),
  ],
])('when %s, the child goes and a URL signed before stops working', async (_, revoke) => {
  const family = await linkedFamily(server);
  const url = await signedUrl(family.parent, family.reportKey);
  expect(await server.anyone.refusal(`GET ${url}`)).toBeUndefined();
  await revoke(family);
  expect(await childrenOf(family.parent)).toEqual([]);
  expect(await server.anyone.refusal(`GET ${url}`)).toBe('not_found');
});

test('a revoked parent can’t come back with the code that they used', async () => {
  const invitation = await (await School.open(server)).invitation();
  const parent = await signUpParent(server);
  const { id } = await parent.call('POST /children', invitation);
  await parent.call(`DELETE /parent-links/${id}`);
  expect(await parent.refusal('POST /children', invitation)).toBe('child_code_used');
});

test('a revoked parent needs a code made after the revocation', async () => {
  const { school, pupil, parent, link, parentLink } = await linkedFamily(server);
  const { code } = await pupil.call(`POST /school-links/${link.id}/child-link-code`);
  await pupil.call(`DELETE /parent-links/${parentLink.id}`);
  const spare = { schoolCode: school.code, childLinkCode: code };
  expect(await parent.refusal('POST /children', spare)).toBe('child_code_used');
  await school.linkParent(parent);
  expect(await childrenOf(parent)).toHaveLength(1);
});

test('of three children at two schools, revoking one leaves the other two', async () => {
  const { school, parent, parentLink } = await linkedFamily(server);
  const lycee = await School.open(server, 'Lycée Zinda');
  await school.sendRecords({ studentNumber: '00418', name: 'Issa Traoré', mark: 9 });
  await lycee.sendRecords({ name: 'Fanta Traoré', mark: 17 });
  await school.linkParent(parent, '00418');
  await lycee.linkParent(parent);
  await school.call(`DELETE /school/parent-links/${parentLink.id}`);
  expect(await childrenOf(parent)).toMatchObject([
    { name: 'Issa Traoré', schoolName: school.name, records: { reportCards: [{ average: 9 }] } },
    { name: 'Fanta Traoré', schoolName: lycee.name, records: { reportCards: [{ average: 17 }] } },
  ]);
});

test('a revocation spares a classmate’s code, and repeating it spares newer ones', async () => {
  const { school, parent, parentLink } = await linkedFamily(server);
  const classmates = await school.invitation('00418');
  await parent.call(`DELETE /parent-links/${parentLink.id}`);
  const newer = await school.invitation();
  await parent.call(`DELETE /parent-links/${parentLink.id}`);
  expect(await refusalOfNewParent(classmates)).toBeUndefined();
  expect(await refusalOfNewParent(newer)).toBeUndefined();
});
