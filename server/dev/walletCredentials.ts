import {generateKeyPair, type KeyObject} from 'node:crypto';
import {promisify} from 'node:util';
import forge from 'node-forge';
import {DAY_MS} from '../src/clock.js';
import type {
  AppleCredentials,
  GoogleCredentials,
} from '../src/wallet/credentials.js';

interface Identity {
  commonName: string;
  privateKey: KeyObject;
}

async function generateIdentity(commonName: string): Promise<Identity> {
  const {privateKey} = await promisify(generateKeyPair)('rsa', {
    modulusLength: 2048,
  });
  return {commonName, privateKey};
}

function exportPrivateKey({privateKey}: Identity): string {
  return privateKey.export({format: 'pem', type: 'pkcs8'}).toString();
}

function issueCertificate(subject: Identity, issuer: Identity): string {
  const {pki} = forge;
  const subjectKey = pki.privateKeyFromPem(exportPrivateKey(subject));
  const isAuthority = subject === issuer;
  const certificate = pki.createCertificate();
  certificate.publicKey = pki.setRsaPublicKey(subjectKey.n, subjectKey.e);
  certificate.serialNumber = isAuthority ? '01' : '02';
  certificate.validity.notBefore = new Date(Date.now() - DAY_MS);
  certificate.validity.notAfter = new Date(Date.now() + 365 * DAY_MS);
  certificate.setSubject([{name: 'commonName', value: subject.commonName}]);
  certificate.setIssuer([{name: 'commonName', value: issuer.commonName}]);
  certificate.setExtensions([{name: 'basicConstraints', cA: isAuthority}]);
  certificate.sign(
    pki.privateKeyFromPem(exportPrivateKey(issuer)),
    forge.md.sha256.create(),
  );
  return pki.certificateToPem(certificate);
}

/** The passes are really signed, but neither Apple nor Google trusts these keys. */
export async function generateWalletCredentials(): Promise<{
  apple: AppleCredentials;
  google: GoogleCredentials;
}> {
  const [authority, signer] = await Promise.all([
    generateIdentity('Homestand Development Authority'),
    generateIdentity('Homestand Development Pass'),
  ]);
  return {
    apple: {
      passTypeId: 'pass.com.homestand.development',
      teamId: 'DEVELOPER0',
      certificates: {
        signerCert: issueCertificate(signer, authority),
        signerKey: exportPrivateKey(signer),
        wwdr: issueCertificate(authority, authority),
      },
    },
    google: {
      issuerId: '3388000000000000000',
      serviceAccountEmail: 'wallet@homestand-development.iam.example.com',
      privateKey: signer.privateKey,
    },
  };
}
