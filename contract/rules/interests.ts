import type { User } from '../api/accounts';
import type { Track } from '../api/guidance';
import { interestThemes, trackKinds, type InterestTheme } from '../guidance';
import { gradeOfExam } from '../schooling';
import { sum } from './numbers';

/** The questionnaire goes round the six themes three times. */
export const interestItems = ([1, 2, 3] as const).flatMap(round =>
  interestThemes.map(theme => ({ theme, key: `${theme}${round}` as const })),
);

export type Interests = Record<InterestTheme, number>;

/** Each answer is 0 (no), 1 (a little) or 2 (a lot), in the order of `interestItems`. */
export function interestsOf(answers: readonly number[]): Interests {
  const scoreOf = (theme: InterestTheme): number =>
    sum(answers.filter((_, index) => interestItems[index]?.theme === theme));
  return Object.fromEntries(interestThemes.map(theme => [theme, scoreOf(theme)])) as Interests;
}

/** The choice that comes next for this person. */
export function nextCrossroads({
  grade,
  lmdLevel,
  targetExam,
}: Pick<User, 'grade' | 'lmdLevel' | 'targetExam'>): Track['after'] {
  return (grade ? grade > gradeOfExam.BEPC : lmdLevel || targetExam === 'BAC') ? 'BAC' : 'BEPC';
}

const SUGGESTIONS = 3;
const themeWeights = [3, 2, 1];

/** The best fits at a crossroads, each with the themes that the user likes in it. */
export function suggestTracks<T extends Pick<Track, 'after' | 'kind' | 'themes'>>(
  tracks: readonly T[],
  interests: Interests,
  after: Track['after'],
): { track: T; because: InterestTheme[] }[] {
  const fit = ({ themes }: T): number =>
    sum(themes.map((theme, place) => interests[theme] * (themeWeights[place] ?? 0))) /
    sum(themeWeights.slice(0, themes.length));

  // Ties go to variety, so that someone with no preference yet sees different kinds of school.
  const chosen: T[] = [];
  const likeness = ({ kind, themes }: T): number =>
    sum(chosen.map(other => Number(other.kind === kind) + Number(other.themes[0] === themes[0])));
  const kindRank = ({ kind }: T): number => trackKinds.indexOf(kind);
  const left = tracks.filter(track => track.after === after);
  while (chosen.length < SUGGESTIONS && left.length > 0) {
    left.sort((a, b) => fit(b) - fit(a) || likeness(a) - likeness(b) || kindRank(a) - kindRank(b));
    chosen.push(...left.splice(0, 1));
  }

  return chosen.map(track => ({
    track,
    because: track.themes
      .filter(theme => interests[theme] > 0)
      .sort((a, b) => interests[b] - interests[a])
      .slice(0, 2),
  }));
}
