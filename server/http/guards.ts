import type { Route } from '../../contract/api/route';
import { authenticate } from '../accounts/sessions';
import type { Context } from '../context';
import { requirePin } from '../family/permissions';
import { schoolWithKey } from '../schools/schools';
import { createPace } from './pace';
import type { Http } from './request';

export type Guards = Record<
  NonNullable<Route['access']> | 'user',
  (http: Http, route: Route) => Promise<object>
>;

/** For each kind of caller, what lets them in and tells the handler who they are. */
export function createGuards(ctx: Context): Guards {
  const pace = createPace();
  const bearerOf = (http: Http): string =>
    http.req.header('authorization')?.replace(/^Bearer +/i, '') ?? '';

  return {
    public: async () => ({}),
    async school(http) {
      const school = await schoolWithKey(ctx, bearerOf(http));
      await pace(school.id);
      return { school };
    },
    async user(http, route) {
      const signedIn = await authenticate(ctx, bearerOf(http));
      await pace(signedIn.user.id);
      if (!route.beforePin) requirePin(signedIn);
      return signedIn;
    },
  };
}
