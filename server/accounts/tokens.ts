import { jwtVerify, SignJWT, type CryptoKey, type JWTPayload } from 'jose';
import { remember, type Context } from '../context';

interface Claims {
  access: { sid: string };
  refresh: { sid: string; generation: number };
  file: { sid: string; fileId: string };
  staff: { staffId: string; generation: number };
}

function signingKey(ctx: Context): Promise<CryptoKey> {
  return remember(ctx, 'signing key', () =>
    crypto.subtle.importKey(
      'raw',
      Buffer.from(ctx.settings.SECRET),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    ),
  );
}

export async function signToken<Use extends keyof Claims>(
  ctx: Context,
  use: Use,
  claims: Claims[Use] & JWTPayload,
  expiresAt: Date,
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(use)
    .setExpirationTime(expiresAt)
    .sign(await signingKey(ctx));
}

/** Gives nothing for a token that is forged, expired or made for another use. */
export async function readToken<Use extends keyof Claims>(
  ctx: Context,
  use: Use,
  token: string,
): Promise<Claims[Use] | undefined> {
  const options = { audience: use, algorithms: ['HS256'], currentDate: ctx.now() };
  return jwtVerify<Claims[Use]>(token, await signingKey(ctx), options).then(
    ({ payload }) => payload,
    () => undefined,
  );
}
