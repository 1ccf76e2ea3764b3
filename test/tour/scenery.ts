import { seedDemo } from '../../dev/server/demo';
import { demoUsers } from '../../dev/server/demo/people';
import { TestSocket } from '../support/socket';
import { LMD_MODULE, supportThread } from '../support/socketThreads';

/** Long, and with letters that Metropolis lacks. */
export const LONG_NAME = 'Sɛnami Kɔkɔɛ Ouédraogo-Agbodjan';

/** The demo data, and a friend whose doings fill the chat and the console's desks. */
export async function setScene(server, { language, aids }) {
  await seedDemo(server.ctx, server.url);
  const student = await server.signIn(demoUsers.student.phone);
  const friend = await server.signUp({
    name: LONG_NAME,
    referralCode: (await student.call('GET /referrals')).code,
    earnings: 3000,
  });
  const lessonId = (await friend.call('GET /modules/maths-3e')).lessons[0].id;
  await friend.sync(
    { kind: 'completion', lessonId },
    { kind: 'mistake', subjectId: lessonId, reason: 'unclear', note: 'Le deuxième exemple.' },
  );
  await friend.call('POST /withdrawals', {
    requestId: 'first',
    amount: 2000,
    operator: 'orange',
    msisdn: friend.user.phone,
  });

  const { id } = await student.call('POST /groups', { name: 'Licence 1 éco' });
  await friend.call('POST /groups/join', { code: (await student.call(`GET /groups/${id}`)).code });
  const [his, hers] = await Promise.all([student, friend].map(user => TestSocket.open(user)));
  await his.send(id, 'Qui révise les statistiques ce soir ?');
  await hers.send(id, 'Moi ! On commence par la variance ?');
  await his.report((await hers.send(id, 'Je vends aussi des annales.')).message, 'scam');
  await hers.send(await supportThread(friend), 'Bonjour, quand mon retrait sera-t-il payé ?');
  await friend.call(`POST /modules/${LMD_MODULE}/enrolment`);
  const [slot] = (await friend.call(`GET /modules/${LMD_MODULE}/slots`)).items;
  const { threadId } = await friend.call(`POST /slots/${slot.id}/booking`);
  await hers.send(threadId, 'Comment citer un site web ?');
  TestSocket.closeAll();

  await server.sql(
    'update users set language = $1, a11y = a11y || $2',
    language,
    Object.fromEntries(aids.map(aid => [aid, true])),
  );
}
