import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY } from '../../contract/time';
import { fixedAnswers } from '../../server/ai/fixedAnswers';
import { findPassages } from '../../server/ai/grounding';
import { publishOffer } from '../../server/guidance/offers';
import { ask, modelForFile, spendFreeQuestions } from '../support/ai';
import { serverForFile } from '../support/serverForFile';

const model = modelForFile();
const server = serverForFile({ gateways: { model } });

async function found(question, { before = [], ...profile } = {}) {
  const pupil = { language: 'fr', country: 'BF', grade: 9, ...profile };
  const earlier = before.map(id => ({ id }));
  return (await findPassages(server.ctx, pupil, question, earlier)).map(({ id }) => id);
}

async function newOffer(fields) {
  const id = randomUUID();
  await publishOffer(server.ctx, id, {
    type: 'internship',
    title: 'Stage en soudure',
    employer: 'Atelier Kaboré',
    place: 'Centre',
    sector: 'mechanics',
    level: 'none',
    deadline: new Date(Date.now() + 9 * DAY).toISOString().slice(0, 10),
    description: 'Trois mois.',
    ...fields,
  });
  return id;
}

test.each([
  ['cmt devenir farmacien', 'pharmacien'],
  ['jveu faire lelectricité', 'electricien'],
  ['COIFEUSE', 'coiffeur'],
  ['la série D c dur ?', 'lycee-scientifique'],
  ['how 2 be an acountant', 'comptable'],
])('“%s” finds %s', async (question, id) => {
  expect(await found(question)).toContain(id);
});

test.each(['Comment devenir chanteur ?', 'Combien coûte cette école ?', 'When is the Bac?'])(
  '“%s” finds no source',
  async question => expect(await found(question)).toEqual([]),
);

test.each([
  ['Which track suits me?', 9, 'BEPC'],
  ['Quel métier pour moi ?', 12, 'BAC'],
  ['Que faire après le bac ?', 9, 'BAC'],
])('“%s” in grade %i finds tracks that follow the %s', async (question, grade, exam) => {
  const tracks = await findPassages(server.ctx, { language: 'fr', country: 'BF', grade }, question);
  expect(tracks.map(({ after }) => after)).toEqual([exam, exam, exam]);
});

test('follow-ups keep their sources until the subject changes', async () => {
  const pupil = await server.signUp();
  const { sources } = await ask(pupil, { text: 'Comment devenir plombier ?' });
  expect(sources[0].id).toBe('plombier');
  for (const text of ['et sa dure combien de temps', 'c cher ?'])
    expect((await ask(pupil, { text })).sources).toEqual(sources);
  expect((await ask(pupil, { text: 'et cosmonaute ?' })).sources).toEqual([]);
});

test('an offer is a source only in its country, on its subject, and while it is open', async () => {
  const [open, withdrawn, past] = await Promise.all(
    [1, 2, 3].map(() => newOffer({ country: 'TG' })),
  );
  await server.sql('update articles set withdrawn = true where id = $1', withdrawn);
  await server.sql("update articles set deadline = '2020-01-01' where id = $1", past);

  expect(await found('ya des stages ?', { country: 'TG' })).toEqual([open]);
  expect(await found('ya des stages ?', { country: 'SN' })).toEqual([]);
  expect(await found('un stage en pharmacie', { country: 'TG' })).not.toContain(open);
  expect(await found('c payé ?', { country: 'TG', before: [past, open] })).toEqual([open]);
});

test('a search for a job puts jobs before internships and guides', async () => {
  const job = await newOffer({ country: 'ML', type: 'job', title: 'Soudeur' });
  const internship = await newOffer({ country: 'ML' });
  expect(await found('un emploi de soudeur', { country: 'ML' })).toEqual([
    job,
    internship,
    'soudeur',
  ]);
});

test('with no source the model writes nothing, and no credit is kept', async () => {
  const pupil = await spendFreeQuestions(await server.signUp({ credits: 1 }));
  model.write = async function* () {
    yield 'Va à l’École des Étoiles, pour 50 000 F.';
  };
  expect(await ask(pupil, { text: 'Devenir cosmonaute', expectedCost: 1 })).toMatchObject({
    text: fixedAnswers.noSource.fr,
    answer: fixedAnswers.noSource.fr,
    user: { creditBalance: 1 },
  });
});

test('a long list of marks is sent whole, with the best source and no history', async () => {
  const pupil = await spendFreeQuestions(await server.signUp(), 1);
  const text = 'Infirmier avec ces notes ?'.padEnd(4000, ' 12,5/20;');
  await ask(pupil, { text });
  const [, asked, ...others] = model.requests.at(-1).messages;
  expect(others).toEqual([]);
  expect(asked.content).toContain(text);
  expect(asked.content.match(/<source>/g)).toHaveLength(1);
});

test('no text is read as search syntax', () =>
  fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), async text =>
      (await found(`${text} ':*&|!( VAE`)).includes('vae'),
    ),
    { numRuns: 40 },
  ));
