import type { User } from '../api/accounts';
import type { Track } from '../api/guidance';
import { interestThemes, type InterestTheme } from '../guidance';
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
export function suggestTracks<T extends Pick<Track, 'after' | 'themes'>>(
  tracks: readonly T[],
  interests: Interests,
  after: Track['after'],
): { track: T; because: InterestTheme[] }[] {
  const fit = ({ themes }: T): number =>
    sum(themes.map((theme, place) => interests[theme] * (themeWeights[place] ?? 0))) /
    sum(themeWeights.slice(0, themes.length));
  return tracks
    .filter(track => track.after === after)
    .sort((a, b) => fit(b) - fit(a))
    .slice(0, SUGGESTIONS)
    .map(track => ({
      track,
      because: track.themes
        .filter(theme => interests[theme] > 0)
        .sort((a, b) => interests[b] - interests[a])
        .slice(0, 2),
    }));
}
