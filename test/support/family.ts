import { randomUUID } from 'node:crypto';
import { Client } from './client';

export const PIN = '2580';

export async function addProfileTo(holder, name, fields) {
  const profile = { name, role: 'pupil', grade: 9, ...fields };
  return new Client(holder.url, await holder.call('POST /profiles', profile));
}

/** Awa holds the account, and has added her siblings Issa and Fanta. */
export async function newFamily(server, fields) {
  const awa = await server.signUp({ language: 'en', ...fields });
  return { awa, issa: await addProfileTo(awa, 'Issa'), fanta: await addProfileTo(awa, 'Fanta') };
}

export const profileNames = async holder =>
  (await holder.call('GET /profiles')).items.map(({ name }) => name);

export const balanceOf = async client => (await client.call('GET /me')).creditBalance;

export const give = (giver, { id }, expectedCost, requestId = randomUUID()) =>
  giver.refusal(`POST /profiles/${id}/gift`, { requestId, expectedCost });

export const withdraw = (client, fields) =>
  client.try('POST /withdrawals', {
    requestId: randomUUID(),
    amount: 1000,
    operator: 'orange',
    msisdn: '+22676998877',
    ...fields,
  });

export async function changeContact(server, client, identifier) {
  return client.try('PUT /me/contact', { identifier, code: await server.requestCode(identifier) });
}

/** Who is on a headless phone. */
export const namesOn = phone =>
  phone.app.roster.getState().accounts.map(account => account.user().name);

/** The keys and paths on a headless phone that hold any of these texts. */
export function tracesOn({ device: { disk, secrets } }, ...texts) {
  return [...disk.rows, ...disk.files, ...secrets]
    .filter(entry => texts.some(text => entry.join().includes(text)))
    .map(([key]) => key);
}
