import { generateKeyPairSync } from 'node:crypto';
import fc from 'fast-check';
import { decodeProtectedHeader } from 'jose';
import { expect, test } from 'vitest';
import { readAppleSigned } from '../../../server/gateways/appleSignature';
import { certificate, signed } from './fakeApple';
import { TODAY } from './support';

const read = async jws => readAppleSigned(await jws, certificate('root'));
const encoded = value => Buffer.from(JSON.stringify(value)).toString('base64url');

test('A payload signed under our root is read', async () => {
  expect(await read(signed({ quantity: 1 }))).toEqual({ quantity: 1, signedDate: TODAY });
});

test.each([
  ['that brings its own root', ['signer', 'issuerUnderOtherRoot', 'otherRoot'], 'our root'],
  ['whose issuer is no authority', ['signer', 'issuerNoAuthority', 'root'], 'our root'],
  ['whose issuer didn’t sign the signer', ['signerUnderOtherKey', 'issuer', 'root'], 'our root'],
  ['whose issuer lacks the store’s mark', ['signer', 'issuerUnmarked', 'root'], 'aren’t'],
  ['whose signer only quotes the mark', ['signerUnmarked', 'issuer', 'root'], 'aren’t'],
  ['of two', ['signer', 'issuer'], 'x5c'],
  ['of four', ['signer', 'issuer', 'root', 'root'], 'x5c'],
])('A chain %s is refused', async (_, chain, message) => {
  await expect(read(signed({}, { chain }))).rejects.toThrow(message);
});

test.each(['2020-01-01', '2200-01-01'])('A signature dated %s is refused', async day => {
  await expect(read(signed({ signedDate: Date.parse(day) }))).rejects.toThrow('date of signing');
});

test('The right chain with another key, or with no signature, is refused', async () => {
  const { privateKey: key } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const jws = await signed({}, { key });
  await expect(read(jws)).rejects.toThrow('signature verification failed');
  const header = encoded({ ...decodeProtectedHeader(jws), alg: 'none' });
  await expect(read(`${header}.${jws.split('.')[1]}.`)).rejects.toThrow('not allowed');
});

test('No other payload passes under a real signature', async () => {
  const [header, , signature] = (await signed({ quantity: 1 })).split('.');
  const isRefused = async quantity => {
    const jws = [header, encoded({ signedDate: TODAY, quantity }), signature].join('.');
    await expect(read(jws)).rejects.toThrow('signature verification failed');
  };
  await fc.assert(fc.asyncProperty(fc.integer({ min: 2 }), isRefused), { numRuns: 20 });
});
