import { createPrivateKey, X509Certificate } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { DAY, MINUTE } from '../../contract/time';
import { readAppleSigned } from './appleSignature';
import { jsonService, type Reply } from './http';
import { baseUrl, isSetUp, readSettingFile, word, type Parsed } from './settings';
import type { Receipt, Store } from './stores';

export const appStoreSettings = {
  APP_STORE_BUNDLE_ID: word,
  APP_STORE_ISSUER_ID: word,
  APP_STORE_KEY_ID: word,
  APP_STORE_KEY_FILE: z.string().optional(),
  APP_STORE_ROOT_FILE: z.string().optional(),
  APP_STORE_URL: baseUrl,
  APP_STORE_SANDBOX_URL: baseUrl,
};

const required = [
  'APP_STORE_BUNDLE_ID',
  'APP_STORE_ISSUER_ID',
  'APP_STORE_KEY_ID',
  'APP_STORE_KEY_FILE',
  'APP_STORE_ROOT_FILE',
] as const;
const TRANSACTION_ID = /^\d+$/;
const INVALID_ID = '4000006';
const NOT_FOUND = '4040010';

const signedTransaction = z.object({ signedTransactionInfo: z.string() });
const notification = z.object({ data: signedTransaction });
const transaction = z.object({
  transactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  quantity: z.int().positive().default(1),
  appAccountToken: z.string().optional(),
  revocationDate: z.number().optional(),
});
const historyPage = z.object({
  notificationHistory: z.array(z.object({ signedPayload: z.string() })).default([]),
  hasMore: z.boolean().optional(),
  paginationToken: z.string().default(''),
});

const apple = jsonService(
  'The App Store',
  z.object({ errorCode: z.number() }).transform(({ errorCode }) => String(errorCode)),
);

export function appStore(
  settings: Parsed<typeof appStoreSettings>,
  now: () => Date,
): Store | undefined {
  if (!isSetUp(settings, required)) return undefined;
  const {
    APP_STORE_BUNDLE_ID: bundleId,
    APP_STORE_ISSUER_ID: issuerId,
    APP_STORE_URL = 'https://api.storekit.apple.com',
    APP_STORE_SANDBOX_URL = 'https://api.storekit-sandbox.apple.com',
  } = settings;
  const key = readSettingFile(settings, 'APP_STORE_KEY_FILE', '.p8 key', createPrivateKey);
  const root = readSettingFile(
    settings,
    'APP_STORE_ROOT_FILE',
    'certificate',
    bytes => new X509Certificate(bytes),
  );

  /** Reviewers buy in the sandbox, and production answers 401 until the app's first release. */
  async function call(method: string, path: string, body?: object): Promise<Reply> {
    const token = await new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', typ: 'JWT', kid: settings.APP_STORE_KEY_ID })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(now())
      .setExpirationTime(new Date(now().getTime() + 5 * MINUTE))
      .sign(key);
    const headers = {
      authorization: `Bearer ${token}`,
      ...(body && { 'content-type': 'application/json' }),
    };
    const ask = (url: string): Promise<Reply> =>
      apple(`${url}/inApps/v1/${path}`, { method, headers, body: JSON.stringify(body) });

    const production = await ask(APP_STORE_URL);
    if (production.status !== 401 && production.code !== NOT_FOUND) return production;
    const sandbox = await ask(APP_STORE_SANDBOX_URL);
    // If production didn't look, the sandbox's "not found" says nothing of a real purchase.
    return production.status === 401 && !sandbox.ok ? production : sandbox;
  }

  async function receiptIn(
    signed: z.output<typeof signedTransaction>,
  ): Promise<Receipt | undefined> {
    const found = transaction.parse(await readAppleSigned(signed.signedTransactionInfo, root));
    if (found.bundleId !== bundleId) return undefined;
    return {
      transactionId: found.transactionId,
      productId: found.productId,
      buyerId: found.appAccountToken,
      quantity: found.quantity,
      state: found.revocationDate === undefined ? 'bought' : 'cancelled',
      test: found.environment !== 'Production',
    };
  }

  return {
    async lookUp(_productId, id) {
      if (!TRANSACTION_ID.test(id)) return undefined;
      const reply = await call('GET', `transactions/${id}`);
      if (reply.code === NOT_FOUND || reply.code === INVALID_ID) return undefined;
      return receiptIn(reply.read(signedTransaction));
    },

    async finish(_productId, id) {
      if (!TRANSACTION_ID.test(id)) throw new Error('Not an App Store id');
      const reply = await call('POST', `transactions/${id}/finish`);
      if (!reply.ok) throw reply.error();
    },

    // Apple's refund history is per customer. Only its notifications cover the whole app.
    async recentRefunds() {
      const endDate = now().getTime();
      const filter = { notificationType: 'REFUND', startDate: endDate - 28 * DAY, endDate };
      const ids: string[] = [];
      let query = '';
      do {
        const page = (await call('POST', `notifications/history${query}`, filter)).read(
          historyPage,
        );
        for (const { signedPayload } of page.notificationHistory) {
          const { data } = notification.parse(await readAppleSigned(signedPayload, root));
          const receipt = await receiptIn(data);
          if (receipt) ids.push(receipt.transactionId);
        }
        const { hasMore, paginationToken } = page;
        query = hasMore && paginationToken ? `?${new URLSearchParams({ paginationToken })}` : '';
      } while (query);
      return ids;
    },
  };
}
