import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { DAY, HOUR } from '../../contract/time';
import { publishGuidance } from '../../server/content/guidance/publish';
import { readGuidance } from '../../server/content/guidance/read';
import { serverForFile } from '../support/serverForFile';
import { Staff } from '../support/staff';

const server = serverForFile();
let agent, pupil;

beforeEach(async () => {
  await server.sql('delete from articles where deadline is not null');
  // The next noon in Burkina Faso, so that no test meets midnight by chance.
  server.skip(DAY - ((server.ctx.now().getTime() + 12 * HOUR) % DAY));
  [agent, pupil] = [await Staff.enrol(server, 'agent'), await server.signUp()];
});

const inDays = days => new Date(server.ctx.now().getTime() + days * DAY).toISOString().slice(0, 10);
const form = changes => ({
  type: 'job',
  title: 'Électricien solaire',
  employer: 'Soleil du Faso',
  place: 'Koudougou',
  country: 'BF',
  sector: 'energy',
  level: 'BEPC',
  deadline: inDays(10),
  url: 'https://soleil.example/offre',
  description: 'Poser des panneaux.',
  ...changes,
});

async function publish(changes, id = randomUUID()) {
  await agent.submit(`/offers/${id}`, form(changes));
  return id;
}

async function listed(query = 'type=job') {
  return (await pupil.call(`GET /opportunities?${query}`)).items.map(({ id }) => id);
}

async function openInEnergy() {
  return (await pupil.call('GET /sectors')).items.find(({ id }) => id === 'energy').openOffers;
}

test('Staff publish, edit and withdraw an offer, and its sector keeps count', async () => {
  const id = await publish();
  await publish({ place: ' Bobo  Dioulasso ' }, id);
  const { description, ...shown } = form({ place: 'Bobo Dioulasso' });
  expect(await pupil.call(`GET /opportunities/${id}`)).toMatchObject({
    ...shown,
    open: true,
    sections: [{ lines: [description] }],
  });
  expect([await listed(), await openInEnergy()]).toEqual([[id], 1]);

  await agent.submit(`/offers/${id}/withdraw`);
  expect([await listed(), await openInEnergy()]).toEqual([[], 0]);
  expect(await pupil.refusal(`GET /opportunities/${id}`)).toBe('not_found');
});

test('An offer stays through its last day, then leaves the list and says that it is closed', async () => {
  const id = await publish({ deadline: inDays(0) });
  server.skip(11 * HOUR);
  await server.renew(pupil);
  expect([await listed(), await openInEnergy()]).toEqual([[id], 1]);
  server.skip(2 * HOUR);
  await server.renew(pupil);
  expect([await listed(), await openInEnergy()]).toEqual([[], 0]);
  expect((await pupil.call(`GET /opportunities/${id}`)).open).toBe(false);
});

test('Filters and search combine, newest first', async () => {
  const solar = await publish();
  const dakar = await publish({ country: 'SN', place: 'Dakar' });
  const bakery = await publish({ type: 'internship', sector: 'food', title: 'Mitron' });
  expect(await listed('type=job&q=electriciens')).toEqual([dakar, solar]);
  expect(await listed('type=job&country=sn')).toEqual([dakar]);
  expect(await listed('sector=food&q=soleil+faso')).toEqual([bakery]);
  expect(await listed('q=stage+à+Koudougou')).toEqual([bakery]);
  expect(await listed('type=internship&country=SN')).toEqual([]);
});

test.each([
  'http://soleil.example',
  'soleil.example',
  'ftp://soleil.example',
  'tel:+22670000000',
  'https://',
])('An offer at %s is refused', async url => {
  const { text } = await agent.post(`/offers/${randomUUID()}`, form({ url }));
  expect(text).toContain('The address must start with https://');
  expect(await listed()).toEqual([]);
});

test.each([
  [' HTTPS://Soleil.example/Offre 1 ', 'https://soleil.example/Offre%201'],
  [' ', undefined],
])('The address "%s" is published as %s', async (url, kept) => {
  expect((await pupil.call(`GET /opportunities/${await publish({ url })}`)).url).toBe(kept);
});

test.each([
  [{ deadline: '2001-01-31' }, /already passed/],
  [{ deadline: '2999-02-30' }, /deadline|date/i],
  [{ employer: ' ' }, /employer/i],
])('An edit with %j is refused, and the offer stays as it was', async (slip, reason) => {
  const id = await publish();
  const before = await pupil.call(`GET /opportunities/${id}`);
  expect((await agent.post(`/offers/${id}`, form({ title: 'Autre', ...slip }))).text).toMatch(
    reason,
  );
  expect(await pupil.call(`GET /opportunities/${id}`)).toEqual(before);
});

test('An offer’s text stays text in the console', async () => {
  const id = await publish({ title: '<i>Chef</i>', description: '</textarea><i>Chef</i>' });
  for (const { text } of [await agent.get('/offers'), await agent.get(`/offers/${id}`)]) {
    expect(text).toContain('&lt;i&gt;Chef');
    expect(text).not.toContain('<i>Chef');
  }
});

test('Publishing the guides again leaves offers alone', async () => {
  const id = await publish();
  await publishGuidance(server.ctx.db, readGuidance('content', []));
  expect([await listed(), await openInEnergy()]).toEqual([[id], 1]);
});
