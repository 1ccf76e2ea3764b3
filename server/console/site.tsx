import { Hono } from 'hono';
import { accepts } from 'hono/accepts';
import { csrf } from 'hono/csrf';
import { HTTPException } from 'hono/http-exception';
import { secureHeaders } from 'hono/secure-headers';
import { Failure } from '../../contract/errors';
import { languages, type Language } from '../../contract/schooling';
import type { Context } from '../context';
import { readPageForm } from '../http/bodies';
import { asFailure, statusOf, wordingOf } from '../http/errors';
import type { ConsoleEnv } from './desk';
import { show } from './ui/layout';

/** A set of web pages in Lonsira's look, in the browser's language. */
export function createSite(ctx: Context): Hono<ConsoleEnv> {
  return new Hono<ConsoleEnv>()
    .use(async (visit, next) => {
      const language = accepts(visit, {
        header: 'Accept-Language',
        supports: [...languages],
        default: 'fr',
        match: preferredLanguage,
      }) as Language;
      visit.set('ctx', ctx);
      visit.set('language', language);
      visit.set('say', (french, english) => (language === 'fr' ? french : english));
      visit.header('cache-control', 'no-store');
      await next();
    })
    .use(
      secureHeaders({
        referrerPolicy: 'same-origin',
        contentSecurityPolicy: {
          defaultSrc: ["'self'"],
          formAction: ["'self'"],
          frameAncestors: ["'none'"],
        },
      }),
      csrf(),
      readPageForm,
    )
    .onError((error, visit) => {
      const { language, say, requestId } = visit.var;
      const failure =
        error instanceof HTTPException
          ? new Failure('forbidden')
          : asFailure(error, ctx.log.child({ requestId }));
      const reason = wordingOf(failure, language);
      visit.status(statusOf(failure));
      if (visit.req.header('accept') === 'text/plain') return visit.text(reason);
      return show(
        visit,
        say('Action impossible', 'That can’t be done'),
        <p role="alert">{reason}</p>,
      );
    });
}

function preferredLanguage(accepted: { type: string }[]): string {
  return (
    accepted
      .map(({ type }) => type.slice(0, 2))
      .find(code => languages.some(ours => ours === code)) ?? 'fr'
  );
}
