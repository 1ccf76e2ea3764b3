import { userInfo } from 'node:os';
import pg from 'pg';

/** PostgreSQL installs differ in the superuser that they make: `postgres`, or whoever installed it. */
function candidateUrls(): string[] {
  if (process.env.DATABASE_URL) return [process.env.DATABASE_URL];
  const { PGUSER, PGPORT = '5432' } = process.env;
  return (PGUSER ? [PGUSER] : ['postgres', userInfo().username]).map(
    user => `postgres://${user}@127.0.0.1:${PGPORT}/lonsira`,
  );
}

export function withDatabaseName(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: name }).href;
}

/** Runs `work` on the PostgreSQL server that `DATABASE_URL` names, or else on this machine's. */
export async function onLocalServer<T>(
  work: (client: pg.Client, url: string) => Promise<T>,
): Promise<T> {
  const refusals: string[] = [];
  for (const url of candidateUrls()) {
    const client = new pg.Client(withDatabaseName(url, 'postgres'));
    const refusal = await client.connect().then(
      () => undefined,
      (error: NodeJS.ErrnoException) => error.message || String(error.code),
    );
    if (!refusal) return work(client, url).finally(() => client.end());
    refusals.push(refusal);
  }
  throw new Error(
    `PostgreSQL can't be reached (${refusals[0]}).\nStart it, or set DATABASE_URL=postgres://user:password@host:5432/lonsira`,
  );
}

export function ensureDevDatabase(): Promise<string> {
  return onLocalServer(async (client, url) => {
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (!rowCount)
      await client.query(
        `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`,
      );
    return url;
  });
}
