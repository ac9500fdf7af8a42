import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Everything here depends on `SERVER_SECRET`, so a copy of the database alone reveals none of it. */
export interface Secrets {
  /** A keyed hash. The same value gives unrelated hashes for different purposes. */
  hash: (purpose: string, value: string | Buffer) => Buffer;
  seal: (text: string) => Buffer;
  unseal: (sealed: Buffer) => string;
}

export function createSecrets(serverSecret: string): Secrets {
  const keyFor = (use: string): Buffer =>
    Buffer.from(hkdfSync('sha256', serverSecret, '', use, 32));
  const hashKey = keyFor('hash');
  const sealKey = keyFor('seal');

  return {
    hash: (purpose, value) =>
      createHmac('sha256', hashKey).update(`${purpose}\0`).update(value).digest(),

    seal(text) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv('aes-256-gcm', sealKey, iv);
      return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]);
    },

    unseal(sealed) {
      const decipher = createDecipheriv('aes-256-gcm', sealKey, sealed.subarray(0, IV_BYTES));
      decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
      const text = decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES));
      return Buffer.concat([text, decipher.final()]).toString();
    },
  };
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}
