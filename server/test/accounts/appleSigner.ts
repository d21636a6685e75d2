import { webcrypto } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

import { INTERMEDIATE_MARK, LEAF_MARK } from '../../src/features/billing/appleSignature';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

type CertificateSubject = { name: string; keys: webcrypto.CryptoKeyPair };

async function issueCertificate(
  name: string,
  marks: string[],
  issuer?: CertificateSubject,
  until = '2099-01-01',
) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date(until),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new BasicConstraintsExtension(name !== 'Leaf'),
      ...marks.map((mark) => new Extension(mark, false, ASN1_NULL)),
    ],
  });
  return { name, keys, certificate };
}

/** A certificate chain shaped like the App Store's. */
export async function createAppleAuthority() {
  const root = await issueCertificate('Root', []);
  return {
    rootPem: root.certificate.toString('pem'),
    async createSigner({
      leafMarks = [LEAF_MARK],
      intermediateMarks = [INTERMEDIATE_MARK],
      until = '2099-01-01',
    } = {}) {
      const intermediate = await issueCertificate('Intermediate', intermediateMarks, root);
      const leaf = await issueCertificate('Leaf', leafMarks, intermediate, until);
      const x5c = [leaf, intermediate, root].map(({ certificate }) =>
        certificate.toString('base64'),
      );
      return (payload: object) =>
        new SignJWT({ signedDate: Date.now(), ...payload })
          .setProtectedHeader({ alg: 'ES256', x5c })
          .sign(leaf.keys.privateKey);
    },
  };
}
