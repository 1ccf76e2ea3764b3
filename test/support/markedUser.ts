import { randomUUID } from 'node:crypto';
import { samplePdf } from '../../dev/server/demo/sampleFiles';
import { ask, historyOf, orderSet } from './ai';
import { addProfileTo, give, PIN, withdraw } from './family';
import { formOf, School } from './school';
import { TestSocket } from './socket';
import { LMD_MODULE, newSlot, sendPhoto, supportThread } from './socketThreads';
import { Staff } from './staff';

export const MARKER = 'Zorglub';
export const MARKED_NUMBER = '+22676424242';
const LESSON = 'maths-3e.racines-carrees';

async function study(server, user) {
  const [paid] = await server.sql('select * from modules where credit_cost > 0 limit 1');
  await user.call(`POST /modules/${paid.id}/unlock`, {
    requestId: randomUUID(),
    expectedCost: paid.credit_cost,
  });
  const timing = { secondsBeforeEnd: [], durationSec: 60 };
  const { quizzes, module } = await user.call('GET /modules/maths-3e/pack');
  const choices = quizzes[0].questions.map(({ correct }) => correct);
  await user.sync(
    { kind: 'attempt', quizId: quizzes[0].id, version: module.version, choices, ...timing },
    { kind: 'completion', lessonId: LESSON },
    { kind: 'review', itemId: quizzes[0].questions[0].id, right: true },
    { kind: 'mistake', subjectId: LESSON, reason: 'typo', note: MARKER },
    { kind: 'pathStep', id: 'step', fields: { title: MARKER, order: 1 } },
    { kind: 'savedItem', id: 'item', fields: { type: 'job', title: MARKER, saved: true } },
    { kind: 'vaeCheck', id: 'check', fields: { done: true } },
  );
  await ask(user, { text: `Quel métier pour ${MARKER} ?` });
  const [answer] = await historyOf(user);
  await user.call(`POST /coach/answers/${answer.id}/report`, { reason: 'wrong' });
  await orderSet(user, { order: { kind: 'flashcards', topic: `La digestion de ${MARKER}` } });
  const file = new File([samplePdf(MARKER)], `${MARKER}.pdf`);
  await user.call('POST /documents', formOf({ file }));
}

async function talk(server, user, friend, admin) {
  const [line, friendsLine] = await Promise.all([TestSocket.open(user), TestSocket.open(friend)]);
  const support = await supportThread(user);
  const own = await user.call('POST /groups', { name: MARKER });
  const shared = await user.call('POST /groups', { name: 'Maths 3e' });
  await friend.call('POST /groups/join', await user.call(`GET /groups/${shared.id}`));
  await user.call(`POST /modules/${LMD_MODULE}/enrolment`);
  await user.call(`POST /slots/${await newSlot(await Staff.enrol(server, 'tutor'))}/booking`);

  for (const { id } of (await user.call('GET /threads')).items) {
    const { message } = await line.send(id, `Moi, ${MARKER}`);
    if (id === own.id) await line.report(message);
    if (id === shared.id) await friendsLine.report(message);
  }
  await friendsLine.send(shared.id, 'Les mots d’un ami');
  await user.call(`PUT /blocks/${friend.id}`);
  await friend.call(`PUT /blocks/${user.id}`);
  await sendPhoto(user, support);
  await admin.submit(`/inbox/${support}/reply`, {
    messageId: randomUUID(),
    body: `Bonjour ${MARKER}`,
  });
  TestSocket.closeAll();
}

async function handleMoney(user, admin) {
  await user.call('POST /credits/verify', {
    store: 'google',
    productId: 'credits_100',
    transactionId: `dev:${user.id}:credits_100:1`,
  });
  await admin.submit(`/users/${user.id}/grant`, {
    requestId: randomUUID(),
    credits: 5,
    reason: MARKER,
  });
  const { body } = await withdraw(user, { msisdn: MARKED_NUMBER });
  await admin.fillIn('/payouts', `/payouts/${body.id}/refuse`, { reason: MARKER });
}

/** A holder and their profile, who have used every feature and left the marker wherever they could. */
export async function markedUser(server) {
  const admin = await Staff.enrol(server, 'admin');
  const friend = await server.signUp({ name: 'Issa Kaboré' });
  const user = await server.signUp({
    identifier: MARKED_NUMBER,
    name: `${MARKER} ${MARKER}`,
    referralCode: friend.user.referralCode,
    earnings: 5000,
  });
  const identifier = `${MARKER}@example.com`;
  await user.call('PUT /me/contact', { identifier, code: await server.requestCode(identifier) });
  await server.signIn(identifier, { deviceName: MARKER });
  await server.signUp({ referralCode: user.user.referralCode });
  await user.call('PUT /me/pin', { pin: PIN });
  await handleMoney(user, admin);

  const profile = await addProfileTo(user, MARKER);
  await give(user, profile, 50);
  for (const person of [user, profile]) {
    await study(server, person);
    await talk(server, person, friend, admin);
  }

  const school = await School.open(server);
  await school.sendRecords();
  await school.linkPupil(user);
  await school.linkParent(friend);
  await school.linkParent(user, '00999');
  await school.askedBy(profile, MARKER);
  return { user, profile, friend };
}
