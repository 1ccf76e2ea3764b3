import { useRef, useState } from 'react';
import { failureText } from '../i18n';
import { showToast } from '../store/toast';

export interface Action<Args extends unknown[] = []> {
  run(...args: Args): void;
  busy: boolean;
  /** Why the last run failed, in the user's language. */
  problem?: string;
  clearProblem(): void;
}

export function showFailure(error: unknown): void {
  showToast(failureText(error), 'danger');
}

/** Runs a user's action once at a time. A failure shows as a toast, or where the form puts `problem`. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
  failureShown: 'toast' | 'inline' = 'toast',
): Action<Args> {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  // A double tap lands before `busy` is drawn.
  const running = useRef(false);

  function run(...args: Args): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setProblem(undefined);
    perform(...args)
      .catch((error: unknown) =>
        failureShown === 'toast' ? showFailure(error) : setProblem(failureText(error)),
      )
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }

  return { run, busy, problem, clearProblem: () => setProblem(undefined) };
}
