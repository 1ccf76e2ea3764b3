import { eq } from 'drizzle-orm';
import { exams } from '../../../contract/schooling';
import { DAY, HOUR } from '../../../contract/time';
import { fromNow, inTransaction, type Context } from '../../../server/context';
import { examDates } from '../../../server/db/schema/learning';
import { schools } from '../../../server/db/schema/schools';
import { addProfile } from '../../../server/family/profiles';
import { listModules } from '../../../server/modules/catalogue';
import { confirmLink, requestLink } from '../../../server/schools/links';
import { addChild, issueChildLinkCode } from '../../../server/schools/parents';
import { createSchool } from '../../../server/schools/schools';
import { offerSlot } from '../../../server/tutoring/bookings';
import { seedOffers } from './offers';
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

async function seedSlots(tx: Context, { tutor }: DemoPeople): Promise<void> {
  const midnight = tx.now().setUTCHours(0, 0, 0, 0);
  for (const [index, { id }] of (await listModules(tx, { kind: 'lmd' })).items.entries()) {
    for (const days of [2, 9, 30]) {
      await offerSlot(tx, {
        moduleId: id,
        tutorId: tutor.id,
        minutes: 45,
        startsAt: new Date(midnight + days * DAY + (10 + index) * HOUR),
      });
    }
  }
}

/** Fills a database with demo data, the first time only. */
export async function seedDemo(ctx: Context, serverUrl: string): Promise<void> {
  if (await ctx.db.$count(schools, eq(schools.code, demoSchool.code))) return;
  await inTransaction(ctx, async tx => {
    const people = await seedPeople(tx);
    await seedSchool(tx, people);
    await seedSlots(tx, people);
    await seedOffers(tx);
    await addProfile(tx, people.parent.id, {
      name: 'Salif Démo',
      role: 'pupil',
      grade: 5,
      targetExam: 'CEP',
    });
    await addProfile(tx, people.parent.id, {
      name: 'Fanta Démo',
      role: 'pupil',
      grade: 12,
      targetExam: 'BAC',
    });
    await tx.db.insert(examDates).values(
      exams.map((exam, index) => ({
        exam,
        country: 'BF',
        date: fromNow(tx, (140 + 7 * index) * DAY)
          .toISOString()
          .slice(0, 10),
      })),
    );
  });
  const platform = await DemoSchoolPlatform.connect(ctx, serverUrl);
  await platform.sendSampleRecords(DEMO_STUDENT_NUMBER, demoUsers.pupil.name);
}
