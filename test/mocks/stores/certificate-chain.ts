import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import jwt from 'jsonwebtoken';
import jsrsasign from 'jsrsasign';

// Apple's verifier requires these extensions to be present.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const CA_EXTENSION = { extname: 'basicConstraints', critical: true, cA: true };

interface Identity {
  name: string;
  publicKey: string;
  privateKey: string;
}

export interface CertificateChain {
  rootCertificate: Buffer;
  /** Returns a JWS in the App Store's format: ES256, with the chain in `x5c`. */
  signPayload(payload: object): string;
}

export function generateEcKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function createMarkerExtension(oid: string) {
  return { extname: oid, extn: '0500' }; // DER for ASN.1 NULL
}

function issueCertificate(subject: Identity, issuer: Identity, extensions: { extname: string }[]): Buffer {
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: { str: `/CN=${subject.name}` },
    issuer: { str: `/CN=${issuer.name}` },
    notbefore: '20000101000000Z',
    notafter: '29991231235959Z',
    sbjpubkey: subject.publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return new X509Certificate(certificate.getPEM()).raw;
}

/** Generates a root, an intermediate and a leaf. The keys exist only in memory. */
export function generateCertificateChain(): CertificateChain {
  const root = { name: 'Test Root', ...generateEcKeyPair() };
  const intermediate = { name: 'Test Intermediate', ...generateEcKeyPair() };
  const leaf = { name: 'Test Leaf', ...generateEcKeyPair() };
  const rootCertificate = issueCertificate(root, root, [CA_EXTENSION]);
  const x5c = [
    issueCertificate(leaf, intermediate, [createMarkerExtension(LEAF_OID)]),
    issueCertificate(intermediate, root, [CA_EXTENSION, createMarkerExtension(INTERMEDIATE_OID)]),
    rootCertificate,
  ].map((certificate) => certificate.toString('base64'));

  return {
    rootCertificate,
    signPayload: (payload) =>
      jwt.sign(payload, leaf.privateKey, { header: { alg: 'ES256', x5c }, noTimestamp: true }),
  };
}
