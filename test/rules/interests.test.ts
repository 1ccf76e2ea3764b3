import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  interestItems,
  interestsOf,
  nextCrossroads,
  suggestTracks,
} from '../../contract/rules/interests';
import { readGuidance } from '../../server/content/guidance/read';

const { tracks } = readGuidance('content', []);
const anyAnswers = fc.array(fc.nat(2), { minLength: 18, maxLength: 18 });
const liking = themes =>
  interestsOf(interestItems.map(({ theme }) => (themes.includes(theme) ? 2 : 0)));
const suggested = (interests, after) =>
  suggestTracks(tracks, interests, after).map(({ track }) => track);

test('Each theme is scored by three of the 18 questions', () => {
  expect(interestItems).toHaveLength(18);
  expect(liking('IS')).toEqual({ R: 0, I: 6, A: 0, S: 6, E: 0, C: 0 });
});

test.each([
  [{ grade: 5 }, 'BEPC'],
  [{ grade: 9, targetExam: 'BAC' }, 'BEPC'],
  [{ grade: 10 }, 'BAC'],
  [{ targetExam: 'BEPC' }, 'BEPC'],
  [{ targetExam: 'BAC' }, 'BAC'],
  [{ lmdLevel: 'M' }, 'BAC'],
])('The next choice of %j comes after the %s', (user, exam) => {
  expect(nextCrossroads(user)).toBe(exam);
});

test.each([
  ['R', 'BEPC', ['cap-batiment', 'apprentissage-atelier']],
  ['I', 'BEPC', ['lycee-scientifique', 'bac-industriel', 'lycee-economique']],
  ['IS', 'BEPC', ['lycee-scientifique', 'aide-soins-enfance', 'lycee-litteraire']],
  ['A', 'BEPC', ['lycee-litteraire', 'apprentissage-creation']],
  ['RE', 'BEPC', ['formation-agricole']],
  ['EC', 'BEPC', ['bac-gestion', 'lycee-economique', 'apprentissage-commerce']],
  ['IS', 'BAC', ['medecine-pharmacie', 'soins-infirmiers']],
  ['IC', 'BAC', ['informatique-reseaux', 'comptabilite-finance']],
  ['A', 'BAC', ['arts-communication', 'enseignement', 'ingenierie-architecture']],
])('Liking %s after the %s suggests %j', (themes, after, ids) => {
  expect(suggested(liking(themes), after).map(({ id }) => id)).toEqual(expect.arrayContaining(ids));
});

test.each([0, 1, 2])('Answering %i to everything in 3e shows three kinds of school', answer => {
  const kinds = suggested(interestsOf(Array(18).fill(answer)), 'BEPC').map(({ kind }) => kind);
  expect(kinds).toEqual(['general', 'technical', 'apprenticeship']);
});

test('Any answers give three tracks for that class, for reasons that the pupil gave', () => {
  fc.assert(
    fc.property(anyAnswers, fc.constantFrom('BEPC', 'BAC'), (answers, after) => {
      const interests = interestsOf(answers);
      const suggestions = suggestTracks(tracks, interests, after);
      expect(new Set(suggestions.map(({ track }) => track.id)).size).toBe(3);
      for (const { track, because } of suggestions) {
        const liked = track.themes.filter(theme => interests[theme] > 0);
        expect(track.after).toBe(after);
        expect(liked).toEqual(expect.arrayContaining(because));
        expect(because).toHaveLength(Math.min(2, liked.length));
      }
    }),
  );
});

test('No track is ruled out: each is suggested to those who like its themes', () => {
  for (const track of tracks) expect(suggested(liking(track.themes), track.after)).toContain(track);
});
