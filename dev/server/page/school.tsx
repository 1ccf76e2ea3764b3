import { Hono } from 'hono';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Reply } from '../../../contract/api';
import { idIn, type ConsoleEnv, type Visit } from '../../../server/console/desk';
import { Panel, Table } from '../../../server/console/ui/blocks';
import { Form, Input } from '../../../server/console/ui/forms';
import { demoSchool, DemoSchoolPlatform } from '../demo/schoolPlatform';

function platformFor(visit: Visit): Promise<DemoSchoolPlatform> {
  const { localAddress, localPort } = visit.env.incoming.socket;
  return DemoSchoolPlatform.connect(visit.var.ctx, `http://${localAddress}:${localPort}`);
}

export async function SchoolPanel({ visit }: { visit: Visit }): Promise<Awaited<JSX.Element>> {
  const { items } = await (
    await platformFor(visit)
  ).call<Reply<'GET /school/links'>>('GET', '/links');
  return (
    <Panel title={`Play the school (code ${demoSchool.code})`}>
      <Table
        rows={items}
        empty="No pupil has asked for a link."
        columns={[
          [
            'Pupil',
            link => (
              <>
                {link.name}
                <small>
                  {link.studentNumber} · {link.status}
                </small>
              </>
            ),
          ],
          [
            'Actions',
            ({ id, status, studentNumber, name }) => (
              <>
                {status === 'linked' ? (
                  <Form action={`/dev/school/${id}/end`} submit="End the link" look="danger" />
                ) : (
                  <>
                    <Form action={`/dev/school/${id}/confirm`} submit="Confirm">
                      <Input label="Claim code on the pupil’s phone" name="claimCode" />
                    </Form>
                    <Form action={`/dev/school/${id}/reject`} submit="Reject" look="danger" />
                  </>
                )}
                <Form
                  action={`/dev/school/records?${new URLSearchParams({ studentNumber, name })}`}
                  submit="Send sample records"
                  look="quiet"
                />
                <Form
                  action={`/dev/school/code?${new URLSearchParams({ studentNumber })}`}
                  submit="Issue a child link code"
                  look="quiet"
                />
              </>
            ),
          ],
        ]}
      />
    </Panel>
  );
}

export const schoolActions = new Hono<ConsoleEnv>()
  .post('/records', async visit => {
    const { studentNumber = '', name = '' } = visit.req.query();
    await (await platformFor(visit)).sendSampleRecords(studentNumber, name);
    return visit.text('Sent');
  })
  .post('/code', async visit => {
    const { code } = await (
      await platformFor(visit)
    ).call<{ code: string }>('POST', '/child-link-codes', visit.req.query());
    return visit.text(code);
  })
  .post('/:id/:verb{confirm|reject|end}', async visit => {
    const platform = await platformFor(visit);
    const [link, verb] = [`/links/${idIn(visit)}`, visit.req.param('verb')];
    await (verb === 'end'
      ? platform.call('DELETE', link)
      : platform.call('POST', `${link}/${verb}`, await visit.req.parseBody()));
    return visit.redirect('/dev', 303);
  });
