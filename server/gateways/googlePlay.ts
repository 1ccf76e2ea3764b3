import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { DAY, HOUR } from '../../contract/time';
import { jsonService, withBearer, type Reply } from './http';
import { baseUrl, isSetUp, readSettingFile, word, type Parsed } from './settings';
import type { Store } from './stores';

export const googlePlaySettings = {
  GOOGLE_PLAY_PACKAGE: word,
  GOOGLE_PLAY_KEY_FILE: z.string().optional(),
  GOOGLE_PLAY_URL: baseUrl,
  GOOGLE_PLAY_TOKEN_URL: baseUrl,
};

const API_URL = 'https://androidpublisher.googleapis.com';
const TOKEN_URL = 'https://oauth2.googleapis.com/token';
const ONE_SEGMENT = /^[\w-][\w.-]*$/;
/** Other reasons, such as `applicationNotFound`, are our fault and say nothing of the receipt. */
const BAD_TOKEN = /^(invalid|invalidValue|invalidPurchaseToken|notFound|purchaseToken\w+)$/;
const states = { PURCHASED: 'bought', PENDING: 'pending', CANCELLED: 'cancelled' } as const;

const serviceAccount = z.object({
  client_email: z.string(),
  private_key: z.string().transform(pem => createPrivateKey(pem)),
});
const lineItem = z.object({
  productId: z.string(),
  productOfferDetails: z
    .object({
      quantity: z.int().positive().default(1),
      refundableQuantity: z.int().optional(),
      consumptionState: z.string().optional(),
    })
    .prefault({}),
});
const purchase = z.object({
  productLineItem: z.tuple([lineItem]),
  purchaseStateContext: z.object({ purchaseState: z.enum(['PURCHASED', 'PENDING', 'CANCELLED']) }),
  obfuscatedExternalAccountId: z.string().optional(),
  testPurchaseContext: z.object({}).optional(),
});
const voidedPage = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

const google = jsonService(
  'Google Play',
  z
    .object({
      error: z.string().or(z.object({ errors: z.array(z.object({ reason: z.string() })) })),
    })
    .transform(({ error }) => (typeof error === 'string' ? error : error.errors[0]?.reason)),
);

async function signIn(
  url: string,
  account: z.output<typeof serviceAccount>,
  at: Date,
): Promise<Reply> {
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(TOKEN_URL)
    .setIssuedAt(at)
    .setExpirationTime(new Date(at.getTime() + HOUR))
    .sign(account.private_key);
  const grant_type = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
  return google(url, { method: 'POST', body: new URLSearchParams({ grant_type, assertion }) });
}

export function googlePlay(
  settings: Parsed<typeof googlePlaySettings>,
  now: () => Date,
): Store | undefined {
  if (!isSetUp(settings, ['GOOGLE_PLAY_PACKAGE', 'GOOGLE_PLAY_KEY_FILE'])) return undefined;
  const { GOOGLE_PLAY_URL = API_URL, GOOGLE_PLAY_TOKEN_URL = TOKEN_URL } = settings;
  const app = `${GOOGLE_PLAY_URL}/androidpublisher/v3/applications/${settings.GOOGLE_PLAY_PACKAGE}`;
  const account = readSettingFile(settings, 'GOOGLE_PLAY_KEY_FILE', 'JSON key', bytes =>
    serviceAccount.parse(JSON.parse(bytes.toString().trim())),
  );
  const signedIn = withBearer(() => signIn(GOOGLE_PLAY_TOKEN_URL, account, now()), now);
  const call = (method: string, path: string): Promise<Reply> =>
    signedIn(authorization =>
      google(`${app}/purchases/${path}`, { method, headers: { authorization } }),
    );

  /** Unlike `products`, `productsv2` always says which product the token paid for. */
  async function find(token: string): Promise<z.output<typeof purchase> | undefined> {
    if (!ONE_SEGMENT.test(token)) return undefined;
    const reply = await call('GET', `productsv2/tokens/${token}`);
    const isUnknown = [400, 404, 410].includes(reply.status) && BAD_TOKEN.test(reply.code ?? '');
    return isUnknown ? undefined : reply.read(purchase);
  }

  return {
    async lookUp(_productId, token) {
      const found = await find(token);
      if (!found) return undefined;
      const [{ productId, productOfferDetails: offer }] = found.productLineItem;
      const state = states[found.purchaseStateContext.purchaseState];
      return {
        transactionId: token,
        productId,
        buyerId: found.obfuscatedExternalAccountId,
        quantity: offer.quantity,
        state: state === 'bought' && offer.refundableQuantity === 0 ? 'cancelled' : state,
        test: found.testPurchaseContext !== undefined,
      };
    },

    async finish(productId, token) {
      if (![productId, token].every(id => ONE_SEGMENT.test(id)))
        throw new Error('Not a Google Play id');
      const reply = await call('POST', `products/${productId}/tokens/${token}:consume`);
      if (reply.ok) return;
      // Google refuses to consume twice, and the phone may have been first.
      const offer = (await find(token))?.productLineItem[0].productOfferDetails;
      if (offer?.consumptionState !== 'CONSUMPTION_STATE_CONSUMED') throw reply.error();
    },

    async recentRefunds() {
      const query = new URLSearchParams({ startTime: String(now().getTime() - 28 * DAY) });
      const tokens: string[] = [];
      do {
        const page = (await call('GET', `voidedpurchases?${query}`)).read(voidedPage);
        tokens.push(...page.voidedPurchases.map(voided => voided.purchaseToken));
        query.set('token', page.tokenPagination?.nextPageToken ?? '');
      } while (query.get('token'));
      return tokens;
    },
  };
}
