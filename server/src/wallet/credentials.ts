import {createPrivateKey, X509Certificate, type KeyObject} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {z} from 'zod';
import type {Settings} from '../settings.js';
import {StartupError} from '../startupError.js';

export interface AppleCredentials {
  passTypeId: string;
  teamId: string;
  /** PEM text. */
  certificates: {signerCert: string; signerKey: string; wwdr: string};
}

export interface GoogleCredentials {
  issuerId: string;
  serviceAccountEmail: string;
  privateKey: KeyObject;
}

/** A platform without credentials is null, and its passes are unavailable. */
export interface WalletCredentials {
  apple: AppleCredentials | null;
  google: GoogleCredentials | null;
}

type FileSettingName = Extract<keyof Settings, `${string}_FILE`>;

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
});

/** The parser's own message is dropped, because it can quote key material. */
function parseCredentialFile<Result>(
  settings: Settings,
  name: FileSettingName,
  expectedContent: string,
  parseContent: (content: Buffer) => Result,
): Result {
  const path = settings[name] ?? '';
  try {
    return parseContent(readFileSync(path));
  } catch {
    throw new StartupError(
      `${name}: ${path} is not a readable ${expectedContent}`,
    );
  }
}

function loadCertificate(
  settings: Settings,
  name: FileSettingName,
): X509Certificate {
  return parseCredentialFile(
    settings,
    name,
    'PEM or DER certificate',
    content => new X509Certificate(content),
  );
}

function loadAppleCredentials(settings: Settings): AppleCredentials | null {
  const {APPLE_PASS_TYPE_ID: passTypeId, APPLE_TEAM_ID: teamId} = settings;
  if (!passTypeId || !teamId) {
    return null;
  }
  const certificate = loadCertificate(settings, 'APPLE_PASS_CERTIFICATE_FILE');
  const issuer = loadCertificate(settings, 'APPLE_WWDR_CERTIFICATE_FILE');
  const privateKey = parseCredentialFile(
    settings,
    'APPLE_PASS_KEY_FILE',
    'PEM private key (if it is encrypted, check APPLE_PASS_KEY_PASSPHRASE)',
    key =>
      createPrivateKey({
        key,
        passphrase: settings.APPLE_PASS_KEY_PASSPHRASE ?? '',
      }),
  );
  if (!certificate.checkPrivateKey(privateKey)) {
    throw new StartupError(
      'APPLE_PASS_KEY_FILE is not the key of APPLE_PASS_CERTIFICATE_FILE',
    );
  }
  if (!certificate.verify(issuer.publicKey)) {
    throw new StartupError(
      'APPLE_WWDR_CERTIFICATE_FILE is not the issuer of APPLE_PASS_CERTIFICATE_FILE',
    );
  }
  return {
    passTypeId,
    teamId,
    certificates: {
      signerCert: certificate.toString(),
      signerKey: privateKey.export({format: 'pem', type: 'pkcs8'}).toString(),
      wwdr: issuer.toString(),
    },
  };
}

function loadGoogleCredentials(settings: Settings): GoogleCredentials | null {
  const issuerId = settings.GOOGLE_WALLET_ISSUER_ID;
  if (!issuerId) {
    return null;
  }
  return parseCredentialFile(
    settings,
    'GOOGLE_WALLET_SERVICE_ACCOUNT_FILE',
    'JSON key file with client_email and private_key',
    content => {
      const account = serviceAccountSchema.parse(JSON.parse(String(content)));
      return {
        issuerId,
        serviceAccountEmail: account.client_email,
        privateKey: createPrivateKey(account.private_key),
      };
    },
  );
}

/** Reads the files that the settings name, so that a bad one stops the start. */
export function loadWalletCredentials(settings: Settings): WalletCredentials {
  return {
    apple: loadAppleCredentials(settings),
    google: loadGoogleCredentials(settings),
  };
}
