import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { HOUR } from '../../contract/time';
import { samplePdf } from '../../dev/server/demo/sampleFiles';
import { formOf, reportCard, School, signedUrl } from '../support/school';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const MEGABYTE = 2 ** 20;

const picture = (width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const pdfOf = size => '%PDF-1.4\n'.padEnd(size - 5) + '%%EOF';
const upload = (user, bytes, name = 'scan.pdf') =>
  user.try(
    'POST /documents',
    formOf({ file: new File([bytes], name, { type: 'application/pdf' }) }),
  );

async function storedKeys() {
  await server.runJob('files');
  const entries = await readdir(server.filesDirectory, { recursive: true, withFileTypes: true });
  const rows = await server.sql('select id from files order by id');
  return [
    ...entries.filter(entry => entry.isFile()).map(entry => entry.name),
    ...rows.map(row => row.id),
  ];
}

async function roundTrip(bytes) {
  const user = await server.signUp();
  const { body } = await upload(user, bytes);
  return server.anyone.call(`GET ${await signedUrl(user, body.fileKey)}`);
}

test('a PDF of exactly 10 MB comes back byte for byte', async () => {
  const pdf = Buffer.from(pdfOf(10 * MEGABYTE));
  expect(pdf.equals(await roundTrip(pdf))).toBe(true);
});

test.each([
  ['lourd.pdf', 'file_too_large', () => pdfOf(10 * MEGABYTE + 1)],
  ['vide.pdf', 'file_empty', () => ''],
  ['page.pdf', 'file_type_unsupported', () => '<html>Rechargez !</html>'],
  ['coupé.pdf', 'file_type_unsupported', () => pdfOf(500).slice(0, 300)],
  ['dessin.png', 'file_type_unsupported', () => '<svg width="9" height="9"></svg>'],
  ['animation.jpg', 'file_type_unsupported', () => picture().gif().toBuffer()],
  [
    'coupé.jpg',
    'file_type_unsupported',
    async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2000),
  ],
])('%s is refused by name as %s, and nothing is left behind', async (name, code, bytes) => {
  const before = await storedKeys();
  const { body } = await upload(await server.signUp(), await bytes(), name);
  expect(body.error).toMatchObject({ code, message: expect.stringContaining(name) });
  expect(await storedKeys()).toEqual(before);
});

test('a name that React Native has percent-encoded is shown as written', async () => {
  const user = await server.signUp();
  const name = 'Relevé de notes.pdf';
  expect((await upload(user, pdfOf(99), encodeURIComponent(name))).body.title).toBe(name);
  expect((await upload(user, '', encodeURIComponent(name))).body.error.details).toEqual({ name });
});

test('a file’s type comes from its bytes, not its name', async () => {
  const { body } = await upload(await server.signUp(), await picture().png().toBuffer(), 'a.pdf');
  expect(body.mime).toBe('image/png');
});

test('a form without a file says so', async () => {
  const user = await server.signUp();
  expect(await user.refusal('POST /documents', formOf({ file: 'scan.pdf' }))).toBe('file_missing');
});

test.each(['jpeg', 'png'])(
  'a %s loses its location and author, and stays upright',
  async format => {
    const photo = await picture(60, 40)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'Awa Traore' }, IFD3: { GPSLatitude: '12/1 22/1 0/1' } })
      .toFormat(format)
      .toBuffer();
    expect(photo.includes('Awa Traore')).toBe(true);
    const served = await roundTrip(photo);
    const { exif, width, height } = await sharp(served).metadata();
    expect({ exif, width, height }).toEqual({ exif: undefined, width: 40, height: 60 });
    expect(served.includes('Awa Traore')).toBe(false);
  },
);

test('an upload sent three times is one document, and deleting it leaves no bytes', async () => {
  const [user, before] = [await server.signUp(), await storedKeys()];
  await Promise.all([1, 2, 3].map(() => upload(user, pdfOf(99))));
  const { items } = await user.call('GET /documents');
  expect(items).toHaveLength(1);
  await user.call(`DELETE /documents/${items[0].id}`);
  expect(await storedKeys()).toEqual(before);
});

test('a user’s files may total 500 MB and no more, even when sent at once', async () => {
  const user = await server.signUp();
  const { id } = (await upload(user, pdfOf(99))).body;
  await server.sql('update files set size_bytes = $1 where id = $2', 500 * MEGABYTE - 1000, id);
  expect((await upload(user, pdfOf(1001))).code).toBe('file_quota_reached');
  const replies = await Promise.all(
    ['a.pdf', 'b.pdf'].map(name => upload(user, pdfOf(1000), name)),
  );
  expect(replies.map(reply => reply.code).sort()).toEqual(['file_quota_reached', undefined]);
  await user.call(`DELETE /documents/${id}`);
  expect((await upload(user, pdfOf(1001))).status).toBe(200);
});

test('a school’s file waits a day for a record to name it, then is removed', async () => {
  const school = await School.open(server);
  const [named, forgotten] = [
    await school.upload(samplePdf('A')),
    await school.upload(samplePdf('B')),
  ];
  server.skip(23 * HOUR);
  await school.send('report-cards', reportCard({ fileKey: named }));
  expect(await storedKeys()).toContain(forgotten);
  server.skip(HOUR);
  const stored = await storedKeys();
  expect(stored).toContain(named);
  expect(stored).not.toContain(forgotten);
});
