import {
  createCipheriv,
  createDecipheriv,
  createPrivateKey,
  generateKeyPairSync,
  randomBytes,
  type KeyObject,
} from 'node:crypto';
import {ApiError} from '../apiError.js';
import type {Queryable} from '../database/pool.js';
import {deriveKey} from '../secrets.js';
import {StartupError} from '../startupError.js';

const CIPHER = 'aes-256-gcm';
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

interface KeyRow {
  schoolId: string;
  publicKey: string;
  encryptedPrivateKey: Buffer;
}

const SELECT_KEYS = `
  SELECT school_id AS "schoolId", public_key AS "publicKey",
         encrypted_private_key AS "encryptedPrivateKey"
  FROM school_keys`;

async function getKeyRow(
  database: Queryable,
  schoolId: string,
): Promise<KeyRow> {
  const {rows} = await database.query<KeyRow>(
    `${SELECT_KEYS} WHERE school_id = $1`,
    [schoolId],
  );
  const [row] = rows;
  if (!row) {
    throw new ApiError(
      422,
      'school_inactive',
      `School ${schoolId} has no signing key, because it is not active`,
    );
  }
  return row;
}

/** Returns the raw 32-byte Ed25519 public key, as unpadded base64url. */
export async function getPublicKey(
  database: Queryable,
  schoolId: string,
): Promise<string> {
  return (await getKeyRow(database, schoolId)).publicKey;
}

/** Each school's Ed25519 key, stored encrypted under SERVER_SECRET. */
export class SigningKeyStore {
  private readonly encryptionKey: Buffer;
  /** A school's key never changes, and parsing it costs far more than signing. */
  private readonly privateKeyBySchoolId = new Map<string, KeyObject>();

  constructor(serverSecret: string) {
    this.encryptionKey = deriveKey(serverSecret, 'signing-keys');
  }

  /** Keeps an existing key, so that issued QR codes stay valid. */
  async createKeyIfMissing(
    database: Queryable,
    schoolId: string,
  ): Promise<void> {
    await this.assertSecretMatches(database);
    const {publicKey, privateKey} = generateKeyPairSync('ed25519');
    await database.query(
      `INSERT INTO school_keys (school_id, public_key, encrypted_private_key)
       VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
      [
        schoolId,
        publicKey.export({format: 'jwk'}).x,
        this.encryptKey(schoolId, privateKey),
      ],
    );
  }

  async getPrivateKey(
    database: Queryable,
    schoolId: string,
  ): Promise<KeyObject> {
    let privateKey = this.privateKeyBySchoolId.get(schoolId);
    if (!privateKey) {
      privateKey = this.decryptKey(await getKeyRow(database, schoolId));
      this.privateKeyBySchoolId.set(schoolId, privateKey);
    }
    return privateKey;
  }

  /** Throws if the stored keys were encrypted under another SERVER_SECRET. */
  async assertSecretMatches(database: Queryable): Promise<void> {
    const {rows} = await database.query<KeyRow>(`${SELECT_KEYS} LIMIT 1`);
    rows.forEach(row => this.decryptKey(row));
  }

  private encryptKey(schoolId: string, privateKey: KeyObject): Buffer {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv(CIPHER, this.encryptionKey, nonce);
    cipher.setAAD(Buffer.from(schoolId));
    const ciphertext = Buffer.concat([
      cipher.update(privateKey.export({format: 'der', type: 'pkcs8'})),
      cipher.final(),
    ]);
    return Buffer.concat([nonce, ciphertext, cipher.getAuthTag()]);
  }

  private decryptKey({schoolId, encryptedPrivateKey}: KeyRow): KeyObject {
    const nonce = encryptedPrivateKey.subarray(0, NONCE_LENGTH);
    const ciphertext = encryptedPrivateKey.subarray(NONCE_LENGTH, -TAG_LENGTH);
    const decipher = createDecipheriv(CIPHER, this.encryptionKey, nonce);
    decipher.setAAD(Buffer.from(schoolId));
    decipher.setAuthTag(encryptedPrivateKey.subarray(-TAG_LENGTH));
    try {
      const key = Buffer.concat([
        decipher.update(ciphertext),
        decipher.final(),
      ]);
      return createPrivateKey({key, format: 'der', type: 'pkcs8'});
    } catch {
      throw new StartupError(
        `SERVER_SECRET does not decrypt the signing key of school ${schoolId}. Set it to the value that this database was created with.`,
      );
    }
  }
}
