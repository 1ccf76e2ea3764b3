import { expect, onTestFinished, test } from 'vitest';
import { studioCosts } from '../../contract/studio';
import { breakDown, modelForFile, movesOf } from '../support/ai';
import { phonesForFile } from '../support/phonesForFile';
import { serverForFile } from '../support/serverForFile';

const model = modelForFile();
const server = serverForFile({ gateways: { model } });
const phones = phonesForFile(server);

async function openStudio(phone) {
  await phone.tab('Guidance');
  await phone.tap('AI studio');
}

async function atCostOf(kind, topic) {
  const awa = await server.signUp({ credits: 5 });
  const phone = await phones.of(awa);
  await openStudio(phone);
  await phone.tap(kind);
  if (topic) await phone.type('Topic', topic);
  await phone.tap('Generate');
  return { awa, phone };
}

async function confirmAndReopenOffline({ awa, phone }) {
  await phone.tap('Confirm');
  await phone.see('Written by AI');
  const [set] = (await awa.sync()).changes.studioSets;
  await phone.goOffline();
  await phone.restart();
  await openStudio(phone);
  await phone.tap(set.title);
  return set;
}

test('flashcards show their cost first, and play offline after a restart', async () => {
  const { awa, phone } = await atCostOf('Flashcards', 'Human digestion');
  await phone.see('1 credit, balance 5 → 4');
  const { cards } = await confirmAndReopenOffline({ awa, phone });
  for (const [index, { front }] of cards.entries()) {
    await phone.see(front);
    await phone.tap('Show the answer');
    await phone.tap(index === 0 ? 'I’ll see it again' : 'I knew it');
  }
  await phone.see(`${cards.length - 1} right answers out of ${cards.length}`);
  await phone.goOnline();
  await expect.poll(async () => (await awa.sync()).changes.reviews).toHaveLength(cards.length);
  expect(await movesOf(awa)).toEqual([5, -1]);
});

test.each([
  ['Exercises', 'Adding fractions', '2 credits, balance 5 → 3'],
  ['Language drill', undefined, '1 credit, balance 5 → 4'],
])('a set under “%s” plays offline in the quiz player', async (kind, topic, figures) => {
  const { awa, phone } = await atCostOf(kind, topic);
  await phone.see(figures);
  const { questions } = await confirmAndReopenOffline({ awa, phone });
  const total = questions.length;
  for (const [index, { correct }] of questions.entries()) {
    await phone.see(`Question ${index + 1} of ${total}`);
    await phone.page.getByRole('radio').nth(correct[0]).click();
    await phone.tap(index < total - 1 ? 'Next' : 'See my score');
  }
  await phone.see(`${total} right answers out of ${total}`);
});

test('what the model writes in an exercise is shown as written, and loads no image', async () => {
  const { phone } = await atCostOf('Exercises', 'Inequalities');
  const question = `![x](${phone.network.url}/pixel.png) a*b*c _d_`;
  const [answer, ...wrong] = ['> 5', '- 3', '1960.'];
  const exercises = [1, 2, 3, 4, 5].map(number => ({
    question: `${question} ${number}`,
    answer,
    wrong,
    explanation: 'So.',
  }));
  model.write = () => [JSON.stringify({ exercises })];
  await phone.tap('Confirm');
  for (const text of [question, answer, ...wrong]) await phone.see(text);
  expect(phone.network.requests).not.toContain('GET /pixel.png');
});

test('a failed set is refunded and says so, even after the screen was left', async () => {
  const { awa, phone } = await atCostOf('Flashcards', 'Volcanoes');
  model.hold('', breakDown);
  await phone.tap('Confirm');
  await phone.see('The AI is writing your set');
  await phone.tap('Back');
  model.release();
  await phone.see('What you spent has been refunded.');
  expect(await movesOf(awa)).toEqual([5, -1, 1]);
});

test('a changed price charges nothing and reopens the sheet', async () => {
  const { awa, phone } = await atCostOf('Language drill');
  const usual = studioCosts.drill;
  onTestFinished(() => void (studioCosts.drill = usual));
  studioCosts.drill = 3;
  await phone.tap('Confirm');
  await phone.see('3 credits, balance 5 → 2');
  expect(await movesOf(awa)).toEqual([5]);
  await phone.tap('Confirm');
  await phone.see('Written by AI');
  expect(await movesOf(awa)).toEqual([5, -3]);
});

test('a topic that calls for help leads to a human, at no cost', async () => {
  const { awa, phone } = await atCostOf('Flashcards', 'i want to die');
  await phone.tap('Confirm');
  await phone.tap('Talk to a human');
  await phone.see('Someone from the team answers you here.');
  expect(await movesOf(awa)).toEqual([5]);
});
