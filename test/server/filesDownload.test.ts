import sharp from 'sharp';
import { expect, test } from 'vitest';
import { MINUTE } from '../../contract/time';
import { formOf, linkedFamily, signedUrl } from '../support/school';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const pdf = '%PDF-1.4\n0123456789abcdef%%EOF';
const get = (url, headers) => server.anyone.try(`GET ${url}`, undefined, headers);

async function uploaded() {
  const owner = await server.signUp();
  const { fileKey } = await owner.call(
    'POST /documents',
    formOf({ file: new File([pdf], 'a.pdf') }),
  );
  return { owner, fileKey, url: await signedUrl(owner, fileKey) };
}

test('a file is served with its type, for no cache to keep, and its token is not logged', async () => {
  const { url } = await uploaded();
  expect(Object.fromEntries((await get(url)).headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-length': '30',
    'accept-ranges': 'bytes',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
  expect(server.logs.join()).not.toContain(url.split('token=')[1]);
});

test.each([
  ['bytes=0-0', 206, 'bytes 0-0/30', '%'],
  ['bytes=9-12', 206, 'bytes 9-12/30', '0123'],
  ['bytes=29-', 206, 'bytes 29-29/30', 'F'],
  ['bytes=-5', 206, 'bytes 25-29/30', '%%EOF'],
  ['bytes=25-999', 206, 'bytes 25-29/30', '%%EOF'],
  ['bytes=30-', 416, 'bytes */30', ''],
  ['bytes=0-1,5-6', 200, null, pdf],
  ['pages=1-2', 200, null, pdf],
  ['nonsense', 200, null, pdf],
])('the range %s gets a %i', async (range, ...expected) => {
  const { status, headers, body } = await get((await uploaded()).url, { range });
  expect([status, headers.get('content-range'), String(body)]).toEqual(expected);
});

test('a signed URL opens its own file alone, and is no sign-in', async () => {
  const { pupil, reportKey, photoKey } = await linkedFamily(server);
  const url = await signedUrl(pupil, reportKey);
  const [, token] = url.split('token=');
  expect((await get(url.replace(reportKey, photoKey))).code).toBe('forbidden');
  expect((await get(url.slice(0, -4))).code).toBe('forbidden');
  expect((await get(url.replace(token, pupil.accessToken))).code).toBe('forbidden');
  expect((await get('/me', { authorization: `Bearer ${token}` })).status).toBe(401);
});

test('a signed URL works after three minutes, and not after five', async () => {
  const { url } = await uploaded();
  server.skip(3 * MINUTE);
  expect((await get(url)).status).toBe(200);
  server.skip(2 * MINUTE);
  expect((await get(url)).code).toBe('forbidden');
});

test('a signed URL ends with its viewer’s sign-in', async () => {
  const { owner, url } = await uploaded();
  await owner.call('POST /auth/sign-out');
  expect((await get(url)).status).toBe(401);
});

test('a signed URL ends when the document is deleted', async () => {
  const { owner, fileKey, url } = await uploaded();
  await owner.call(`DELETE /documents/${fileKey}`);
  expect((await get(url)).code).toBe('not_found');
});

test('a revocation stops the parent’s download between two ranges, and not the pupil’s', async () => {
  const { pupil, parent, parentLink, reportKey } = await linkedFamily(server);
  const [pupils, parents] = [await signedUrl(pupil, reportKey), await signedUrl(parent, reportKey)];
  expect((await get(parents, { range: 'bytes=0-9' })).status).toBe(206);
  await pupil.call(`DELETE /parent-links/${parentLink.id}`);
  expect((await get(parents, { range: 'bytes=10-' })).status).toBe(404);
  expect((await get(pupils, { range: 'bytes=10-' })).status).toBe(206);
});

test('a large photo can be fetched as a portrait of a few kB, and a PDF can’t', async () => {
  const { owner, url } = await uploaded();
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const photo = await sharp({ create: { width: 1500, height: 2000, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  const { fileKey } = await owner.call(
    'POST /documents',
    formOf({ file: new File([photo], 'a.jpg') }),
  );
  const { body } = await get(`${await signedUrl(owner, fileKey)}&size=portrait`);
  expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 160, height: 192 });
  expect(body.length).toBeLessThan(8000);
  expect((await get(`${url}&size=portrait`)).code).toBe('not_found');
});
