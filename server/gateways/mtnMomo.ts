import { z } from 'zod';
import { toWhole } from '../../contract/rules/money';
import { jsonService, withBearer, type Call, type Reply } from './http';
import type { Payout, PayoutOutcome, Payouts } from './payouts';
import { baseUrl, isSetUp, word, type Parsed } from './settings';

const environments = {
  BJ: 'mtnbenin',
  CG: 'mtncongo',
  CI: 'mtnivorycoast',
  CM: 'mtncameroon',
  GN: 'mtnguineaconakry',
};
type Market = keyof typeof environments;
const markets = Object.keys(environments) as Market[];
const credentials = ['API_USER', 'API_KEY', 'SUBSCRIPTION_KEY'] as const;
const fields = [...credentials, 'ENVIRONMENT'] as const;

export const mtnMomoSettings = {
  MTN_URL: baseUrl,
  ...(Object.fromEntries(
    markets.flatMap(market => fields.map(field => [`MTN_${market}_${field}`, word])),
  ) as Record<`MTN_${Market}_${(typeof fields)[number]}`, typeof word>),
};
type MtnSettings = Parsed<typeof mtnMomoSettings>;

interface Account {
  find(payout: Payout): Promise<PayoutOutcome | undefined>;
  send(payout: Payout): Promise<Reply>;
}

const errorCode = z.object({ code: z.string() }).transform(({ code }) => code);
const mtn = jsonService('MTN MoMo', errorCode);

// MTN's schema, its examples and its replies disagree on these types.
const transfer = z.object({
  status: z.enum(['PENDING', 'SUCCESSFUL', 'FAILED']),
  financialTransactionId: z.string().or(z.number()).nullish(),
  reason: z.string().or(errorCode).catch(''),
});

function outcomeIn(reply: Reply, id: string): PayoutOutcome {
  const { status, financialTransactionId, reason } = reply.read(transfer);
  if (status === 'PENDING') return { status: 'processing' };
  if (status === 'SUCCESSFUL')
    return { status: 'paid', reference: String(financialTransactionId || id) };
  if (reason === 'PAYEE_NOT_FOUND') return { status: 'failed', reason: 'payout_no_wallet' };
  const isBlocked = reason === 'PAYEE_NOT_ALLOWED_TO_RECEIVE';
  return { status: 'failed', reason: isBlocked ? 'payout_cannot_receive' : 'payout_refused' };
}

function accountIn(market: Market, settings: MtnSettings, now: () => Date): Account | undefined {
  const names = credentials.map(field => `MTN_${market}_${field}` as const);
  if (!isSetUp(settings, names)) return undefined;
  const environment = settings[`MTN_${market}_ENVIRONMENT`]?.toLowerCase() ?? environments[market];
  const isSandbox = environment === 'sandbox';
  const host = isSandbox
    ? 'https://sandbox.momodeveloper.mtn.com'
    : 'https://proxy.momoapi.mtn.com';
  const url = `${settings.MTN_URL ?? host}/disbursement`;
  const login = btoa(`${settings[`MTN_${market}_API_USER`]}:${settings[`MTN_${market}_API_KEY`]}`);
  const headers = {
    'Ocp-Apim-Subscription-Key': settings[`MTN_${market}_SUBSCRIPTION_KEY`],
    'X-Target-Environment': environment,
  };

  const ask = (path: string, authorization: string, call?: Call): Promise<Reply> =>
    mtn(url + path, { ...call, headers: { ...headers, ...call?.headers, authorization } });
  const signedIn = withBearer(() => ask('/token/', `Basic ${login}`, { method: 'POST' }), now);

  return {
    async find({ id }) {
      const reply = await signedIn(bearer => ask(`/v1_0/transfer/${id}`, bearer));
      return reply.status === 404 ? undefined : outcomeIn(reply, id);
    },
    send({ id, amount, currency, msisdn }) {
      const body = JSON.stringify({
        amount: String(toWhole(amount, currency)),
        currency: isSandbox ? 'EUR' : currency,
        externalId: id,
        payee: { partyIdType: 'MSISDN', partyId: msisdn.replace('+', '') },
        // MTN refuses an apostrophe, or more than 160 characters.
        payerMessage: 'Retrait Lonsira',
        payeeNote: 'Retrait Lonsira',
      });
      const headers = { 'Content-Type': 'application/json', 'X-Reference-Id': id };
      return signedIn(bearer => ask('/v1_0/transfer', bearer, { method: 'POST', headers, body }));
    },
  };
}

export function mtnMomo(settings: MtnSettings, now: () => Date): Payouts | undefined {
  const accounts = new Map<string, Account>();
  for (const market of markets) {
    const account = accountIn(market, settings, now);
    if (account) accounts.set(market, account);
  }
  if (accounts.size === 0) return undefined;
  const serves: Payouts['serves'] = ({ country, operator }) =>
    operator === 'mtn' && accounts.has(country);

  return {
    serves,
    async advance(payout) {
      const account = serves(payout) && accounts.get(payout.country);
      if (!account) throw new Error(`No MTN account pays ${payout.operator} in ${payout.country}`);
      const known = await account.find(payout);
      if (known) return known;

      const reply = await account.send(payout);
      if (reply.status === 202 || reply.status === 409) return { status: 'processing' };
      // A refusal leaves the id unused, so another process may be paying it right now. Only a
      // number with no wallet is refused to every sender alike.
      if (reply.code !== 'PAYEE_NOT_FOUND') throw reply.error();
      return (await account.find(payout)) ?? { status: 'failed', reason: 'payout_no_wallet' };
    },
  };
}
