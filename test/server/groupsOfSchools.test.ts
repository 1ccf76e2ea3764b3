import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { inTransaction } from '../../server/context';
import { schoolLinks } from '../../server/db/schema/schools';
import { confirmLink, endLinks, requestLink } from '../../server/schools/links';
import { createSchool } from '../../server/schools/schools';
import { serverForFile } from '../support/serverForFile';
import { lockWaits } from '../support/socketThreads';

const server = serverForFile();
const newSchool = () =>
  createSchool(server.ctx, { name: 'Lycée du Kadiogo', code: '', country: 'BF' });
const offeredTo = async pupil => (await pupil.call('GET /threads')).schoolGroups;
const unlink = (tx, pupil) => endLinks(tx, eq(schoolLinks.userId, pupil.id));

async function pupilAt(school, { confirmed = true } = {}) {
  const pupil = await server.signUp();
  const link = await requestLink(server.ctx, pupil.id, school, pupil.id);
  if (confirmed) await confirmLink(server.ctx, school.id, link.id, link.claimCode);
  return pupil;
}

test('A school’s group is for its confirmed pupils, for as long as they are linked', async () => {
  const school = await newSchool();
  const join = `POST /schools/${school.id}/group`;
  const [awa, issa] = [await pupilAt(school), await pupilAt(school)];
  const pending = await pupilAt(school, { confirmed: false });
  expect(await offeredTo(awa)).toEqual([{ id: school.id, name: school.name }]);
  expect(await offeredTo(pending)).toEqual([]);
  expect(await pending.refusal(join)).toBe('not_found');
  expect(await (await pupilAt(await newSchool())).refusal(join)).toBe('not_found');

  const [group, same] = await Promise.all([awa.call(join), issa.call(join)]);
  expect(same).toEqual(group);
  expect(await offeredTo(awa)).toEqual([]);
  await inTransaction(server.ctx, tx => unlink(tx, awa));
  expect(await awa.refusal(`GET /threads/${group.id}/messages`)).toBe('not_found');
});

test('A pupil whose link is ending cannot slip into the school’s group', async () => {
  const school = await newSchool();
  const awa = await pupilAt(school);
  let joining;
  await inTransaction(server.ctx, async tx => {
    await unlink(tx, awa);
    joining = awa.refusal(`POST /schools/${school.id}/group`);
    await expect.poll(() => lockWaits(server)).toBe(1);
  });
  expect(await joining).toBe('not_found');
});
