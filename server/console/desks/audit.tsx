import { eq } from 'drizzle-orm';
import { Hono } from 'hono';
import { numberedPages } from '../../../contract/api/fields';
import { auditEntries, staff } from '../../db/schema/staff';
import { parseInput } from '../../http/errors';
import { newestFirst } from '../../http/paging';
import type { ConsoleEnv, Desk } from '../desk';
import { localTime, OlderLink, Panel, Table } from '../ui/blocks';
import { show } from '../ui/layout';

const pages = new Hono<ConsoleEnv>().get('/', async visit => {
  const { ctx, say } = visit.var;
  const { items, nextCursor } = await newestFirst(
    ctx.db
      .select({ entry: auditEntries, by: staff.name })
      .from(auditEntries)
      .innerJoin(staff, eq(staff.id, auditEntries.staffId))
      .$dynamic(),
    {
      by: auditEntries.id,
      numberOf: row => row.entry.id,
      ...parseInput(numberedPages, visit.req.query()),
    },
  );
  return show(
    visit,
    say('Journal des actions', 'Audit trail'),
    <Panel>
      <Table
        rows={items}
        empty={say('Aucune action.', 'No actions.')}
        columns={[
          ['Date', ({ entry }) => localTime(entry.createdAt)],
          [say('Membre', 'Member'), ({ by }) => by],
          ['Action', ({ entry }) => <code>{entry.action}</code>],
          [
            say('Compte', 'Account'),
            ({ entry: { userId } }) =>
              userId && <a href={`/console/users/${userId}`}>{userId.slice(0, 8)}</a>,
          ],
          [say('Détail', 'Detail'), ({ entry }) => entry.detail],
        ]}
      />
      <OlderLink cursor={nextCursor} say={say} />
    </Panel>,
  );
});

export const auditDesk: Desk = {
  path: '/audit',
  title: ['Journal', 'Audit'],
  roles: ['admin'],
  pages,
};
