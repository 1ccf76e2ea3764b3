import { desc, eq } from 'drizzle-orm';
import { Hono } from 'hono';
import { z } from 'zod';
import { line, text, uuid } from '../../../contract/api/fields';
import { Failure } from '../../../contract/errors';
import { limits } from '../../../contract/limits';
import { parseEmail } from '../../accounts/contact';
import { staff, staffRoles } from '../../db/schema/staff';
import { action, type ConsoleEnv, type Desk } from '../desk';
import { changeStaff, enrolStaff } from '../members';
import { Badge, Panel, Table } from '../ui/blocks';
import { Form, Input, Select } from '../ui/forms';
import { show } from '../ui/layout';

const role = z.enum(staffRoles);

const pages = new Hono<ConsoleEnv>()
  .get('/', async visit => {
    const { ctx, say, me } = visit.var;
    const roles = [
      ['agent', 'Agent'],
      ['tutor', say('Tuteur', 'Tutor')],
      ['admin', 'Admin'],
    ] as const;
    return show(
      visit,
      say('Équipe', 'Staff'),
      <>
        <Panel title={say('Ajouter un membre', 'Add a member')}>
          <Form action="/console/staff" submit={say('Ajouter', 'Add')}>
            <Input label={say('Nom', 'Name')} name="name" />
            <Input label="E-mail" name="email" type="email" />
            <Select label={say('Rôle', 'Role')} name="role" options={[...roles]} />
          </Form>
        </Panel>
        <Panel>
          <Table
            rows={await ctx.db.select().from(staff).orderBy(desc(staff.active), staff.name)}
            empty=""
            columns={[
              [
                say('Membre', 'Member'),
                member => (
                  <>
                    {member.name}
                    <small>{member.email}</small>
                  </>
                ),
              ],
              [
                say('Accès', 'Access'),
                member =>
                  member.id === me.id ? (
                    <Badge>{say('Vous', 'You')}</Badge>
                  ) : (
                    <Form
                      action={`/console/staff/${member.id}`}
                      submit={say('Enregistrer', 'Save')}
                      look="quiet"
                    >
                      <Select
                        label={say('Rôle', 'Role')}
                        name="role"
                        value={member.active ? member.role : 'none'}
                        options={[...roles, ['none', say('Aucun accès', 'No access')]]}
                      />
                    </Form>
                  ),
              ],
            ]}
          />
        </Panel>
      </>,
    );
  })
  .post(
    '/',
    action(
      'staff.add',
      { name: line(limits.nameLength), email: text(254), role },
      async (tx, form) => {
        if (await tx.db.$count(staff, eq(staff.email, parseEmail(form.email))))
          throw new Failure('contact_taken');
        const member = await enrolStaff(tx.db, form);
        return { detail: `${member.email}: ${member.role}` };
      },
    ),
  )
  .post(
    '/:id',
    action(
      'staff.change',
      { id: uuid, role: role.or(z.literal('none')) },
      async (tx, form, { me }) => {
        // Nobody changes their own access, so an admin always remains.
        if (form.id === me.id) throw new Failure('forbidden');
        const member = await changeStaff(
          tx,
          form.id,
          form.role === 'none' ? { active: false } : { active: true, role: form.role },
        );
        return { detail: `${member.email}: ${form.role}` };
      },
    ),
  );

export const staffDesk: Desk = {
  path: '/staff',
  title: ['Équipe', 'Staff'],
  roles: ['admin'],
  pages,
};
