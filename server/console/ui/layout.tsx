import { html } from 'hono/html';
import type { Child } from 'hono/jsx';
import { Failure } from '../../../contract/errors';
import { wordingOf } from '../../http/errors';
import type { Visit } from '../desk';
import { Form } from './forms';

/** A whole page. Before sign-in it has no menu. */
export function show(
  visit: Visit,
  title: string,
  content: Child,
  width: 'wide' | 'narrow' = 'wide',
): Response | Promise<Response> {
  const { language, say, me, menu } = visit.var;
  const document = (
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title} · Lonsira</title>
        <link rel="stylesheet" href="/console/styles.css" />
        <script type="module" src="/console/script.js" />
      </head>
      <body data-offline={wordingOf(new Failure('offline'), language)}>
        <header>
          <strong>Lonsira</strong>
          {me && (
            <>
              <nav>
                {menu.map(desk => (
                  <a
                    href={`/console${desk.path}`}
                    aria-current={
                      visit.req.path.startsWith(`/console${desk.path}`) ? 'page' : undefined
                    }
                  >
                    {say(...desk.title)}
                  </a>
                ))}
              </nav>
              <Form
                action="/console/sign-out"
                submit={say('Déconnexion', 'Sign out')}
                look="quiet"
              />
            </>
          )}
        </header>
        <main class={width}>
          <h1>{title}</h1>
          {content}
        </main>
      </body>
    </html>
  );
  return visit.html(html`<!doctype html>${document}`);
}
