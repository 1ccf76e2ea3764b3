import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Route } from '../../contract/api/route';
import { Failure } from '../../contract/errors';
import { limits } from '../../contract/limits';
import { authenticate } from '../accounts/sessions';
import type { Context } from '../context';
import { schoolWithKey } from '../schools/schools';
import type { Http } from './request';

export type Guards = Record<NonNullable<Route['access']> | 'user', (http: Http) => Promise<object>>;

/** For each kind of caller, what lets them in and tells the handler who they are. */
export function createGuards(ctx: Context): Guards {
  const limiter = new RateLimiterMemory({ points: limits.requestsPerMinute, duration: 60 });
  const pace = (callerId: string): Promise<unknown> =>
    limiter.consume(callerId).catch(() => Promise.reject(new Failure('too_many_requests')));
  const bearerOf = (http: Http): string =>
    http.req.header('authorization')?.replace(/^Bearer +/i, '') ?? '';

  return {
    public: async () => ({}),
    async school(http) {
      const school = await schoolWithKey(ctx, bearerOf(http));
      await pace(school.id);
      return { school };
    },
    async user(http) {
      const signedIn = await authenticate(ctx, bearerOf(http));
      await pace(signedIn.user.id);
      return signedIn;
    },
  };
}
