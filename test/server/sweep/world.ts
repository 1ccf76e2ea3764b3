import { randomUUID } from 'node:crypto';
import { beforeAll } from 'vitest';
import { DAY } from '../../../contract/time';
import { samplePdf } from '../../../dev/server/demo/sampleFiles';
import { ask, orderSet } from '../../support/ai';
import { formOf, reportCard, School, signedUrl, signUpParent } from '../../support/school';
import { TestSocket } from '../../support/socket';
import {
  LMD_MODULE,
  newSlot,
  photoBytes,
  sendPhoto,
  supportThread,
} from '../../support/socketThreads';
import { Staff } from '../../support/staff';
import { takeSnapshot } from './snapshot';

/** The owner's name, which also stands in all that she or her school wrote. */
export const MARK = 'Zoungrana';
export const STUDENT_NUMBER = 'MAT-00417';

/** One pupil who has used every feature, and everyone around her. */
export function worldForFile(server) {
  const world = { server, owned: {} };
  beforeAll(async () => {
    for (const step of [gather, study, attendSchool, chat, askForPayout, offerJob, holdProofs])
      await step(world);
    world.snapshot = await takeSnapshot(server);
  });
  return world;
}

async function gather(world) {
  const { server, owned } = world;
  const owner = await server.signUp({ name: MARK, credits: 50, earnings: 5000 });
  const addProfile = name => owner.call('POST /profiles', { name, role: 'pupil', grade: 5 });
  owned.account = owner.id;
  owned.profile = (await addProfile(`${MARK} cadet`)).user.id;
  owned.session = (await owner.call('GET /me/sessions')).items[0].id;
  world.classmate = await server.signUp({ name: 'Issa', referralCode: owner.user.referralCode });
  world.callers = {
    nobody: {},
    owner,
    stranger: await server.signUp(),
    parent: await signUpParent(server),
    revoked: await signUpParent(server),
    sibling: await addProfile('Ali'),
    tutor: await Staff.enrol(server, 'tutor'),
    agent: await Staff.enrol(server, 'agent'),
    admin: await Staff.enrol(server, 'admin'),
    school: await School.open(server),
    rival: await School.open(server, 'Lycée voisin'),
  };
}

async function study(world) {
  const { owner } = world.callers;
  world.pack = await owner.call('GET /modules/anglais-bepc/pack');
  const lessonId = world.pack.lessons[0].id;
  await owner.call('POST /modules/bepc-blanc-2/unlock', { requestId: 'first', expectedCost: 3 });
  await owner.sync(
    { kind: 'completion', lessonId },
    { kind: 'pathStep', id: 'step', fields: { title: MARK, order: 1 } },
    { kind: 'mistake', subjectId: lessonId, reason: 'typo', note: MARK },
  );
  world.owned.answer = (await ask(owner)).id;
  world.owned.set = (await orderSet(owner)).set.id;
  world.owned.document = (
    await owner.call('POST /documents', formOf({ file: samplePdf(MARK) }))
  ).id;
}

async function attendSchool({ owned, callers: { owner, parent, revoked, school } }) {
  const studentNumber = STUDENT_NUMBER;
  const fileKey = (owned.schoolFile = await school.upload(samplePdf(MARK), studentNumber));
  await school.sendRecords({ studentNumber, name: MARK });
  await school.send('report-cards', reportCard({ studentNumber, remark: MARK, fileKey }));
  owned.schoolLink = (await school.linkPupil(owner, studentNumber)).id;
  owned.parentLink = parent.linkId = (await school.linkParent(parent, studentNumber)).id;
  revoked.invitation = await school.invitation(studentNumber);
  const { id } = await revoked.call('POST /children', revoked.invitation);
  for (const viewer of [owner, parent, revoked]) viewer.fileUrl = await signedUrl(viewer, fileKey);
  await owner.call(`DELETE /parent-links/${id}`);
}

async function chat({ server, owned, classmate, callers: { owner, stranger, tutor } }) {
  owned.slot = await newSlot(tutor);
  for (const student of [owner, stranger])
    await student.call(`POST /modules/${LMD_MODULE}/enrolment`);
  owned.tutoring = (await owner.call(`POST /slots/${owned.slot}/booking`)).threadId;
  owned.support = await supportThread(owner);
  const { body: photo } = await sendPhoto(owner, owned.support);
  owned.photo = photo.fileKey;

  owned.group = (await owner.call('POST /groups', { name: MARK })).id;
  owned.groupCode = (await owner.call(`GET /groups/${owned.group}`)).code;
  await classmate.call('POST /groups/join', { code: owned.groupCode });
  await (await TestSocket.open(classmate)).send(owned.group, 'Salut');
  await owner.call(`PUT /blocks/${classmate.id}`);
  const line = await TestSocket.open(owner);
  await line.send(owned.support, MARK);
  await line.report(photo);
  TestSocket.closeAll();
  for (const { id, kind } of await server.sql('select * from reports')) owned[`${kind}Report`] = id;
}

async function askForPayout(world) {
  const { owner } = world.callers;
  world.payout = { amount: 1000, operator: 'orange', msisdn: owner.user.phone };
  const { id } = await owner.call('POST /withdrawals', { ...world.payout, requestId: 'first' });
  world.owned.withdrawal = id;
}

async function offerJob(world) {
  world.nextWeek = new Date(Date.now() + 7 * DAY).toISOString();
  world.offerId = randomUUID();
  world.offer = {
    type: 'job',
    title: 'Comptable',
    employer: 'Soleil',
    place: 'Kaya',
    country: 'BF',
    sector: 'finance',
    level: 'BAC',
    deadline: world.nextWeek,
    url: 'https://soleil.example/',
    description: 'Tenir les comptes.',
  };
  await world.callers.agent.submit(`/offers/${world.offerId}`, world.offer);
}

/** Each has an unused code of their own, and the stranger has the address of a file of hers. */
async function holdProofs(world) {
  const { server, callers } = world;
  const { owner, stranger, parent, revoked, tutor, agent, admin } = callers;
  for (const client of [owner, stranger, parent, revoked])
    client.sentCode = await server.requestCode(client.user.phone);
  for (const member of [tutor, agent, admin]) {
    await member.submit('/sign-in', { email: member.email });
    member.sentCode = server.lastCode(member.email);
  }
  world.file = new File([await photoBytes()], 'cahier.jpg');
  const { id } = await stranger.call('POST /documents', formOf({ file: world.file }));
  stranger.fileUrl = await signedUrl(stranger, id);
  [{ claimCode: world.claimCode }] = (await owner.call('GET /school-links')).items;
}
