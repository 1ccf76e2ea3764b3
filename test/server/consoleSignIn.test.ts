import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import errors from '../../contract/errors/en.json';
import { HOUR } from '../../contract/time';
import { Client } from '../support/client';
import { serverForFile } from '../support/serverForFile';
import { Staff } from '../support/staff';

const server = serverForFile();
const visitor = new Staff(server);
const isSignedIn = async member => (await member.get('/users')).status === 200;

test('a code works once, and gives a cookie that scripts and other sites can’t use', async () => {
  const { email } = await Staff.enrol(server, 'agent');
  await visitor.submit('/sign-in', { email: ` ${email.toUpperCase()} ` });
  const form = { email, code: server.lastCode(email) };
  expect((await visitor.post('/verify', { email, code: 'wrong' })).text).toBe(errors.code_wrong);
  const overHttps = { origin: 'https://lonsira.example', 'sec-fetch-site': 'same-origin' };
  const { headers } = await visitor.post('/verify', form, overHttps);
  expect(headers.get('set-cookie')).toMatch(/HttpOnly; Secure; SameSite=Strict/);
  expect((await visitor.post('/verify', form)).text).toBe(errors.code_used);
});

test('an address that isn’t on the staff gets the usual reply, and no mail', async () => {
  const email = 'stranger@lonsira.example';
  expect((await visitor.post('/sign-in', { email })).status).toBe(303);
  expect(server.lastCode(email)).toBeUndefined();
});

test('the app’s codes and tokens don’t open the console, nor the console’s the app', async () => {
  const { email, cookie } = await Staff.enrol(server, 'admin');
  const [name, accessToken] = cookie.split('=');
  const appUser = await server.signUp({ identifier: email });
  const code = await server.requestCode(email);
  expect((await visitor.post('/verify', { email, code })).text).toBe(errors.code_wrong);
  expect(await isSignedIn(new Staff(server, { cookie: `${name}=${appUser.accessToken}` }))).toBe(
    false,
  );
  expect(await new Client(server.url, { accessToken }).refusal('GET /me')).toBe('unauthorized');
});

test('signing out makes a copy of the cookie useless', async () => {
  const agent = await Staff.enrol(server, 'agent');
  await agent.submit('/sign-out');
  expect(await isSignedIn(agent)).toBe(false);
});

test('a sign-in lasts twelve hours', async () => {
  const agent = await Staff.enrol(server, 'agent');
  server.skip(11 * HOUR);
  expect(await isSignedIn(agent)).toBe(true);
  server.skip(2 * HOUR);
  expect(await isSignedIn(agent)).toBe(false);
});

test('removing a member ends their sign-in, and the code that they still hold', async () => {
  const [admin, agent] = [await Staff.enrol(server, 'admin'), await Staff.enrol(server, 'agent')];
  const { email } = agent;
  await visitor.submit('/sign-in', { email });
  await admin.submit(`/staff/${agent.id}`, { role: 'none' });
  expect(await isSignedIn(agent)).toBe(false);
  expect((await visitor.post('/verify', { email, code: server.lastCode(email) })).text).toBe(
    errors.code_wrong,
  );
});

describe('the command that creates the first admin', () => {
  const createAdmin = (...words) =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'server/commands/createAdmin.ts', ...words],
      {
        env: { ...process.env, DATABASE_URL: server.database.url },
      },
    );

  test('lets them sign in and manage the staff', async () => {
    const { stdout } = await createAdmin('Mariam@Lonsira.example', 'Mariam', 'Ouédraogo');
    expect(stdout).toContain('mariam@lonsira.example can now sign in');
    const mariam = await new Staff(server, { email: 'mariam@lonsira.example' }).signIn();
    expect((await mariam.get('/staff')).text).toContain('Mariam Ouédraogo');
  });

  test.each([
    [['mariam@lonsira.example'], 'Usage: npm run admin:create'],
    [['mariam', 'Mariam'], errors.email_invalid],
  ])('says what is wrong with %j', async (words, reason) => {
    await expect(createAdmin(...words)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(reason),
    });
  });
});
