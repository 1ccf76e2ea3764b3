import { createUser } from '../../../server/accounts/users';
import { enrolStaff } from '../../../server/console/members';
import type { Context } from '../../../server/context';
import type { UserRow } from '../../../server/db/schema/accounts';
import type { StaffRow } from '../../../server/db/schema/staff';
import { grant } from '../grant';

const inBurkina = { country: 'BF', homeCountry: 'BF', language: 'fr' } as const;

/** Demo data: none of these people exist. */
export const demoUsers = {
  pupil: {
    ...inBurkina,
    phone: '+22670000001',
    name: 'Awa Démo',
    role: 'pupil',
    grade: 9,
    targetExam: 'BEPC',
  },
  student: {
    ...inBurkina,
    phone: '+22670000002',
    name: 'Issa Démo',
    role: 'higher_ed',
    lmdLevel: 'L',
  },
  parent: { ...inBurkina, phone: '+22670000003', name: 'Mariam Démo', role: 'parent' },
} as const;

export const demoStaff = {
  admin: { email: 'admin@lonsira.example', name: 'Adama Démo', role: 'admin' },
  agent: { email: 'agent@lonsira.example', name: 'Agnès Démo', role: 'agent' },
  tutor: { email: 'tutor@lonsira.example', name: 'Tidiane Démo', role: 'tutor' },
} as const;

export const testLogins: [who: string, contact: string][] = Object.entries({
  ...demoUsers,
  ...demoStaff,
}).map(([who, person]) => [who, 'phone' in person ? person.phone : person.email]);

export type DemoPeople = Record<keyof typeof demoUsers, UserRow> &
  Record<keyof typeof demoStaff, StaffRow>;

export async function seedPeople(ctx: Context): Promise<DemoPeople> {
  const people = {
    pupil: await createUser(ctx, demoUsers.pupil),
    student: await createUser(ctx, demoUsers.student),
    parent: await createUser(ctx, demoUsers.parent),
    admin: await enrolStaff(ctx.db, demoStaff.admin),
    agent: await enrolStaff(ctx.db, demoStaff.agent),
    tutor: await enrolStaff(ctx.db, demoStaff.tutor),
  };
  for (const { id } of [people.pupil, people.student, people.parent])
    await grant(ctx, { userId: id, credits: 10, earnings: 5000 });
  return people;
}
