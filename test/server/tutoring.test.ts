import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../contract/time';
import { changeStaff } from '../../server/console/members';
import { serverForFile } from '../support/serverForFile';
import {
  bodiesIn,
  enrolledStudent,
  LMD_MODULE,
  newSlot,
  sendPhoto,
  slotForm,
  supportThread,
  threadsOf,
} from '../support/socketThreads';
import { Staff } from '../support/staff';

const server = serverForFile();
const newTutor = () => Staff.enrol(server, 'tutor', { name: 'Mariam Sanou' });
const book = id => `POST /slots/${id}/booking`;
const cancel = id => `DELETE /slots/${id}/booking`;

async function slotSeenBy(student, id) {
  return (await student.call(`GET /modules/${LMD_MODULE}/slots`)).items.find(
    slot => slot.id === id,
  );
}

test('Tutoring needs an enrolment, which needs an open LMD module', async () => {
  const [user, slot] = [await server.signUp(), await newSlot(await newTutor())];
  expect(await user.refusal(`GET /modules/${LMD_MODULE}/slots`)).toBe('enrolled_only');
  expect(await user.refusal(book(slot))).toBe('enrolled_only');
  expect(await user.refusal('POST /modules/maths-3e/enrolment')).toBe('not_found');
  expect(await user.refusal('POST /modules/statistique-licence/enrolment')).toBe('module_locked');
  const enrol = () => user.call(`POST /modules/${LMD_MODULE}/enrolment`);
  expect(await enrol()).toEqual(await enrol());
  expect((await user.sync()).changes.enrolments).toMatchObject([{ id: LMD_MODULE }]);
  expect(await slotSeenBy(user, slot)).toMatchObject({
    tutorName: 'Mariam Sanou',
    minutes: 45,
    booked: false,
  });
});

test('Two students booking one slot gives one winner, and cancelling frees it', async () => {
  const slot = await newSlot(await newTutor());
  const students = [await enrolledStudent(server), await enrolledStudent(server)];
  const refusals = await Promise.all(students.map(student => student.refusal(book(slot))));
  const [winner, loser] = refusals[0] ? students.reverse() : students;
  expect(refusals.sort()).toEqual(['slot_taken', undefined]);
  expect((await slotSeenBy(winner, slot)).booked).toBe(true);
  expect(await slotSeenBy(loser, slot)).toBeUndefined();
  await winner.call(book(slot));
  expect(await threadsOf(winner)).toHaveLength(2);
  expect(await threadsOf(loser)).toHaveLength(1);

  expect(await loser.refusal(cancel(slot))).toBe('not_found');
  await winner.call(cancel(slot));
  expect(await loser.refusal(book(slot))).toBeUndefined();
});

test('A student holds three upcoming bookings at most', async () => {
  const [tutor, student] = [await newTutor(), await enrolledStudent(server)];
  const slots = await Promise.all(
    [1, 2, 3, 4].map(days => newSlot(tutor, Date.now() + days * DAY)),
  );
  const refusals = await Promise.all(slots.map(slot => student.refusal(book(slot))));
  expect(refusals.filter(Boolean)).toEqual(['too_many_bookings']);
});

test('A student can book two tutors back to back, but not at the same time', async () => {
  const [student, start] = [await enrolledStudent(server), Date.now() + DAY];
  const refusals = [];
  for (const minutes of [0, 44, 45]) {
    const slot = await newSlot(await newTutor(), start + minutes * MINUTE);
    refusals.push(await student.refusal(book(slot)));
  }
  expect(refusals).toEqual([undefined, 'slot_overlaps', undefined]);
});

test('A slot that has begun, or whose tutor has gone, is neither listed nor booked', async () => {
  const [gone, student] = [await newTutor(), await enrolledStudent(server)];
  const slots = [
    await newSlot(gone),
    await newSlot(await newTutor(), server.ctx.now().getTime() + 5 * MINUTE),
  ];
  await changeStaff(server.ctx, gone.id, { active: false });
  server.skip(5 * MINUTE);
  for (const slot of slots) {
    expect(await slotSeenBy(student, slot)).toBeUndefined();
    expect(await student.refusal(book(slot))).toBe('slot_taken');
  }
});

test('A tutor’s slots lie ahead, last 15 to 180 minutes, and may touch but not overlap', async () => {
  const tutor = await newTutor();
  const start = Date.now() + DAY;
  const offer = (...slot) => tutor.post('/slots', slotForm(...slot));
  for (const slot of [[Date.now() - HOUR], [start, 14], [start, 181]])
    expect((await offer(...slot)).status).toBe(400);
  expect((await offer(start, 180)).status).toBe(303);
  expect((await offer(start + 179 * MINUTE)).text).toContain('overlaps');
  expect((await offer(start + 180 * MINUTE, 15)).status).toBe(303);
});

test('A tutoring thread and its photos are for its own tutor alone', async () => {
  const [tutor, student] = [await newTutor(), await enrolledStudent(server)];
  const { threadId } = await student.call(book(await newSlot(tutor)));
  const path = `/inbox/${threadId}`;
  const photo = `${path}/photos/${(await sendPhoto(student, threadId)).body.fileKey}`;
  expect((await tutor.get('/inbox')).text).toContain(threadId);
  expect((await tutor.get(photo)).status).toBe(200);
  expect((await tutor.get(`/inbox/${await supportThread(student)}`)).status).toBe(404);

  const form = { messageId: crypto.randomUUID(), body: 'Bonjour' };
  for (const other of [await newTutor(), await Staff.enrol(server, 'agent')]) {
    expect((await other.get('/inbox')).text).not.toContain(threadId);
    for (const page of [path, photo]) expect((await other.get(page)).status).toBe(404);
    for (const deed of ['reply', 'assign', 'close'])
      expect((await other.post(`${path}/${deed}`, form)).status).toBe(404);
  }
});

test('Only its tutor removes a booked slot, and the student is told', async () => {
  const [tutor, student] = [await newTutor(), await enrolledStudent(server, { language: 'fr' })];
  const slot = await newSlot(tutor);
  const { threadId } = await student.call(book(slot));
  expect((await (await newTutor()).post(`/slots/${slot}/remove`)).status).toBe(404);
  await tutor.submit(`/slots/${slot}/remove`);
  expect(await bodiesIn(student, threadId)).toEqual([expect.stringContaining('Je dois annuler')]);
  expect(await slotSeenBy(student, slot)).toBeUndefined();
});
