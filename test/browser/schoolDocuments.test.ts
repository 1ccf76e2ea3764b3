import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { samplePdf, samplePortrait } from '../../dev/server/demo/sampleFiles';
import { phonesForFile } from '../support/phonesForFile';
import { storedOn } from '../support/school';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const phones = phonesForFile(server);
const pdf = await samplePdf('Diplome').text();

async function startAdding() {
  const pupil = await server.signUp();
  const phone = await phones.of(pupil);
  await phone.tab('Student area');
  await phone.tap('Add a document');
  return { phone, documents: async () => (await pupil.call('GET /documents')).items };
}

async function pick(phone, name, bytes, source = 'Choose a PDF') {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(source)]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

test('a PDF is uploaded, opened, saved and deleted', async () => {
  const { phone, documents } = await startAdding();
  await pick(phone, 'Attestation CEP.pdf', pdf);
  await phone.tap('Attestation CEP');
  await phone.page.getByTitle('Attestation CEP.pdf').waitFor();
  const [saved] = await Promise.all([
    phone.page.waitForEvent(
      'download',
      download => download.suggestedFilename() === 'Attestation CEP.pdf',
    ),
    phone.tap('Save or share'),
  ]);
  expect(await readFile(await saved.path(), 'utf8')).toBe(pdf);

  const [{ fileKey }] = await documents();
  await phone.tap('Back');
  await phone.tap('Remove');
  await phone.tap('Delete');
  await phone.seeNo('Attestation CEP');
  expect(await documents()).toEqual([]);
  await expect.poll(() => storedOn(phone)).not.toContain(fileKey);
});

test('a photo is uploaded and opens as a picture', async () => {
  const { phone, documents } = await startAdding();
  await pick(
    phone,
    'Carte d’élève.jpg',
    await (await samplePortrait()).arrayBuffer(),
    'Choose a photo',
  );
  await phone.tap('Carte d’élève');
  await phone.control('Carte d’élève', 'img').waitFor();
  expect(await documents()).toMatchObject([{ mime: 'image/jpeg' }]);
});

test('a file that is too large, empty or not what it claims is refused by name', async () => {
  const { phone, documents } = await startAdding();
  await pick(phone, 'lourd.pdf', pdf.padEnd(10 * 2 ** 20 + 1));
  await phone.see('“lourd.pdf” is over 10 MB');
  expect(phone.network.requests).not.toContain('POST /documents');
  await pick(phone, 'vide.pdf', '');
  await phone.see('“vide.pdf” is empty');
  await pick(phone, 'faux.png', 'Bonjour');
  await phone.see('“faux.png” isn’t a readable PDF, JPG or PNG');
  expect(await documents()).toEqual([]);
});

test('an upload whose reply is lost is retried without picking again, and stored once', async () => {
  const { phone, documents } = await startAdding();
  phone.network.fault = line => line === 'POST /documents' && 'loseReply';
  await pick(phone, 'Attestation.pdf', pdf);
  await phone.see('Needs connection');
  phone.network.comeBack();
  await phone.tap('Try again');
  await phone.seeNo(/10 MB at most|Sending/);
  await phone.see('Attestation.pdf');
  expect(await documents()).toHaveLength(1);
});
