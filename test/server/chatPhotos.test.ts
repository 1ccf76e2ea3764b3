import sharp from 'sharp';
import { afterEach, expect, test } from 'vitest';
import { limits } from '../../contract/limits';
import { DAY } from '../../contract/time';
import { removeDiscardedFiles } from '../../server/files/storage';
import { serverForFile } from '../support/serverForFile';
import { TestSocket } from '../support/socket';
import { bodiesIn, newGroup, photoBytes, sendPhoto, supportThread } from '../support/socketThreads';
import { Staff } from '../support/staff';

const server = serverForFile();
afterEach(TestSocket.closeAll);

test('A photo loses its metadata, and opens for its sender and that thread’s staff alone', async () => {
  const [awa, issa] = [await server.signUp(), await server.signUp()];
  const [agent, tutor] = [await Staff.enrol(server, 'agent'), await Staff.enrol(server, 'tutor')];
  const threadId = await supportThread(awa);
  const { fileKey } = (await sendPhoto(awa, threadId)).body;

  const { url } = await awa.call(`GET /files/${fileKey}/link`);
  const { width, exif } = await sharp(await awa.call(`GET ${url}`)).metadata();
  expect([width, exif]).toEqual([60, undefined]);
  expect(await issa.refusal(`GET /files/${fileKey}/link`)).toBe('not_found');
  const statusFor = async (member, id) =>
    (await member.get(`/inbox/${id}/photos/${fileKey}`)).status;
  expect(await statusFor(agent, threadId)).toBe(200);
  expect(await statusFor(tutor, threadId)).toBe(404);
  expect(await statusFor(agent, await supportThread(issa))).toBe(404);
});

test('Photos go neither to groups nor to other people’s threads', async () => {
  const {
    id,
    people: [awa, issa],
  } = await newGroup(server, 'Awa', 'Issa');
  expect((await sendPhoto(awa, id)).code).toBe('forbidden');
  expect((await sendPhoto(awa, await supportThread(issa))).code).toBe('not_found');
});

test('A photo of 10 MB goes, and what is larger or no photo is refused by name', async () => {
  const awa = await server.signUp();
  const threadId = await supportThread(awa);
  const refusal = async bytes => (await sendPhoto(awa, threadId, { bytes })).code;
  const photo = await photoBytes();
  expect(await refusal('')).toBe('file_empty');
  expect(await refusal('<svg/>')).toBe('file_type_unsupported');
  expect(await refusal('%PDF-1.4\n%%EOF')).toBe('photo_expected');
  expect(await refusal(Buffer.concat([photo], limits.uploadBytes + 1))).toBe('file_too_large');
  expect(await refusal(Buffer.concat([photo], limits.uploadBytes))).toBeUndefined();
  expect(await bodiesIn(awa, threadId)).toHaveLength(1);
});

test('A photo sent twice is one message, and leaves one file', async () => {
  const awa = await server.signUp();
  const threadId = await supportThread(awa);
  const { body: first } = await sendPhoto(awa, threadId, { id: 'photo' });
  expect((await sendPhoto(awa, threadId, { id: 'photo' })).body).toEqual(first);
  server.skip(2 * DAY);
  await removeDiscardedFiles(server.ctx);
  expect(await server.sql('select id from files where owner_id = $1', awa.id)).toEqual([
    { id: first.fileKey },
  ]);
});
