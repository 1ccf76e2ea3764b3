import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import errors from '../../contract/errors/en.json';
import { serverForFile } from '../support/serverForFile';
import { Staff } from '../support/staff';

const server = serverForFile();
const team = {};

beforeAll(async () => {
  for (const role of ['admin', 'agent', 'tutor']) team[role] = await Staff.enrol(server, role);
});

test.each([
  ['get /payouts', 'admin'],
  ['post /payouts/:id/approve', 'admin'],
  ['post /payouts/:id/settle', 'admin'],
  ['post /payouts/:id/refuse', 'admin'],
  ['post /payouts/record', 'admin'],
  ['post /payouts/resume', 'admin'],
  ['get /users', 'admin, agent'],
  ['get /users/:id', 'admin, agent'],
  ['post /users/:id/suspend', 'admin, agent'],
  ['post /users/:id/reinstate', 'admin, agent'],
  ['post /users/:id/wake', 'admin, agent'],
  ['post /users/:id/grant', 'admin'],
  ['post /users/:id/recover', 'admin'],
  ['get /staff', 'admin'],
  ['post /staff', 'admin'],
  ['post /staff/:id', 'admin'],
  ['get /audit', 'admin'],
])('%s is open only to: %s', async (route, roles) => {
  const [method, path] = route.replace(':id', randomUUID()).split(' ');
  const admitted = [];
  for (const member of Object.values(team))
    if ((await member[method](path)).status !== 403) admitted.push(member.role);
  expect(admitted.join(', ')).toBe(roles);
  expect(await new Staff(server)[method](path)).toMatchObject(
    method === 'get' ? { location: '/console/sign-in' } : { status: 401 },
  );
});

test.each(['admin', 'agent', 'tutor'])('a signed-in %s lands on a page', async role => {
  const { location } = await team[role].get('');
  const landing = await team[role].get(location?.replace('/console', '') ?? '');
  expect(landing.status, location).toBe(200);
});

test('a form sent from another site is refused', async () => {
  const form = { name: 'Mallory', email: 'mallory@lonsira.example', role: 'admin' };
  expect(
    (await team.admin.post('/staff', form, { origin: 'https://elsewhere.example' })).status,
  ).toBe(403);
  expect((await team.admin.get('/staff')).text).not.toContain('Mallory');
});

test('an admin adds a member once, and a new role takes a new sign-in', async () => {
  const email = 'fatou@lonsira.example';
  await team.admin.submit('/staff', { name: 'Fatou', email, role: 'admin' });
  const again = await team.admin.post('/staff', {
    name: 'F',
    email: email.toUpperCase(),
    role: 'tutor',
  });
  expect(again.text).toBe(errors.contact_taken);
  const fatou = await new Staff(server, { email }).signIn();
  expect((await fatou.get('/payouts')).status).toBe(200);

  const [{ id }] = await server.sql('select id from staff where email = $1', email);
  await team.admin.submit(`/staff/${id}`, { role: 'agent' });
  expect((await fatou.get('/payouts')).location).toBe('/console/sign-in');
  await fatou.signIn();
  expect((await fatou.get('/payouts')).status).toBe(403);
});

test('an admin can’t remove their own access', async () => {
  const { admin } = team;
  expect((await admin.post(`/staff/${admin.id.toUpperCase()}`, { role: 'none' })).status).toBe(403);
  expect((await admin.get('/staff')).status).toBe(200);
});
