import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import { KJUR } from 'jsrsasign';

const APPLE_INTERMEDIATE = '1.2.840.113635.100.6.2.1';
const APPLE_RECEIPT_SIGNER = '1.2.840.113635.100.6.11.1';

function issue(name, { issuer, marker, authority = true } = {}) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const pem = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: [
      { extname: 'basicConstraints', cA: authority },
      ...(marker ? [{ extname: marker, extn: '0500' }] : []),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  }).getPEM();
  return { name, pem, privateKey };
}

const encode = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');

/** A root, an intermediate and a leaf shaped like Apple's, which sign as the App Store does. */
export function certificateChain() {
  const root = issue('Test Root');
  const middle = issue('Test Intermediate', { issuer: root, marker: APPLE_INTERMEDIATE });
  const leaf = issue('Test Signer', {
    issuer: middle,
    marker: APPLE_RECEIPT_SIGNER,
    authority: false,
  });
  const x5c = [leaf, middle, root].map(({ pem }) =>
    new X509Certificate(pem).raw.toString('base64'),
  );
  return {
    rootCertificate: Buffer.from(root.pem),
    sign(payload) {
      const body = `${encode({ alg: 'ES256', x5c })}.${encode(payload)}`;
      const key = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' };
      return `${body}.${sign('sha256', Buffer.from(body), key).toString('base64url')}`;
    },
  };
}

/** Changes a signed payload and keeps the old signature. */
export function altered(jws, changes) {
  const [header, payload, signature] = jws.split('.');
  const original = JSON.parse(Buffer.from(payload, 'base64url'));
  return [header, encode({ ...original, ...changes }), signature].join('.');
}
