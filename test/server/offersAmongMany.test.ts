import { expect, test } from 'vitest';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

test('A search pages through recent and old offers alike, newest first and each once', async () => {
  await server.sql(`
    insert into articles (id, type, sector, deadline, words, fr)
    select n, 'job', 'food', '2999-01-01', to_tsvector('simple', title),
      jsonb_build_object('id', n::text, 'type', 'job', 'title', title)
    from generate_series(1, 4000) n,
      lateral (select case when n <= 35 or n > 3965 then 'mitron' else 'serveur' end as title) named
    order by n`);
  const pupil = await server.signUp();

  const found = [];
  for (let next = ''; next !== undefined;) {
    const { items, nextCursor } = await pupil.call(`GET /opportunities?type=job&q=mitron${next}`);
    found.push(...items.map(({ id }) => Number(id)));
    next = nextCursor && `&cursor=${nextCursor}`;
  }
  const downFrom = first => Array.from({ length: 35 }, (_, index) => first - index);
  expect(found).toEqual([...downFrom(4000), ...downFrom(35)]);
});
