import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { keyedHash } from '../platform/secrets';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** A key for each buyer, so that a sealed number copied to another account will not open. */
function keyFor(secret: string, userId: string): Buffer {
  return Buffer.from(keyedHash(secret, 'uic', userId), 'base64url');
}

export function seal(secret: string, userId: string, number: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keyFor(secret, userId), nonce);
  const parts = [nonce, cipher.update(number), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64url');
}

/** Null when it was sealed under another secret. */
export function unseal(secret: string, userId: string, sealed: string): string | null {
  const bytes = Buffer.from(sealed, 'base64url');
  const decipher = createDecipheriv(CIPHER, keyFor(secret, userId), bytes.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const number = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
  try {
    return Buffer.concat([number, decipher.final()]).toString();
  } catch {
    return null;
  }
}
