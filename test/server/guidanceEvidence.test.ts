import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const pdf = `%PDF-1.4\n${'% Attestation\n'.repeat(5000)}%%EOF\n`;

function evidenceFor(vaeItemId) {
  const form = new FormData();
  form.set('kind', 'vae_evidence');
  form.set('vaeItemId', vaeItemId);
  form.set('file', new File([pdf], 'attestation.pdf'));
  return form;
}

async function storedFiles() {
  await server.runJob('files');
  const entries = await readdir(server.filesDirectory, { recursive: true, withFileTypes: true });
  return entries.filter(entry => entry.isFile()).length;
}

async function sendHalf({ accessToken }, form) {
  const encoded = new Response(form);
  const bytes = Buffer.from(await encoded.arrayBuffer());
  const upload = request(`${server.url}/documents`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': encoded.headers.get('content-type'),
      'content-length': bytes.length,
    },
  });
  upload.write(bytes.subarray(0, bytes.length / 2), () => upload.destroy());
  await once(upload, 'error');
}

test('Evidence cut off halfway leaves no file, and is kept once however often it is retried', async () => {
  const artisan = await server.signUp();
  const items = async () =>
    (await artisan.call('GET /documents')).items.map(item => item.vaeItemId);
  await sendHalf(artisan, evidenceFor('vae-activite'));
  expect([await items(), await storedFiles()]).toEqual([[], 0]);

  await artisan.call('POST /documents', evidenceFor('vae-activite'));
  const { id, sizeBytes } = await artisan.call('POST /documents', evidenceFor('vae-activite'));
  expect([await items(), await storedFiles(), sizeBytes]).toEqual([
    ['vae-activite'],
    1,
    pdf.length,
  ]);

  await artisan.call('POST /documents', evidenceFor('vae-formations'));
  await artisan.call(`DELETE /documents/${id}`);
  expect([await items(), await storedFiles()]).toEqual([['vae-formations'], 1]);
});
