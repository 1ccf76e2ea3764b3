import { Hono } from 'hono';
import { countryCode, line, numberedPages, optionalText, uuid } from '../../../contract/api/fields';
import { findCountry } from '../../../contract/countries';
import { schools, type SchoolRow } from '../../db/schema/schools';
import { parseInput } from '../../http/errors';
import { newestFirst } from '../../http/paging';
import { createSchool, rotateSchoolKey } from '../../schools/schools';
import { action, type ConsoleEnv, type Deed, type Desk, type Say } from '../desk';
import { OlderLink, Panel, Table } from '../ui/blocks';
import { countryOptions, Form, Input, Select } from '../ui/forms';
import { show } from '../ui/layout';

function keyDeed({ name, code, key }: SchoolRow & { key: string }, say: Say): Deed {
  return {
    detail: `${name} (${code})`,
    notice: `${name} · ${code} · ${say('Copiez cette clé, elle ne sera plus affichée :', 'Copy this key, as it won’t be shown again:')} ${key}`,
  };
}

const pages = new Hono<ConsoleEnv>()
  .get('/', async visit => {
    const { ctx, say, language } = visit.var;
    const { items, nextCursor } = await newestFirst(ctx.db.select().from(schools).$dynamic(), {
      by: schools.number,
      numberOf: school => school.number,
      ...parseInput(numberedPages, visit.req.query()),
    });
    return show(
      visit,
      say('Écoles', 'Schools'),
      <>
        <Panel title={say('Ajouter une école', 'Add a school')}>
          <Form action="/console/schools" submit={say('Créer', 'Create')}>
            <Input label={say('Nom', 'Name')} name="name" />
            <Input
              label={say('Code (vide : tiré au sort)', 'Code (blank: made up)')}
              name="code"
              required={false}
            />
            <Select
              label={say('Pays', 'Country')}
              name="country"
              options={countryOptions(language)}
            />
          </Form>
        </Panel>
        <Panel>
          <Table
            rows={items}
            empty={say('Aucune école.', 'No schools.')}
            columns={[
              [
                say('École', 'School'),
                school => (
                  <>
                    {school.name}
                    <small>{findCountry(school.country)?.name[language]}</small>
                  </>
                ),
              ],
              ['Code', school => <code>{school.code}</code>],
              [
                say('Clé d’API', 'API key'),
                school => (
                  <Form
                    action={`/console/schools/${school.id}/rotate`}
                    submit={say('Remplacer la clé', 'Rotate the key')}
                    look="danger"
                  />
                ),
              ],
            ]}
          />
          <OlderLink cursor={nextCursor} say={say} />
        </Panel>
      </>,
    );
  })
  .post(
    '/',
    action(
      'school.create',
      { name: line(120), code: optionalText(40), country: countryCode },
      async (tx, form, { say }) => keyDeed(await createSchool(tx, form), say),
    ),
  )
  .post(
    '/:id/rotate',
    action('school.rotate_key', { id: uuid }, async (tx, { id }, { say }) =>
      keyDeed(await rotateSchoolKey(tx, id), say),
    ),
  );

export const schoolDesk: Desk = {
  path: '/schools',
  title: ['Écoles', 'Schools'],
  roles: ['admin'],
  pages,
};
