import { beforeAll, expect, test } from 'vitest';
import { MARKED_NUMBER, markedUser, MARKER } from '../support/markedUser';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
let marked;
beforeAll(async () => void (marked = await markedUser(server)));

/** Reads an uncompressed ZIP by its central directory. */
function unzip(zip) {
  const entries = {};
  for (let at = zip.readUInt32LE(zip.length - 6); zip.readUInt32LE(at) === 0x02014b50;) {
    const nameLength = zip.readUInt16LE(at + 28);
    const start = zip.readUInt32LE(at + 42) + 30 + nameLength;
    const bytes = zip.subarray(start, start + zip.readUInt32LE(at + 24));
    entries[zip.toString('utf8', at + 46, (at += 46 + nameLength))] = bytes;
  }
  return entries;
}

async function exportOf(client) {
  const { 'data.json': text, ...files } = unzip(await client.call('GET /me/export'));
  return { text: text.toString(), data: JSON.parse(text), files };
}

test('The export has every kind of record, the replies of staff, and the files', async () => {
  const { data, files } = await exportOf(marked.user);
  expect(data.account).toMatchObject({ id: marked.user.id, phone: MARKED_NUMBER });
  expect(Object.keys(data).filter(kind => data[kind].length === 0)).toEqual([]);
  expect(data.messages.map(({ body }) => body)).toContain(`Bonjour ${MARKER}`);
  expect(data.devices.map(({ deviceName }) => deviceName)).toContain(MARKER);
  expect(data.schools[0].records.reportCards).toHaveLength(1);
  expect(files[`files/${data.documents[0].id}.pdf`].toString()).toContain(MARKER);
  // A document, a photo, and three files from the school.
  expect(Object.keys(files)).toHaveLength(5);
});

test('It has no secret, and nothing that a sibling or a friend wrote', async () => {
  const { text } = await exportOf(marked.user);
  expect(text).not.toMatch(/hash|Les mots d’un ami/i);
  expect(text).not.toContain(marked.profile.id);
  const sibling = await exportOf(marked.profile);
  expect(sibling.text).not.toContain(MARKED_NUMBER);
  expect(Object.keys(sibling.files)).toHaveLength(2);
});

test('A new account’s export is its profile alone', async () => {
  const { data, files } = await exportOf(await server.signUp());
  expect([data.account.name, data.messages, files]).toEqual(['Awa Traoré', [], {}]);
});
