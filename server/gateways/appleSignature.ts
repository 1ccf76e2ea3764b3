import { X509Certificate } from 'node:crypto';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

// Apple's root also vouches for developers' certificates. These extensions mark the store's own.
/** 1.2.840.113635.100.6.11.1 */
const SIGNER_MARK = Buffer.from('2a864886f76364060b01', 'hex');
/** 1.2.840.113635.100.6.2.1 */
const ISSUER_MARK = Buffer.from('2a864886f76364060201', 'hex');

const tags = { objectId: 0x06, sequence: 0x30, extensions: 0xa3 };
const certificate = z.base64().transform(der => new X509Certificate(Buffer.from(der, 'base64')));
const header = z.object({ x5c: z.tuple([certificate, certificate, z.string()]) });
const dated = z.object({ signedDate: z.number() });

/** The contents of each DER value with this tag, among values laid end to end. */
function valuesIn(der: Buffer, tag: number): Buffer[] {
  const values: Buffer[] = [];
  for (let at = 0; at < der.length;) {
    const size = der.readUInt8(at + 1);
    const sizeBytes = Math.max(0, size - 0x80);
    const start = at + 2 + sizeBytes;
    const end = start + (sizeBytes > 0 ? der.readUIntBE(at + 2, sizeBytes) : size);
    if (der[at] === tag) values.push(der.subarray(start, end));
    at = end;
  }
  return values;
}

/** Node has no call that lists a certificate's extensions. */
function hasExtension({ raw }: X509Certificate, id: Buffer): boolean {
  return [
    tags.sequence,
    tags.sequence,
    tags.extensions,
    tags.sequence,
    tags.sequence,
    tags.objectId,
  ]
    .reduce<Buffer[]>((values, tag) => values.flatMap(value => valuesIn(value, tag)), [raw])
    .some(found => found.equals(id));
}

function issued(parent: X509Certificate, child: X509Certificate): boolean {
  return parent.ca && child.issuer === parent.subject && child.verify(parent.publicKey);
}

/** The payload of a JWS that the App Store signed. The root that the JWS itself offers is ignored. */
export async function readAppleSigned(jws: string, root: X509Certificate): Promise<unknown> {
  const [signer, issuer] = header.parse(decodeProtectedHeader(jws)).x5c;
  if (!issued(root, issuer) || !issued(issuer, signer))
    throw new Error('The App Store’s signature doesn’t lead to our root certificate');
  if (!hasExtension(signer, SIGNER_MARK) || !hasExtension(issuer, ISSUER_MARK))
    throw new Error('The signing certificates aren’t the App Store’s');

  const verified = await compactVerify(jws, signer.publicKey, { algorithms: ['ES256'] });
  const payload: unknown = JSON.parse(Buffer.from(verified.payload).toString());
  const { signedDate } = dated.parse(payload);
  const wasValid = ({ validFrom, validTo }: X509Certificate): boolean =>
    Date.parse(validFrom) <= signedDate && signedDate <= Date.parse(validTo);
  if (![signer, issuer, root].every(wasValid))
    throw new Error('An App Store certificate wasn’t valid on the date of signing');
  return payload;
}
