import type { Child, PropsWithChildren } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Say } from '../desk';

export function Panel({ title, children }: PropsWithChildren<{ title?: string }>): JSX.Element {
  return (
    <section>
      {title && <h2>{title}</h2>}
      {children}
    </section>
  );
}

export function Badge({
  tone = '',
  children,
}: PropsWithChildren<{ tone?: 'success' | 'warning' | 'danger' | '' }>): JSX.Element {
  return <span class={`badge ${tone}`}>{children}</span>;
}

interface TableProps<Row> {
  rows: Row[];
  columns: [heading: string, cell: (row: Row) => Child][];
  empty: string;
}

export function Table<Row>({ rows, columns, empty }: TableProps<Row>): JSX.Element {
  if (rows.length === 0) return <p>{empty}</p>;
  return (
    <table>
      <thead>
        <tr>
          {columns.map(([heading]) => (
            <th scope="col">{heading}</th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map(row => (
          <tr>
            {columns.map(([, cell]) => (
              <td>{cell(row)}</td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

export function Facts({ facts }: { facts: [name: string, value: Child][] }): JSX.Element {
  return (
    <dl>
      {facts.map(([name, value]) => (
        <>
          <dt>{name}</dt>
          <dd>{value ?? '—'}</dd>
        </>
      ))}
    </dl>
  );
}

export function OlderLink({ cursor, say }: { cursor?: string; say: Say }): JSX.Element {
  return <>{cursor && <a href={`?cursor=${cursor}`}>{say('Plus anciens', 'Older')}</a>}</>;
}

/** The page's script rewrites it in the reader's own time. */
export function localTime(date: Date): JSX.Element {
  return <time datetime={date.toISOString()}>{date.toUTCString()}</time>;
}
