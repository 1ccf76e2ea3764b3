import { eq } from 'drizzle-orm';
import { Hono } from 'hono';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { gunzipSync } from 'node:zlib';
import { uuid } from '../../../contract/api/fields';
import type { Pack } from '../../../contract/api/modules';
import { moduleIdOf } from '../../../contract/rules/outline';
import { coachExchanges } from '../../db/schema/ai';
import type { ReportRow } from '../../db/schema/reports';
import { readModule } from '../../modules/catalogue';
import { publishedPack } from '../../modules/published';
import { openReports, resolveReport } from '../../reports';
import { action, type ConsoleEnv, type Desk, type Visit } from '../desk';
import { Facts, Panel } from '../ui/blocks';
import { Form } from '../ui/forms';
import { show } from '../ui/layout';
import { reportReason } from '../ui/reportReason';

interface Props {
  report: ReportRow;
  visit: Visit;
}

/** The lesson or question as it is published now. */
async function ReportedContent({
  report: { subjectId },
  visit,
}: Props): Promise<Awaited<JSX.Element>> {
  const { ctx, say } = visit.var;
  const { id, version } = await readModule(ctx, moduleIdOf(subjectId));
  const { gzip } = await publishedPack(ctx, id, version);
  const { lessons, quizzes } = JSON.parse(gunzipSync(gzip).toString()) as Pack;
  const lesson = lessons.find(part => part.id === subjectId);
  if (lesson) return <Facts facts={[[say('Leçon', 'Lesson'), lesson.title]]} />;
  const question = quizzes.flatMap(quiz => quiz.questions).find(part => part.id === subjectId);
  if (!question)
    return <p>{say('Ce texte n’est plus publié.', 'This text is no longer published.')}</p>;
  return (
    <Facts
      facts={[
        ['Question', question.prompt],
        ...question.options.map((option, index): [string, string] => [
          question.correct.includes(index)
            ? say('Bonne réponse', 'Right answer')
            : say('Mauvaise réponse', 'Wrong answer'),
          option,
        ]),
        [say('Explication', 'Explanation'), question.explanation],
      ]}
    />
  );
}

async function ReportedText({ report, visit }: Props): Promise<Awaited<JSX.Element>> {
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
      {report.kind === 'content' && <ReportedContent report={report} visit={visit} />}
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
