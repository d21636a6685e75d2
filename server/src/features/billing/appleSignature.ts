import { X509Certificate } from 'node:crypto';

import { decodeProtectedHeader, jwtVerify } from 'jose';

/** Apple's root also vouches for developers' certificates. Only the App Store's have these extensions. */
export const LEAF_MARK = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';

const CHAIN_LENGTH = 3;

/** The payload of something that the App Store signed. Throws for anything else. */
export async function openAppleSigned(jws: string, root: X509Certificate): Promise<unknown> {
  const { x5c = [] } = decodeProtectedHeader(jws);
  // The third is the sender's own idea of the root, which proves nothing.
  const [leaf, intermediate] = x5c.map((der) => new X509Certificate(Buffer.from(der, 'base64')));
  if (!leaf || !intermediate || x5c.length !== CHAIN_LENGTH)
    throw new Error('The chain has the wrong length');

  const { payload } = await jwtVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const isTrusted =
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    (await hasExtension(intermediate, INTERMEDIATE_MARK)) &&
    (await hasExtension(leaf, LEAF_MARK)) &&
    [leaf, intermediate, root].every((each) => wasValid(each, Number(payload.signedDate)));
  if (!isTrusted) throw new Error("The chain is not the App Store's");
  return payload;
}

function isIssuedBy(subject: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && subject.checkIssued(issuer) && subject.verify(issuer.publicKey);
}

async function hasExtension(certificate: X509Certificate, id: string): Promise<boolean> {
  // Imported on first use, since it would add noticeably to start-up time.
  const { X509Certificate: ParsedCertificate } = await import('@peculiar/x509');
  return new ParsedCertificate(certificate.toString()).getExtension(id) !== null;
}

function wasValid({ validFrom, validTo }: X509Certificate, atMs: number): boolean {
  return Date.parse(validFrom) <= atMs && atMs <= Date.parse(validTo);
}
