import { and, eq } from 'drizzle-orm';
import { Hono } from 'hono';
import { z } from 'zod';
import { countryCode } from '../../../contract/api/fields';
import { calendarDay } from '../../../contract/api/typedValues';
import { examName, findCountry } from '../../../contract/countries';
import { Failure } from '../../../contract/errors';
import { exams } from '../../../contract/schooling';
import { examDates } from '../../db/schema/learning';
import { upsertRows } from '../../db/upsert';
import { localDay } from '../../localDay';
import { action, type ConsoleEnv, type Desk } from '../desk';
import { Panel, Table } from '../ui/blocks';
import { countryOptions, Form, Input, Select } from '../ui/forms';
import { show } from '../ui/layout';

const session = { country: countryCode, exam: z.enum(exams) };

const pages = new Hono<ConsoleEnv>()
  .get('/', async visit => {
    const { ctx, say, language } = visit.var;
    return show(
      visit,
      say('Dates d’examens', 'Exam dates'),
      <Panel>
        <Form action="/console/exams" submit={say('Enregistrer', 'Save')}>
          <Select
            label={say('Pays', 'Country')}
            name="country"
            options={countryOptions(language)}
          />
          <Select
            label={say('Examen', 'Exam')}
            name="exam"
            options={exams.map(exam => [exam, examName(exam, null)])}
          />
          <Input
            label={say('Premier jour des épreuves', 'First day of the exam')}
            name="date"
            type="date"
          />
        </Form>
        <Table
          rows={await ctx.db.select().from(examDates).orderBy(examDates.country, examDates.date)}
          empty={say('Aucune date.', 'No dates.')}
          columns={[
            [say('Pays', 'Country'), ({ country }) => findCountry(country)?.name[language]],
            [say('Examen', 'Exam'), ({ exam, country }) => examName(exam, country)],
            ['Date', ({ date }) => date],
            [
              'Action',
              ({ country, exam }) => (
                <Form
                  action={`/console/exams/${country}/${exam}/remove`}
                  submit={say('Supprimer', 'Remove')}
                  look="danger"
                />
              ),
            ],
          ]}
        />
      </Panel>,
    );
  })
  .post(
    '/',
    action('exam_date.set', { ...session, date: calendarDay }, async (tx, form) => {
      if (form.date < localDay(tx, form.country)) throw new Failure('date_past');
      await upsertRows(tx.db, examDates, [form]);
      return { detail: `${form.country} ${form.exam} ${form.date}` };
    }),
  )
  .post(
    '/:country/:exam/remove',
    action('exam_date.remove', session, async (tx, { country, exam }) => {
      await tx.db
        .delete(examDates)
        .where(and(eq(examDates.country, country), eq(examDates.exam, exam)));
      return { detail: `${country} ${exam}` };
    }),
  );

export const examDesk: Desk = {
  path: '/exams',
  title: ['Examens', 'Exams'],
  roles: ['admin', 'agent'],
  pages,
};
