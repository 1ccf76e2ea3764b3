import { Failure } from '../../contract/errors';

/** For work that nobody waits on, and that is tried again later or reports its own state. */
export function inBackground(work: Promise<unknown>): void {
  work.catch((error: unknown) => {
    if (!(error instanceof Failure)) console.error(error);
  });
}
