import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { jwtVerify } from 'jose';
import { DAY, HOUR } from '../../../contract/time';
import { BUYER, fileOf, serve } from './support';

const EMAIL = 'billing@lonsira.example';
const PAGE = 2;
const keys = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const googleError = (code, reason) =>
  Response.json({ error: { code, message: 'Refused.', errors: [{ reason }] } }, { status: code });

export const keyFile = (client_email = EMAIL) =>
  fileOf(
    JSON.stringify({
      client_email,
      private_key: keys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    }),
  );

export async function fakeGoogle(now) {
  const tokens = new Map();
  const purchases = new Map();
  const voided = [];
  const api = new Hono();

  api.post('/token', async c => {
    const { grant_type, assertion } = await c.req.parseBody();
    const { payload } = await jwtVerify(assertion, keys.publicKey, {
      algorithms: ['RS256'],
      issuer: EMAIL,
      audience: 'https://oauth2.googleapis.com/token',
      currentDate: now(),
    }).catch(() => ({}));
    const isValid =
      grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload?.scope === 'https://www.googleapis.com/auth/androidpublisher' &&
      payload.exp - payload.iat <= 3600;
    if (!isValid) return c.json({ error: 'invalid_grant', error_description: assertion }, 400);
    const token = randomUUID();
    tokens.set(`Bearer ${token}`, now().getTime() + HOUR);
    return c.json({ access_token: token, token_type: 'Bearer', expires_in: 3600 });
  });

  const app = api.basePath('/androidpublisher/v3/applications/:app/purchases');
  app.use(async (c, next) => {
    if (!(tokens.get(c.req.header('authorization')) > now())) return googleError(401, 'authError');
    if (c.req.param('app') !== 'com.lonsira.app') return googleError(404, 'applicationNotFound');
    await next();
  });

  app.get('/productsv2/tokens/:token', c => {
    const purchase = purchases.get(c.req.param('token'));
    return purchase ? c.json(purchase) : googleError(400, 'invalid');
  });

  app.post('/products/:product/tokens/:action', c => {
    const [token, verb] = c.req.param('action').split(':');
    const item = purchases.get(token)?.productLineItem[0];
    if (verb !== 'consume' || item?.productId !== c.req.param('product'))
      return googleError(400, 'invalid');
    if (item.productOfferDetails.consumptionState === 'CONSUMPTION_STATE_CONSUMED')
      return googleError(400, 'productNotOwnedByUser');
    item.productOfferDetails.consumptionState = 'CONSUMPTION_STATE_CONSUMED';
    return c.body(null, 204);
  });

  app.get('/voidedpurchases', c => {
    const since = Number(c.req.query('startTime'));
    if (since < now() - 30 * DAY) return googleError(400, 'invalid');
    const from = Number(c.req.query('token')?.replace('page+/=', '') ?? 0);
    const left = voided.filter(item => Number(item.voidedTimeMillis) >= since).slice(from);
    return c.json({
      ...(left.length > 0 && { voidedPurchases: left.slice(0, PAGE) }),
      ...(left.length > PAGE && { tokenPagination: { nextPageToken: `page+/=${from + PAGE}` } }),
    });
  });

  const service = await serve(api);
  return Object.assign(service, {
    tokens,
    settings: {
      GOOGLE_PLAY_PACKAGE: 'com.lonsira.app',
      GOOGLE_PLAY_KEY_FILE: keyFile(),
      GOOGLE_PLAY_URL: `${service.url}/`,
      GOOGLE_PLAY_TOKEN_URL: `${service.url}/token`,
    },
    sell(token, { purchaseState = 'PURCHASED', offer, ...fields } = {}) {
      const productOfferDetails = {
        consumptionState: 'CONSUMPTION_STATE_YET_TO_BE_CONSUMED',
        ...offer,
      };
      purchases.set(token, {
        productLineItem: [{ productId: 'credits_10', productOfferDetails }],
        purchaseStateContext: { purchaseState },
        obfuscatedExternalAccountId: BUYER,
        ...fields,
      });
      return productOfferDetails;
    },
    refund: (purchaseToken, daysAgo) =>
      voided.push({ purchaseToken, voidedTimeMillis: String(now() - daysAgo * DAY) }),
  });
}
