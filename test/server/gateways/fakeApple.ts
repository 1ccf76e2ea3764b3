import { createPrivateKey, generateKeyPairSync, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Hono } from 'hono';
import { jwtVerify, SignJWT } from 'jose';
import { BUYER, fileOf, serve, TODAY } from './support';

const BUNDLE = 'com.lonsira.app';
const PAGE = 20;
const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

// Made for these tests, valid from 2027 to 2126, and trusted by nothing else.
const fixture = name => readFileSync(new URL(`certificates/${name}.pem`, import.meta.url));
export const certificate = name => new X509Certificate(fixture(name));

export function signed(payload, { chain = ['signer', 'issuer', 'root'], key } = {}) {
  const x5c = chain.map(name => certificate(name).raw.toString('base64'));
  return new SignJWT({ signedDate: TODAY, ...payload })
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(key ?? createPrivateKey(fixture('signerKey')));
}

export const appleError = errorCode =>
  Response.json({ errorCode, errorMessage: 'Refused.' }, { status: Math.floor(errorCode / 1e4) });

export async function fakeApple(now) {
  const transactions = [];
  const finished = new Set();
  const api = new Hono().basePath('/:environment/inApps/v1');
  const soldIn = c => transactions.filter(sold => sold.environment === c.req.param('environment'));

  api.use(async (c, next) => {
    const token = c.req.header('authorization').replace('Bearer ', '');
    const { payload, protectedHeader } = await jwtVerify(token, apiKeys.publicKey, {
      typ: 'JWT',
      issuer: 'issuer-1',
      audience: 'appstoreconnect-v1',
      currentDate: now(),
    }).catch(() => ({}));
    const isValid =
      payload?.bid === BUNDLE &&
      protectedHeader.kid === 'KEY1' &&
      payload.exp - payload.iat <= 3600;
    return isValid ? next() : c.text('Unauthenticated', 401);
  });

  api.use('/transactions/:id/*', async (c, next) => {
    c.set(
      'sold',
      soldIn(c).find(sold => Number(sold.transactionId) === Number(c.req.param('id'))),
    );
    if (c.req.param('id').length > 19) return appleError(4000006);
    return c.var.sold ? next() : appleError(4040010);
  });
  api.get('/transactions/:id', async c =>
    c.json({ signedTransactionInfo: await signed(c.var.sold) }),
  );
  api.post('/transactions/:id/finish', c => {
    finished.add(c.var.sold.transactionId);
    return c.body(null, 200);
  });

  api.post('/notifications/history', async c => {
    if (c.req.header('content-type') !== 'application/json') return appleError(4000000);
    const { notificationType, startDate, endDate } = await c.req.json();
    if (notificationType !== 'REFUND') return c.json({ notificationHistory: [], hasMore: false });
    const from = Number(c.req.query('paginationToken')?.replace('page+/=', '') ?? 0);
    const left = soldIn(c)
      .filter(({ revocationDate }) => startDate <= revocationDate && revocationDate <= endDate)
      .slice(from);
    const records = left.slice(0, PAGE).map(async sold => {
      const data = { bundleId: sold.bundleId, signedTransactionInfo: await signed(sold) };
      return { signedPayload: await signed({ notificationType, data }) };
    });
    return c.json({
      notificationHistory: await Promise.all(records),
      hasMore: left.length > PAGE,
      paginationToken: `page+/=${from + PAGE}`,
    });
  });

  const service = await serve(api);
  return Object.assign(service, {
    finished,
    settings: {
      APP_STORE_BUNDLE_ID: BUNDLE,
      APP_STORE_ISSUER_ID: 'issuer-1',
      APP_STORE_KEY_ID: 'KEY1',
      APP_STORE_KEY_FILE: fileOf(apiKeys.privateKey.export({ type: 'pkcs8', format: 'pem' })),
      APP_STORE_ROOT_FILE: fileOf(certificate('root').raw),
      APP_STORE_URL: `${service.url}/Production`,
      APP_STORE_SANDBOX_URL: `${service.url}/Sandbox`,
    },
    sell: (transactionId, fields) =>
      transactions.push({
        transactionId,
        bundleId: BUNDLE,
        productId: 'credits_10',
        type: 'Consumable',
        quantity: 1,
        appAccountToken: BUYER,
        environment: 'Production',
        ...fields,
      }),
  });
}
