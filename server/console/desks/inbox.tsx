import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { Hono } from 'hono';
import { messageSend } from '../../../contract/api/chat';
import { numberedPages, uuid } from '../../../contract/api/fields';
import { limits } from '../../../contract/limits';
import { alertStaff } from '../../chat/audience';
import { isInInboxOf, photoIn, postAsStaff, readMessages } from '../../chat/messages';
import { one } from '../../db/rows';
import { users, type UserRow } from '../../db/schema/accounts';
import { threads, type ThreadRow } from '../../db/schema/chat';
import { staff, type StaffRow } from '../../db/schema/staff';
import { sendFile } from '../../files/serve';
import { parseInput } from '../../http/errors';
import { action, idIn, type ConsoleEnv, type Desk, type Visit } from '../desk';
import { Badge, Facts, localTime, OlderLink, Panel, Table } from '../ui/blocks';
import { Form, TextArea } from '../ui/forms';
import { show } from '../ui/layout';
import { learnerFacts } from '../ui/learnerFacts';
import { Transcript } from '../ui/Transcript';

function inInbox(
  { ctx, me }: Visit['var'],
  which: SQL,
): Promise<{ thread: ThreadRow; user: UserRow; assignee: string | null }[]> {
  return ctx.db
    .select({ thread: threads, user: users, assignee: staff.name })
    .from(threads)
    .innerJoin(users, eq(users.id, threads.ownerId))
    .leftJoin(staff, eq(staff.id, threads.staffId))
    .where(and(isInInboxOf(me), isNull(users.deletionRequestedAt), which))
    .orderBy(threads.waitingSince)
    .limit(limits.pageSize);
}

function threadAction(
  name: string,
  change: (me: StaffRow) => Partial<ThreadRow>,
  next?: string,
): ReturnType<typeof action> {
  return action(name, { id: uuid }, async (tx, { id }, { me }) => {
    const thread = await tx.db
      .update(threads)
      .set(change(me))
      .where(and(eq(threads.id, id), isInInboxOf(me)))
      .returning()
      .then(one);
    await alertStaff(tx, thread);
    return { userId: thread.ownerId, next };
  });
}

const pages = new Hono<ConsoleEnv>()
  .get('/', async visit => {
    const { say } = visit.var;
    return show(
      visit,
      say('Boîte de réception', 'Inbox'),
      <Panel>
        <div id="live">
          <Table
            rows={await inInbox(visit.var, sql`${threads.open}`)}
            empty={say('Personne n’attend.', 'Nobody is waiting.')}
            columns={[
              [
                'Conversation',
                ({ thread, user }) => (
                  <>
                    <a href={`/console/inbox/${thread.id}`}>{user.name || '—'}</a>
                    <small>
                      {learnerFacts(user, visit.var)
                        .flatMap(([, value]) => value ?? [])
                        .join(' · ')}
                    </small>
                  </>
                ),
              ],
              [
                say('Attend depuis', 'Waiting since'),
                ({ thread }) =>
                  thread.waitingSince ? (
                    <Badge tone="warning">{localTime(thread.waitingSince)}</Badge>
                  ) : (
                    <Badge tone="success">{say('À jour', 'Up to date')}</Badge>
                  ),
              ],
              [say('Suivie par', 'Assigned to'), ({ assignee }) => assignee ?? '—'],
            ]}
          />
        </div>
      </Panel>,
    );
  })
  .get('/:id', async visit => {
    const { ctx, say } = visit.var;
    const { thread, user, assignee } = one(await inInbox(visit.var, eq(threads.id, idIn(visit))));
    const { items, nextCursor } = await readMessages(
      ctx,
      thread.id,
      undefined,
      parseInput(numberedPages, visit.req.query()),
    );
    const path = `/console/inbox/${thread.id}`;
    return show(
      visit,
      user.name || '—',
      <div class="columns">
        <Panel>
          <div id="live" class="scroller" tabindex={0}>
            <div>
              <OlderLink cursor={nextCursor} say={say} />
              <Transcript messages={items} photoAt={({ fileKey }) => `${path}/photos/${fileKey}`} />
            </div>
          </div>
          <Form action={`${path}/reply`} submit={say('Envoyer', 'Send')}>
            <input type="hidden" name="messageId" value={crypto.randomUUID()} />
            <TextArea label={say('Réponse', 'Reply')} name="body" />
          </Form>
        </Panel>
        <Panel title={thread.title}>
          <Facts
            facts={[...learnerFacts(user, visit.var), [say('Suivie par', 'Assigned to'), assignee]]}
          />
          {thread.kind === 'support' && (
            <>
              <a href={`/console/users/${user.id}`}>{say('Voir le compte', 'See the account')}</a>
              <Form
                action={`${path}/assign`}
                submit={say('Me l’attribuer', 'Assign to me')}
                look="quiet"
              />
            </>
          )}
          <Form action={`${path}/close`} submit={say('Clore', 'Close')} look="quiet" />
        </Panel>
      </div>,
    );
  })
  .get('/:id/photos/:key', async visit => {
    const { thread } = one(await inInbox(visit.var, eq(threads.id, idIn(visit))));
    return sendFile(
      visit.var.ctx,
      visit,
      await photoIn(visit.var.ctx, thread.id, visit.req.param('key')),
    );
  })
  .post(
    '/:id/reply',
    action(
      'thread.reply',
      { id: uuid, messageId: uuid, body: messageSend.shape.body },
      async (tx, { id, messageId, body }, { me }) => {
        await postAsStaff(tx, me, {
          threadId: id,
          id: messageId,
          body: body.replaceAll('\r\n', '\n'),
        });
        return { detail: id, next: `/console/inbox/${id}` };
      },
    ),
  )
  .post(
    '/:id/assign',
    threadAction('thread.assign', me => ({ staffId: me.id })),
  )
  .post(
    '/:id/close',
    threadAction('thread.close', () => ({ open: false, waitingSince: null }), '/console/inbox'),
  );

export const inboxDesk: Desk = {
  path: '/inbox',
  title: ['Messages', 'Inbox'],
  roles: ['admin', 'agent', 'tutor'],
  pages,
};
