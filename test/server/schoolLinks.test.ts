import { expect, test } from 'vitest';
import { HOUR } from '../../contract/time';
import { childrenOf, linkedFamily, linksOf, recordsOf, School } from '../support/school';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const schoolAndPupil = () => Promise.all([School.open(server), server.signUp()]);
const refusalToConfirm = (school, { id, claimCode }) =>
  school.refusal(`POST /school/links/${id}/confirm`, { claimCode });

test('codes and student numbers are read in any case and spacing, and zeros are kept', async () => {
  const [school, pupil] = await schoolAndPupil();
  await school.sendRecords({ studentNumber: '007a', mark: 15 });
  await school.sendRecords({ studentNumber: '7A', mark: 5 });
  const link = await pupil.call('POST /school-links', {
    schoolCode: ` ${school.code.toLowerCase()} `,
    studentNumber: ' 007A ',
  });
  await school.confirm({ ...link, claimCode: ` ${link.claimCode.toLowerCase()} ` });
  expect((await recordsOf(pupil)).reportCards).toMatchObject([{ average: 15 }]);
});

test('a pending link reveals nothing, not even whether the number exists', async () => {
  const { school, reportKey } = await linkedFamily(server);
  const stranger = await server.signUp();
  for (const studentNumber of ['99999', '00417']) {
    const link = await school.askedBy(stranger, studentNumber);
    expect(link).toEqual({
      id: expect.any(String),
      claimCode: expect.stringMatching(/^\w{5}$/),
      schoolName: school.name,
      schoolCode: school.code,
      studentNumber,
      status: 'pending',
      rejectionReason: null,
      linkedAt: null,
    });
    expect(await linksOf(stranger)).toEqual([link]);
    expect(await stranger.refusal(`GET /files/${reportKey}/link`)).toBe('not_found');
    expect(await stranger.refusal(`POST /school-links/${link.id}/child-link-code`)).toBe(
      'not_found',
    );
  }
});

test('a stranger who asks first blocks nobody, and the pupil’s claim code doesn’t let him in', async () => {
  const [school, pupil] = await schoolAndPupil();
  const strangers = await school.askedBy(await server.signUp());
  const own = await school.askedBy(pupil);
  expect(await refusalToConfirm(school, { ...own, id: strangers.id })).toBe('claim_code_wrong');
  await school.confirm(own);
  expect(await linksOf(pupil)).toMatchObject([{ status: 'linked' }]);
});

test('of two accounts confirmed at once for one number, only one is linked', async () => {
  const [school, pupil] = await schoolAndPupil();
  const links = [await school.askedBy(pupil), await school.askedBy(await server.signUp())];
  const refusals = await Promise.all(links.map(link => refusalToConfirm(school, link)));
  expect(refusals.sort()).toEqual(['student_number_taken', undefined]);
});

test('asking five times at once makes one link, with one claim code', async () => {
  const [school, pupil] = await schoolAndPupil();
  const replies = await Promise.all(Array.from({ length: 5 }, () => school.askedBy(pupil)));
  expect(replies).toEqual(Array(5).fill(replies[0]));
  expect(await linksOf(pupil)).toEqual([replies[0]]);
});

test('a number can’t be swapped under the school, before or after it confirms', async () => {
  const [school, pupil] = await schoolAndPupil();
  const seen = await school.askedBy(pupil, '00417');
  const changed = await school.askedBy(pupil, '00418');
  expect(await refusalToConfirm(school, seen)).toBe('not_found');
  await school.confirm(changed);
  await expect(school.askedBy(pupil, '00419')).rejects.toThrow('already_linked');
});

test('confirming a request while it is being withdrawn doesn’t claim success', async () => {
  const [school, pupil] = await schoolAndPupil();
  const link = await school.askedBy(pupil);
  const withdrawal = await server.database.pool.connect();
  await withdrawal.query('begin');
  await withdrawal.query('delete from school_links where id = $1', [link.id]);
  const refusal = refusalToConfirm(school, link);
  const blocked = 'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))';
  await expect.poll(() => server.sql(blocked, withdrawal.processID)).toHaveLength(1);
  await withdrawal.query('commit');
  withdrawal.release();
  expect(await refusal).toBe('not_found');
});

test('a rejected link shows its reason and can be asked for again', async () => {
  const [school, pupil] = await schoolAndPupil();
  const { id } = await school.askedBy(pupil);
  await school.call(`POST /school/links/${id}/reject`, { reason: 'Matricule inconnu' });
  expect(await linksOf(pupil)).toMatchObject([
    { status: 'rejected', rejectionReason: 'Matricule inconnu' },
  ]);
  await school.askedBy(pupil);
  expect(await linksOf(pupil)).toMatchObject([{ status: 'pending', rejectionReason: null }]);
});

test('unlinking ends parents’ access and unused codes, and the school keeps its records', async () => {
  const { school, pupil, parent, link } = await linkedFamily(server);
  const unused = await school.invitation();
  await pupil.call(`DELETE /school-links/${link.id}`);
  expect([await linksOf(pupil), await childrenOf(parent)]).toEqual([[], []]);
  expect(await parent.refusal('POST /children', unused)).toBe('child_code_used');
  await school.linkPupil(pupil);
  expect((await recordsOf(pupil)).reportCards).toHaveLength(1);
});

test('a stranger withdrawing a request for a pupil’s number leaves her parents linked', async () => {
  const { school, parent } = await linkedFamily(server);
  const stranger = await server.signUp();
  await stranger.call(`DELETE /school-links/${(await school.askedBy(stranger)).id}`);
  expect(await childrenOf(parent)).toHaveLength(1);
});

test('nine wrong school codes leave a try, and the tenth blocks that user for an hour', async () => {
  const [school, pupil] = await schoolAndPupil();
  const guess = () => pupil.refusal('POST /school-links', { schoolCode: 'NO', studentNumber: '1' });
  for (let count = 0; count < 9; count++) expect(await guess()).toBe('school_not_found');
  await school.askedBy(pupil);
  expect(await guess()).toBe('school_not_found');
  await expect(school.askedBy(pupil)).rejects.toThrow('too_many_guesses');
  await school.askedBy(await server.signUp());
  server.skip(HOUR);
  expect(await school.askedBy(await server.renew(pupil))).toMatchObject({ status: 'pending' });
});
