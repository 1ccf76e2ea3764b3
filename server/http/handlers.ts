import type { z } from 'zod';
import type { Received, Route } from '../../contract/api/route';
import type { SignedIn } from '../accounts/sessions';
import type { Context } from '../context';
import type { SchoolRow } from '../db/schema/schools';
import type { Http } from './request';

type Caller<R> = R extends { access: 'public' }
  ? unknown
  : R extends { access: 'school' }
    ? { school: SchoolRow }
    : SignedIn;

/** One function for each declared route. A reply keeps only the fields that its schema names. */
export type Handlers<Routes extends Record<string, Route>> = {
  [Name in keyof Routes]: (
    ctx: Context,
    call: Received<Routes[Name]> & Caller<Routes[Name]> & { http: Http },
  ) => Promise<z.input<Routes[Name]['reply']> | Response>;
};
