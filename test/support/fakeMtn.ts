import { randomUUID } from 'node:crypto';
import { createAdaptorServer } from '@hono/node-server';
import { Hono } from 'hono';
import { z } from 'zod';
import { HOUR, SECOND } from '../../contract/time';
import { listen } from './listen';

const markets = {
  BJ: { environment: 'mtnbenin', currency: 'XOF' },
  CG: { environment: 'mtncongo', currency: 'XAF' },
  CI: { environment: 'mtnivorycoast', currency: 'XOF' },
  CM: { environment: 'mtncameroon', currency: 'XAF' },
  GN: { environment: 'mtnguineaconakry', currency: 'GNF' },
};

const note = z.string().regex(/^[^']{0,160}$/);
const order = z.object({
  id: z.uuidv4(),
  amount: z.string().regex(/^[1-9]\d*$/),
  currency: z.string(),
  externalId: z.string(),
  payee: z.object({ partyIdType: z.literal('MSISDN'), partyId: z.string().regex(/^\d+$/) }),
  payerMessage: note,
  payeeNote: note,
});

/**
 * MTN's disbursement API, with an account per country. `settings` points a server at it, and
 * `payments` lists each time that money left.
 *
 * Set `decide` to a function of a transfer that gives its `status` and `reason`; a `PENDING` one
 * is decided again at each look-up. Set `fault` to a function of the request line that gives `drop`
 * (it never arrives), `loseReply` (it is carried out, unheard) or a refusal's `{ status, code }`.
 */
export async function startFakeMtn({ now = () => new Date() } = {}) {
  const tokens = new Map();
  const transfers = new Map();
  const api = new Hono().basePath('/disbursement');

  function settle(transfer) {
    if (transfer.status !== 'PENDING') return transfer;
    const decision = mtn.decide(transfer);
    if (decision.status === 'SUCCESSFUL') {
      const { id, amount, currency, payee } = transfer;
      const reference = String(7_000_000 + mtn.payments.length);
      mtn.payments.push({
        id,
        amount: Number(amount),
        currency,
        msisdn: `+${payee.partyId}`,
        reference,
      });
      transfer.financialTransactionId = reference;
    }
    return Object.assign(transfer, decision);
  }

  api.use(async (c, next) => {
    const line = `${c.req.method} ${c.req.path}`;
    mtn.requests.push(line);
    // Read first: a request that arrived is carried out even if its sender has died since.
    await c.req.text();
    const fault = await mtn.fault(line);
    if (fault?.status) return c.json({ code: fault.code, message: 'Refused.' }, fault.status);
    if (fault !== 'drop') await next();
    if (!fault) return;
    c.env.outgoing.destroy();
    return c.body(null);
  });

  api.use(async (c, next) => {
    const country = /^subscription-(..)$/.exec(c.req.header('ocp-apim-subscription-key'))?.[1];
    if (!markets[country]) return c.json({ statusCode: 401, message: 'Access denied.' }, 401);
    c.set('country', country);
    await next();
  });

  api.post('/token/', async c => {
    const { country } = c.var;
    if (await c.req.text()) return c.body(null, 400);
    if (c.req.header('authorization') !== `Basic ${btoa(`user-${country}:key-${country}`)}`)
      return c.json({ error: 'login_failed' }, 401);
    const token = randomUUID();
    tokens.set(`Bearer ${token}`, { country, until: now().getTime() + HOUR });
    return c.json({ access_token: token, token_type: 'access_token', expires_in: HOUR / SECOND });
  });

  api.use(async (c, next) => {
    const token = tokens.get(c.req.header('authorization'));
    if (token?.country !== c.var.country || token.until <= now().getTime())
      return c.body(null, 401);
    const { environment, currency } = markets[token.country];
    c.set(
      'currency',
      { [environment]: currency, sandbox: 'EUR' }[c.req.header('x-target-environment')],
    );
    if (!c.var.currency) return c.json({ code: 'NOT_ALLOWED_TARGET_ENVIRONMENT' }, 500);
    await next();
  });

  api.post('/v1_0/transfer', async c => {
    const { data } = order.safeParse({
      ...(await c.req.json()),
      id: c.req.header('x-reference-id'),
    });
    if (!data || c.req.header('content-type') !== 'application/json') return c.body(null, 400);
    if (data.currency !== c.var.currency) return c.json({ code: 'INVALID_CURRENCY' }, 500);
    if (transfers.has(data.id)) return c.json({ code: 'RESOURCE_ALREADY_EXIST' }, 409);
    transfers.set(data.id, settle({ ...data, status: 'PENDING' }));
    return c.body(null, 202);
  });

  api.get('/v1_0/transfer/:id', c => {
    const transfer = transfers.get(c.req.param('id'));
    if (!transfer) return c.json({ code: 'RESOURCE_NOT_FOUND' }, 404);
    const { id, ...result } = settle(transfer);
    return c.json(result);
  });

  const server = await listen(createAdaptorServer(api));
  const credentials = Object.keys(markets).flatMap(country => [
    [`MTN_${country}_API_USER`, `user-${country}`],
    [`MTN_${country}_API_KEY`, `key-${country}`],
    [`MTN_${country}_SUBSCRIPTION_KEY`, `subscription-${country}`],
  ]);
  const mtn = {
    ...server,
    settings: { MTN_URL: server.url, ...Object.fromEntries(credentials) },
    payments: [],
    requests: [],
    decide: () => ({ status: 'SUCCESSFUL' }),
    fault: () => undefined,
    revokeTokens: () => tokens.clear(),
  };
  return mtn;
}
