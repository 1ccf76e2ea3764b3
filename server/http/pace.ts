import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Failure } from '../../contract/errors';
import { limits } from '../../contract/limits';

export type Pace = (callerId: string) => Promise<unknown>;

/** The general limit on requests. It guards against floods alone, so each process counts its own. */
export function createPace(): Pace {
  const limiter = new RateLimiterMemory({ points: limits.requestsPerMinute, duration: 60 });
  return callerId =>
    limiter.consume(callerId).catch(() => Promise.reject(new Failure('too_many_requests')));
}
