import { eq } from 'drizzle-orm';
import { Hono } from 'hono';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { uuid } from '../../../contract/api/fields';
import { coachExchanges } from '../../db/schema/ai';
import type { ReportRow } from '../../db/schema/reports';
import { openReports, resolveReport } from '../../reports';
import { action, type ConsoleEnv, type Desk, type Visit } from '../desk';
import { Facts, Panel } from '../ui/blocks';
import { Form } from '../ui/forms';
import { show } from '../ui/layout';
import { reportReason } from '../ui/reportReason';

async function ReportedText({
  report,
  visit,
}: {
  report: ReportRow;
  visit: Visit;
}): Promise<Awaited<JSX.Element>> {
  const { ctx, say } = visit.var;
  const [asked] =
    report.kind === 'answer'
      ? await ctx.db.select().from(coachExchanges).where(eq(coachExchanges.id, report.subjectId))
      : [];
  return (
    <Panel title={asked ? say('Réponse du coach IA', 'AI coach answer') : report.subjectId}>
      {reportReason(report, say)}
      {asked && (
        <Facts
          facts={[
            ['Question', asked.question],
            [say('Réponse', 'Answer'), asked.answer],
          ]}
        />
      )}
      {report.note && <p>{report.note}</p>}
      <Form
        action={`/console/mistakes/${report.id}/resolve`}
        submit={say('Marquer comme traité', 'Mark as dealt with')}
        look="quiet"
      />
    </Panel>
  );
}

const pages = new Hono<ConsoleEnv>()
  .get('/', async visit => {
    const { ctx, say } = visit.var;
    const waiting = [...(await openReports(ctx, 'answer')), ...(await openReports(ctx, 'content'))];
    return show(
      visit,
      say('Erreurs signalées', 'Reported mistakes'),
      waiting.length > 0 ? (
        waiting.map(report => <ReportedText report={report} visit={visit} />)
      ) : (
        <Panel>{say('Aucune erreur signalée.', 'No mistake has been reported.')}</Panel>
      ),
    );
  })
  .post(
    '/:id/resolve',
    action('mistake.resolve', { id: uuid }, async (tx, { id }) => ({
      detail: (await resolveReport(tx, id)).subjectId,
    })),
  );

export const mistakeDesk: Desk = {
  path: '/mistakes',
  title: ['Erreurs', 'Mistakes'],
  roles: ['admin', 'agent'],
  pages,
};
