import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { phonesForFile } from '../support/phonesForFile';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const phones = phonesForFile(server);

async function open(tile, ...work) {
  const user = await server.signUp();
  await user.sync(...work);
  const phone = await phones.of(user);
  await phone.tab('Guidance');
  await phone.tap(tile);
  return { user, phone };
}

test('A filter with no result says so, and clearing it brings the careers back', async () => {
  const { phone } = await open('Careers');
  await phone.tap('Food and hospitality');
  await phone.type('Search', 'toubib');
  await phone.see('No results');
  await phone.tap('Clear the filters');
  await phone.seeNo('Try another word');
  expect(await phone.control('Search', 'textbox').inputValue()).toBe('');
  await phone.type('Search', 'toubib');
  await phone.tap('Doctor');
  await phone.tap('Medicine and pharmacy');
  await phone.see('Entry conditions');
});

test('A saved guide to studying abroad opens without a connection', async () => {
  const { phone } = await open('Study abroad');
  await phone.tap('Studying in Ghana');
  await phone.tap('Save');
  await phone.control('Remove from saved items').waitFor();
  await phone.goOffline();
  await phone.restart();
  await phone.tab('Guidance');
  await phone.tap('Saved items');
  await phone.tap('Studying in Ghana');
  await phone.see('Admission letter');
});

test('A saved offer that is gone says so, and can still be removed', async () => {
  const fields = { type: 'job', title: 'Welder', saved: true };
  const { phone } = await open('Saved items', { kind: 'savedItem', id: randomUUID(), fields });
  await phone.tap('Welder');
  await phone.see('no longer available');
  await phone.tap('Back');
  await phone.tap('Remove “Welder”');
  await phone.see('Nothing saved');
});

test('A VAE item is ticked, and its evidence is sent again after a cut, opened and deleted', async () => {
  const { user, phone } = await open('VAE');
  const evidence = async () => (await user.call('GET /documents')).items;
  await phone.tap('Meet an adviser', 'checkbox');
  await phone.see('1 of 12 steps done');

  const buffer = await sharp({ create: { width: 60, height: 40, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  phone.network.fault = line => line === 'POST /documents' && 'loseReply';
  await phone.tap('Add evidence');
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap('Choose a photo'),
  ]);
  await chooser.setFiles({ name: 'diplôme.png', mimeType: 'image/png', buffer });
  await phone.see('Needs connection');
  await phone.goOnline();
  await phone.tap('Try again');
  await phone.tap('diplôme.png');
  await phone.control('diplôme.png', 'img').waitFor();
  expect(await evidence()).toMatchObject([{ kind: 'vae_evidence', vaeItemId: 'vae-resultat' }]);

  await phone.tap('Back');
  await phone.tap('Remove “diplôme.png”');
  await phone.tap('Delete');
  await phone.seeNo('diplôme.png');
  expect(await evidence()).toEqual([]);
});
