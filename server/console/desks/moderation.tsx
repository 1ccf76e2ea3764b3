import { eq } from 'drizzle-orm';
import { Hono } from 'hono';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { uuid } from '../../../contract/api/fields';
import { Failure } from '../../../contract/errors';
import { suspendUser } from '../../accounts/sessions';
import { photoIn } from '../../chat/messages';
import { messagesAround, removeMessage } from '../../chat/moderation';
import { one } from '../../db/rows';
import { reports, type ReportRow } from '../../db/schema/reports';
import { sendFile } from '../../files/serve';
import { openReports, resolveReport } from '../../reports';
import { action, idIn, type ConsoleEnv, type Desk, type Visit } from '../desk';
import { Panel } from '../ui/blocks';
import { Form } from '../ui/forms';
import { show } from '../ui/layout';
import { reportReason } from '../ui/reportReason';
import { Transcript } from '../ui/Transcript';

async function ReportedMessage({
  report,
  visit,
}: {
  report: ReportRow;
  visit: Visit;
}): Promise<Awaited<JSX.Element>> {
  const { ctx, say } = visit.var;
  const path = `/console/moderation/${report.id}`;
  const around = await messagesAround(ctx, report);
  const reported = around.find(({ id }) => id === report.subjectId);
  return (
    <Panel>
      {reportReason(report, say)}
      <Transcript
        messages={around}
        flaggedId={report.subjectId}
        photoAt={({ fileKey }) => `${path}/photos/${fileKey}`}
      />
      <div class="actions">
        <Form
          action={`${path}/dismiss`}
          submit={say('Classer sans suite', 'Dismiss')}
          look="quiet"
        />
        {reported && (
          <Form
            action={`${path}/remove`}
            submit={say('Retirer le message', 'Remove the message')}
            look="danger"
          />
        )}
        {reported?.senderId && (
          <Form
            action={`${path}/suspend`}
            submit={say('Retirer et suspendre l’auteur', 'Remove and suspend its author')}
            look="danger"
          />
        )}
      </div>
    </Panel>
  );
}

const pages = new Hono<ConsoleEnv>()
  .get('/', async visit => {
    const { ctx, say } = visit.var;
    const cases = (await openReports(ctx, 'message')).map(report => (
      <ReportedMessage report={report} visit={visit} />
    ));
    return show(
      visit,
      say('Signalements', 'Reports'),
      cases.length > 0 ? (
        cases
      ) : (
        <Panel>{say('Aucun signalement en attente.', 'No report is waiting.')}</Panel>
      ),
    );
  })
  .get('/:id/photos/:key', async visit => {
    const { ctx } = visit.var;
    const report = await ctx.db
      .select()
      .from(reports)
      .where(eq(reports.id, idIn(visit)))
      .then(one);
    const key = visit.req.param('key');
    const { threadId } = one(
      (await messagesAround(ctx, report)).filter(({ fileKey }) => fileKey === key),
    );
    return sendFile(ctx, visit, await photoIn(ctx, threadId, key));
  })
  .post(
    '/:id/dismiss',
    action('report.dismiss', { id: uuid }, async (tx, { id }) => ({
      detail: (await resolveReport(tx, id)).reason,
    })),
  )
  .post(
    '/:id/remove',
    action('message.remove', { id: uuid }, async (tx, { id }) => ({
      userId: (await removeMessage(tx, await resolveReport(tx, id))).senderId,
    })),
  )
  .post(
    '/:id/suspend',
    action('user.suspend', { id: uuid }, async (tx, { id }) => {
      const report = await resolveReport(tx, id);
      const { senderId } = await removeMessage(tx, report);
      if (!senderId) throw new Failure('forbidden');
      await suspendUser(tx, senderId);
      return { userId: senderId, detail: report.reason };
    }),
  );

export const moderationDesk: Desk = {
  path: '/moderation',
  title: ['Signalements', 'Reports'],
  roles: ['admin', 'agent'],
  pages,
};
