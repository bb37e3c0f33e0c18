import {
  createPrivateKey,
  generateKeyPairSync,
  X509Certificate,
} from 'node:crypto';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, describe, expect, it} from 'vitest';
import {generateWalletCredentials} from '../../dev/walletCredentials.js';
import {createId} from '../ids.js';
import {loadWalletCredentials} from './credentials.js';

const {apple, google} = await generateWalletCredentials();
const {signerCert, signerKey, wwdr} = apple.certificates;
const directory = mkdtempSync(join(tmpdir(), 'homestand-credentials-'));
afterAll(() => rmSync(directory, {recursive: true}));

function writeTemporaryFile(content) {
  const path = join(directory, createId());
  writeFileSync(path, content);
  return path;
}

const APPLE_SETTINGS = {
  APPLE_PASS_TYPE_ID: apple.passTypeId,
  APPLE_TEAM_ID: apple.teamId,
  APPLE_PASS_CERTIFICATE_FILE: writeTemporaryFile(signerCert),
  APPLE_PASS_KEY_FILE: writeTemporaryFile(signerKey),
  APPLE_WWDR_CERTIFICATE_FILE: writeTemporaryFile(wwdr),
};
const encryptedKeyFile = writeTemporaryFile(
  createPrivateKey(signerKey).export({
    format: 'pem',
    type: 'pkcs8',
    cipher: 'aes-256-cbc',
    passphrase: 'passphrase',
  }),
);
const otherKeyFile = writeTemporaryFile(
  generateKeyPairSync('ed25519').privateKey.export({
    format: 'pem',
    type: 'pkcs8',
  }),
);

describe('loadWalletCredentials', () => {
  it('returns no credentials without settings', () => {
    expect(loadWalletCredentials({})).toEqual({apple: null, google: null});
  });

  it('reads a DER certificate, as Apple issues it', () => {
    const path = writeTemporaryFile(new X509Certificate(signerCert).raw);

    const credentials = loadWalletCredentials({
      ...APPLE_SETTINGS,
      APPLE_PASS_CERTIFICATE_FILE: path,
    });

    expect(credentials.apple.certificates.signerCert).toBe(
      new X509Certificate(signerCert).toString(),
    );
  });

  it('decrypts the key with its passphrase', () => {
    const credentials = loadWalletCredentials({
      ...APPLE_SETTINGS,
      APPLE_PASS_KEY_FILE: encryptedKeyFile,
      APPLE_PASS_KEY_PASSPHRASE: 'passphrase',
    });

    expect(credentials.apple.certificates.signerKey).toBe(signerKey);
  });

  it.each([
    ['is missing', 'APPLE_PASS_CERTIFICATE_FILE', join(directory, 'missing')],
    ['needs a passphrase', 'APPLE_PASS_KEY_FILE', encryptedKeyFile],
    ['is the key of another certificate', 'APPLE_PASS_KEY_FILE', otherKeyFile],
    [
      'did not issue the certificate',
      'APPLE_WWDR_CERTIFICATE_FILE',
      APPLE_SETTINGS.APPLE_PASS_CERTIFICATE_FILE,
    ],
  ])('names the setting whose file %s', (_title, name, path) => {
    expect(() =>
      loadWalletCredentials({...APPLE_SETTINGS, [name]: path}),
    ).toThrow(new RegExp(`^${name}`));
  });

  it("reads Google's service account file", () => {
    const path = writeTemporaryFile(
      JSON.stringify({
        client_email: google.serviceAccountEmail,
        private_key: signerKey,
      }),
    );

    const credentials = loadWalletCredentials({
      GOOGLE_WALLET_ISSUER_ID: '1',
      GOOGLE_WALLET_SERVICE_ACCOUNT_FILE: path,
    });

    expect(credentials.google.serviceAccountEmail).toBe(
      google.serviceAccountEmail,
    );
    expect(credentials.google.privateKey.equals(google.privateKey)).toBe(true);
  });
});
