import type { z } from 'zod';

/** One declaration gives the server's validation, the OpenAPI document and the phone's types. */
export interface Route {
  summary: string;
  /** Who may call. A route that doesn't say needs a signed-in user. */
  access?: 'public' | 'school';
  /** Lets a sign-in call it before proving the user's PIN, as the phone does behind its lock screen. */
  beforePin?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** A multipart body. */
  form?: z.ZodObject;
  reply: z.ZodType;
  /** The reply's media type, where it isn't JSON. */
  produces?: string;
}

/** Keyed by method and path, as in `GET /modules/:id`. */
export type Routes = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Route>;

type Part = 'params' | 'query' | 'body';

export type Sent<R> = { [P in Part & keyof R]: z.input<R[P]> };
export type Received<R> = { [P in (Part | 'form') & keyof R]: z.output<R[P]> };
