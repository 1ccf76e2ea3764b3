import { expect, test } from 'vitest';
import {
  ask,
  breakDown,
  freeLeft,
  historyOf,
  modelForFile,
  movesOf,
  spendFreeQuestions,
} from '../support/ai';
import { phonesForFile } from '../support/phonesForFile';
import { serverForFile } from '../support/serverForFile';

const model = modelForFile();
const server = serverForFile({ gateways: { model } });
const phones = phonesForFile(server);

const QUESTION = 'Where does computing lead?';

async function atCoach({ asked = 0, credits } = {}) {
  const awa = await spendFreeQuestions(await server.signUp({ credits }), asked);
  const phone = await phones.of(awa);
  await phone.tab('Guidance');
  await phone.tap('AI coach');
  return { awa, phone };
}

async function send(phone, question = QUESTION) {
  await phone.type('Your question', question);
  await phone.tap('Send');
}

const draftOn = phone => phone.control('Your question', 'textbox').inputValue();
const holdAnswer = () => model.hold('First words, ', () => ['then the rest.']);

test('Acceptance 5: Coach cap', async () => {
  const { awa, phone } = await atCoach({ credits: 3 });
  for (const left of [5, 4, 3, 2, 1]) {
    await phone.see(`${left} free question`);
    await send(phone);
  }
  await phone.see('Next question: 1 credit');
  await send(phone);
  await phone.see('1 credit, balance 3 → 2');
  await phone.tap('Close');
  expect([await draftOn(phone), await movesOf(awa)]).toEqual([QUESTION, [3]]);

  model.write = () => ['The sixth answer.'];
  await phone.tap('Send');
  await phone.tap('Confirm');
  await phone.see('The sixth answer.');
  expect([await draftOn(phone), await movesOf(awa)]).toEqual(['', [3, -1]]);
});

test('Acceptance 6: AI refund', async () => {
  const { awa, phone } = await atCoach({ asked: 5, credits: 3 });
  model.hold('Half an answer', breakDown);
  await send(phone);
  await phone.tap('Confirm');
  await phone.see('Half an answer');
  expect(await movesOf(awa)).toEqual([3, -1]);
  model.release();
  await phone.see('What you spent has been refunded.');
  await phone.seeNo('Half an answer');
  expect(await movesOf(awa)).toEqual([3, -1, 1]);
  await phone.tap('Send');
  await phone.see('1 credit, balance 3 → 2');
});

test('text appears while it streams, and the next question can be typed meanwhile', async () => {
  const { phone } = await atCoach();
  holdAnswer();
  await send(phone);
  await phone.see('First words,');
  await phone.type('Your question', 'And then?');
  model.release();
  await phone.see('First words, then the rest.');
  await phone.see('Written by AI');
  expect(await draftOn(phone)).toBe('And then?');
});

test('a suggested question leads through a source card to “Try track”', async () => {
  const { awa, phone } = await atCoach();
  await phone.tap('How does an apprenticeship work?');
  await phone.tap(/Source\W+Track/);
  await phone.tap('Try track');
  await expect.poll(async () => (await awa.sync()).changes.pathSteps?.length).toBeGreaterThan(0);
});

test('a call for help at the cap, with no credits, leads to a human and meets no price', async () => {
  const { phone } = await atCoach({ asked: 5 });
  await send(phone, 'i want to die');
  await phone.text(/^Talk to a human$/).click();
  await phone.see('Someone from the team answers you here.');
});

test('a paid answer cut off by the connection is shown once, and paid once', async () => {
  const { awa, phone } = await atCoach({ asked: 5, credits: 3 });
  holdAnswer();
  await send(phone);
  await phone.tap('Confirm');
  await phone.see('First words,');
  await phone.goOffline();
  // The preview's proxy doesn't pass on a cut in mid-reply.
  phone.site.httpServer.closeAllConnections();
  await expect.poll(() => draftOn(phone)).toBe(QUESTION);
  expect(await phone.text('Needs connection').count()).toBe(1);
  model.release();
  await phone.goOnline();
  await phone.tap('Send');
  await expect.poll(() => phone.text('First words, then the rest.').count()).toBe(1);
  expect(await movesOf(awa)).toEqual([3, -1]);
  expect(await historyOf(awa)).toHaveLength(6);
});

test('an answer arrives on a screen that was left and reopened, and is kept offline', async () => {
  const { phone } = await atCoach();
  holdAnswer();
  await send(phone);
  await phone.see('First words,');
  await phone.tap('Back');
  await phone.tap('AI coach');
  await phone.see('Where shall we start?');
  model.release();
  await phone.see('First words, then the rest.');
  await phone.goOffline();
  await phone.tap('Back');
  await phone.tap('AI coach');
  await phone.see('First words, then the rest.');
});

test('a question that has become free since its price was shown costs nothing', async () => {
  const { awa, phone } = await atCoach({ asked: 4, credits: 3 });
  model.hold('', breakDown);
  const fifth = ask(awa);
  await expect.poll(() => model.waiting).toBe(1);
  await send(phone);
  await phone.see('1 credit, balance 3 → 2');
  model.release();
  await fifth;
  model.write = () => ['A free answer.'];
  await phone.tap('Confirm');
  await phone.see('A free answer.');
  expect([await movesOf(awa), await freeLeft(awa)]).toEqual([[3], 0]);
});

test('markup in an answer stays text, and the answer can be reported', async () => {
  const { awa, phone } = await atCoach();
  const markup = `![a](${phone.network.url}/pixel.png) <img src="${phone.network.url}/pixel.png">`;
  model.write = () => [markup];
  await send(phone);
  await phone.see(markup);
  await phone.tap('Report the message from AI coach');
  await phone.choose('It’s wrong');
  await phone.tap('Send the report');
  await phone.see('The team will take a look.');
  expect(await server.sql('select kind from reports where user_id = $1', awa.id)).toEqual([
    { kind: 'answer' },
  ]);
  expect(phone.network.requests).not.toContain('GET /pixel.png');
});
