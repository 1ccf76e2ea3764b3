import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { DAY } from '../../contract/time';

export const LMD_MODULE = 'methodes-licence';

export const threadsOf = async client => (await client.call('GET /threads')).items;

export async function supportThread(client) {
  return (await threadsOf(client)).find(({ kind }) => kind === 'support').id;
}

export async function bodiesIn(client, threadId, query = '') {
  const { items } = await client.call(`GET /threads/${threadId}/messages${query}`);
  return items.map(({ body }) => body);
}

/** A group of new users with these names. The first is its creator. */
export async function newGroup(server, ...names) {
  const people = await Promise.all(names.map(name => server.signUp({ name })));
  const { id } = await people[0].call('POST /groups', { name: 'Maths 3e' });
  const { code } = await people[0].call(`GET /groups/${id}`);
  for (const person of people.slice(1)) await person.call('POST /groups/join', { code });
  return { id, code, people };
}

export const numbered = count => Array.from({ length: count }, (_, index) => `n° ${index + 1}`);

/** Adds the messages of `numbered(count)` to a thread, announcing none. */
export function fillThread(server, threadId, sender, count) {
  return server.sql(
    `with thread as (update threads set last_seq = last_seq + $3 where id = $1 returning *)
     insert into messages (thread_id, seq, id, sender_id, sender_name, body, sent_at)
     select id, last_seq - $3 + n, gen_random_uuid(), $2, 'Issa', 'n° ' || n, now()
     from thread, generate_series(1, $3) n`,
    threadId,
    sender.id,
    count,
  );
}

export async function lockWaits(server) {
  const waiting = await server.sql(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return waiting.length;
}

export async function enrolledStudent(server, profile) {
  const student = await server.signUp({
    role: 'higher_ed',
    lmdLevel: 'L',
    grade: null,
    targetExam: null,
    ...profile,
  });
  await student.call(`POST /modules/${LMD_MODULE}/enrolment`);
  return student;
}

export function slotForm(startsAt, minutes = 45) {
  return { moduleId: LMD_MODULE, startsAt: new Date(startsAt).toISOString(), minutes };
}

export async function newSlot(tutor, startsAt = Date.now() + DAY) {
  await tutor.submit('/slots', slotForm(startsAt));
  const [{ id }] = await tutor.server.sql(
    'select id from tutor_slots where tutor_id = $1 and starts_at = $2',
    tutor.id,
    new Date(startsAt),
  );
  return id;
}

export function photoBytes() {
  return sharp({ create: { width: 60, height: 40, channels: 3, background: 'teal' } })
    .withExif({ IFD0: { Artist: 'Awa' } })
    .jpeg()
    .toBuffer();
}

export async function sendPhoto(client, threadId, { bytes, id = randomUUID() } = {}) {
  const form = new FormData();
  form.set('id', id);
  form.set('file', new File([bytes ?? (await photoBytes())], 'cahier.jpg'));
  return client.try(`POST /threads/${threadId}/photos`, form);
}
