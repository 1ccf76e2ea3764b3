export const roles = ['pupil', 'candidate', 'higher_ed', 'parent'] as const;
export const exams = ['CEP', 'BEPC', 'BAC'] as const;
export const lmdLevels = ['L', 'M', 'D'] as const;
export const languages = ['fr', 'en'] as const;
export const moduleKinds = ['grade', 'exam', 'lmd', 'language'] as const;
export const subjects = [
  'maths',
  'french',
  'english',
  'science',
  'physics',
  'svt',
  'history',
  'philosophy',
  'methods',
  'economics',

  'mixed',
] as const;

export type Role = (typeof roles)[number];
export type Exam = (typeof exams)[number];
export type LmdLevel = (typeof lmdLevels)[number];
export type Language = (typeof languages)[number];
export type Subject = (typeof subjects)[number];

export const grades: readonly number[] = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
export const gradeOfExam: Record<Exam, number> = { CEP: 5, BEPC: 9, BAC: 12 };
