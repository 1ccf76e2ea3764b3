import { eq } from 'drizzle-orm';
import { inTransaction, type Context } from '../../../server/context';
import { schools } from '../../../server/db/schema/schools';
import { confirmLink, requestLink } from '../../../server/schools/links';
import { addChild, issueChildLinkCode } from '../../../server/schools/parents';
import { createSchool } from '../../../server/schools/schools';
import { demoUsers, seedPeople, type DemoPeople } from './people';
import { DEMO_STUDENT_NUMBER, demoSchool, DemoSchoolPlatform } from './schoolPlatform';

async function seedSchool(tx: Context, { pupil, parent }: DemoPeople): Promise<void> {
  const school = await createSchool(tx, demoSchool);
  const link = await requestLink(tx, pupil.id, school, DEMO_STUDENT_NUMBER);
  await confirmLink(tx, school.id, link.id, link.claimCode);
  const { code } = await issueChildLinkCode(tx, {
    schoolId: school.id,
    studentNumber: DEMO_STUDENT_NUMBER,
  });
  await addChild(tx, parent.id, school.code, code);
}

/** Fills a database with demo data, the first time only. */
export async function seedDemo(ctx: Context, serverUrl: string): Promise<void> {
  if (await ctx.db.$count(schools, eq(schools.code, demoSchool.code))) return;
  await inTransaction(ctx, async tx => {
    const people = await seedPeople(tx);
    await seedSchool(tx, people);
  });
  const platform = await DemoSchoolPlatform.connect(ctx, serverUrl);
  await platform.sendSampleRecords(DEMO_STUDENT_NUMBER, demoUsers.pupil.name);
}
