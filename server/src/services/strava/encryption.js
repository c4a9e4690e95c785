import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';

const FORMAT_VERSION = 'v1';
const ALGORITHM = 'aes-256-gcm';
const CIPHER_OPTIONS = {authTagLength: 16};

/** URL-safe ciphertext of `value`. It decrypts only with the same `binding`, such as its owner's id. */
export function encryptJson({encryptionKey}, binding, value) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(ALGORITHM, encryptionKey, nonce, CIPHER_OPTIONS);
  cipher.setAAD(Buffer.from(binding));
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
  const parts = [nonce, cipher.getAuthTag(), ciphertext].map(part => part.toString('base64url'));
  return [FORMAT_VERSION, ...parts].join('.');
}

/** Returns null if `text` was altered, or was encrypted with another key or `binding`. */
export function decryptJson({config: {encryptionKey}, logger}, binding, text) {
  const [version, ...parts] = text.split('.');
  if (version !== FORMAT_VERSION) return null;
  const [nonce, authTag, ciphertext] = parts.map(part => Buffer.from(part, 'base64url'));
  try {
    const decipher = createDecipheriv(ALGORITHM, encryptionKey, nonce, CIPHER_OPTIONS);
    decipher.setAAD(Buffer.from(binding)).setAuthTag(authTag);
    return JSON.parse(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
  } catch (error) {
    logger.warn({err: error}, 'decryption failed');
    return null;
  }
}
