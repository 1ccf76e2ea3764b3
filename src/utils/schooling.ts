import type { User } from '../../contract/api/accounts';
import type { ModuleFilter } from '../../contract/api/modules';
import { exams, gradeOfExam, type Role } from '../../contract/schooling';

export type Schooling = Pick<User, 'role' | 'grade' | 'lmdLevel' | 'targetExam'>;
export type ProfileDraft = Schooling & Pick<User, 'name' | 'country'>;

export function blankProfile(country: string | null): ProfileDraft {
  return { name: '', country, role: null, grade: null, lmdLevel: null, targetExam: null };
}

/** Drops the levels that don't go with the new role. */
export function withRole({ grade, lmdLevel, targetExam }: Schooling, role: Role): Schooling {
  return {
    role,
    grade: role === 'pupil' ? grade : null,
    lmdLevel: role === 'higher_ed' ? lmdLevel : null,
    targetExam: role === 'pupil' || role === 'candidate' ? targetExam : null,
  };
}

export function withGrade(schooling: Schooling, grade: number): Schooling {
  return {
    ...schooling,
    grade,
    targetExam: exams.find(exam => gradeOfExam[exam] === grade) ?? null,
  };
}

export function hasLevel(schooling: Schooling): schooling is Schooling & { role: Role } {
  const { role, grade, lmdLevel, targetExam } = schooling;
  return (
    !!role && !!{ pupil: grade, candidate: targetExam, higher_ed: lmdLevel, parent: true }[role]
  );
}

/** The part of the catalogue that is this person's own. */
export function classFilter({ grade, lmdLevel, targetExam }: Schooling): ModuleFilter {
  if (grade) return { grade };
  if (lmdLevel) return { lmdLevel };
  return targetExam ? { exam: targetExam } : {};
}
