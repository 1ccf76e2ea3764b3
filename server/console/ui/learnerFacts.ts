import type { Child } from 'hono/jsx';
import { findCountry, gradeName } from '../../../contract/countries';
import type { UserRow } from '../../db/schema/accounts';
import type { Visit } from '../desk';

/** What an agent or a tutor needs to know of the person they are helping. */
export function learnerFacts(
  { role, grade, lmdLevel, targetExam, country }: UserRow,
  { say, language }: Visit['var'],
): [string, Child][] {
  const roleNames = {
    pupil: say('Élève', 'Pupil'),
    candidate: say('Candidat', 'Candidate'),
    higher_ed: say('Étudiant', 'Student'),
    parent: 'Parent',
  };
  return [
    [say('Profil', 'Role'), role && roleNames[role]],
    [
      say('Classe', 'Class'),
      grade ? gradeName(grade, country) : lmdLevel ? `LMD ${lmdLevel}` : targetExam,
    ],
    [say('Pays', 'Country'), findCountry(country)?.name[language]],
  ];
}
